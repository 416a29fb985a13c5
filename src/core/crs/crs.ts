import { z } from 'zod';

/** A coordinate reference system, resolved so fully that using it needs no table. */
export const crsSchema = z.object({
  /** Such as "EPSG:26717"; null for one that the file defines itself. */
  code: z.string().nullable(),
  name: z.string(),
  /** The datum's short name, such as "NAD27". */
  datum: z.string(),
  /** EPSG's name for it: "metre", "foot", "US survey foot", "degree", "grad" and so on. */
  unit: z.string(),
  /** The proj4 definition, with the datum's shift to WGS 84 for the data's region. */
  definition: z.string(),
  /** How well that shift is known, where its publisher says. */
  shiftAccuracyM: z.number().optional(),
});
export type Crs = z.infer<typeof crsSchema>;

/** Easting and northing, or longitude and latitude, in a system's own unit and on its own datum. */
export type XY = [number, number];

export const WGS84: Crs = {
  code: 'EPSG:4326',
  name: 'WGS 84',
  datum: 'WGS 84',
  unit: 'degree',
  definition: '+proj=longlat +a=6378137 +rf=298.257223563',
};
