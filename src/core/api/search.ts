import { z } from 'zod';

import { foundPlaceSchema, MAX_QUERY_LENGTH, onEarthSchema } from '@core/search/place';
import { threeWordsSchema, wordAddressSchema } from '@core/search/threeWords';

import { endpoint } from './endpoint';

const near = onEarthSchema.optional();

export const searchPlaces = endpoint({
  path: 'maps/places/search',
  access: 'open',
  perMinute: 120,
  request: z.object({ text: z.string().max(MAX_QUERY_LENGTH), near }),
  response: z.array(foundPlaceSchema),
});

export const findThreeWords = endpoint({
  path: 'maps/words/find',
  access: 'open',
  perMinute: 120,
  request: z.object({ words: threeWordsSchema, near }),
  response: z.object({
    exact: wordAddressSchema.nullable(),
    suggestions: z.array(wordAddressSchema),
  }),
});

export const getThreeWords = endpoint({
  path: 'maps/words/at',
  access: 'open',
  perMinute: 120,
  request: z.object({ at: onEarthSchema }),
  response: threeWordsSchema,
});
