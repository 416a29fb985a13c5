import type { XY } from '@core/crs/crs';

import { solveLeastSquares } from './leastSquares';
import { affine, quadraticTerms, type Transform } from './transform';

/** The same spot on two planes. Each fit answers null where its pairs are too few or in a line. */
export interface Pair {
  from: XY;
  to: XY;
}

/** GDAL bends a sheet from this many tie points, and publishers check their files with it. */
const PAIRS_FOR_QUADRATIC = 6;

export function centroid(points: XY[]): XY {
  const mean = (axis: 0 | 1) => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return [mean(0), mean(1)];
}

/** Brings points to about unit size around the origin, which keeps the equations well conditioned. */
function normaliser(points: XY[]) {
  const centre = centroid(points);
  const spread =
    points.reduce((sum, [x, y]) => sum + Math.hypot(x - centre[0], y - centre[1]), 0) /
    points.length;
  const apply = ([x, y]: XY): XY => [(x - centre[0]) / spread, (y - centre[1]) / spread];
  return { centre, spread, apply };
}

/** Solves between normalised planes for the matrix's first six or eight terms, then undoes that. */
function fitMatrix(
  pairs: Pair[],
  equations: (from: XY, to: XY) => number[][],
  toTerms = (solution: number[]) => solution,
): Transform | null {
  const source = normaliser(pairs.map(({ from }) => from));
  const target = normaliser(pairs.map(({ to }) => to));
  const solution = solveLeastSquares(
    pairs.flatMap(({ from, to }) => equations(source.apply(from), target.apply(to))),
  );
  if (!solution) return null;
  const terms = toTerms(solution);
  const row = (at: number) => {
    const [p = 0, q = 0, r = 1] = terms.slice(at * 3, at * 3 + 3);
    const [x, y] = [p / source.spread, q / source.spread];
    return [x, y, r - x * source.centre[0] - y * source.centre[1]] as const;
  };
  const depth = row(2);
  const restored = (axis: 0 | 1) => {
    const term = (at: 0 | 1 | 2) => row(axis)[at] * target.spread + depth[at] * target.centre[axis];
    return [term(0), term(1), term(2)] as const;
  };
  return { kind: 'matrix', matrix: [...restored(0), ...restored(1), ...depth] };
}

/** Scale, rotation and position, from a picture whose y runs down to ground whose y runs up. */
export const fitSimilarity = (pairs: Pair[]): Transform | null =>
  fitMatrix(
    pairs,
    ([x, y], [u, v]) => [
      [x, y, u],
      [-y, x, v],
    ],
    ([a = 0, b = 0]) => [a, b, 0, b, -a, 0],
  );

export const fitAffine = (pairs: Pair[]): Transform | null =>
  fitMatrix(pairs, ([x, y], [u, v]) => [
    [x, y, 1, 0, 0, 0, u],
    [0, 0, 0, x, y, 1, v],
  ]);

export const fitPerspective = (pairs: Pair[]): Transform | null =>
  fitMatrix(pairs, ([x, y], [u, v]) => [
    [x, y, 1, 0, 0, 0, -u * x, -u * y, u],
    [0, 0, 0, x, y, 1, -v * x, -v * y, v],
  ]);

function fitQuadratic(pairs: Pair[]): Transform | null {
  const { centre, spread, apply } = normaliser(pairs.map(({ from }) => from));
  const [x, y] = ([0, 1] as const).map((axis) =>
    solveLeastSquares(pairs.map(({ from, to }) => [...quadraticTerms(apply(from)), to[axis]])),
  );
  return x && y ? { kind: 'quadratic', centre, spread, x, y } : null;
}

/** Two opposite corners of an upright sheet. */
function fitCorners(first: Pair, second: Pair): Transform | null {
  const scale = (axis: 0 | 1) =>
    (second.to[axis] - first.to[axis]) / (second.from[axis] - first.from[axis]);
  const [x, y] = [scale(0), scale(1)];
  if (!x || !y || !Number.isFinite(x * y)) return fitSimilarity([first, second]);
  return affine([x, 0, first.to[0] - x * first.from[0], 0, y, first.to[1] - y * first.from[1]]);
}

/** Places a raster by its tie points, as GDAL does. */
export function fitTiePoints(pairs: Pair[]): Transform | null {
  const [first, second, third] = pairs;
  if (!third) return first && second ? fitCorners(first, second) : null;
  return (pairs.length >= PAIRS_FOR_QUADRATIC ? fitQuadratic(pairs) : null) ?? fitAffine(pairs);
}
