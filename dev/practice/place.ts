// Where the practice sheet lies. Browsers import this too, so it takes nothing from Node.
import { WGS84, type XY } from '@core/crs/crs';
import { createProjection, utmOn } from '@core/crs/projection';
import type { LonLat } from '@core/geo/types';

/** The middle of the default sheet. */
export const PRACTICE_CENTRE: LonLat = [-121.75, 44.35];

export const SCALE = 20_000;
export const METRES_PER_POINT = (SCALE * 0.0254) / 72;
export const DEFAULT_DPI = 200;

/** In points from the sheet's top-left corner, like all that is drawn on it. */
export const PAGE = { width: 576, height: 720 };
export const FRAME = { left: 30, top: 72, width: 516, height: 576 };

/** The UTM grid of a sheet around `centre`. */
export function sheetGrid(centre: LonLat) {
  const zone = (Math.floor((centre[0] + 180) / 6) % 60) + 1;
  const south = centre[1] < 0;
  const crs = utmOn(WGS84, zone, south ? 'S' : 'N');
  const { toLonLat, fromLonLat } = createProjection(crs);
  const [east, north] = fromLonLat(centre);
  const gridAt = ([x, y]: XY): XY => [
    east + (x - PAGE.width / 2) * METRES_PER_POINT,
    north - (y - PAGE.height / 2) * METRES_PER_POINT,
  ];
  const lonLatAt = (point: XY) => toLonLat(gridAt(point));
  return { name: crs.name, epsg: (south ? 32_700 : 32_600) + zone, gridAt, lonLatAt };
}
export type SheetGrid = ReturnType<typeof sheetGrid>;

/** A landmark is one flat colour at least this far around its position. */
export const LANDMARK_RADIUS_M = 70;

const landmark = (name: string, point: XY, rgb: [number, number, number]) => ({
  name,
  rgb,
  point,
  /** In the GeoTIFF, which is 1600 × 2000. */
  pixel: point.map((points) => (points * DEFAULT_DPI) / 72) as XY,
  position: sheetGrid(PRACTICE_CENTRE).lonLatAt(point),
});

/** The same for every seed, on all themes but the nautical one. */
export const LANDMARKS = {
  lake: landmark('Mirror Lake', [216, 414], [160, 208, 234]),
  pit: landmark('Cinder Pit', [468, 162], [204, 102, 76]),
  flat: landmark('Sand Flat', [450, 558], [244, 214, 120]),
  meadow: landmark('Lupin Meadow', [108, 180], [176, 150, 214]),
};
