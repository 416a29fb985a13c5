const FIRST_WAIT_MS = 2000;

/** Doubles with each try, and is spread so that phones which failed together do not retry together. */
export const backoffMs = (tries: number, longestMs = 15 * 60_000): number =>
  Math.min(longestMs, FIRST_WAIT_MS * 2 ** (tries - 1)) * (0.75 + Math.random() / 2);
