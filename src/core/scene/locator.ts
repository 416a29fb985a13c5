import type { Position } from 'geojson';

import { nearestTurn } from '@core/geo/angles';
import { unwrapBbox } from '@core/geo/bbox';
import type { Bbox } from '@core/geo/types';

import { toScreen, type Viewport } from './camera';

/** A ring as an SVG path in a north-up view. It moves by whole turns in one piece, so it never tears. */
export function ringPath(view: Viewport, ring: Position[]): string {
  const pointsPerDegree = toScreen(view, [view.centre[0] + 1, 0])[0] - view.width / 2;
  const middle = ring.reduce((sum, [lon = 0]) => sum + lon, 0) / ring.length;
  const origin = nearestTurn(view.centre[0], middle);
  const xs = ring.map(([lon = 0]) => Math.round(view.width / 2 + (lon - origin) * pointsPerDegree));
  if (xs.every((x) => x < 0) || xs.every((x) => x > view.width)) return '';
  const points = ring.map(([, lat = 0], at) => [xs[at], Math.round(toScreen(view, [0, lat])[1])]);
  return `M${points.join('L')}Z`;
}

export function bboxPath(view: Viewport, bbox: Bbox): string {
  const [west, south, east, north] = unwrapBbox(bbox);
  return ringPath(view, [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ]);
}
