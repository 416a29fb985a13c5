import { z } from 'zod';

/** WGS 84 degrees, longitude first. */
export const lonLatSchema = z.tuple([z.number(), z.number()]);
export type LonLat = z.infer<typeof lonLatSchema>;

/** West, south, east, north in WGS 84 degrees. West is greater than east across the antimeridian. */
export const bboxSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
export type Bbox = z.infer<typeof bboxSchema>;
