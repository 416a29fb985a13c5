import simplify from 'simplify-js';

import { planeAt } from '@core/geo/plane';
import type { LonLat } from '@core/geo/types';

/** The line with fewer of its points, never further than about `toleranceM` from where it was. */
export function simplified(line: readonly LonLat[], toleranceM: number): LonLat[] {
  if (!line[0]) return [];
  const { toOffset } = planeAt(line[0]);
  const points = line.map((at) => Object.assign(toOffset(at), { at }));
  return (simplify(points, toleranceM) as typeof points).map(({ at }) => at);
}
