import { z } from 'zod';

import { itemIdSchema } from '@core/account/products';
import { catalogueItemSchema } from '@core/model/catalogueItem';
import { onlineSourceSchema } from '@core/model/onlineSource';
import { MAX_QUERY_LENGTH, onEarthSchema } from '@core/search/place';

import { BYTES, endpoint } from './endpoint';

export const PAGE_SIZE = 20;

const { category, region } = catalogueItemSchema.shape;

const filterSchema = z
  .object({ text: z.string().max(MAX_QUERY_LENGTH), category, region, covering: onEarthSchema })
  .partial();
export type CatalogueFilter = z.infer<typeof filterSchema>;

/** A page may be short, or even empty, and still have a `next`. */
export const listCatalogue = endpoint({
  path: 'maps/catalogue/list',
  access: 'open',
  perMinute: 120,
  request: filterSchema.extend({ after: itemIdSchema.nullish() }),
  response: z.object({ items: z.array(catalogueItemSchema), next: z.string().nullable() }),
});

export const listRegions = endpoint({
  path: 'maps/catalogue/regions',
  access: 'open',
  perMinute: 60,
  request: z.object({}),
  response: z.array(z.object({ name: z.string(), maps: z.number() })),
});

export const getCatalogueItem = endpoint({
  path: 'maps/catalogue/item',
  access: 'open',
  perMinute: 120,
  request: z.object({ id: itemIdSchema }),
  response: catalogueItemSchema,
});

/** Those of some maps that the caller has bought, withdrawn ones included. */
export const listBoughtMaps = endpoint({
  path: 'maps/catalogue/bought',
  access: 'signedIn',
  perMinute: 60,
  request: z.object({ ids: z.array(itemIdSchema).max(PAGE_SIZE) }),
  response: z.array(catalogueItemSchema),
});

/** A JPEG of the whole sheet. The edition only keeps caches apart. */
export const getCataloguePicture = endpoint({
  path: 'maps/catalogue/picture',
  access: 'open',
  perMinute: 600,
  cacheS: 7 * 86_400,
  request: z.object({ id: itemIdSchema, edition: z.string() }),
  response: BYTES,
});

/** `checksums` has the SHA-256 of each piece, in base64. */
export const beginDownload = endpoint({
  path: 'maps/download/begin',
  access: 'open',
  perMinute: 60,
  request: z.object({ id: itemIdSchema }),
  response: z.object({ sizeBytes: z.number(), checksums: z.array(z.string()) }),
});

export const downloadPiece = endpoint({
  path: 'maps/download/piece',
  access: 'open',
  perMinute: 1200,
  request: z.object({ id: itemIdSchema, index: z.int().nonnegative() }),
  response: BYTES,
});

export const listOnlineSources = endpoint({
  path: 'maps/sources',
  access: 'open',
  perMinute: 60,
  request: z.object({}),
  response: z.array(onlineSourceSchema),
});
