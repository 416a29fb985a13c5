import { distanceM } from '@core/geo/sphere';
import type { LonLat } from '@core/geo/types';

/** A line, or when closed an area. Its first vertex is not repeated at the end. */
export interface Shape {
  vertices: LonLat[];
  closed: boolean;
}

export const isArea = ({ vertices, closed }: Shape): boolean => closed && vertices.length >= 3;

/** The vertices in the order walked: for an area, back to the first. */
export const outlineOf = (shape: Shape): LonLat[] =>
  isArea(shape) ? shape.vertices.concat(shape.vertices.slice(0, 1)) : shape.vertices;

/** The index at which a new corner lengthens a ring least. */
export function nearestGap(ring: readonly LonLat[], at: LonLat): number {
  let best = { index: 0, detourM: Infinity };
  ring.forEach((from, index) => {
    const to = ring[(index + 1) % ring.length] ?? from;
    const detourM = distanceM(from, at) + distanceM(at, to) - distanceM(from, to);
    if (detourM <= best.detourM) best = { index: index + 1, detourM };
  });
  return best.index;
}
