import { greatCirclePath } from '@core/geo/path';
import { isArea, outlineOf, type Shape } from '@core/measure/shape';

import type { Handle } from './handles';
import type { Overlay, OverlayLayer } from './overlay';
import { lineLayers, linePart, partsSource, pointPart, type ToolInk } from './toolParts';

const slot = 'tools';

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
