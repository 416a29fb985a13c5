import type { Frame, Pyramid, Sheet } from '@core/model/sheet';

import type { Job, Refusal } from './job';

export interface TileMapInput {
  password?: string;
  /** The user's answer to `needs-crs`, such as "EPSG:26717". */
  crs?: string;
  /** The main frame when left out. */
  frameKey?: string;
}

export interface TiledMap {
  fileType: 'geotiff' | 'geopdf';
  sheet: Sheet;
  frames: Frame[];
  pyramid: Pyramid;
}

export type TileMapEvent =
  | { type: 'progress'; fraction: number }
  /** The `preview` archive and the `thumbnail` JPEG are whole on disk. */
  | ({ type: 'preview' } & TiledMap);

export interface MapJobs {
  tileMap: Job<
    'source' | 'preview' | 'tiles' | 'thumbnail',
    TileMapInput,
    TileMapEvent,
    ({ outcome: 'map' } & TiledMap) | Refusal
  >;
}
