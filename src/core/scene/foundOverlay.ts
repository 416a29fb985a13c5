import type { LonLat } from '@core/geo/types';

import type { Overlay } from './overlay';
import { partsSource, pointPart, type ToolInk } from './toolParts';

/** A search result: a bull's-eye, which neither a placemark nor the position dot looks like. */
export function foundOverlay(at: LonLat, { accent, halo }: ToolInk): Overlay {
  const layers = [16, 14, 10, 5].map((radius, ring) => ({
    id: `found-${ring}`,
    slot: 'tools' as const,
    type: 'circle' as const,
    paint: { 'circle-radius': radius, 'circle-color': ring % 2 ? accent : halo },
  }));
  return { id: 'found', source: partsSource([pointPart('found', at)]), layers };
}
