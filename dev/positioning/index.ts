import { travel } from '@core/geo/sphere';
import type { LocationAccess, Positioning } from '@platform/positioning';

import { createKnobs } from '../browser/knobs';
import { watchKnob } from '../browser/watchKnob';
import { PRACTICE_CENTRE } from '../practice/place';

export const gps = createKnobs('gps', {
  at: PRACTICE_CENTRE,
  headingDeg: 30,
  accuracyM: 5,
  speedMps: 0,
  signal: true,
  access: 'granted' as LocationAccess,
});

export function browserPositioning(): Positioning {
  setInterval(() => {
    const { at, headingDeg, speedMps } = gps.getState();
    if (speedMps) gps.setState({ at: travel(at, headingDeg, speedMps) });
  }, 1000);
  return {
    location: {
      access: async () => gps.getState().access,
      async requestAccess() {
        if (gps.getState().access === 'unasked') gps.setState({ access: 'granted' });
        return gps.getState().access;
      },
      watchFixes(listener) {
        const send = () => {
          const { at, accuracyM, signal } = gps.getState();
          if (signal) listener({ at, accuracyM, time: Date.now() });
        };
        send();
        const timer = setInterval(send, 1000);
        return () => clearInterval(timer);
      },
      watchHeading: watchKnob(gps, ({ headingDeg }) => headingDeg),
    },
  };
}
