const LEAST_APART_MS = 500;
const STEADY_WITHIN_MS = 400;

/**
 * Tells the time as fixes do. They may carry satellite time while the phone's own clock is wrong,
 * which would make every one of them look old. Two that arrive equally late are live, and show by
 * how much the clocks differ; one that the system had kept shows nothing.
 */
export function createFixClock() {
  let aheadMs = 0;
  let last = { time: NaN, heardAt: NaN };
  return {
    hear(time: number, heardAt: number): void {
      const apartMs = heardAt - last.heardAt;
      const steady = Math.abs(time - last.time - apartMs) < STEADY_WITHIN_MS;
      if (apartMs >= LEAST_APART_MS && steady) aheadMs = time - heardAt;
      last = { time, heardAt };
    },
    fromPhoneTime: (phoneTime: number) => phoneTime + aheadMs,
    toPhoneTime: (fixTime: number) => fixTime - aheadMs,
  };
}
