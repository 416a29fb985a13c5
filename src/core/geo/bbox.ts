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
export function gapToBboxM(bbox: Bbox, point: LonLat): number {
  const { from, nearest } = nearestInBbox(bbox, point);
  return distanceM(from, nearest);
}

/** The box between edges that may lie past 180°. */
export const wrapBbox = (west: number, south: number, east: number, north: number): Bbox =>
  east - west >= 360 ? [-180, south, 180, north] : [wrap180(west), south, wrap180(east), north];

/** The box that holds both, joined across the narrower gap. */
export function joinBoxes(one: Bbox | null, other: Bbox): Bbox {
  if (!one) return other;
  const east = one[2] < one[0] ? one[2] + 360 : one[2];
  const otherEast = other[2] < other[0] ? other[2] + 360 : other[2];
  const shift = 360 * Math.round((one[0] + east - other[0] - otherEast) / 720);
  return wrapBbox(
    Math.min(one[0], other[0] + shift),
    Math.min(one[1], other[1]),
    Math.max(east, otherEast + shift),
    Math.max(one[3], other[3]),
  );
}

export function boxesOverlap(one: Bbox, other: Bbox): boolean {
  const [west, south, east, north] = unwrapBbox(one);
  const [otherWest, otherSouth, otherEast, otherNorth] = unwrapBbox(other);
  return (
    south <= otherNorth &&
    otherSouth <= north &&
    [-360, 0, 360].some((shift) => west <= otherEast + shift && otherWest + shift <= east)
  );
}
