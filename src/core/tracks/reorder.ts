import type { Fix } from '@core/position/fix';
import { sortBy } from '@core/sortBy';

const GAP_MS = 5000;
const PATIENCE_MS = 10_000;

/**
 * Puts fixes in order and drops repeats. When the screen comes on, a live fix can overtake the
 * batch that the system gathered while it was off, so fixes after a gap wait a while for it to fill.
 */
export function createReorder() {
  let lastTime: number | undefined;
  let waiting: Fix[] = [];

  function release(fixes: readonly Fix[], patienceMs: number): Fix[] {
    const queue = sortBy([...waiting, ...fixes], ({ time }) => time);
    const newest = queue.at(-1)?.time ?? 0;
    const released: Fix[] = [];
    waiting = [];
    for (const fix of queue) {
      const gapMs = fix.time - (lastTime ?? fix.time - 1);
      if (gapMs <= 0) continue;
      if (gapMs > GAP_MS && newest - fix.time < patienceMs) waiting.push(fix);
      else {
        released.push(fix);
        lastTime = fix.time;
      }
    }
    return released;
  }

  return {
    push: (fixes: readonly Fix[]) => release(fixes, PATIENCE_MS),
    flush: () => release([], 0),
  };
}
