import type { Firestore } from 'firebase-admin/firestore';

import type { LonLat } from '@core/geo/types';

import { cellKeysOver, cellWidthDeg, keysToFind, withKeys } from '../keyIndex';
import {
  inNameKey,
  NEAR_LEVELS,
  type Place,
  placesIn,
  SIZE_STEPS,
  sizeKey,
  wholeNameKey,
} from './entries';
import { isNumber } from './match';

const FIRST_READS = 30;

interface Narrowing {
  all: string[];
  anyOf?: string[];
  most: number;
}

/** The four cells that meet nearest to a point. */
function cellsAround([lon, lat]: LonLat, level: number): string[] {
  const half = cellWidthDeg(level) / 2;
  return cellKeysOver([lon - half, lat - half, lon + half, lat + half], level);
}

/** Where too many places have the words, the best of them are among these. */
function narrowings(typed: string[], words: string[], near?: LonLat): Narrowing[] {
  const named = words.slice(0, 1).map(inNameKey);
  const whole = wholeNameKey(words);
  // The name may end after any word, as in "Canillo, Andorra".
  const names = [
    ...new Set([1, 2, 3, 4, Infinity].map((end) => wholeNameKey(words.slice(0, end)))),
  ];
  const nearby = (level: number, all: string[], most: number) =>
    near ? [{ all, anyOf: cellsAround(near, level), most }] : [];
  // A postcode, or part of a name such as Route 66.
  const numbers = keysToFind(typed.filter(isNumber)).slice(0, 1);
  return [
    ...numbers.map((key) => ({ all: [key], most: 10 })),
    ...nearby(NEAR_LEVELS.walk, named, 20),
    ...nearby(NEAR_LEVELS.drive, [whole], 10),
    { all: [...named, sizeKey(SIZE_STEPS.metropolis)], most: 15 },
    { all: [sizeKey(SIZE_STEPS.town)], anyOf: names, most: 10 },
    { all: [], anyOf: names, most: 10 },
    ...nearby(NEAR_LEVELS.drive, named, 15),
    { all: [...named, sizeKey(SIZE_STEPS.city)], most: 15 },
    ...nearby(NEAR_LEVELS.country, named, 15),
  ];
}

/** A function that fetches the places that have some words, reading `budget` documents in all. */
export function candidateFinder(db: Firestore, typed: string[], budget: number, near?: LonLat) {
  async function fetch({ all, anyOf, most }: Narrowing): Promise<Place[]> {
    const limit = Math.min(most, budget);
    if (!limit) return [];
    budget -= limit;
    const { docs } = await withKeys(placesIn(db), all, anyOf).select('place').limit(limit).get();
    // A query that finds nothing costs one read.
    budget += limit - Math.max(1, docs.length);
    return docs.map((doc) => doc.get('place'));
  }

  return async (words: string[]): Promise<Place[]> => {
    const keys = keysToFind(words);
    const first = await fetch({ all: keys, most: FIRST_READS });
    if (first.length < FIRST_READS) return first;
    const more = await Promise.all(
      narrowings(typed, words, near).map((each) => fetch({ ...each, all: [...keys, ...each.all] })),
    );
    return [...new Map([...first, ...more.flat()].map((place) => [place.id, place])).values()];
  };
}
