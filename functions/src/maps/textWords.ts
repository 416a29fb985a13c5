import { searchSpelling } from '@core/text/search';

/** Letters that are not a plain one with an accent, as people type them without the key. */
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

export const APOSTROPHES = /['’‘`´ʻʼ·]/g;

/** The words of a text as searches compare them: "O’Farrell St, 09th" gives ofarrell, st, 9th. */
export const wordsOf = (text: string): string[] =>
  searchSpelling(text)
    .replace(APOSTROPHES, '')
    .replace(/[^ -~]/g, (letter) => PLAIN[letter] ?? letter)
    .replace(/\b0+(?=\d)/g, '')
    .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

export const startOf = (word: string, letters: number) => [...word].slice(0, letters).join('');
