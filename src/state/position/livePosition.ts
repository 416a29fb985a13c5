import { createStore } from 'zustand/vanilla';

import { UserError } from '@core/errors';
import { type Fix, STALE_AFTER_MS } from '@core/position/fix';
import { createFixClock } from '@core/position/fixClock';
import { sortBy } from '@core/sortBy';
import type { Unsubscribe } from '@platform/device';
import type { LocationPermit } from '@platform/positioning';
import type { Base } from '@state/base';

import { createBackgroundRun } from './backgroundRun';
import { type CompassState, createCompass, NO_HEADING } from './compass';
import type { GpsSettings } from './gpsSettings';
import type { Receiver } from './receiver';
import { whileWanted } from './whileWanted';

interface State extends LocationPermit, CompassState {
  fix: Fix | null;
  stale: boolean;
}

/** Gets each batch in order of time. A batch may repeat fixes, or be older than the one before. */
type FixListener = (fixes: readonly Fix[]) => unknown;

export type LivePosition = Awaited<ReturnType<typeof openLivePosition>>;

/** The one stream of positions: the receiver's while it has a fix, and otherwise the phone's. */
export async function openLivePosition(base: Base, settings: GpsSettings, receiver: Receiver) {
  const { location, device } = base.platform;
  const permit = await location.permit();
  const store = createStore<State>(() => ({
    ...permit,
    ...NO_HEADING,
    declinationDeg: null,
    fix: null,
    stale: false,
  }));
  const clock = createFixClock();
  const compass = createCompass(location, store);
  const runInBackground = createBackgroundRun(base);
  const holds = new Set<{ heading: boolean }>();
  const listeners = new Set<FixListener>();
  /** Undefined until the stores that may need the background have opened. */
  let purpose: string | null | undefined;
  let foreground = true;
  let ageing: ReturnType<typeof setTimeout> | undefined;

  const freshForMs = (fix: Fix) =>
    STALE_AFTER_MS - Math.max(0, Date.now() - clock.toPhoneTime(fix.time));

  function show(fix: Fix | null): void {
    clearTimeout(ageing);
    const leftMs = fix ? freshForMs(fix) : 0;
    store.setState({ fix, stale: fix !== null && leftMs <= 0 });
    if (leftMs > 0) ageing = setTimeout(() => store.setState({ stale: true }), leftMs);
  }

  async function publish(atAntenna: Fix[], { live }: { live: boolean }): Promise<void> {
    const { antennaHeightM } = settings.getState();
    const fixes = atAntenna.map(({ heightM, ...fix }) => ({
      ...fix,
      heightM: heightM === null ? null : Math.round((heightM - antennaHeightM) * 1000) / 1000,
    }));
    const newest = fixes.at(-1);
    if (newest && (live || newest.time > (store.getState().fix?.time ?? 0))) show(newest);
    await Promise.all([...listeners].map((hear) => base.notices.attempt(() => hear(fixes))));
  }

  const watchPhone = whileWanted(() =>
    location.watchFixes((fix) => {
      clock.hear(fix.time, Date.now());
      if (!receiver.isLive()) void publish([fix], { live: freshForMs(fix) > 0 });
    }),
  );

  receiver.onFix((fix) => {
    // Bluetooth delivers in bursts, and no two fixes may share a time.
    const now = clock.fromPhoneTime(Date.now());
    const last = store.getState().fix;
    const time = last?.source === fix.source ? Math.max(now, last.time + 1) : now;
    void publish([{ ...fix, time }], { live: true });
  });

  function settle(): void {
    const { access, switchedOn } = store.getState();
    const allowed = access === 'granted' && switchedOn;
    // Some phones start the background task and never deliver to it, so the watch runs beside it.
    watchPhone(allowed && (holds.size > 0 || Boolean(purpose)));
    compass.run(allowed && foreground && [...holds].some(({ heading }) => heading));
    receiver.setAwake(foreground || Boolean(purpose));
    if (purpose !== undefined) runInBackground(purpose, allowed && foreground);
  }

  async function readPermit(): Promise<void> {
    store.setState(await location.permit());
    const { access, fix } = store.getState();
    // Timers sleep in the background, so the fix's age is looked at afresh too.
    show(access === 'granted' || receiver.isLive() ? fix : null);
    settle();
  }

  device.watchForeground((onScreen) => {
    foreground = onScreen;
    settle();
  });
  location.onPermitChange(() => void base.notices.attempt(readPermit));

  return {
    ...store,
    requestAccess: () => location.requestAccess().then(readPermit),
    requestBackground: () => location.requestBackground().then(readPermit),

    isOnScreen: () => foreground,

    /** When a fix was taken, by the phone's clock. */
    takenAt: (fix: Fix) => clock.toPhoneTime(fix.time),

    /** The present position, or the reason why there is none. */
    requireFix(): Fix {
      const { fix, access, switchedOn } = store.getState();
      if (fix && freshForMs(fix) > 0) return fix;
      throw new UserError(
        access === 'granted' && switchedOn
          ? 'There is no GPS position yet. Move to where you can see the sky.'
          : 'Your location is off. Allow it in the phone’s settings.',
      );
    },

    /** Keeps fixes coming, if they are allowed, until the returned function is called. */
    hold({ heading = false } = {}): Unsubscribe {
      const hold = { heading };
      holds.add(hold);
      settle();
      return () => {
        holds.delete(hold);
        settle();
      };
    },

    onFixes(listener: FixListener): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    /** Says why fixes must go on with the screen off; null lets them stop. */
    setBackgroundPurpose(next: string | null): void {
      if (next === purpose) return;
      if (purpose === undefined) {
        location.onBackgroundFixes(async (fixes) => {
          const inOrder = sortBy(fixes, ({ time }) => time);
          if (!receiver.isLive()) await publish(inOrder, { live: false });
        });
      }
      purpose = next;
      settle();
    },
  };
}
