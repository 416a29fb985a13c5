import type { Position } from 'geojson';

import type { Parts } from '@core/exchange/parts';
import type { TrackPoint } from '@core/model/track';

import { toNumber, toTime } from '../text';
import { childText, descendants, type XmlElement } from '../xml';

export interface Shapes {
  parts: Parts;
  segments: TrackPoint[][];
}

function coordinatesOf(element: XmlElement): Position[] {
  let text = childText(element, 'coordinates');
  if (text.includes('<')) text = text.replace(/<!--[^]*?(-->|$)/g, ' ').trim();
  if (!text) return [];
  if (/\s,|,\s/.test(text)) text = text.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',');
  const positions: Position[] = [];
  for (const tuple of text.split(/\s+/)) {
    const numbers = tuple.split(',').map(toNumber);
    // Google Earth also takes a comma between one height and the next longitude.
    if (numbers.length <= 4) positions.push(numbers);
    else
      for (let at = 0; at + 1 < numbers.length; at += 3) positions.push(numbers.slice(at, at + 3));
  }
  return positions;
}

function segmentOf(track: XmlElement): TrackPoint[] {
  const all = (tag: string) => track.children.filter((each) => each.tag === tag);
  const times = all('when');
  const accuracies = descendants(track, 'simplearraydata').find(
    ({ attributes }) => attributes.name === 'accuracy_m',
  )?.children;
  return all('coord').flatMap(({ text }, index) => {
    // An empty one stands for a moment with readings and no fix.
    if (!text) return [];
    const [lon = NaN, lat = NaN, ele = NaN] = text.split(/[\s,]+/).map(toNumber);
    const [t, acc] = [toTime(times[index]?.text ?? ''), toNumber(accuracies?.[index]?.text)];
    return {
      lon,
      lat,
      ...(Number.isFinite(ele) && { ele }),
      ...(t !== undefined && { t }),
      ...(Number.isFinite(acc) && { acc }),
    };
  });
}

/** Adds an element's geometry to `shapes`. False if it is not a geometry. */
export function addGeometry(element: XmlElement, shapes: Shapes): boolean {
  const { points, lines, polygons } = shapes.parts;
  switch (element.tag) {
    case 'point':
      coordinatesOf(element).forEach((point) => points.push(point));
      return true;
    case 'linestring':
    case 'linearring':
      lines.push(coordinatesOf(element));
      return true;
    case 'polygon': {
      const rings = (tag: string) =>
        descendants(element, tag).flatMap((side) =>
          descendants(side, 'linearring').map(coordinatesOf),
        );
      rings('outerboundaryis').forEach((outer, index) =>
        polygons.push(index ? [outer] : [outer, ...rings('innerboundaryis')]),
      );
      return true;
    }
    case 'track':
      shapes.segments.push(segmentOf(element));
      return true;
    default:
      if (!/^(multi|geometrycollection)/.test(element.tag)) return false;
      for (const member of element.children) addGeometry(member, shapes);
      return true;
  }
}
