import { nearestTurn, wrap180 } from './angles';
import { distanceM } from './sphere';
import type { Bbox, LonLat } from './types';

/** The box with its east edge past 180° where it crosses the antimeridian, so that west ≤ east. */
export const unwrapBbox = ([west, south, east, north]: Bbox): Bbox => [
  west,
  south,
  east < west ? east + 360 : east,
  north,
];

export function bboxCentre(bbox: Bbox): LonLat {
  const [west, south, east, north] = unwrapBbox(bbox);
  return [wrap180((west + east) / 2), (south + north) / 2];
}

function nearestInBbox(bbox: Bbox, [lon, lat]: LonLat): { from: LonLat; nearest: LonLat } {
  const [west, south, east, north] = unwrapBbox(bbox);
  const near = nearestTurn(lon, (west + east) / 2);
  return {
    from: [near, lat],
    nearest: [Math.min(east, Math.max(west, near)), Math.min(north, Math.max(south, lat))],
  };
}

export function bboxContains(bbox: Bbox, point: LonLat): boolean {
  const { from, nearest } = nearestInBbox(bbox, point);
  return from[0] === nearest[0] && from[1] === nearest[1];
}

/** Zero inside the box. */
export function distanceToBboxM(bbox: Bbox, point: LonLat): number {
  const { from, nearest } = nearestInBbox(bbox, point);
  return distanceM(from, nearest);
}
