import { toByteArray } from 'base64-js';

import { wrap360 } from '@core/geo/angles';
import type { LonLat } from '@core/geo/types';

/**
 * How far mean sea level lies above the WGS 84 ellipsoid. `rows` run from the north pole to the
 * south, each from 0° to 360° east, as base64 of big-endian centimetres; only two are decoded.
 */
export function geoidHeightM(rows: readonly string[], [lon, lat]: LonLat): number {
  const perDegree = (rows.length - 1) / 180;
  const between = (place: number, valueAt: (index: number) => number) =>
    valueAt(Math.floor(place)) * (1 - (place % 1)) + valueAt(Math.ceil(place)) * (place % 1);
  return between((90 - lat) * perDegree, (row) => {
    const centimetres = new DataView(toByteArray(rows[row] ?? '').buffer);
    return between(wrap360(lon) * perDegree, (column) => centimetres.getInt16(2 * column) / 100);
  });
}
