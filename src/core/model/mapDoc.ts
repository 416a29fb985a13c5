import { z } from 'zod';

import { onlineSourceSchema } from './onlineSource';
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
  state: z.enum(['queued', 'downloading', 'processing', 'ready', 'failed']),
  error: z.string().nullable().default(null),
  countsTowardQuota: z.boolean().default(false),
  /** The coordinate system that the user named for a file that does not say. */
  chosenCrs: z.string().nullable().default(null),
  frames: z.array(frameSchema).default([]),
  /** The frames that have tiles; the first is the one shown. */
  tiled: z.array(tiledFrameSchema).default([]),
  addedAt: z.number(),
  openedAt: z.number().nullable().default(null),
});
export type MapDoc = z.infer<typeof mapDocSchema>;
export type NewMap = Omit<z.input<typeof mapDocSchema>, 'addedAt'>;
