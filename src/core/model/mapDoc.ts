import { z } from 'zod';

import { onlineSourceSchema } from './onlineSource';
import { placementSchema } from './placement';
import { frameSchema, pyramidSchema, sheetSchema } from './sheet';

/** One frame of a map, with the tiles that were made of it. */
const tiledFrameSchema = z.object({
  sheet: sheetSchema,
  pyramid: pyramidSchema,
  tilesPath: z.string(),
  thumbnailPath: z.string(),
});
export type TiledFrame = z.infer<typeof tiledFrameSchema>;

export const mapDocSchema = z.object({
  id: z.string(),
  source: z.enum(['import', 'catalogue', 'online']),
  catalogueItemId: z.string().nullable().default(null),
  onlineSource: onlineSourceSchema.nullable().default(null),
  name: z.string(),
  fileType: z.enum(['pdf', 'geopdf', 'geotiff', 'picture', 'tiles']),
  /** The original file. */
  localPath: z.string().nullable().default(null),
  /** The original and its tiles together. */
  sizeBytes: z.number().default(0),
  /** An `unplaced` picture waits for the user to finish its control points. */
  state: z.enum(['unplaced', 'queued', 'downloading', 'processing', 'ready', 'failed']),
  error: z.string().nullable().default(null),
  countsTowardQuota: z.boolean().default(false),
  /** The coordinate system that the user named for a file that does not say. */
  chosenCrs: z.string().nullable().default(null),
  /** The points by which the user placed it, and those being worked on. */
  placement: placementSchema.nullable().default(null),
  draftPlacement: placementSchema.nullable().default(null),
  /** The file that last replaced the first one. */
  edition: z.object({ fileName: z.string(), addedAt: z.number() }).nullable().default(null),
  frames: z.array(frameSchema).default([]),
  /** The frames that have tiles; the first is the one shown. */
  tiled: z.array(tiledFrameSchema).default([]),
  addedAt: z.number(),
  openedAt: z.number().nullable().default(null),
});
export type MapDoc = z.infer<typeof mapDocSchema>;
export type NewMap = Omit<z.input<typeof mapDocSchema>, 'addedAt'>;
