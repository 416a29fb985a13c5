import { toRadians, wrap180 } from './angles';
import { EARTH_RADIUS_M } from './sphere';
import type { LonLat } from './types';

/** Metres east and north of a plane's origin. */
export interface Offset {
  x: number;
  y: number;
}

const METRES_PER_DEGREE = toRadians(EARTH_RADIUS_M);

/** The ground near a point as a flat sheet in metres. It has no seam at the antimeridian. */
export function planeAt([originLon, originLat]: LonLat) {
  const eastPerDegree = METRES_PER_DEGREE * Math.cos(toRadians(originLat));
  return {
    toOffset: (at: readonly number[]): Offset => ({
      x: wrap180((at[0] ?? 0) - originLon) * eastPerDegree,
      y: ((at[1] ?? 0) - originLat) * METRES_PER_DEGREE,
    }),
    toLonLat: ({ x, y }: Offset): LonLat => [
      wrap180(originLon + x / eastPerDegree),
      originLat + y / METRES_PER_DEGREE,
    ],
  };
}

/** How near a straight leg comes to the origin, and at what fraction of its length. */
export function closestApproach(from: Offset, to: Offset): { gapM: number; fraction: number } {
  const east = to.x - from.x;
  const north = to.y - from.y;
  const along = -(from.x * east + from.y * north) / (east * east + north * north);
  const fraction = Math.max(0, Math.min(1, along || 0));
  return { gapM: Math.hypot(from.x + fraction * east, from.y + fraction * north), fraction };
}
