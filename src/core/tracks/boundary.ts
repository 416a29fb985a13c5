import type { Polygon } from 'geojson';

import { UserError } from '@core/errors';
import { crossesItself } from '@core/geo/crossing';
import { pathLengthM, ringAreaM2 } from '@core/geo/measure';
import { distanceM } from '@core/geo/sphere';
import type { LonLat } from '@core/geo/types';
import { placeOf, type TrackPoint } from '@core/model/track';

import { simplified } from './simplify';

/** Small knots where the user stood are untied by smoothing, up to the track's own accuracy. */
const SHARES_OF_ACCURACY = [0.1, 0.25, 0.5, 1, 2];
const USUAL_ACCURACY_M = 3;
/** A shape that is on average no wider than this is a line. */
const LEAST_WIDTH_M = 0.5;

/** People walk on past their start to be sure of closing. This stops where they came nearest. */
function withoutOverlap(line: LonLat[]): LonLat[] {
  let [end, nearestM] = [line.length, Infinity];
  line.forEach((at, index) => {
    const gapM = index >= line.length * 0.7 ? distanceM(line[0] ?? at, at) : Infinity;
    if (gapM < nearestM) [end, nearestM] = [index + 1, gapM];
  });
  const cameBack = nearestM < pathLengthM(line) / 20;
  return cameBack ? line.slice(0, end) : line;
}

/** The area that a walked boundary encloses, closed by a straight side. */
export function areaWithin(points: readonly TrackPoint[]): Polygon {
  const line = withoutOverlap(points.map(placeOf));
  const closed = [...line, ...line.slice(0, 1)];
  const accuracyM =
    points.reduce((sum, { acc }) => sum + (acc ?? USUAL_ACCURACY_M), 0) / points.length;
  for (const share of SHARES_OF_ACCURACY) {
    const ring = simplified(closed, share * accuracyM);
    if (crossesItself(ring.slice(1))) continue;
    if (ring.length < 4 || 2 * ringAreaM2(ring) < LEAST_WIDTH_M * pathLengthM(ring))
      throw new UserError('This track encloses no area. Walk right round the boundary.');
    return { type: 'Polygon', coordinates: [ring] };
  }
  throw new UserError('This track crosses itself, so it does not enclose one area.');
}
