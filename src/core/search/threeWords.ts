import { z } from 'zod';

import { lonLatSchema } from '@core/geo/types';
import { searchSpelling } from '@core/text/search';

const wordSchema = z.string().min(1).max(30);
export const threeWordsSchema = z.tuple([wordSchema, wordSchema, wordSchema]);
export type ThreeWords = z.infer<typeof threeWordsSchema>;

export const wordAddressSchema = z.object({ words: threeWordsSchema, at: lonLatSchema });
export type WordAddress = z.infer<typeof wordAddressSchema>;

export const writeThreeWords = (words: ThreeWords): string => words.join('-');

const WHAT3WORDS_MARK = /^(\/{2,3}|(https?:\/\/)?(www\.)?(w3w\.co|what3words\.com)\/)\s*/;
const HYPHEN = /[-\u2010-\u2015\u2212]/;
const BETWEEN_WORDS = new RegExp(`(?:${HYPHEN.source}|[\\s.])+`);

/**
 * Three words in a text, and whose they are. Ours have hyphens, what3words' have full stops or its
 * mark, and with spaces they may be anybody's, or only a name.
 */
export function readThreeWords(text: string) {
  const marked = searchSpelling(text).trim().replace(/\.$/, '');
  const bare = marked.replace(WHAT3WORDS_MARK, '');
  const { data: words } = threeWordsSchema.safeParse(bare.split(BETWEEN_WORDS));
  if (!words?.every((word) => /^[\p{L}\p{M}]{2,}$/u.test(word))) return null;
  if (bare !== marked || bare.split('.').length === 3) return { words, form: 'foreign' } as const;
  return { words, form: bare.split(HYPHEN).length === 3 ? 'ours' : 'spaced' } as const;
}
