import type { LonLat } from '@core/geo/types';
import type { Placement } from '@core/model/placement';
import type { Frame, Pyramid, Sheet } from '@core/model/sheet';

import type { Job, Refusal } from './job';

export interface TileMapInput {
  password?: string;
  /** The user's answer to `needs-crs`, such as "EPSG:26717". */
  crs?: string;
  /** The main frame when left out. */
  frameKey?: string;
  /** The user's control points, for a file with no georeference. */
  placement?: Placement;
  /** Points to locate, as fractions of the whole image from its top-left corner. */
  at?: [u: number, v: number][];
  /** How many workers make tiles; chosen from the device's cores and memory when left out. */
  workers?: number;
}

export interface TiledMap {
  fileType: 'geotiff' | 'geopdf' | 'pdf' | 'picture';
  sheet: Sheet;
  frames: Frame[];
  pyramid: Pyramid;
}

export type TileMapEvent =
  | { type: 'progress'; fraction: number }
  /**
   * The `preview` archive is whole on disk. A sheet that is quicker to finish than to preview has
   * none. The `tiles` archive and the `thumbnail` JPEG are whole when the job ends.
   */
  | ({ type: 'preview' } & TiledMap);

export interface MapJobs {
  tileMap: Job<
    'source' | 'preview' | 'tiles' | 'thumbnail',
    TileMapInput,
    TileMapEvent,
    ({ outcome: 'map'; at?: LonLat[] } & TiledMap) | Refusal
  >;
}
