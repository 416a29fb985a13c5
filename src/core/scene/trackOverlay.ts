import type { Feature } from 'geojson';

import { unbrokenPath } from '@core/geo/path';
import type { LonLat } from '@core/geo/types';

import { MAX_ZOOM } from './camera';
import type { Overlay, OverlayLayer, Slot } from './overlay';

export interface DrawnTrack {
  lines: readonly (readonly LonLat[])[];
  colour: string;
}

/** Purple, which few printed sheets use for lines of their own. */
export const TRACK_COLOUR = '#7B3FB5';

const ROUND = { 'line-cap': 'round', 'line-join': 'round' } as const;

/**
 * A line in a halo. A `raised` one lies a slot above its halo, so that a line made of several
 * overlays shows no seams.
 */
export function trackLayers(id: string, halo: string, { raised = false } = {}): OverlayLayer[] {
  const [width, slot]: [number, Slot] = raised ? [4, 'points'] : [3, 'lines'];
  return [
    {
      id: `${id}-halo`,
      slot: 'lines',
      type: 'line',
      layout: ROUND,
      paint: { 'line-color': halo, 'line-width': width + 3 },
    },
    {
      id: `${id}-line`,
      slot,
      type: 'line',
      layout: ROUND,
      paint: { 'line-color': ['get', 'colour'], 'line-width': width },
    },
  ];
}

const sourceOf = (features: Feature[]): Overlay['source'] => ({
  type: 'geojson',
  maxzoom: MAX_ZOOM,
  data: { type: 'FeatureCollection', features },
});

export const trackSource = (tracks: readonly DrawnTrack[]): Overlay['source'] =>
  sourceOf(
    tracks.flatMap(({ lines, colour }): Feature[] => {
      const coordinates = lines.filter((line) => line.length > 1).map(unbrokenPath);
      const geometry = { type: 'MultiLineString', coordinates } as const;
      return coordinates.length ? [{ type: 'Feature', properties: { colour }, geometry }] : [];
    }),
  );

/** The end of a line that is being followed, and a dashed way back to it from the user. */
export const guideLayers = (ink: { position: string; halo: string }): OverlayLayer[] => [
  {
    id: 'follow-way-back',
    slot: 'tools',
    type: 'line',
    filter: ['!', ['has', 'end']],
    paint: { 'line-color': ink.position, 'line-width': 2, 'line-dasharray': [2, 2] },
  },
  {
    id: 'follow-end',
    slot: 'tools',
    type: 'circle',
    filter: ['has', 'end'],
    paint: {
      'circle-radius': 5,
      'circle-color': ink.halo,
      'circle-stroke-width': 4,
      'circle-stroke-color': ink.position,
    },
  },
];

export function guideSource(end: LonLat, wayBack: LonLat[] | null): Overlay['source'] {
  const features: Feature[] = [
    { type: 'Feature', properties: { end: true }, geometry: { type: 'Point', coordinates: end } },
  ];
  if (wayBack) {
    const geometry = { type: 'LineString', coordinates: unbrokenPath(wayBack) } as const;
    features.push({ type: 'Feature', properties: {}, geometry });
  }
  return sourceOf(features);
}
