import { wrap360 } from '@core/geo/angles';
import { declinationDeg as declinationAt } from '@core/geo/declination';
import { distanceM } from '@core/geo/sphere';
import type { LonLat } from '@core/geo/types';
import type { Fix } from '@core/position/fix';
import { steadyHeading } from '@core/position/heading';
import type { Unsubscribe } from '@platform/device';
import type { Location } from '@platform/positioning';

import { whileWanted } from './whileWanted';

export interface CompassState {
  /** From true north. Null until both the compass and the position are known. */
  headingDeg: number | null;
  magneticDeg: number | null;
  /** East positive: true is magnetic plus this. */
  declinationDeg: number | null;
  needsCalibration: boolean;
}

interface Store {
  getState(): CompassState & { fix: Fix | null };
  setState(change: Partial<CompassState>): void;
  subscribe(listener: () => void): Unsubscribe;
}

export const NO_HEADING = { headingDeg: null, magneticDeg: null, needsCalibration: false };

const SAME_DECLINATION_M = 2000;

/** Keeps the heading in the position store while it runs. Declination is applied here, once. */
export function createCompass(location: Location, store: Store) {
  let reckonedAt: LonLat | undefined;

  function point({ magneticDeg, declinationDeg, needsCalibration }: CompassState): void {
    const known = magneticDeg !== null && declinationDeg !== null;
    const headingDeg = known ? wrap360(magneticDeg + declinationDeg) : null;
    store.setState({ headingDeg, magneticDeg, declinationDeg, needsCalibration });
  }

  function reckon(): void {
    const state = store.getState();
    const at = state.fix?.at;
    if (!at || (reckonedAt && distanceM(reckonedAt, at) < SAME_DECLINATION_M)) return;
    reckonedAt = at;
    point({ ...state, declinationDeg: declinationAt(at, Date.now()) });
  }

  return {
    run: whileWanted(() => {
      reckon();
      const stops = [
        store.subscribe(reckon),
        location.watchCompass(({ needsCalibration, magneticDeg: sensedDeg }) => {
          const state = store.getState();
          const magneticDeg = steadyHeading(state.magneticDeg, sensedDeg);
          if (magneticDeg !== state.magneticDeg || needsCalibration !== state.needsCalibration)
            point({ ...state, magneticDeg, needsCalibration });
        }),
      ];
      return () => {
        stops.forEach((stop) => stop());
        store.setState(NO_HEADING);
      };
    }),
  };
}
