import type { ColumnsQuestion, CsvColumns } from '@core/exchange/csvColumns';
import type { Format } from '@core/exchange/formats';
import type { Bbox } from '@core/geo/types';
import type { NewFeature } from '@core/model/feature';
import type { NewLayer } from '@core/model/layer';
import type { NewPhoto } from '@core/model/photo';
import type { Pyramid } from '@core/model/sheet';
import type { NewTrack, TrackPoint } from '@core/model/track';
import type { Viewport } from '@core/scene/camera';

import type { Job, Refusal } from './job';

export interface ReadInput {
  /** What layers are called where the file does not say. */
  name: string;
  /** The user's answer to `needs-crs`, such as "EPSG:26717". */
  crs?: string;
  /** The user's answer to `needs-columns`. */
  columns?: CsvColumns;
}

export type FoundPhoto = Omit<NewPhoto, 'takenAt'> & { file: number; takenAt?: number };
export type FoundFeature = Omit<NewFeature, 'photos'> & { photos?: FoundPhoto[] };

/** Features belong to the last layer, and points to the last track. */
export type ReadEvent =
  | { type: 'format'; format: Format }
  | { type: 'progress'; fraction: number }
  | { type: 'layer'; layer: NewLayer }
  | { type: 'features'; features: FoundFeature[] }
  | { type: 'track'; track: NewTrack }
  | { type: 'points'; points: TrackPoint[]; startsSegment: boolean };

/** The rows or elements that were left out for one reason. `items` may name only the first. */
export interface LeftOut {
  reason: string;
  count: number;
  items: string[];
}

export interface VectorJobs {
  readFeatures: Job<
    'source' | 'photos',
    ReadInput,
    ReadEvent,
    { outcome: 'features'; leftOut: LeftOut[] } | ColumnsQuestion | Refusal
  >;
  /** A JPEG of what `view` shows of a sheet's tiles. */
  drawSheet: Job<'tiles' | 'target', { view: Viewport; pyramid: Pyramid; bbox: Bbox }, never, null>;
  writeGeoPackage: Job<'lines' | 'target', null, { fraction: number }, null>;
}
