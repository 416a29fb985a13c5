import { useStore } from 'zustand';

import { distanceM } from '@core/geo/sphere';
import type { LonLat } from '@core/geo/types';
import { lengthParts } from '@core/units/distance';
import { UNKNOWN } from '@core/units/quantity';
import { useTravelTime } from '@features/measure/PacePicker';
import { useApp } from '@features/shell/appContext';

import { useBearingParts } from './useBearingParts';

const PACE_LABELS = { walk: 'Walk', bike: 'Bike', custom: 'Time' };

/** The bearing, distance and time from the user to a place, live. */
export function useLeg(to: LonLat | undefined) {
  const { position, settings } = useApp();
  const here = useStore(position, ({ fix }) => fix?.at);
  const stale = useStore(position, (state) => state.stale);
  const { units, pace } = useStore(settings);
  const awayM = here && to ? distanceM(here, to) : null;
  const figures = [
    { label: 'Bearing', ...useBearingParts(here, to) },
    { label: 'Distance', ...(awayM === null ? UNKNOWN : lengthParts(awayM, units)) },
    { label: PACE_LABELS[pace], ...useTravelTime(awayM) },
  ];
  const caution = !here
    ? 'Waiting for your position.'
    : stale && 'No signal: this is from your last known position.';
  return { figures, awayM, caution };
}
