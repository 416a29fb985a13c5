import { placeOf, type TrackPoint } from '@core/model/track';
import { type Fix, phoneFix } from '@core/position/fix';
import { createJumpGate, errorOf } from '@core/position/jumps';

import { createReorder } from './reorder';
import { createStrider, type Stride } from './strides';

/** What a batch of fixes adds to a track. */
export interface Advance {
  points: TrackPoint[];
  distanceM: number;
}

const WORST_ACCURACY_M = 50;

/** Receivers send up to twenty fixes a second, and a track takes one. */
const LEAST_INTERVAL_MS = 750;

export const isRecordable = (fix: Fix): boolean => errorOf(fix) <= WORST_ACCURACY_M;

const rounded = (value: number, decimals: number) => Number(value.toFixed(decimals));

const pointOf = ({ at, heightM, time, accuracyM }: Fix): TrackPoint => ({
  lon: rounded(at[0], 8),
  lat: rounded(at[1], 8),
  t: time,
  ...(heightM !== null && { ele: rounded(heightM, 2) }),
  ...(accuracyM !== null && { acc: rounded(accuracyM, 2) }),
});

const advanceOf = (strides: Stride[]): Advance => ({
  points: strides.map(({ fix }) => pointOf(fix)),
  distanceM: strides.reduce((total, { lengthM }) => total + lengthM, 0),
});

/**
 * Turns the fixes of one unbroken stretch, however they arrive, into its points and distance. They
 * all come after the track's `last` point, and with `joined` the stretch goes on from that.
 */
export function createSegmentFilter(last?: TrackPoint, joined = false) {
  const [reorder, gate, strider] = [createReorder(), createJumpGate(), createStrider()];
  let takenTime = last?.t ?? -Infinity;
  if (last && joined) {
    strider.push(phoneFix({ at: placeOf(last), time: takenTime, accuracyM: last.acc ?? null }));
    strider.flush();
  }

  function take(fix: Fix): Stride[] {
    if (!isRecordable(fix) || fix.time - takenTime < LEAST_INTERVAL_MS) return [];
    takenTime = fix.time;
    return gate(fix).flatMap(strider.push);
  }

  return {
    push: (fixes: readonly Fix[]) => advanceOf(reorder.push(fixes).flatMap(take)),
    flush: () => advanceOf([...reorder.flush().flatMap(take), ...strider.flush()]),
  };
}
