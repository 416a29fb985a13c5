import { z } from 'zod';

import { lonLatSchema } from '@core/geo/types';

export const MAX_QUERY_LENGTH = 120;

/** A position that a request gives. */
export const onEarthSchema = z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)]);

export const foundPlaceSchema = z.object({
  kind: z.enum(['address', 'street', 'town', 'region', 'peak', 'water', 'land', 'site']),
  name: z.string(),
  /** What it lies in, such as "Oregon, United States". */
  area: z.string(),
  at: lonLatSchema,
  /** False if some of what was typed fits neither its name nor its area. */
  matchesAll: z.boolean(),
  credit: z.string(),
});
export type FoundPlace = z.infer<typeof foundPlaceSchema>;
