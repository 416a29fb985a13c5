import { declinationDeg } from '@core/geo/declination';
import { travel } from '@core/geo/sphere';
import type { LonLat } from '@core/geo/types';
import { type Fix, phoneFix } from '@core/position/fix';
import type { Location, LocationPermit } from '@platform/positioning';

import { watchKnob } from '../browser/watchKnob';
import { groundHeightM, strayFrom } from './ground';
import { gps, notifications } from './knobs';

const WALKING_MPS = 1.4;

type Knobs = ReturnType<typeof gps.getState>;

const permitOf = ({ access, approximate, background, switchedOn }: Knobs): LocationPermit => ({
  access,
  approximate,
  switchedOn,
  background: access === 'granted' && background === 'granted',
});

/** None where the phone would give none. */
function sense(at: LonLat, speedMps: number, inS = 0): Fix[] {
  const { signal, access, switchedOn, approximate, accuracyM, noiseM, skippedMs } = gps.getState();
  if (!signal || !switchedOn || access !== 'granted') return [];
  const time = Date.now() + skippedMs + 1000 * inS;
  if (approximate) return [phoneFix({ at: travel(at, 70, 900), time, accuracyM: 2000 })];
  return [
    phoneFix({ at: strayFrom(at, noiseM), time, accuracyM, speedMps, heightM: groundHeightM(at) }),
  ];
}

function skipAhead({ at, headingDeg, skipM, skippedMs }: Knobs): Fix[] {
  const seconds = Math.ceil(skipM / WALKING_MPS);
  const paceMps = skipM / seconds;
  const fixes = Array.from({ length: seconds }, (_, second) =>
    sense(travel(at, headingDeg, paceMps * (second + 1)), paceMps, second + 1),
  );
  gps.setState({
    at: travel(at, headingDeg, skipM),
    skipM: 0,
    skippedMs: skippedMs + 1000 * seconds,
  });
  return fixes.flat();
}

function grant(permission: 'access' | 'background'): void {
  if (gps.getState()[permission] === 'unasked') gps.setState({ [permission]: 'granted' });
}

export function browserLocation(): Location {
  const watchers = new Set<(fix: Fix) => void>();
  let handleBatch: ((fixes: Fix[]) => Promise<void>) | undefined;

  const senseNow = () => sense(gps.getState().at, gps.getState().speedMps);

  /** As on a phone, the task gets each fix too while the app is on screen. */
  function deliver(fixes: Fix[]): void {
    if (notifications.getState().ongoing && fixes.length) void handleBatch?.(fixes);
    if (!document.hidden) watchers.forEach((watcher) => fixes.slice(-1).forEach(watcher));
  }

  let steppedAt = Date.now();
  setInterval(() => {
    const { at, headingDeg, speedMps } = gps.getState();
    const stepM = (speedMps * (Date.now() - steppedAt)) / 1000;
    steppedAt = Date.now();
    if (stepM) gps.setState({ at: travel(at, headingDeg, stepM) });
    deliver(senseNow());
  }, 1000);
  gps.subscribe((knobs) => knobs.skipM > 0 && deliver(skipAhead(knobs)));

  return {
    permit: async () => permitOf(gps.getState()),
    onPermitChange: watchKnob(gps, permitOf),
    requestAccess: async () => grant('access'),
    requestBackground: async () => grant('background'),
    watchFixes(listener) {
      watchers.add(listener);
      senseNow().forEach(listener);
      return () => void watchers.delete(listener);
    },
    watchCompass(listener) {
      function send(): void {
        const { at, headingDeg, compass } = gps.getState();
        if (compass === 'none') return;
        const magneticDeg = headingDeg - declinationDeg(at, Date.now());
        listener({ magneticDeg, needsCalibration: compass === 'uncalibrated' });
      }
      send();
      const timer = setInterval(send, 200);
      return () => clearInterval(timer);
    },
    startBackground: async (ongoing) => void notifications.setState({ ongoing }),
    stopBackground: async () => void notifications.setState({ ongoing: null }),
    onBackgroundFixes: (handler) => void (handleBatch = handler),
  };
}
