import { distance as editsBetween } from 'fastest-levenshtein';

import { distanceM } from '@core/geo/sphere';
import type { LonLat } from '@core/geo/types';
import { sortBy } from '@core/sortBy';

import { startOf, wordsOf } from '../textWords';
import { areaWordsOf, type Place, sizeOf } from './entries';
import { readingsOf, spellingsOf } from './spellings';

const MOST_WORDS = 16;
const UNIT =
  /(#|\b(apt|apartment|unit|suite|ste|flat|room)\b\.?)\s*#?\s*([a-z]?\d+[a-z]?|[a-z])\b/gi;

/** What was typed, less any flat or suite, since a building is one place. */
export const typedWords = (text: string) => wordsOf(text.replace(UNIT, ' ')).slice(0, MOST_WORDS);

/** Such a word may be a house number, which no key holds. */
export const isNumber = (word: string): boolean => /^\d+\p{L}?$/u.test(word);

export interface Match {
  place: Place;
  /** How much of the name was typed, from 0 to 1. */
  fit: number;
  /** How many typed words fit nothing, a house number aside. */
  misses: number;
  /** What a street's house number may be, the fuller reading first: 22 A, then 22. */
  numbers: string[][];
}

type Likeness = (typed: string, stored: string) => number;

/** From the best way that two words can be alike to the worst. Numbers must be the same. */
const LIKENESSES: Likeness[] = [
  (typed, stored) => Number(typed === stored && !isNumber(typed)),
  (typed, stored) => Number(typed === stored),
  (typed, stored) =>
    stored.startsWith(typed) && !isNumber(typed) ? 0.5 + (0.4 * typed.length) / stored.length : 0,
  (typed, stored) =>
    /^\D{4}/.test(typed) && editsBetween(typed, stored) <= (typed.length > 5 ? 2 : 1) ? 0.6 : 0,
];

/** Pairs each typed word with at most one word of the name or the area. */
function matchReading(typed: string[], name: string[], area: string[], place: Place): Match {
  const stored = [...name, ...area].map((word, index) => ({
    spellings: spellingsOf(word),
    weight: index < name.length ? Math.min(6, word.length) : 0,
    likeness: 0,
  }));
  const unpaired = new Map(typed.entries());
  for (const likenessOf of LIKENESSES) {
    for (const [index, word] of unpaired) {
      for (const each of stored.filter(({ likeness }) => !likeness)) {
        each.likeness = Math.max(...each.spellings.map((spelling) => likenessOf(word, spelling)));
        if (each.likeness && unpaired.delete(index)) break;
      }
    }
  }

  const numbers: string[][] = [];
  const [index = 0, number] = [...unpaired].find(([, word]) => /\d/.test(word)) ?? [];
  if (number && place.kind === 'street') {
    // A letter after the number may have been paired by chance, as the A of "Avenue".
    for (let end = index; end === index || /^(.|\d{1,3})$/.test(typed[end] ?? ''); end++) {
      numbers.unshift(typed.slice(index, end + 1));
      unpaired.delete(end);
    }
  }
  const whole = stored.reduce((sum, { weight }) => sum + weight, 0);
  const part = stored.reduce((sum, { weight, likeness }) => sum + weight * likeness, 0);
  return { place, fit: part && part / whole, misses: unpaired.size, numbers };
}

const quality = ({ fit, misses }: Match) => 5 * fit + Number(fit > 0.9) - 2 * misses;
const OTHER_NAME_FIT = 0.95;

/** How a place fits what was typed, if its name does and at least half of the words do. */
export function matchPlace(typed: string[], place: Place): Match | undefined {
  const area = areaWordsOf(place);
  // A large city has a hundred names, and few of them are worth a closer look.
  const starts = typed.map((word) => startOf(word, 3));
  const likely = place.otherNames.filter((name) => {
    const letters = wordsOf(name).join('');
    return starts.some((start) => letters.includes(start));
  });
  const matches = [place.name, ...likely].flatMap((name) =>
    readingsOf(name).map((reading) => {
      const match = matchReading(typed, reading, area, place);
      return name === place.name ? match : { ...match, fit: match.fit * OTHER_NAME_FIT };
    }),
  );
  const good = matches.filter(({ fit, misses }) => fit > 0 && misses <= typed.length / 2);
  return sortBy(good, (match) => -quality(match))[0];
}

/** Best first, by match, size and nearness. */
export const ranked = (matches: readonly Match[], near?: LonLat): Match[] =>
  sortBy(matches, (match) => {
    const farness = near ? Math.log10(1 + distanceM(near, match.place.at) / 1000) : 0;
    return 1.2 * farness - quality(match) - sizeOf(match.place);
  });
