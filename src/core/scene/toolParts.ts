import type { Feature, Geometry } from 'geojson';

import { greatCirclePath } from '@core/geo/path';
import type { LonLat } from '@core/geo/types';

import { MAX_ZOOM } from './camera';
import type { Overlay, OverlayLayer } from './overlay';

type Part = [kind: string, geometry: Geometry];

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
    slot: 'tools',
    type: 'line',
    filter: ['==', ['get', 'kind'], 'line'],
    layout: { 'line-join': 'round' },
    paint,
  }));
