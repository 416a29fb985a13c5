import { bboxOf } from '@core/features/geometry';
import { greatCirclePath } from '@core/geo/path';
import { bearingDeg, distanceM, travel } from '@core/geo/sphere';
import type { Bbox, LonLat } from '@core/geo/types';

import type { OverlayLayer } from './overlay';
import { lineLayers, linePart, partsSource, pointPart, type ToolInk } from './toolParts';

export const goToLayers = (ink: ToolInk): OverlayLayer[] => [
  ...lineLayers('go-to', ink, true),
  ...[10, 1].map((radius): OverlayLayer => ({
    id: `go-to-ring-${radius}`,
    slot: 'tools',
    type: 'circle',
    filter: ['==', ['get', 'kind'], 'target'],
    paint: {
      'circle-radius': radius,
      'circle-color': radius > 1 ? ink.halo : ink.accent,
      'circle-stroke-color': ink.accent,
      'circle-stroke-width': 3,
    },
  })),
];

export const goToSource = (target: LonLat, here: LonLat | undefined) =>
  partsSource([pointPart('target', target), ...(here ? [linePart([here, target])] : [])]);

const WIDEST_MARGIN_M = 500_000;

/** Both ends of a leg, with enough beyond them that neither lies under the map's controls. */
export function frameOfLeg(here: LonLat, target: LonLat): Bbox {
  const marginM = Math.min(WIDEST_MARGIN_M, 0.4 * distanceM(here, target));
  const behind = (end: LonLat, other: LonLat) => travel(end, bearingDeg(end, other) + 180, marginM);
  const coordinates = greatCirclePath([behind(here, target), behind(target, here)]);
  return bboxOf({ type: 'LineString', coordinates });
}
