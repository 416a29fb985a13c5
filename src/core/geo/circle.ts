import { nearestTurn } from './angles';
import { travel } from './sphere';
import type { LonLat } from './types';

const SIDES = 48;

/** A closed, anticlockwise ring whose longitudes do not jump at the antimeridian. */
export function ringAround(centre: LonLat, radiusM: number): LonLat[] {
  return Array.from({ length: SIDES + 1 }, (_, side) => {
    const [lon, lat] = travel(centre, (-360 * (side % SIDES)) / SIDES, radiusM);
    return [nearestTurn(lon, centre[0]), lat];
  });
}
