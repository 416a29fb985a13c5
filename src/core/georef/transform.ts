import type { XY } from '@core/crs/crs';

export type Affine = [number, number, number, number, number, number];
type Matrix = [...Affine, number, number, number];

/** Maps one plane to another, usually a picture's pixels to a system's coordinates. Plain data. */
export type Transform =
  /** Row by row. The last row is 0, 0, 1 unless the picture is a tilted photograph. */
  | { kind: 'matrix'; matrix: Matrix }
  /** Weights of `quadraticTerms` of the point, taken from `centre` in units of `spread`. */
  | { kind: 'quadratic'; centre: XY; spread: number; x: number[]; y: number[] };

const NEWTON_STEPS = 12;
const CONVERGED = 1e-9;

/** X = a·x + b·y + c and Y = d·x + e·y + f. */
export const affine = (terms: Affine): Transform => ({
  kind: 'matrix',
  matrix: [...terms, 0, 0, 1],
});

export const quadraticTerms = ([x, y]: XY): number[] => [x, y, 1, x * x, x * y, y * y];

/** NaN for a point beyond the horizon of a perspective. */
export function applyTransform(transform: Transform, [x, y]: XY): XY {
  if (transform.kind === 'matrix') {
    const [a, b, c, d, e, f, g, h, i] = transform.matrix;
    const depth = g * x + h * y + i;
    return depth > 0 ? [(a * x + b * y + c) / depth, (d * x + e * y + f) / depth] : [NaN, NaN];
  }
  const { centre, spread } = transform;
  const terms = quadraticTerms([(x - centre[0]) / spread, (y - centre[1]) / spread]);
  const sum = (weights: number[]) => weights.reduce((total, w, at) => total + w * terms[at]!, 0);
  return [sum(transform.x), sum(transform.y)];
}

/** What one step along x and one along y become at `point`, and the signed area that they span. */
export function stretchAt(transform: Transform, [x, y]: XY, step = 1) {
  const slope = (dx: number, dy: number): XY => {
    const ahead = applyTransform(transform, [x + dx, y + dy]);
    const behind = applyTransform(transform, [x - dx, y - dy]);
    return [(ahead[0] - behind[0]) / step, (ahead[1] - behind[1]) / step];
  };
  const [alongX, alongY] = [slope(step / 2, 0), slope(0, step / 2)];
  return { alongX, alongY, area: alongX[0] * alongY[1] - alongX[1] * alongY[0] };
}

function inverseMatrix([a, b, c, d, e, f, g, h, i]: Matrix): Matrix {
  const determinant = a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
  const adjugate = [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ];
  return adjugate.flat().map((term) => term / determinant) as Matrix;
}

/** The way back. It answers NaN where no point leads to the given one. */
export function invertTransform(transform: Transform): (point: XY) => XY {
  if (transform.kind === 'matrix') {
    const inverse: Transform = { kind: 'matrix', matrix: inverseMatrix(transform.matrix) };
    return (point) => applyTransform(inverse, point);
  }
  return (target) => {
    let guess = transform.centre;
    for (let step = 0; step < NEWTON_STEPS; step++) {
      const reached = applyTransform(transform, guess);
      const { alongX, alongY, area } = stretchAt(transform, guess, transform.spread);
      const [missX, missY] = [target[0] - reached[0], target[1] - reached[1]];
      const dx = (missX * alongY[1] - missY * alongY[0]) / area;
      const dy = (missY * alongX[0] - missX * alongX[1]) / area;
      guess = [guess[0] + dx, guess[1] + dy];
      if (Math.hypot(dx, dy) < CONVERGED * transform.spread) return guess;
    }
    return [NaN, NaN];
  };
}
