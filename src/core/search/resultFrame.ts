import { distanceM } from '@core/geo/sphere';
import type { Bbox, LonLat } from '@core/geo/types';
import { visibleBbox, zoomForScale } from '@core/scene/camera';

/** Far enough out for the world's coasts and borders to show. */
const WIDEST_REACH_M = 500_000;
const LEAST_REACH_M = 300;

/** What to bring into view so that a point is in the very middle, with some ground round it. */
export function frameAround(at: LonLat, reachM: number | undefined): LonLat | Bbox {
  if (!reachM) return at;
  const zoom = zoomForScale(at, reachM / 100);
  return visibleBbox({ centre: at, zoom, bearingDeg: 0, width: 200, height: 0 });
}

/** On bare ground, a result is shown with something known beside it, or else with the coasts. */
export const reachOnBareGround = (at: LonLat, known: LonLat | undefined): number =>
  Math.min(WIDEST_REACH_M, LEAST_REACH_M + (known ? distanceM(at, known) : Infinity));
