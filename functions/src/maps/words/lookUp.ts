import { distance as editsBetween } from 'fastest-levenshtein';

import { distanceM } from '@core/geo/sphere';
import type { LonLat } from '@core/geo/types';
import type { ThreeWords, WordAddress } from '@core/search/threeWords';
import { sortBy } from '@core/sortBy';

import { isWord, placeOf } from './address';
import { WORDS } from './wordList';

const MOST_SUGGESTIONS = 5;
const MOST_TRIED = 1000;
const NEARBY_M = 100_000;

const swapsOf = (word: string) =>
  [...word.slice(1)].map((next, at) => word.slice(0, at) + next + word[at] + word.slice(at + 2));

/** The other words that are one slip of the finger away, or failing that, two. */
function likeWords(typed: string): string[] {
  const close = WORDS.filter(
    (word) => Math.abs(word.length - typed.length) <= 2 && editsBetween(word, typed) <= 2,
  ).filter((word) => word !== typed);
  const swaps = swapsOf(typed);
  const closest = close.filter((word) => editsBetween(word, typed) === 1 || swaps.includes(word));
  return closest.length ? closest : close;
}

/** Every address that takes one word from each list. */
function addressesFrom([firsts = [], seconds = [], thirds = []]: string[][]): WordAddress[] {
  return firsts
    .flatMap((a) => seconds.flatMap((b) => thirds.map((c): ThreeWords => [a, b, c])))
    .flatMap((words) => {
      const at = placeOf(words);
      return at ? [{ words, at }] : [];
    });
}

function likeAddresses(words: ThreeWords): WordAddress[] {
  const unknown = words.filter((word) => !isWord(word));
  if (!unknown.length) {
    return words.flatMap((_, slipped) =>
      addressesFrom(words.map((word, index) => (index === slipped ? likeWords(word) : [word]))),
    );
  }
  const each = Math.round(MOST_TRIED ** (1 / unknown.length));
  return addressesFrom(
    words.map((word) => (isWord(word) ? [word] : likeWords(word).slice(0, each))),
  );
}

/**
 * Where three words lead, and what may have been meant, nearest first. A slip often makes another
 * of our words, so an address that lies far off also gets the like ones that lie nearby.
 */
export function lookUpWords(words: ThreeWords, near?: LonLat) {
  const awayM = ({ at }: WordAddress) => (near ? distanceM(near, at) : 0);
  const nearby = (address: WordAddress) => awayM(address) < NEARBY_M;
  const at = placeOf(words);
  const exact = at && { words, at };
  const like = exact && nearby(exact) ? [] : likeAddresses(words);
  const suggestions = sortBy(exact ? like.filter(nearby) : like, awayM).slice(0, MOST_SUGGESTIONS);
  return { exact, suggestions };
}
