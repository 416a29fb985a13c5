import { Geodesic } from 'geographiclib-geodesic';

import { anchorOf } from '@core/features/geometry';
import { toRadians } from '@core/geo/angles';
import { distanceM } from '@core/geo/sphere';
import type { LonLat } from '@core/geo/types';
import type { Feature } from '@core/model/feature';
import { type Fix, isMeasured } from '@core/position/fix';

export const STAKEOUT_M = 10;

/** The bull's-eye stays a little past where it appears, so that a wandering fix cannot flick it. */
const LEAVE_M = 12;
const FINEST_M = 0.02;

/** How far to move to stand on the target. */
export interface Approach {
  northM: number;
  eastM: number;
  distanceM: number;
  /** Null where the source states none, or has not measured the position. */
  accuracyM: number | null;
  /** The decimals of a metre that this accuracy bears out. */
  decimals: number;
  onPoint: boolean;
}

/** Null while the target is far. It is reckoned on the ellipsoid: a sphere errs by centimetres. */
export function approachOf(fix: Fix, target: LonLat, wasClose: boolean): Approach | null {
  const { s12 = NaN, azi1 = 0 } = Geodesic.WGS84.Inverse(
    fix.at[1],
    fix.at[0],
    target[1],
    target[0],
  );
  if (!(s12 <= (wasClose ? LEAVE_M : STAKEOUT_M))) return null;
  const accuracyM = isMeasured(fix.quality) ? fix.accuracyM : null;
  return {
    northM: s12 * Math.cos(toRadians(azi1)),
    eastM: s12 * Math.sin(toRadians(azi1)),
    distanceM: s12,
    accuracyM,
    decimals: accuracyM === null || accuracyM > 1 ? 0 : accuracyM > 0.1 ? 1 : 2,
    onPoint: accuracyM !== null && s12 <= Math.max(accuracyM, FINEST_M),
  };
}

export function nearestOf(features: readonly Feature[], from: LonLat): Feature | undefined {
  let nearest: { feature?: Feature; awayM: number } = { awayM: Infinity };
  for (const feature of features) {
    const awayM = distanceM(from, anchorOf(feature.geometry));
    if (awayM < nearest.awayM) nearest = { feature, awayM };
  }
  return nearest.feature;
}
