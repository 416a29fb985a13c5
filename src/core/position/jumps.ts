import { distanceM } from '@core/geo/sphere';

import type { Fix } from './fix';

/** What is assumed of a fix that states no accuracy. */
const USUAL_ACCURACY_M = 5;
const SPURT_MPS = 3;
/** After this long, no move is a surprise. */
const MEMORY_S = 15;
const WITNESSES = 3;

export const errorOf = (fix: Fix): number => fix.accuracyM ?? USUAL_ACCURACY_M;

export const secondsBetween = (from: Fix, to: Fix): number => (to.time - from.time) / 1000;

export function withinReach(from: Fix, to: Fix, paceMps = 0): boolean {
  const seconds = secondsBetween(from, to);
  const speedMps = Math.max(paceMps, from.speedMps ?? 0, to.speedMps ?? 0);
  const reachM = (speedMps + SPURT_MPS) * seconds + errorOf(from) + errorOf(to);
  return seconds > MEMORY_S || distanceM(from.at, to.at) <= reachM;
}

/**
 * Returns a function that takes fixes in order and passes on those to believe. A leap, such as a
 * reflected signal causes, is held back: dropped if the next fix returns, passed if those after it
 * stay away too.
 */
export function createJumpGate(): (fix: Fix) => Fix[] {
  let last: Fix | undefined;
  let paceMps = 0;
  let doubted: Fix[] = [];

  return (fix) => {
    const plausible = !last || withinReach(last, fix, paceMps);
    const before = plausible ? last : doubted.at(-1);
    if (!plausible && doubted.push(fix) < WITNESSES) return [];
    const passed = plausible ? [fix] : doubted;
    paceMps = before ? distanceM(before.at, fix.at) / Math.max(1, secondsBetween(before, fix)) : 0;
    [last, doubted] = [fix, []];
    return passed;
  };
}
