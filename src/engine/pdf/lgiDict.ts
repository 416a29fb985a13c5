// The OGC best-practice encoding, which TerraGo and older USGS sheets use.
import type { XY } from '@core/crs/crs';
import { centroid, type Pair } from '@core/georef/fit';
import { affine, applyTransform } from '@core/georef/transform';
import { extentOf } from '@engine/raster/outline';

import type { Entries } from './entries';
import { lgiCrs } from './lgiProjection';
import { boxCorners, pointsOf, type Page } from './page';
import type { Registration } from './registration';

function readPairs(frame: Entries, neatline: XY[]): Pair[] {
  const [a = 0, b = 0, c = 0, d = 0, e = 0, f] = frame.numbers('CTM');
  if (f !== undefined) {
    const matrix = affine([a, c, e, b, d, f]);
    return boxCorners(extentOf(neatline)).map((from) => ({
      from,
      to: applyTransform(matrix, from),
    }));
  }
  return frame.rows('Registration').flatMap((row) => {
    const [from, to] = pointsOf(row);
    return from && to ? { from, to } : [];
  });
}

export const readLgiDicts = (page: Page): Registration[] =>
  page.entries.dicts('LGIDict').map((frame) => {
    const given = pointsOf(frame.numbers('Neatline'));
    const neatline =
      given.length > 2 ? given : boxCorners(given.length === 2 ? extentOf(given) : page.box);
    const pairs = readPairs(frame, neatline);
    const projection = frame.dict('Projection');
    const crs = projection ? lgiCrs(projection, centroid(pairs.map(({ to }) => to))) : null;
    return { name: frame.text('Description'), neatline, crs, pairs, inDegrees: false };
  });
