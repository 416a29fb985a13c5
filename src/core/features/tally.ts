import { z } from 'zod';

import { joinBoxes } from '@core/geo/bbox';
import { bboxSchema } from '@core/geo/types';
import type { Feature } from '@core/model/feature';

import { bboxOf, vertexCount } from './geometry';

/** What is known of a layer's features without reading them. */
export const tallySchema = z.object({
  count: z.number().default(0),
  photos: z.number().default(0),
  vertices: z.number().default(0),
  unsynced: z.number().default(0),
  /** Holds every feature, and does not shrink when one goes. */
  bbox: bboxSchema.nullable().default(null),
  /** When the user made the layer or last added to it; 0 for one that was only imported. */
  usedAt: z.number().default(0),
  /** The last name that they gave which ended in a number. */
  lastNumbered: z.string().optional(),
});
export type Tally = z.infer<typeof tallySchema>;

/** Counts a feature in, or with -1 out. */
export function count(tally: Tally, feature: Feature, sign: 1 | -1): void {
  tally.count += sign;
  tally.photos += sign * feature.photos.length;
  tally.vertices += sign * vertexCount(feature.geometry);
  if (feature.syncState === 'local') tally.unsynced += sign;
  if (sign > 0) tally.bbox = joinBoxes(tally.bbox, bboxOf(feature.geometry));
  else if (tally.count === 0) tally.bbox = null;
}
