import { nearestTurn } from '@core/geo/angles';
import type { Bbox, LonLat } from '@core/geo/types';

/** The box between two places, the short way round. */
export function bboxBetween(a: LonLat, b: LonLat): Bbox {
  const [west, east] = nearestTurn(b[0], a[0]) < a[0] ? [b[0], a[0]] : [a[0], b[0]];
  return [west, Math.min(a[1], b[1]), east, Math.max(a[1], b[1])];
}
