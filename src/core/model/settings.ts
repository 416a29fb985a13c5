import { z } from 'zod';

export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  units: z.enum(['metric', 'imperial', 'nautical']),
  coordinateFormat: z.enum(['dd', 'ddm', 'dms', 'utm', 'mgrs', 'grid']).default('dd'),
  /** Coordinates are given on the open map's datum, and not on WGS 84. */
  mapDatum: z.boolean().default(false),
  fineDigits: z.boolean().default(false),
  north: z.enum(['true', 'magnetic']).default('true'),
  /** The speed that times are estimated at. */
  pace: z.enum(['walk', 'bike', 'custom']).default('walk'),
  customSpeedMps: z.number().positive().nullable().default(null),
});
export type Settings = z.infer<typeof settingsSchema>;
export type Units = Settings['units'];
export type CoordinateFormat = Settings['coordinateFormat'];
