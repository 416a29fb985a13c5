import { nearestTurn } from './angles';
import { bearingDeg, distanceM, travel } from './sphere';
import type { LonLat } from './types';

/** Over this distance a straight line on the map strays under a metre from the great circle. */
const STEP_M = 5000;
const MOST_STEPS = 128;

/** The same points, with longitudes that run on past 180° and never jump. */
export function unbrokenPath(points: readonly LonLat[]): LonLat[] {
  let last = points[0]?.[0] ?? 0;
  return points.map(([lon, lat]) => [(last = nearestTurn(lon, last)), lat]);
}

/** A path to draw: long legs bend along the great circles that their lengths are measured on. */
export function greatCirclePath(points: readonly LonLat[]): LonLat[] {
  const path = points.flatMap((from, index) => {
    const to = points[index + 1] ?? from;
    const lengthM = distanceM(from, to);
    const steps = Math.min(MOST_STEPS, Math.ceil(lengthM / STEP_M));
    if (steps < 2) return [from];
    const toward = bearingDeg(from, to);
    return Array.from({ length: steps }, (_, step) =>
      travel(from, toward, (lengthM * step) / steps),
    );
  });
  return unbrokenPath(path);
}
