import type { Firestore } from 'firebase-admin/firestore';

import { distanceM } from '@core/geo/sphere';
import type { LonLat } from '@core/geo/types';
import type { FoundPlace } from '@core/search/place';
import { sortBy } from '@core/sortBy';

import { startOf } from '../textWords';
import { candidateFinder } from './candidates';
import { type House, houseId, housesIn, type Place } from './entries';
import { isNumber, type Match, matchPlace, ranked, typedWords } from './match';

const MOST_PLACE_READS = 150;
const MOST_HOUSE_READS = 40;
const MOST_RESULTS = 10;
const SAME_STREET_M = 10_000;

/** Looks for all the words, then allows for a misspelling, then leaves off the last few. */
async function findMatches(db: Firestore, typed: string[], near?: LonLat): Promise<Match[]> {
  const find = candidateFinder(db, typed, MOST_PLACE_READS, near);
  const words = typed.filter((word) => word.length > 1 && !isNumber(word));
  const starts = words.map((word) => startOf(word, 3));
  const [longest] = sortBy(words, (word) => -word.length);
  const attempts = [
    { sought: words, dropped: 0 },
    { sought: starts.join() === words.join() ? [] : starts, dropped: 0 },
    { sought: words.map((word) => (word === longest ? startOf(word, 1) : word)), dropped: 0 },
    ...[1, 2, 3].map((dropped) => ({ sought: words.slice(0, -dropped), dropped })),
  ];
  for (const { sought, dropped } of attempts.filter((each) => each.sought.length)) {
    const matches = (await find(sought))
      .flatMap((place) => matchPlace(typed, place) ?? [])
      .filter(({ misses }) => misses <= dropped + typed.length - words.length);
    if (matches.length) return matches;
  }
  return [];
}

/** Turns each street that has the typed number into that address. The others miss by a word. */
async function withHouses(db: Firestore, matches: Match[]): Promise<Match[]> {
  const idsOf = ({ place, numbers }: Match) => numbers.map((number) => houseId(place.id, number));
  const ids = matches.flatMap(idsOf).slice(0, MOST_HOUSE_READS);
  if (!ids.length) return matches;
  const docs = await db.getAll(...ids.map((id) => housesIn(db).doc(id)));
  const houses = new Map(docs.map((doc) => [doc.id, doc.data() as House | undefined]));
  const housesOf = (match: Match) => idsOf(match).flatMap((id) => houses.get(id) ?? []);
  const housed = matches.filter((match) => housesOf(match).length).map(({ place }) => place);
  const housedFurtherOn = ({ name, at }: Place) =>
    housed.some((other) => other.name === name && distanceM(other.at, at) < SAME_STREET_M);
  /** How many typed words its house's number has: where there is a 22 A, a mere 22 misses one. */
  const wordsFound = ({ place, numbers }: Match) =>
    numbers.find((number) => houses.get(houseId(place.id, number)))?.length ?? 0;
  const mostFound = Math.max(1, ...matches.map(wordsFound));

  return matches.flatMap((match): Match[] => {
    const { place, numbers } = match;
    const [house] = housesOf(match);
    if (!numbers.length) return [match];
    const misses = match.misses + Number(wordsFound(match) < mostFound);
    if (!house) return housedFurtherOn(place) ? [] : [{ ...match, misses }];
    const name = `${house.number} ${place.name}`;
    return [{ ...match, misses, place: { ...place, kind: 'address', name, at: house.at } }];
  });
}

export async function searchGazetteer(
  db: Firestore,
  text: string,
  near?: LonLat,
): Promise<FoundPlace[]> {
  const matches = ranked(await findMatches(db, typedWords(text), near), near);
  const found = new Map<string, FoundPlace>();
  for (const { place, misses } of ranked(await withHouses(db, matches), near)) {
    const { id, kind, name, area, at, credit } = place;
    // The stretches of one street are one result.
    const key = kind === 'street' && area ? `${name}, ${area}` : id;
    if (!found.has(key)) found.set(key, { kind, name, area, at, credit, matchesAll: !misses });
  }
  return [...found.values()].slice(0, MOST_RESULTS);
}
