import { wrap180, wrap360 } from '@core/geo/angles';

const TURN_DEG = 12;
const LEAST_WEIGHT = 0.15;
const UNSEEN_DEG = 0.4;

/** Damps the jitter of a phone at rest, and follows a real turn with no lag. */
export function steadyHeading(shownDeg: number | null, sensedDeg: number): number {
  if (shownDeg === null) return wrap360(sensedDeg);
  const turn = wrap180(sensedDeg - shownDeg);
  if (Math.abs(turn) < UNSEEN_DEG) return shownDeg;
  return wrap360(shownDeg + turn * Math.min(1, Math.max(LEAST_WEIGHT, Math.abs(turn) / TURN_DEG)));
}
