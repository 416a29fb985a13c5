// Compares every system of the table with PROJ: by its code, and by its WKT in each dialect with
// the codes taken out. See docs/coordinate-systems.md.
import { readFileSync } from 'node:fs';

import type { Crs, XY } from '@core/crs/crs';
import { createProjection, differsFromWgs84 } from '@core/crs/projection';
import { crsFromCode } from '@core/crs/resolve';
import { crsFromWkt } from '@core/crs/wkt';
import { distanceM } from '@core/geo/sphere';

import type { Dump } from './dump';

const BANDS_M = [0.1, 2, 15, Infinity];

const dump = JSON.parse(readFileSync(0, 'utf8')) as Dump;
const results: Record<string, string[]> = {};
const place = (crs: Crs, xy: XY) => createProjection(crs).toLonLat(xy);

function record(what: string, code: string, offM: number | null) {
  const band = offM === null ? 'refused' : `within ${BANDS_M.find((most) => offM <= most)} m`;
  (results[`${what}: ${band}`] ??= []).push(offM ? `${code} (${offM.toFixed(0)} m)` : code);
}

for (const { code, points, wkts } of dump.systems) {
  const point = points[points.length - 1];
  const crs = point && crsFromCode(code, point.xy);
  if (!point || crs?.code !== code) continue;
  const byCode = place(crs, point.xy);
  // Outside the area of every known shift PROJ applies none, where the app takes the nearest.
  const skipped = differsFromWgs84(crs) && distanceM(point.own, point.wgs84) < 0.01;
  record(
    skipped ? 'outside every shift' : 'code against PROJ',
    code,
    distanceM(byCode, point.wgs84),
  );
  for (const wkt of wkts) {
    const read = crsFromWkt(wkt.replace(/,(AUTHORITY|ID)\[[^\]]*\]/g, ''), point.xy);
    record('WKT against code', code, read && distanceM(place(read, point.xy), byCode));
  }
}

for (const [band, codes] of Object.entries(results).sort()) {
  console.log(`${band}: ${codes.length}`);
  if (!/within \d/.test(band)) console.log(`  ${codes.join(' ')}`);
}
