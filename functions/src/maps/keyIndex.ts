// Firestore has no text or spatial search. So a document lists what it can be found by in a map,
// `keys`, and a search asks for several of them to be true. Firestore answers any such mix by
// merging its single-field indexes, in the order of the ids, and reads only what matches.
import { FieldPath, Filter, type Query } from 'firebase-admin/firestore';

import { unwrapBbox } from '@core/geo/bbox';
import type { Bbox, LonLat } from '@core/geo/types';
import { sortBy } from '@core/sortBy';

import { startOf } from './textWords';

const PREFIX_LENGTHS = [1, 2, 3, 4, 6, 8, 11];
/** A query may hold 100 filters, counted once for each of its alternatives. */
const MOST_WORD_KEYS = 6;

export const keysField = (keys: readonly string[]) =>
  Object.fromEntries(keys.map((key) => [key, true]));

const has = (key: string) => Filter.where(new FieldPath('keys', key), '==', true);

/** The documents that have all of some keys, and at least one of some others. */
export function withKeys(query: Query, all: readonly string[], anyOf: readonly string[] = []) {
  const filters = [...all.map(has), ...(anyOf.length ? [Filter.or(...anyOf.map(has))] : [])];
  return filters.reduce((narrowed: Query, filter) => narrowed.where(filter), query);
}

/** What a stored word is found by. */
export const prefixKeys = (word: string): string[] =>
  PREFIX_LENGTHS.filter((length) => length <= word.length).map((length) => startOf(word, length));

/** What finds the stored words that start with these, and a few more, which the caller sifts out. */
export const keysToFind = (typed: readonly string[]): string[] =>
  sortBy(
    [...new Set(typed.flatMap((word) => prefixKeys(word).slice(-1)))],
    (key) => -key.length,
  ).slice(0, MOST_WORD_KEYS);

/** Each level's cells are a quarter as wide as the last one's. */
export const cellWidthDeg = (level: number): number => 360 / 4 ** level;

export function cellKeysOver(bbox: Bbox, level: number): string[] {
  const [west, south, east, north] = unwrapBbox(bbox);
  const cellOf = (degrees: number) => Math.floor((degrees + 360) / cellWidthDeg(level));
  const keys = new Set<string>();
  for (let x = cellOf(west); x <= cellOf(east); x++)
    for (let y = cellOf(south); y <= cellOf(north); y++)
      keys.add(`cell:${level}:${x % 4 ** level}:${y}`);
  return [...keys];
}

export const cellKeysAt = (at: LonLat, levels: readonly number[]): string[] =>
  levels.flatMap((level) => cellKeysOver([...at, ...at], level));
