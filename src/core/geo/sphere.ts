import { toDegrees, toRadians, wrap180, wrap360 } from './angles';
import type { LonLat } from './types';

export const EARTH_RADIUS_M = 6_371_008.8;

/** Haversine distance. */
export function distanceM([lon1, lat1]: LonLat, [lon2, lat2]: LonLat): number {
  const across = Math.sin(toRadians(lon2 - lon1) / 2) ** 2;
  const along = Math.sin(toRadians(lat2 - lat1) / 2) ** 2;
  const chord = along + Math.cos(toRadians(lat1)) * Math.cos(toRadians(lat2)) * across;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** The true bearing at which the great circle leaves `from`. */
export function bearingDeg(from: LonLat, to: LonLat): number {
  const [start, end, turn] = [toRadians(from[1]), toRadians(to[1]), toRadians(to[0] - from[0])];
  const east = Math.sin(turn) * Math.cos(end);
  const north = Math.cos(start) * Math.sin(end) - Math.sin(start) * Math.cos(end) * Math.cos(turn);
  return wrap360(toDegrees(Math.atan2(east, north)));
}

/** Where a great circle from `from` ends after `lengthM` on a true bearing. */
export function travel(from: LonLat, towardDeg: number, lengthM: number): LonLat {
  const [start, toward, arc] = [toRadians(from[1]), toRadians(towardDeg), lengthM / EARTH_RADIUS_M];
  const sinEnd =
    Math.sin(start) * Math.cos(arc) + Math.cos(start) * Math.sin(arc) * Math.cos(toward);
  const turn = Math.atan2(
    Math.sin(toward) * Math.sin(arc) * Math.cos(start),
    Math.cos(arc) - Math.sin(start) * sinEnd,
  );
  return [wrap180(from[0] + toDegrees(turn)), toDegrees(Math.asin(sinEnd))];
}
