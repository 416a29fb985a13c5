import { z } from 'zod';

/** A coordinate reference system, resolved so fully that using it needs no table. */
export const crsSchema = z.object({
  /** Such as "EPSG:26717"; null for one that the file defines itself. */
  code: z.string().nullable(),
  name: z.string(),
  datum: z.string(),
  unit: z.string(),
  /** The proj4 definition, with the datum's shift to WGS 84 for the data's region. */
  definition: z.string(),
});
export type Crs = z.infer<typeof crsSchema>;
