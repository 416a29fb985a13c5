import { openApp } from '@state/app';

import { placeAt, START_TIME } from '../fixtures/tracks/walks';
import { testPlatform } from './platform';

/** For tests in which only `jest.advanceTimersByTime` moves the clock. */
export function holdTheClock() {
  beforeEach(() =>
    jest.useFakeTimers({
      now: START_TIME,
      doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
    }),
  );
  afterEach(() => jest.useRealTimers());
}

export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** The app in the hands of someone who walks east. `after` is the launch that was killed. */
export async function launchWalker({ plan = 'pro', after, onScreen = true }: any = {}) {
  const platform = testPlatform(after?.platform);
  platform.setPlan(plan);
  platform.phone.setState({ foreground: onScreen });
  const app = await openApp(platform);
  await settle();

  /** Lets the time pass, and gives a fix for each second and each metre of it. */
  const fixesAlong = (fromM: number, toM: number) =>
    Array.from({ length: Math.abs(toM - fromM) + 1 }, (_, step) => {
      jest.advanceTimersByTime(1000);
      const at = placeAt(fromM + Math.sign(toM - fromM) * step);
      return { at, time: Date.now(), speedMps: 1, heightM: 80 };
    });

  return {
    ...app,
    platform,
    gps: platform.gps,
    fixesAlong,
    toasts: () => app.notices.getState().shown.map(({ text }) => text),
    walk: (fromM: number, toM: number) => platform.gps.sendBatch(fixesAlong(fromM, toM)),
  };
}
