import { Geodesic } from 'geographiclib-geodesic';

import type { Contents } from '@core/features/contents';
import { nearby } from '@core/features/nearby';
import { toRadians } from '@core/geo/angles';
import { EARTH_RADIUS_M } from '@core/geo/sphere';
import type { LonLat } from '@core/geo/types';
import { type Fix, isMeasured } from '@core/position/fix';
import { sortBy } from '@core/sortBy';

export const STAKEOUT_M = 10;

/** The bull's-eye stays a little past where it appears, so that a wandering fix cannot flick it. */
const LEAVE_M = 12;
const FINEST_M = 0.02;
const WIDENING = 4;
const HALF_WORLD_M = Math.PI * EARTH_RADIUS_M;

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

/** Looks further and further out, so that a large layer costs no more than a small one. */
export function nearestOf(contents: Contents, from: LonLat, wanted: (id: string) => boolean) {
  for (let reachM = STAKEOUT_M; reachM < WIDENING * HALF_WORLD_M; reachM *= WIDENING) {
    const found = nearby(contents, from, reachM).filter(({ feature }) => wanted(feature.id));
    if (found.length) return sortBy(found, ({ distanceM }) => distanceM)[0]?.feature;
  }
  return undefined;
}
