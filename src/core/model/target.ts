import { z } from 'zod';

import { lonLatSchema } from '@core/geo/types';

/** Where the user is heading. A saved point brings its ids, so that stakeout can step on. */
export const targetSchema = z.object({
  at: lonLatSchema,
  name: z.string(),
  featureId: z.string().optional(),
  layerId: z.string().optional(),
});
export type Target = z.infer<typeof targetSchema>;
