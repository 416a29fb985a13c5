import type { Firestore, WriteBatch } from 'firebase-admin/firestore';

import type { LonLat } from '@core/geo/types';
import type { FoundPlace } from '@core/search/place';

import { cellKeysAt, keysField, prefixKeys } from '../keyIndex';
import { startOf, wordsOf } from '../textWords';
import { readingsOf, spellingsOf } from './spellings';

/** A named place, or the stretch of a street that lies in one locality. */
export interface Place extends Omit<FoundPlace, 'matchesAll'> {
  id: string;
  otherNames: string[];
  /** Codes that people type for its area, such as "OR US". */
  areaCodes: string;
  population: number;
}

/** A house has no keys. It is fetched by its id, once its street has been found. */
export interface House {
  id: string;
  number: string;
  at: LonLat;
}

export const placesIn = (db: Firestore) => db.collection('places');
export const housesIn = (db: Firestore) => db.collection('houses');

/** "22 A" is the same house as "22a", but "2-4" is not "24". */
export const houseId = (streetId: string, numberWords: readonly string[]): string =>
  `${streetId}:${numberWords.join('-').replace(/-(?=\D)|(?<=\D)-/g, '')}`;

const KIND_SIZES: Partial<Record<Place['kind'], number>> = {
  town: 1,
  region: 0.5,
  peak: 0.5,
  water: 0.3,
  street: 0.3,
};

/** From 0 for a hut, through 1 for a hamlet, to about 4 for the largest cities. */
export const sizeOf = ({ kind, population }: Place): number =>
  (KIND_SIZES[kind] ?? 0) + Math.log10(1 + population) / 2.2;

/** Any town, one of 25,000 and one of 300,000. */
export const SIZE_STEPS = { town: 1, city: 3, metropolis: 3.5 };
/** Cells about 10, 40 and 600 km tall. */
export const NEAR_LEVELS = { walk: 6, drive: 5, country: 3 };

export const sizeKey = (step: number) => `size:${step}`;
export const wholeNameKey = (words: readonly string[]) => `is:${words.join('')}`;
/** Tells a name that starts so from an area that does. */
export const inNameKey = (word: string) => `in:${startOf(word, 2)}`;

export const areaWordsOf = ({ area, areaCodes }: Place) => wordsOf(`${area} ${areaCodes}`);

function keysOf(place: Place): string[] {
  const readings = [place.name, ...place.otherNames].flatMap(readingsOf);
  const nameWords = readings.flat().flatMap(spellingsOf);
  const steps = Object.values(SIZE_STEPS).filter((step) => sizeOf(place) >= step);
  return [
    ...[...nameWords, ...areaWordsOf(place).flatMap(spellingsOf)].flatMap(prefixKeys),
    ...nameWords.map(inNameKey),
    ...readings.map(wholeNameKey),
    ...steps.map(sizeKey),
    ...cellKeysAt(place.at, Object.values(NEAR_LEVELS)),
  ];
}

const BATCH_SIZE = 100;
const BATCHES_AT_ONCE = 8;

export type Entries = AsyncIterable<Place | House> | Iterable<Place | House>;

/** Stores and counts entries. An id follows from its entry, so storing twice changes nothing. */
export async function storeEntries(db: Firestore, entries: Entries): Promise<number> {
  let count = 0;
  const batches: WriteBatch[] = [];
  const commit = () => Promise.all(batches.splice(0).map((batch) => batch.commit()));
  for await (const entry of entries) {
    if (count++ % BATCH_SIZE === 0) {
      if (batches.length === BATCHES_AT_ONCE) await commit();
      batches.unshift(db.batch());
    }
    const batch = batches[0]!;
    if ('number' in entry) batch.set(housesIn(db).doc(entry.id), entry);
    else batch.set(placesIn(db).doc(entry.id), { place: entry, keys: keysField(keysOf(entry)) });
  }
  await commit();
  return count;
}
