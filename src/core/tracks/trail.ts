import type { LonLat } from '@core/geo/types';
import { placeOf, type TrackPoint } from '@core/model/track';

import { simplified } from './simplify';

type Lines = readonly LonLat[][];

/**
 * The line of a track that is being recorded, in parts that the map holds apart. A fix changes only
 * `fresh`; now and then that is moved to `recent`, and rarely that joins `settled` for good. So
 * what is handed to the map does not grow with the track.
 */
export interface Trail {
  settled: readonly Lines[];
  recent: Lines;
  fresh: LonLat[];
}

export const EMPTY_TRAIL: Trail = { settled: [], recent: [], fresh: [] };

const FRESH_POINTS = 100;
const RECENT_POINTS = 4000;
const UNSEEN_M = 0.2;

function rolledOver({ settled, recent, fresh }: Trail, next: LonLat[]): Trail {
  if (fresh.length < 2) return { settled, recent, fresh: next };
  const lines = [...recent, simplified(fresh, UNSEEN_M)];
  return lines.reduce((count, line) => count + line.length, 0) < RECENT_POINTS
    ? { settled, recent: lines, fresh: next }
    : { settled: [...settled, lines], recent: [], fresh: next };
}

export function extendTrail(
  before: Trail,
  points: readonly TrackPoint[],
  startsSegment: boolean,
): Trail {
  let trail = startsSegment ? rolledOver(before, []) : { ...before, fresh: [...before.fresh] };
  for (const at of points.map(placeOf)) {
    if (trail.fresh.push(at) >= FRESH_POINTS) trail = rolledOver(trail, [at]);
  }
  return trail;
}
