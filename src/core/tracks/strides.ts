import { distanceM } from '@core/geo/sphere';
import type { Fix } from '@core/position/fix';
import { errorOf, secondsBetween, withinReach } from '@core/position/jumps';

/** A fix worth keeping, and the distance travelled since the last such. */
export interface Stride {
  fix: Fix;
  lengthM: number;
}

/** Three times the noise in a phone's speed. */
const MOVING_MPS = 0.45;
const SPEED_HOLDS_S = 5;

/** With no speed, moving means covering this many times the accuracy within the window. */
const STRIDE_ERRORS = 1.8;
const WINDOW_S = 10;
/** Drift never reaches this many times the accuracy, so it is a move however slowly it came. */
const DRIFT_ERRORS = 4;
/** However good the receiver, its pole sways. */
const LEAST_ERROR_M = 0.25;

/** Zero is also what a phone says when it does not know. */
const speedOf = (fix: Fix) => fix.speedMps || null;

/**
 * Tells travel from drift, for fixes in order. Summing the steps between fixes adds their noise: a
 * quarter again on a walk, and hundreds of metres at a stand. Doppler speed does not drift, so
 * where fixes have one, distance is its integral. Otherwise it goes in strides too long for noise
 * to matter.
 */
export function createStrider() {
  let kept: Fix | undefined;
  const recent: Fix[] = [];
  let moving = false;
  /** Travelled since `kept`, by speed; null if any of it is not known that way. */
  let loggedM: number | null = 0;

  function keep(fix: Fix): Stride[] {
    if (fix === kept) return [];
    const chordM = kept ? distanceM(kept.at, fix.at) : 0;
    const lengthM = kept && errorOf(fix) > LEAST_ERROR_M ? (loggedM ?? chordM) : chordM;
    [kept, loggedM] = [fix, 0];
    return [{ fix, lengthM }];
  }

  /** Whether the speeds say that the user moves; null where they say nothing. */
  function logSpeed(before: Fix, fix: Fix): boolean | null {
    const [from, to, seconds] = [speedOf(before), speedOf(fix), secondsBetween(before, fix)];
    if (from === null || to === null || seconds > SPEED_HOLDS_S) {
      loggedM = null;
      return null;
    }
    if (loggedM !== null && Math.max(from, to) > MOVING_MPS) loggedM += ((from + to) / 2) * seconds;
    return Math.min(from, to) > MOVING_MPS;
  }

  function follow(from: Fix, before: Fix, fix: Fix): Stride[] {
    const errorM = Math.max(LEAST_ERROR_M, errorOf(fix));
    const strideM = STRIDE_ERRORS * errorM;
    const chordM = distanceM(from.at, fix.at);
    const [wasMoving, bySpeed] = [moving, logSpeed(before, fix)];
    const brisk = bySpeed ?? distanceM((recent[0] ?? fix).at, fix.at) >= strideM;
    const stepped = brisk && (bySpeed || chordM >= strideM);
    moving = stepped || (brisk && wasMoving);
    if (stepped || (wasMoving && !moving)) return keep(fix);
    if (chordM < DRIFT_ERRORS * errorM) return [];
    loggedM = null;
    return keep(fix);
  }

  return {
    push(fix: Fix): Stride[] {
      const before = recent.at(-1);
      // Nothing came before the first fix to show it up as a jump, so the next has to bear it out.
      if (!kept && before && recent.length === 1 && !withinReach(before, fix)) {
        recent.splice(0, 1, fix, fix);
        return [];
      }
      recent.push(fix);
      while (recent[1] && secondsBetween(recent[1], fix) >= WINDOW_S) recent.shift();
      if (!before) return [];
      const from = kept ?? before;
      return [...keep(from), ...follow(from, before, fix)];
    },

    /** The end of a move that is still under way, or the one place where all the time was spent. */
    flush(): Stride[] {
      const last = recent.at(-1);
      return last && (moving || !kept) ? keep(last) : [];
    },
  };
}
