import type { Crs } from '@core/crs/crs';
import { createProjection } from '@core/crs/projection';
import { nearestTurn, toDegrees, toRadians, wrap180 } from '@core/geo/angles';
import type { Bbox, LonLat } from '@core/geo/types';
import { cornersOf, extentOf, outline } from '@engine/raster/outline';
import type { Pixel, Raster } from '@engine/raster/source';

/** A place on the Web Mercator square, from 0 to 1; x runs on past either edge. */
type Spot = [x: number, y: number];

/** How a sheet lies on the Web Mercator square. */
export interface Grid {
  /** Left, top, right and bottom. */
  extent: Bbox;
  /** The side of the sheet's smallest pixels. */
  pixelSide: number;
  toPixel(spot: Spot): Pixel;
}

const MAX_LATITUDE = 85.0511287798;
const ALL_ROUND = 0.99;
const CYLINDRICAL = /\+proj=(longlat|merc|eqc|cea|mill)\b/;
const SHARES = [0.1, 0.5, 0.9];

const toSpot = ([lon, lat]: LonLat): Spot => {
  const held = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return [lon / 360 + 0.5, 0.5 - Math.asinh(Math.tan(toRadians(held))) / (2 * Math.PI)];
};

/** A sheet on a cylinder may count on past 180°, where its projection starts again. */
function unwrapper(crs: Crs, knownEast: number, knownLon: number) {
  if (!CYLINDRICAL.test(crs.definition)) return (east: number) => east;
  // Half a turn is exact only without the datum's shift.
  const { fromLonLat } = createProjection({
    ...crs,
    definition: crs.definition.replace(/\+towgs84=\S+/, ''),
  });
  const perDegree = Math.abs(fromLonLat([89.9, 0])[0] - fromLonLat([-90.1, 0])[0]) / 180;
  return (east: number, lon: number) =>
    perDegree * nearestTurn(east / perDegree, knownEast / perDegree + lon - knownLon);
}

export function gridOf(raster: Raster): Grid {
  const { widthPx, heightPx } = raster.picture;
  const { toLonLat, fromLonLat } = createProjection(raster.crs);
  const { ring } = outline(raster, cornersOf(widthPx, heightPx));
  const extent = extentOf(ring.map(toSpot));
  if (extent[2] - extent[0] > ALL_ROUND) {
    // Once round, starting on a tile's edge, so that no tile is made twice.
    extent[0] = Math.round(extent[0] * 2) / 2;
    extent[2] = extent[0] + 1;
  }

  function sideAt(x: number, y: number, towards: Pixel): number {
    const [here, next] = [toLonLat(raster.toCrs([x, y])), toLonLat(raster.toCrs(towards))];
    const [from, to] = [toSpot(here), toSpot([nearestTurn(next[0], here[0]), next[1]])];
    return Math.abs(here[1]) < MAX_LATITUDE ? Math.hypot(to[0] - from[0], to[1] - from[1]) : NaN;
  }
  const sides = SHARES.flatMap((u) => SHARES.map((v): Pixel => [u * widthPx, v * heightPx]))
    .flatMap(([x, y]) => [sideAt(x, y, [x + 1, y]), sideAt(x, y, [x, y + 1])])
    .filter((side) => side > 0);

  const unwrap = unwrapper(raster.crs, raster.toCrs([0, 0])[0], ring[0]![0]);
  const middle = (extent[0] + extent[2]) / 2;

  return {
    extent,
    pixelSide: Math.min(...sides),
    toPixel([x, y]) {
      // The antimeridian itself belongs to the sheet's side.
      const lon = (x + Math.sign(middle - x) * 1e-12 - 0.5) * 360;
      const lat = toDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)));
      const [east, north] = fromLonLat([wrap180(lon), lat]);
      return raster.toPixel([unwrap(east, lon), north]);
    },
  };
}
