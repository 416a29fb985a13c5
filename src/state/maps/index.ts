import type { Base } from '@state/base';
import type { Position } from '@state/position';

import { openLibrary } from './library';
import { createMapView } from './mapView';
import { createTiling } from './tiling';

export type Maps = Awaited<ReturnType<typeof openMaps>>;

export async function openMaps(stores: Base & Position) {
  const library = await openLibrary(stores);
  return {
    library,
    tiling: createTiling(stores, library),
    mapView: createMapView(stores, library),
  };
}
