import type { Base } from '@state/base';
import type { Position } from '@state/position';

import { openLibrary } from './library';
import { createMapView } from './mapView';
import { createPlacing } from './placing';
import { createQuestions } from './questions';
import { createTiling } from './tiling';

export type Maps = Awaited<ReturnType<typeof openMaps>>;

export async function openMaps(stores: Base & Position) {
  const library = await openLibrary(stores);
  const mapQuestions = createQuestions();
  const tiling = createTiling(stores, library, mapQuestions);
  return {
    library,
    mapQuestions,
    tiling,
    placing: createPlacing(stores, library, tiling, mapQuestions),
    mapView: createMapView(stores, library),
  };
}
