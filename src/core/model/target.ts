import { z } from 'zod';

import { anchorOf } from '@core/features/geometry';
import { lonLatSchema } from '@core/geo/types';

import type { Feature } from './feature';

/** Where the user is heading. A saved point brings its ids, so that stakeout can step on. */
export const targetSchema = z.object({
  at: lonLatSchema,
  name: z.string(),
  featureId: z.string().optional(),
  layerId: z.string().optional(),
});
export type Target = z.infer<typeof targetSchema>;

export const targetAt = ({ id, layerId, name, geometry }: Feature): Target => ({
  at: anchorOf(geometry),
  name,
  featureId: id,
  layerId,
});
