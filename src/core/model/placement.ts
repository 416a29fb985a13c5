import { z } from 'zod';

import { lonLatSchema } from '@core/geo/types';

const controlPointSchema = z.object({
  /** Fractions of the upright picture's width and height, from its top-left corner. */
  spot: z.tuple([z.number(), z.number()]),
  at: lonLatSchema,
  /** Where the position came from, such as a placemark's name. */
  origin: z.string(),
});
export type ControlPoint = z.infer<typeof controlPointSchema>;

/** How the user tied a picture with no georeference to the ground. */
export const placementSchema = z.object({
  /** Of a PDF, from 0. */
  pageIndex: z.number(),
  /** It may have been taken at an angle, so four points or more fit a perspective. */
  photograph: z.boolean(),
  points: z.array(controlPointSchema),
});
export type Placement = z.infer<typeof placementSchema>;
