import type { Feature } from 'geojson';

import { ringAround } from '@core/geo/circle';
import type { Fix } from '@core/position/fix';

import { MAX_ZOOM } from './camera';
import type { MapImage, Overlay, OverlayLayer } from './overlay';

const BEAM = 'heading-beam';

/** A live fix is a solid dot. A stale one is a hollow ring in a dashed circle, with no beam. */
export function positionLook(
  ink: { position: string; stale: string; halo: string },
  beam: MapImage,
  stale: boolean,
): Pick<Overlay, 'id' | 'layers' | 'images'> {
  const id = stale ? 'stale-position' : 'position';
  const colour = stale ? ink.stale : ink.position;
  const slot = 'position';
  const layers: OverlayLayer[] = [
    {
      id: `${id}-accuracy`,
      slot,
      type: 'fill',
      filter: ['has', 'circle'],
      paint: { 'fill-color': colour, 'fill-opacity': 0.16 },
    },
    {
      id: `${id}-accuracy-edge`,
      slot,
      type: 'line',
      filter: ['has', 'circle'],
      paint: {
        'line-color': colour,
        'line-opacity': 0.6,
        ...(stale && { 'line-dasharray': [4, 3] }),
      },
    },
    {
      id: `${id}-heading`,
      slot,
      type: 'symbol',
      filter: ['has', 'heading'],
      layout: {
        visibility: stale ? 'none' : 'visible',
        'icon-image': BEAM,
        'icon-size': 0.4,
        'icon-rotate': ['get', 'heading'],
        'icon-rotation-alignment': 'map',
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      },
    },
    {
      id: `${id}-dot`,
      slot,
      type: 'circle',
      filter: ['has', 'dot'],
      paint: {
        'circle-radius': stale ? 6 : 8,
        'circle-color': stale ? ink.halo : colour,
        'circle-stroke-width': stale ? 4 : 3,
        'circle-stroke-color': stale ? colour : ink.halo,
      },
    },
  ];
  return { id, layers, images: { [BEAM]: beam } };
}

export function positionSource(
  { at, accuracyM }: Pick<Fix, 'at' | 'accuracyM'>,
  headingDeg: number | null,
): Overlay['source'] {
  const features: Feature[] = [
    {
      type: 'Feature',
      properties: { dot: true, ...(headingDeg !== null && { heading: headingDeg }) },
      geometry: { type: 'Point', coordinates: at },
    },
  ];
  if (accuracyM) {
    features.push({
      type: 'Feature',
      properties: { circle: true },
      geometry: { type: 'Polygon', coordinates: [ringAround(at, accuracyM)] },
    });
  }
  // A source's coordinates are rounded at its last zoom; the default would lose centimetres.
  return { type: 'geojson', maxzoom: MAX_ZOOM, data: { type: 'FeatureCollection', features } };
}
