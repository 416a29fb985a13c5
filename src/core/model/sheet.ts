import { z } from 'zod';

import { crsSchema } from '@core/crs/crs';
import { bboxSchema, lonLatSchema } from '@core/geo/types';

/** One georeferenced part of a file. A GeoTIFF has one; a PDF has one for each page and inset. */
export const frameSchema = z.object({ key: z.string(), label: z.string(), bbox: bboxSchema });
export type Frame = z.infer<typeof frameSchema>;

/** Where one frame lies on the ground. */
export const sheetSchema = z.object({
  frameKey: z.string(),
  crs: crsSchema,
  bbox: bboxSchema,
  /** The neatline as a closed ring; its longitudes run on past 180° and never jump. */
  neatline: z.array(lonLatSchema),
  metresPerPixel: z.number(),
  widthPx: z.number(),
  heightPx: z.number(),
});
export type Sheet = z.infer<typeof sheetSchema>;

/** The shape of a PMTiles archive's pyramid. */
export const pyramidSchema = z.object({
  minZoom: z.number(),
  maxZoom: z.number(),
  tileSize: z.number(),
});
export type Pyramid = z.infer<typeof pyramidSchema>;
