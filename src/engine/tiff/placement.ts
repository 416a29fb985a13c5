import type { XY } from '@core/crs/crs';
import { isGeographic } from '@core/crs/projection';
import { crsFromCode } from '@core/crs/resolve';
import { NO_LOCATION } from '@core/engine/job';
import { nearestTurn } from '@core/geo/angles';
import { affine } from '@core/georef/transform';
import { Refused } from '@engine/job';
import { cornersOf, extentOf } from '@engine/raster/outline';
import type { Raster } from '@engine/raster/source';

import type { Tags } from './directory';
import { blame } from './errors';
import { crsFromGeoKeys } from './geoKeys';
import type { TiffImage } from './image';
import { mapByTiePoints, mappingOf, type Mapping } from './tiePoints';

const PIXEL_IS_POINT = 2;
const NEEDS_CRS = 'This map does not say which coordinate system it uses, or names an unknown one.';

async function readModel(tags: Tags) {
  return {
    keys: tags.geoKeys() as { GTRasterTypeGeoKey?: number } | null,
    matrix: await tags.numbers('ModelTransformation'),
    scale: await tags.numbers('ModelPixelScale'),
    ties: await tags.numbers('ModelTiepoint'),
  };
}

function readMapping(
  { matrix, scale, ties }: Awaited<ReturnType<typeof readModel>>,
  inDegrees: boolean,
): Mapping | null {
  const pairs = Array.from({ length: ties.length / 6 }, (_, index) => {
    const [column = 0, row = 0, , x = 0, y = 0] = ties.slice(index * 6, index * 6 + 6);
    return { from: [column, row] as XY, to: [inDegrees ? nearestTurn(x, ties[3]!) : x, y] as XY };
  });
  const [across, down] = scale;
  if (across && down && pairs[0]) {
    const { from, to } = pairs[0];
    // Some writers give the step south as a negative number; GDAL too takes it for north-up.
    const south = Math.abs(down);
    return mappingOf(
      affine([across, 0, to[0] - from[0] * across, 0, -south, to[1] + from[1] * south]),
    );
  }
  if (matrix.length !== 16) return pairs.length ? mapByTiePoints(pairs) : null;
  const [a = 0, b = 0, , c = 0, d = 0, e = 0, , f = 0] = matrix;
  return a * e - b * d ? mappingOf(affine([a, b, c, d, e, f])) : null;
}

/** Editors write one unit a pixel, starting at zero, for a picture that has no place. */
function isPlaceholder({ toCrs }: Mapping): boolean {
  const [[left, top], [right, bottom]] = [toCrs([0, 0]), toCrs([1, 1])];
  return right - left === 1 && Math.abs(bottom - top) === 1 && Math.abs(left) <= 1;
}

/** `chosenCrs` is the user's answer to `needs-crs`, and overrules the file. */
export async function readPlacement(
  tags: Tags,
  { widthPx, heightPx }: TiffImage,
  chosenCrs?: string,
): Promise<Pick<Raster, 'crs' | 'toCrs' | 'toPixel'>> {
  const model = await readModel(tags).catch(blame('location data'));
  const crsAt = (where?: XY) =>
    chosenCrs ? crsFromCode(chosenCrs, where) : crsFromGeoKeys(model.keys, where);
  const stated = crsAt();
  const mapping = readMapping(model, !!stated && isGeographic(stated));
  if (!mapping || (!stated && isPlaceholder(mapping))) {
    throw new Refused({ outcome: 'no-location', message: NO_LOCATION });
  }

  const shift = model.keys?.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0.5 : 0;
  const toCrs = ([x, y]: XY) => mapping.toCrs([x - shift, y - shift]);
  const crs = crsAt(toCrs([widthPx / 2, heightPx / 2]));
  if (!crs) {
    const extent = extentOf(cornersOf(widthPx, heightPx).map(toCrs));
    throw new Refused({ outcome: 'needs-crs', message: NEEDS_CRS, extent });
  }
  return {
    crs,
    toCrs,
    toPixel(point) {
      const [x, y] = mapping.toPixel(point);
      return [x + shift, y + shift];
    },
  };
}
