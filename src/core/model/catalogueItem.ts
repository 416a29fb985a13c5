import { z } from 'zod';

import { itemIdSchema } from '@core/account/products';
import { bboxSchema } from '@core/geo/types';

export const CATEGORY_NAMES = {
  topographic: 'Topographic',
  'land-use': 'Land use',
  utility: 'Utility',
  nautical: 'Nautical',
  survey: 'Survey',
  trail: 'Trail',
};
export type Category = keyof typeof CATEGORY_NAMES;
export const CATEGORIES = Object.keys(CATEGORY_NAMES) as Category[];

/** A map is downloaded in pieces of this size, each with its own checksum. */
export const PIECE_BYTES = 2 ** 20;

const textSchema = z.string().trim().min(1).max(120);

export const catalogueItemSchema = z.object({
  id: itemIdSchema,
  title: textSchema,
  publisher: textSchema,
  category: z.enum(CATEGORIES),
  /** From the smallest to the largest, such as "Oregon, United States". */
  region: textSchema,
  bbox: bboxSchema,
  scale: textSchema,
  priceCents: z.int().nonnegative(),
  currency: z.string().regex(/^[A-Z]{3}$/, 'A currency has three letters, such as USD.'),
  fileType: z.enum(['geotiff', 'geopdf']),
  sizeBytes: z.int().positive(),
  /** Changes with the file. */
  edition: z.string(),
  publishedAt: z.iso.date('Write the date as 2024-03-31.'),
});
export type CatalogueItem = z.infer<typeof catalogueItemSchema>;
