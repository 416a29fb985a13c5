import Flatbush from 'flatbush';

import { unbrokenPath } from './path';
import type { LonLat } from './types';

const sideOf = (from: LonLat, to: LonLat, point: LonLat) =>
  Math.sign((to[0] - from[0]) * (point[1] - from[1]) - (to[1] - from[1]) * (point[0] - from[0]));

/** Whether two sides of a ring cross. The loops of such a ring cancel, so it has no true area. */
export function crossesItself(ring: readonly LonLat[]): boolean {
  if (ring.length < 4) return false;
  const sides = unbrokenPath(ring).map((a, at, points) => {
    const b = points[(at + 1) % points.length] ?? a;
    const [west, east] = [Math.min(a[0], b[0]), Math.max(a[0], b[0])];
    return { a, b, box: [west, Math.min(a[1], b[1]), east, Math.max(a[1], b[1])] as const };
  });
  const index = new Flatbush(sides.length);
  for (const { box } of sides) index.add(...box);
  index.finish();
  return sides.some(({ a, b, box }) =>
    index.search(...box).some((other) => {
      const { a: c, b: d } = sides[other] ?? { a, b };
      return sideOf(a, b, c) * sideOf(a, b, d) < 0 && sideOf(c, d, a) * sideOf(c, d, b) < 0;
    }),
  );
}
