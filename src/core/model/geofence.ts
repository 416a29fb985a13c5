import { z } from 'zod';

import { placingSchema } from './feature';
import { stamps } from './stamps';

const sideSchema = z.enum(['inside', 'outside', 'unknown']).default('unknown');

export const geofenceSchema = z.object({
  ...stamps,
  ownerId: z.string().nullable().default(null),
  name: z.string(),
  /** Null for a global fence, and once the map is deleted. */
  mapId: z.string().nullable().default(null),
  scope: z.enum(['map', 'global']),
  /** The fence holds all within `radiusM` of this: a circle, a corridor or an area. */
  geometry: placingSchema.shape.geometry,
  radiusM: z.number().nonnegative(),
  trigger: z.enum(['enter', 'exit', 'both']),
  active: z.boolean().default(true),
  lastState: sideSchema,
  /** Lags behind `lastState` while the fence is quiet after an alert. */
  reportedState: sideSchema,
  alertedAt: z.number().nullable().default(null),
});
export type Geofence = z.infer<typeof geofenceSchema>;

/** What the user chooses beside the shape. */
export const fenceTermsSchema = geofenceSchema
  .pick({ trigger: true, scope: true })
  .extend({ name: z.string().trim().min(1, 'Type a name.') });
export type FenceTerms = z.infer<typeof fenceTermsSchema>;

export type FenceShape = Pick<Geofence, 'geometry' | 'radiusM'>;
export type FenceState = Pick<Geofence, 'lastState' | 'reportedState' | 'alertedAt'>;

export const UNKNOWN_STATE: FenceState = {
  lastState: 'unknown',
  reportedState: 'unknown',
  alertedAt: null,
};
