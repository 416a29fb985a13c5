import { createStore } from 'zustand/vanilla';

import { type Fix, STALE_AFTER_MS } from '@core/position/fix';
import type { Unsubscribe } from '@platform/device';
import type { LocationAccess } from '@platform/positioning';
import type { Base } from '@state/base';

export type Position = Awaited<ReturnType<typeof openPosition>>;

interface State {
  access: LocationAccess;
  fix: Fix | null;
  stale: boolean;
  /** Degrees from true north. */
  headingDeg: number | null;
}

export async function openPosition({ platform: { location, device } }: Base) {
  const access = await location.access();
  const store = createStore<State>(() => ({ access, fix: null, stale: false, headingDeg: null }));
  let holders = 0;
  let watches: Unsubscribe[] = [];
  let ageing: ReturnType<typeof setTimeout> | undefined;

  function take(fix: Fix): void {
    store.setState({ fix, stale: false });
    clearTimeout(ageing);
    ageing = setTimeout(() => store.setState({ stale: true }), STALE_AFTER_MS);
  }

  function settle(now = store.getState().access): void {
    store.setState(now === 'granted' ? { access: now } : { access: now, fix: null });
    if (holders === 0 || now !== 'granted') {
      watches.forEach((stop) => stop());
      watches = [];
    } else if (!watches.length) {
      watches = [
        location.watchFixes(take),
        location.watchHeading((headingDeg) => store.setState({ headingDeg })),
      ];
    }
  }

  device.watchForeground(() => void location.access().then(settle));

  return {
    position: {
      ...store,
      requestAccess: async () => settle(await location.requestAccess()),
      /** Keeps fixes coming, if they are allowed, until the returned function is called. */
      hold(): Unsubscribe {
        holders++;
        settle();
        return () => {
          holders--;
          settle();
        };
      },
    },
  };
}
