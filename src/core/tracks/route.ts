import Flatbush from 'flatbush';

import { UserError } from '@core/errors';
import { closestApproach, planeAt } from '@core/geo/plane';
import { distanceM } from '@core/geo/sphere';
import type { LonLat } from '@core/geo/types';

export interface Progress {
  /** The user's place on the line, and how far from it they stand. */
  nearest: LonLat;
  offM: number;
  /** Too far off to count as being on it. */
  astray: boolean;
  alongM: number;
  remainingM: number;
  /** The furthest that they have come. */
  reachedM: number;
}

export type Route = ReturnType<typeof createRoute>;

const CANDIDATE_LEGS = 64;
const ASTRAY_M = 30;

/**
 * Where a line doubles back or closes, two legs are equally near. This is added to a leg's
 * distance, so that the one which goes on from the furthest point reached is the one chosen.
 */
const reluctanceM = (aheadM: number) =>
  aheadM >= 0 ? Math.min(20, 0.1 * aheadM) : Math.min(25, -0.3 * aheadM);

/** A line to follow from its first point to its last. Finding a place on it does not scan it. */
export function createRoute(line: readonly LonLat[]) {
  const [first] = line;
  if (!first || line.length < 2) throw new UserError('This is too short to follow.');
  const { toOffset } = planeAt(first);
  const index = new Flatbush(line.length - 1);
  let lengthM = 0;
  const legs = line.slice(1).map((to, leg) => {
    const from = line[leg] ?? to;
    const [a, b, startM] = [toOffset(from), toOffset(to), lengthM];
    index.add(Math.min(a.x, b.x), Math.min(a.y, b.y), Math.max(a.x, b.x), Math.max(a.y, b.y));
    lengthM += distanceM(from, to);
    return { from, to, startM, endM: lengthM };
  });
  index.finish();

  function locate(at: LonLat, reachedM = 0): Progress {
    const [{ x, y }, here] = [toOffset(at), planeAt(at)];
    const places = index
      .neighbors(x, y, CANDIDATE_LEGS)
      .flatMap((leg) => legs[leg] ?? [])
      .map(({ from, to, startM, endM }) => {
        const [a, b] = [here.toOffset(from), here.toOffset(to)];
        const { gapM, fraction } = closestApproach(a, b);
        const alongM = startM + fraction * (endM - startM);
        const offset = { x: a.x + fraction * (b.x - a.x), y: a.y + fraction * (b.y - a.y) };
        return { offset, alongM, cost: gapM + reluctanceM(alongM - reachedM) };
      });
    const { offset, alongM } = places.reduce((best, each) => (each.cost < best.cost ? each : best));
    const nearest = here.toLonLat(offset);
    const offM = distanceM(at, nearest);
    const astray = offM >= ASTRAY_M;
    return {
      nearest,
      alongM,
      offM,
      astray,
      remainingM: lengthM - alongM,
      reachedM: astray ? reachedM : Math.max(reachedM, alongM),
    };
  }

  return { line, lengthM, locate };
}
