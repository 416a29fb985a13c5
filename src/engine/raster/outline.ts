import { createProjection, isGeographic } from '@core/crs/projection';
import { nearestTurn, wrap180 } from '@core/geo/angles';
import type { Bbox, LonLat } from '@core/geo/types';

import type { Pixel, Raster } from './source';

/** A straight edge on the sheet is a curve on the ground. */
const RING_POINTS = 64;

export const cornersOf = (widthPx: number, heightPx: number): Pixel[] => [
  [0, 0],
  [widthPx, 0],
  [widthPx, heightPx],
  [0, heightPx],
];

function densify(corners: Pixel[]): Pixel[] {
  const steps = Math.ceil(RING_POINTS / corners.length);
  const open = corners.flatMap(([x, y], index) => {
    const [nextX, nextY] = corners[(index + 1) % corners.length]!;
    return Array.from({ length: steps }, (_, step): Pixel => [
      x + ((nextX - x) * step) / steps,
      y + ((nextY - y) * step) / steps,
    ]);
  });
  return [...open, open[0]!];
}

/** Least x, least y, greatest x and greatest y. */
export const extentOf = (points: [number, number][]): Bbox =>
  points.reduce<Bbox>(
    ([left, low, right, high], [x, y]) => [
      Math.min(left, x),
      Math.min(low, y),
      Math.max(right, x),
      Math.max(high, y),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );

/** The ground under a ring of pixels: a closed ring whose longitudes never jump, and its box. */
export function outline(
  { crs, toCrs }: Pick<Raster, 'crs' | 'toCrs'>,
  corners: Pixel[],
): { ring: LonLat[]; bbox: Bbox } {
  const { toLonLat } = createProjection(crs);
  // A world grid's outer pixels are often centred on the poles, and so reach past them.
  const limit = isGeographic(crs) && crs.unit === 'degree' ? 90 : Infinity;
  const ring: LonLat[] = [];
  for (const [x, y] of densify(corners).map(toCrs)) {
    const [lon, lat] = toLonLat([x, Math.max(-limit, Math.min(limit, y))]);
    ring.push([nearestTurn(lon, ring.at(-1)?.[0] ?? 0), lat]);
  }
  if (ring.some(([lon]) => Number.isNaN(lon))) {
    // The sheet's edge lies off the globe, as on an oval map of the world.
    ring.splice(0, Infinity, [-180, 90], [180, 90], [180, -90], [-180, -90], [-180, 90]);
  }
  const [first, last] = [ring[0]!, ring.at(-1)!];
  if (first[0] !== last[0]) {
    const pole = 90 * Math.sign(first[1]);
    ring.push([last[0], pole], [first[0], pole], first);
  }
  const [west, south, east, north] = extentOf(ring);
  const allRound = east - west > 360 - 1e-6;
  return {
    ring,
    bbox: allRound ? [-180, south, 180, north] : [wrap180(west), south, wrap180(east), north],
  };
}
