import type { Feature, Geometry } from 'geojson';

import { greatCirclePath } from '@core/geo/path';
import type { LonLat } from '@core/geo/types';
import { isArea, outlineOf, type Shape } from '@core/measure/shape';

import { MAX_ZOOM } from './camera';
import type { Handle } from './handles';
import type { Overlay, OverlayLayer } from './overlay';

const slot = 'tools';

export type Part = [kind: string, geometry: Geometry];

/** A small source, exact at the closest zoom, whose layers pick their parts by `kind`. */
export function partsSource(parts: Part[]): Overlay['source'] {
  const features = parts.map(([kind, geometry]): Feature => ({
    type: 'Feature',
    properties: { kind },
    geometry,
  }));
  return { type: 'geojson', maxzoom: MAX_ZOOM, data: { type: 'FeatureCollection', features } };
}

export const pointPart = (kind: string, at: LonLat): Part => [
  kind,
  { type: 'Point', coordinates: at },
];

export const linePart = (points: LonLat[]): Part => [
  'line',
  { type: 'LineString', coordinates: greatCirclePath(points) },
];

export interface ToolInk {
  accent: string;
  halo: string;
}

/** The `line` parts, on a halo that keeps them clear over any sheet. */
export const lineLayers = (id: string, ink: ToolInk, dashed: boolean): OverlayLayer[] =>
  [
    { 'line-color': ink.halo, 'line-width': 6, 'line-opacity': 0.8 },
    { 'line-color': ink.accent, 'line-width': 3, ...(dashed && { 'line-dasharray': [2, 1.5] }) },
  ].map((paint, index) => ({
    id: `${id}-line-${index}`,
    slot,
    type: 'line',
    filter: ['==', ['get', 'kind'], 'line'],
    layout: { 'line-join': 'round' },
    paint,
  }));

export const sketchLayers = (ink: ToolInk): OverlayLayer[] => [
  {
    id: 'sketch-area',
    slot,
    type: 'fill',
    filter: ['==', ['get', 'kind'], 'area'],
    paint: { 'fill-color': ink.accent, 'fill-opacity': 0.18 },
  },
  ...lineLayers('sketch', ink, false),
];

export function sketchSource(shape: Shape): Overlay['source'] {
  const outline = outlineOf(shape);
  const parts = outline.length > 1 ? [linePart(outline)] : [];
  if (isArea(shape))
    parts.push(['area', { type: 'Polygon', coordinates: [greatCirclePath(outline)] }]);
  return partsSource(parts);
}

export const handleLayers = (ink: ToolInk): OverlayLayer[] => [
  ...lineLayers('handles', ink, true),
  {
    id: 'handles',
    slot,
    type: 'circle',
    filter: ['!=', ['get', 'kind'], 'line'],
    paint: {
      'circle-radius': ['match', ['get', 'kind'], 'gap', 4, 'held', 10, 7],
      'circle-color': ['match', ['get', 'kind'], 'vertex', ink.halo, ink.accent],
      'circle-stroke-color': ['match', ['get', 'kind'], 'vertex', ink.accent, ink.halo],
      'circle-stroke-width': ['match', ['get', 'kind'], 'gap', 2, 3],
    },
  },
];

/** A drag redraws this source alone, so it costs the same however long the shape is. */
export function handleSource(handles: Handle[], selected: number | null, dragged: Handle | null) {
  const parts = handles.map(({ kind, index, at }) =>
    pointPart(kind === 'vertex' && index === selected ? 'held' : kind, at),
  );
  if (!dragged) return partsSource(parts);
  const sides = dragged.neighbours.map((neighbour) => linePart([neighbour, dragged.at]));
  return partsSource([...parts, ...sides, pointPart('held', dragged.at)]);
}
