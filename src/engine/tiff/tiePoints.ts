import type { XY } from '@core/crs/crs';
import { fitAffine, fitTiePoints, type Pair } from '@core/georef/fit';
import { applyTransform, invertTransform, type Transform } from '@core/georef/transform';
import type { Raster } from '@engine/raster/source';

export type Mapping = Pick<Raster, 'toCrs' | 'toPixel'>;

export const mappingOf = (transform: Transform): Mapping => ({
  toCrs: (pixel) => applyTransform(transform, pixel),
  toPixel: invertTransform(transform),
});

/** So many points are a computed grid, to be met exactly; fewer were picked by eye, with errors. */
const GRID_POINTS = { least: 50, most: 2000 };

/** For each pair, how many pixels from its own the transform finds its ground. */
function missesOf(transform: Transform, pairs: Pair[]): XY[] {
  const toPixel = invertTransform(transform);
  return pairs.map(({ from, to }) => toPixel(to).map((found, axis) => found - from[axis]!) as XY);
}

const meanMissPx = (transform: Transform, pairs: Pair[]) =>
  missesOf(transform, pairs).reduce((sum, miss) => sum + Math.hypot(...miss), 0) / pairs.length;

/** Pulls a fit through every point, sharing the misses out by nearness in between. */
function throughEach(transform: Transform, pairs: Pair[]): Mapping {
  const fitted = mappingOf(transform);
  const misses = missesOf(transform, pairs);
  function moved([x, y]: XY, near: XY, sign: number): XY {
    let [total, across, down] = [0, 0, 0];
    pairs.forEach(({ from }, index) => {
      const squared = (from[0] - near[0]) ** 2 + (from[1] - near[1]) ** 2 + 1e-6;
      const weight = 1 / (squared * squared);
      total += weight;
      across += weight * misses[index]![0];
      down += weight * misses[index]![1];
    });
    return [x + (sign * across) / total, y + (sign * down) / total];
  }
  return {
    toCrs: (pixel) => fitted.toCrs(moved(pixel, pixel, 1)),
    toPixel(point) {
      const rough = fitted.toPixel(point);
      return moved(rough, moved(rough, rough, -1), -1);
    },
  };
}

/** The plainest mapping that the points call for: a needless bend drifts far beyond them. */
export function mapByTiePoints(pairs: Pair[]): Mapping | null {
  const [straight, bent] = [fitAffine(pairs), fitTiePoints(pairs)];
  if (!bent) return null;
  const isGrid = pairs.length >= GRID_POINTS.least && pairs.length <= GRID_POINTS.most;
  if (isGrid) return meanMissPx(bent, pairs) > 0.1 ? throughEach(bent, pairs) : mappingOf(bent);
  return mappingOf(straight && meanMissPx(straight, pairs) < 1 ? straight : bent);
}
