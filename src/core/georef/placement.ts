import { WGS84, type Crs, type XY } from '@core/crs/crs';
import { createProjection, utmOn } from '@core/crs/projection';
import { nearestTurn, wrap360 } from '@core/geo/angles';
import { distanceM } from '@core/geo/sphere';
import type { LonLat } from '@core/geo/types';
import type { Placement } from '@core/model/placement';

import { centroid, fitAffine, fitPerspective, fitSimilarity, type Pair } from './fit';
import { applyTransform, invertTransform, stretchAt, type Transform } from './transform';

interface PictureSize {
  widthPx: number;
  heightPx: number;
}

interface PlacementFit {
  kind: keyof typeof FITS;
  crs: Crs;
  /** From the picture's pixels to `crs`. */
  transform: Transform;
  /** How far each point lies from where the fit puts it; null while the fit needs them all. */
  residualsM: number[] | null;
}

const FITS = {
  similarity: { fit: fitSimilarity, needs: 2 },
  affine: { fit: fitAffine, needs: 3 },
  perspective: { fit: fitPerspective, needs: 4 },
};

/** Points narrower than this, across their length, leave the other direction to chance. */
const LEAST_BREADTH = 0.04;
const LEAST_SHARE_OF_PICTURE = 0.01;
const LEAST_SPREAD_M = 0.05;
const MAX_SPAN_M = 1_000_000;
/** Past these, a wrong point is far likelier than such a picture. */
const MAX_STRETCH = 5;
const MAX_CORNER_GROWTH = 30;

const PROBLEMS = {
  tooFew: 'Match at least two points.',
  closeOnPicture: 'The points are too close together on the picture. Choose spots far apart.',
  closeOnGround: 'The points are all at one place on the ground. Give each its own position.',
  tooFar: 'The points are more than 1,000 km apart. Check their coordinates.',
  inLine: 'The points lie in a line. Add one well off to the side, or keep only two.',
  mirrored: 'These points would mirror the picture. Check that two of them are not swapped.',
  distorted: 'These points would pull the picture far out of shape. Check each of them.',
};

/** The points' standard deviations along their long axis and across it. */
function spreadOf(points: XY[]) {
  const [midX, midY] = centroid(points);
  const mean = (term: (x: number, y: number) => number) =>
    points.reduce((sum, [x, y]) => sum + term(x - midX, y - midY), 0) / points.length;
  const [xx, yy, xy] = [mean((x) => x * x), mean((_, y) => y * y), mean((x, y) => x * y)];
  const lean = Math.hypot((xx - yy) / 2, xy);
  return {
    along: Math.sqrt((xx + yy) / 2 + lean),
    across: Math.sqrt(Math.max(0, (xx + yy) / 2 - lean)),
  };
}

const inLine = (pairs: Pair[]) =>
  [pairs.map(({ from }) => from), pairs.map(({ to }) => to)]
    .map(spreadOf)
    .some(({ along, across }) => across <= along * LEAST_BREADTH);

function kindFor(pairs: Pair[], photograph: boolean): PlacementFit['kind'] {
  if (pairs.length === 2) return 'similarity';
  // A line of points with one beside it decides an affine and no more.
  const decided = pairs.every((left) => !inLine(pairs.filter((pair) => pair !== left)));
  return photograph && decided ? 'perspective' : 'affine';
}

function shapeProblem(transform: Transform, middle: XY, corners: XY[]): string | null {
  const { alongX, alongY, area } = stretchAt(transform, middle);
  // The picture's y runs down and the ground's up, so a true fit has a negative area.
  if (area > 0) return PROBLEMS.mirrored;
  const stretch = (Math.hypot(...alongX) ** 2 + Math.hypot(...alongY) ** 2) / -area;
  const even = corners.every(
    (corner) => stretchAt(transform, corner).area / area < MAX_CORNER_GROWTH,
  );
  return stretch < MAX_STRETCH && even ? null : PROBLEMS.distorted;
}

/** Fits a picture to the ground in the UTM zone of its points, or says why they cannot place it. */
export function fitPlacement(
  { points, photograph }: Placement,
  { widthPx, heightPx }: PictureSize,
): PlacementFit | { problem: string } {
  const [first, second] = points;
  if (!first || !second) return { problem: PROBLEMS.tooFew };
  if (points.some(({ at }) => distanceM(at, first.at) > MAX_SPAN_M))
    return { problem: PROBLEMS.tooFar };

  const [lon, lat] = centroid(points.map(({ at }) => [nearestTurn(at[0], first.at[0]), at[1]]));
  const crs = utmOn(WGS84, Math.floor(wrap360(lon + 180) / 6) + 1, lat < 0 ? 'S' : 'N');
  const { fromLonLat, toLonLat } = createProjection(crs);
  const toPixel = ([u, v]: XY): XY => [u * widthPx, v * heightPx];
  const pairs = points.map(({ spot, at }) => ({ from: toPixel(spot), to: fromLonLat(at) }));
  const pixels = pairs.map(({ from }) => from);
  if (spreadOf(pixels).along < LEAST_SHARE_OF_PICTURE * Math.hypot(widthPx, heightPx)) {
    return { problem: PROBLEMS.closeOnPicture };
  }
  if (spreadOf(pairs.map(({ to }) => to)).along < LEAST_SPREAD_M)
    return { problem: PROBLEMS.closeOnGround };
  if (pairs.length > 2 && inLine(pairs)) return { problem: PROBLEMS.inLine };

  const kind = kindFor(pairs, photograph);
  const transform = FITS[kind].fit(pairs);
  if (!transform) return { problem: PROBLEMS.distorted };
  const corners = [0, 1].flatMap((u) => [toPixel([u, 0]), toPixel([u, 1])]);
  const problem = shapeProblem(transform, centroid(pixels), corners);
  if (problem) return { problem };
  const residualsM = points.map(({ spot, at }) =>
    distanceM(at, toLonLat(applyTransform(transform, toPixel(spot)))),
  );
  return { kind, crs, transform, residualsM: pairs.length > FITS[kind].needs ? residualsM : null };
}

/** The spot of the picture that shows a position; null where the picture does not reach. */
export function spotOf(
  { crs, transform }: PlacementFit,
  { widthPx, heightPx }: PictureSize,
  at: LonLat,
): XY | null {
  const [x, y] = invertTransform(transform)(createProjection(crs).fromLonLat(at));
  const spot: XY = [x / widthPx, y / heightPx];
  return spot.every((share) => share >= 0 && share <= 1) ? spot : null;
}
