import { distanceM } from '@core/geo/sphere';

import type { Fix } from './fix';

/** What is assumed of a fix that states no accuracy. */
const USUAL_ACCURACY_M = 5;
const SPURT_MPS = 3;
/** After this long, no move is a surprise. */
const MEMORY_S = 15;

export const errorOf = (fix: Fix): number => fix.accuracyM ?? USUAL_ACCURACY_M;

export const secondsBetween = (from: Fix, to: Fix): number => (to.time - from.time) / 1000;

const paceBetween = (from: Fix, to: Fix) => distanceM(from.at, to.at) / secondsBetween(from, to);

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
    let passed = [fix];
    if (last && !withinReach(last, fix, paceMps)) {
      const [first, second] = doubted;
      doubted = [...doubted.slice(-1), fix];
      // Three leaps at one pace are a vehicle, or a position that has righted itself.
      if (!first || !second) return [];
      paceMps = Math.min(
        paceBetween(first, second),
        paceBetween(second, fix),
        paceBetween(first, fix),
      );
      if (!withinReach(first, second, paceMps) || !withinReach(second, fix, paceMps)) {
        paceMps = 0;
        return [];
      }
      passed = [first, second, fix];
    } else if (last) {
      paceMps += (paceBetween(last, fix) - paceMps) / 3;
    }
    [last, doubted] = [fix, []];
    return passed;
  };
}
