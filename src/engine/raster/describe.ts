import { createProjection } from '@core/crs/projection';
import type { TiledMap } from '@core/engine/mapJobs';
import { distanceM } from '@core/geo/sphere';
import type { LonLat } from '@core/geo/types';
import { Refused } from '@engine/job';

import { cornersOf, extentOf, outline } from './outline';
import type { Pixel, Raster } from './source';

const ONLY_FRAME = 'main';

function groundOf({ crs, toCrs }: Raster): (pixel: Pixel) => LonLat {
  const { toLonLat } = createProjection(crs);
  return (pixel) => toLonLat(toCrs(pixel));
}

/** What the app keeps about a sheet. */
export function describe(raster: Raster): Omit<TiledMap, 'pyramid'> {
  const { crs, fileType, framing } = raster;
  const { widthPx, heightPx } = raster.picture;
  const corners = cornersOf(widthPx, heightPx);
  const toGround = groundOf(raster);
  const [x, y] = [widthPx / 2, heightPx / 2];
  const stepM = (to: Pixel) => distanceM(toGround([x, y]), toGround(to));
  const metresPerPixel = Math.sqrt(stepM([x + 1, y]) * stepM([x, y + 1]));
  if (!(metresPerPixel > 0 && Math.abs(toGround([x, y])[1]) <= 90)) {
    throw new Refused({
      outcome: 'needs-crs',
      message: `This map’s coordinates make no sense in ${crs.name}. Choose its coordinate system.`,
      extent: extentOf(corners.map(raster.toCrs)),
    });
  }

  const { ring: neatline, bbox } = outline(raster, raster.neatline ?? corners);
  const frameKey = framing?.frameKey ?? ONLY_FRAME;
  return {
    fileType,
    sheet: { frameKey, crs, bbox, neatline, metresPerPixel, widthPx, heightPx },
    frames: framing?.frames ?? [{ key: frameKey, label: 'Map', bbox }],
  };
}

/** The ground under fractions of the file's whole page. */
export function locate(raster: Raster, fractions: [u: number, v: number][]): LonLat[] {
  const { widthPx, heightPx } = raster.picture;
  const pixelAt = raster.pixelAt ?? (([u, v]): Pixel => [u * widthPx, v * heightPx]);
  return fractions.map(pixelAt).map(groundOf(raster));
}
