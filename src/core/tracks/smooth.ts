import { planeAt } from '@core/geo/plane';
import { placeOf, type TrackPoint } from '@core/model/track';

const MOST_EACH_SIDE = 6;

/**
 * One of a segment's raw fixes without its jitter, which would add a quarter to the line's length.
 * It moves to the mean of as many neighbours on either side as lie within its accuracy, so the
 * ends, a fast drive and a precise receiver's points stay where they are.
 */
export function smoothedAt(points: readonly TrackPoint[], index: number): TrackPoint {
  const point = points[index]!;
  const { toOffset, toLonLat } = planeAt(placeOf(point));
  const reachM = point.acc ?? 0;
  let x = 0;
  let y = 0;
  let count = 1;
  for (let step = 1; step <= MOST_EACH_SIDE; step++) {
    const before = points[index - step];
    const after = points[index + step];
    if (!before || !after) break;
    const one = toOffset(placeOf(before));
    const other = toOffset(placeOf(after));
    if (Math.hypot(one.x, one.y) > reachM || Math.hypot(other.x, other.y) > reachM) break;
    x += one.x + other.x;
    y += one.y + other.y;
    count += 2;
  }
  if (count === 1) return point;
  const [lon, lat] = toLonLat({ x: x / count, y: y / count });
  return { ...point, lon, lat };
}
