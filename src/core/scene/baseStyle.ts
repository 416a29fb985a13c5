import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { GeoJSON } from 'geojson';

import { slotCeiling, SLOTS } from './overlay';

interface WorldInk {
  sea: string;
  land: string;
  border: string;
}

// The outline is kilometres off at a coast, so it fades before it could put a walker in the sea.
const [OUTLINE_FADES_ZOOM, OUTLINE_GONE_ZOOM] = [6, 8];

/** What lies under every map: the world's outline, and a ceiling for each slot. */
export function baseStyle(world: GeoJSON, { sea, land, border }: WorldInk): StyleSpecification {
  const outline = { source: 'world', maxzoom: OUTLINE_GONE_ZOOM };
  return {
    version: 8,
    sources: { world: { type: 'geojson', data: world, maxzoom: 4 } },
    layers: [
      {
        id: 'sea',
        type: 'background',
        paint: {
          'background-color': [
            'interpolate',
            ['linear'],
            ['zoom'],
            OUTLINE_FADES_ZOOM,
            sea,
            OUTLINE_GONE_ZOOM,
            land,
          ],
        },
      },
      { ...outline, id: 'land', type: 'fill', paint: { 'fill-color': land } },
      {
        ...outline,
        id: 'borders',
        type: 'line',
        paint: { 'line-color': border, 'line-width': 0.7 },
      },
      ...SLOTS.map((slot) => ({
        id: slotCeiling(slot),
        type: 'background' as const,
        layout: { visibility: 'none' as const },
      })),
    ],
  };
}
