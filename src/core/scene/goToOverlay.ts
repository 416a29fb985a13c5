import type { LonLat } from '@core/geo/types';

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
