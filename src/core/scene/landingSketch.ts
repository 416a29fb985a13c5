import type { FeatureCollection, MultiPolygon, Position } from 'geojson';

import type { Landing } from '@core/crs/landing';
import { nearestTurn } from '@core/geo/angles';
import { unwrapBbox } from '@core/geo/bbox';
import { distanceM } from '@core/geo/sphere';
import type { Bbox, LonLat } from '@core/geo/types';

import { toScreen, zoomForScale, type Size } from './camera';

/** Wide enough to take in a coast or a border that the user knows. */
const LEAST_REACH_M = 700_000;

/** SVG paths and points for a small locator map around where data lands. */
export function landingSketch(
  world: FeatureCollection<MultiPolygon>,
  size: Size,
  { centre, corners }: Landing,
  area: Bbox,
  known: LonLat | undefined,
) {
  const reachM = Math.max(
    LEAST_REACH_M,
    ...[...corners, known ?? centre].map((at) => 1.5 * distanceM(at, centre)),
  );
  const zoom = zoomForScale(centre, (2 * reachM) / Math.min(size.width, size.height));
  const view = { ...size, centre, zoom, bearingDeg: 0 };
  const pointsPerDegree = toScreen(view, [centre[0] + 1, 0])[0] - size.width / 2;

  /** A ring is moved by whole turns in one piece, so that none is torn at the far side of the globe. */
  function pathOf(ring: Position[]): string {
    const middle = ring.reduce((sum, [lon = 0]) => sum + lon, 0) / ring.length;
    const origin = nearestTurn(centre[0], middle);
    const points = ring.map(([lon = 0, lat = 0]) =>
      [size.width / 2 + (lon - origin) * pointsPerDegree, toScreen(view, [lon, lat])[1]].map(
        Math.round,
      ),
    );
    return `M${points.join('L')}Z`;
  }

  const [west, south, east, north] = unwrapBbox(area);
  return {
    land: world.features
      .flatMap(({ geometry }) => geometry.coordinates.flat().map(pathOf))
      .join(''),
    area: pathOf([
      [west, south],
      [east, south],
      [east, north],
      [west, north],
    ]),
    data: pathOf(corners.map(([lon, lat]) => [nearestTurn(lon, centre[0]), lat])),
    centre: toScreen(view, centre),
    known: known && toScreen(view, known),
  };
}
