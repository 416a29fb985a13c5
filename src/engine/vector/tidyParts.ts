import type { Position } from 'geojson';

import { eachPosition, noExtent, type Parts, stretch } from '@core/exchange/parts';

import { BAD_POSITION, type Harvest, NO_POSITION } from './harvest';

/** How far rounding in other programs leaves a coordinate beyond a pole or the antimeridian. */
const SLACK_DEG = 0.001;
const TOO_FEW = 'Too few vertices for a line or an area';

function closed(ring: Position[]): Position[] {
  const [first, last] = [ring[0], ring.at(-1)];
  if (first && last && (first[0] !== last[0] || first[1] !== last[1])) ring.push([...first]);
  return ring;
}

/** The parts that can be stored, or null if there are none. What is left out is reported. */
export function tidyParts(read: Parts, harvest: Harvest, label: () => string): Parts | null {
  const extent = noExtent();
  let [count, placed, raised] = [0, true, false];
  eachPosition(read, (position) => {
    count++;
    stretch(extent, position);
    placed &&= Math.abs(position[0]!) <= 360 && Math.abs(position[1]!) <= 90 + SLACK_DEG;
    raised ||= !!position[2];
  });
  harvest.countVertices(count);
  if (!count || !placed) {
    harvest.leaveOut(label(), count ? BAD_POSITION : NO_POSITION);
    return null;
  }

  const turn = extent[0] > 180 + SLACK_DEG ? -360 : extent[2] < -180 - SLACK_DEG ? 360 : 0;
  eachPosition(read, (position) => {
    position[0]! += turn;
    position[1] = Math.max(-90, Math.min(90, position[1]!));
    // Heights that are all zero are how KML and 3D shapefiles say that there are none.
    if (position.length > 2) position.length = raised && Math.abs(position[2]!) < 1e9 ? 3 : 2;
  });
  if (count === read.points.length) return { points: read.points, lines: [], polygons: [] };

  let dropped = false;
  const atLeast = (least: number) => (path: Position[] | undefined) => {
    dropped ||= !!path?.length && path.length < least;
    return !!path && path.length >= least;
  };
  const lines = read.lines.filter(atLeast(2));
  const polygons = read.polygons
    .map((rings) => rings.map(closed))
    .filter(([outer]) => atLeast(4)(outer))
    .map((rings) => rings.filter(atLeast(4)));
  const anyLeft = read.points.length + lines.length + polygons.length > 0;
  if (dropped || !anyLeft) harvest.leaveOut(anyLeft ? `Part of ${label()}` : label(), TOO_FEW);
  return anyLeft ? { points: read.points, lines, polygons } : null;
}
