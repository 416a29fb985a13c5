import { z } from 'zod';

import { bboxSchema, type LonLat } from '@core/geo/types';

import { featureSchema } from './feature';
import { symbolSchema } from './layer';
import { stamps } from './stamps';

export interface TrackPoint {
  lon: number;
  lat: number;
  /** Metres above mean sea level. */
  ele?: number;
  /** Epoch milliseconds. */
  t?: number;
  /** Horizontal accuracy in metres. */
  acc?: number;
}

export const placeOf = ({ lon, lat }: TrackPoint): LonLat => [lon, lat];

/** What is known of a track without reading its points. */
export const trackSchema = z.object({
  ...stamps,
  ...featureSchema.pick({ name: true, note: true, attributes: true }).shape,
  ownerId: z.string().nullable().default(null),
  colour: symbolSchema.shape.color.nullable().default(null),
  state: z.enum(['recording', 'paused', 'done']).default('done'),
  /** Its points are raw fixes, not a file's. */
  recorded: z.boolean().optional(),
  /** Neither of these counts a pause. */
  distanceM: z.number().default(0),
  durationS: z.number().default(0),
  pointCount: z.number().default(0),
  bbox: bboxSchema.nullable().default(null),
  startedAt: z.number().nullable().default(null),
  visible: z.boolean().default(true),
});
export type Track = z.infer<typeof trackSchema>;
export type NewTrack = Pick<Track, 'name'> & Partial<Track>;
