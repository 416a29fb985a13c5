import { bboxContains } from '@core/geo/bbox';
import { bearingDeg, distanceM, travel } from '@core/geo/sphere';
import type { LonLat } from '@core/geo/types';
import { isArea, type Shape } from '@core/measure/shape';

import { type ScreenPoint, toScreen, type Viewport, visibleBbox } from './camera';

/** A place on a shape that can be dragged. */
export interface Handle {
  /** A `gap` lies halfway along a side, and becomes a vertex at its index when it is dragged. */
  kind: 'vertex' | 'gap';
  index: number;
  at: LonLat;
  point: ScreenPoint;
  neighbours: LonLat[];
}

/** More than these could not be told apart by a finger; the user zooms in first. */
const MOST_VERTICES = 80;
const SHORTEST_SPLIT_PT = 96;

/** The handles on screen, vertices last so that they lie on top; null where there are too many. */
export function handlesOf(shape: Shape, view: Viewport): Handle[] | null {
  const { vertices } = shape;
  const box = visibleBbox(view);
  const vertexAt = (index: number) =>
    isArea(shape) ? vertices.at(index % vertices.length) : vertices[index];
  const inView = ([x, y]: ScreenPoint) => x >= 0 && y >= 0 && x <= view.width && y <= view.height;

  const corners: Handle[] = [];
  for (const [index, at] of vertices.entries()) {
    const point = bboxContains(box, at) && toScreen(view, at);
    if (!point || !inView(point)) continue;
    if (corners.length === MOST_VERTICES) return null;
    const neighbours = [vertexAt(index - 1), vertexAt(index + 1)].filter((each) => !!each);
    corners.push({ kind: 'vertex', index, at, point, neighbours });
  }

  const sides = corners.flatMap(({ index }) => [index || vertices.length, index + 1]);
  const gaps = [...new Set(sides)].flatMap((index): Handle[] => {
    const [from, to] = [vertexAt(index - 1), vertexAt(index)];
    if (!from || !to) return [];
    const at = travel(from, bearingDeg(from, to), distanceM(from, to) / 2);
    const [start, point] = [toScreen(view, from), toScreen(view, at)];
    const roomy = 2 * Math.hypot(point[0] - start[0], point[1] - start[1]) >= SHORTEST_SPLIT_PT;
    return roomy && inView(point)
      ? [{ kind: 'gap', index, at, point, neighbours: [from, to] }]
      : [];
  });
  return [...gaps, ...corners];
}
