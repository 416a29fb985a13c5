// FROZEN, like the grid and the word list.
import { createHash } from 'node:crypto';

import type { LonLat } from '@core/geo/types';
import type { ThreeWords } from '@core/search/threeWords';

import { cellAt, centreOf } from './grid';
import { WORDS } from './wordList';

const BASE = WORDS.length;
const ROUNDS = 6;
const digitOf = new Map(WORDS.map((word, digit) => [word, digit]));

// A cell's number is three digits, which a Feistel network shuffles: every cell still has its own
// three, but neighbours have unrelated ones.
const stir = (round: number, b: number, c: number) =>
  createHash('sha256').update(`${round} ${b} ${c}`).digest().readUInt32BE() % BASE;

export const isWord = (word: string): boolean => digitOf.has(word);

export function wordsAt(at: LonLat): ThreeWords {
  const cell = cellAt(at);
  let [a, b, c] = [Math.floor(cell / BASE ** 2), Math.floor(cell / BASE) % BASE, cell % BASE];
  for (let round = 0; round < ROUNDS; round++) [a, b, c] = [b, c, (a + stir(round, b, c)) % BASE];
  return [WORDS[a]!, WORDS[b]!, WORDS[c]!];
}

/** The centre of the cell, or null if a word is not ours or the three name no cell. */
export function placeOf(words: ThreeWords): LonLat | null {
  if (!words.every(isWord)) return null;
  let [a = 0, b = 0, c = 0] = words.map((word) => digitOf.get(word));
  for (let round = ROUNDS - 1; round >= 0; round--)
    [a, b, c] = [(c + BASE - stir(round, a, b)) % BASE, a, b];
  return centreOf((a * BASE + b) * BASE + c);
}
