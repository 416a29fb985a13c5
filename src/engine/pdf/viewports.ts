// The ISO 32000 encoding, which ArcGIS, QGIS, GDAL and Adobe write.
import type { XY } from '@core/crs/crs';
import { crsFromCode } from '@core/crs/resolve';
import { crsFromWkt } from '@core/crs/wkt';
import { nearestTurn } from '@core/geo/angles';
import { centroid, fitAffine } from '@core/georef/fit';
import { stretchAt } from '@core/georef/transform';

import type { Entries } from './entries';
import { pointsOf } from './page';
import type { Registration } from './registration';

const WHOLE_VIEWPORT = pointsOf([0, 0, 0, 1, 1, 1, 1, 0]);

/**
 * Corners at 170° and -170° may be 20° or 340° apart. The reading that does not mirror the map is
 * the right one.
 */
function acrossAntimeridian(onPage: XY[], ground: XY[]): XY[] {
  const fit = fitAffine(ground.map((to, at) => ({ from: onPage[at]!, to })));
  const longitudes = ground.map(([lon]) => lon);
  const shortWay = ground.map(([lon, lat]): XY => [nearestTurn(lon, longitudes[0]!), lat]);
  const evenlySplit = longitudes.filter((lon) => lon < 0).length * 2 === ground.length;
  return fit && evenlySplit && stretchAt(fit, onPage[0]!).area > 0 ? ground : shortWay;
}

function readViewport(viewport: Entries): Registration[] {
  const measure = viewport.dict('Measure');
  const [origin, opposite] = pointsOf(viewport.numbers('BBox'));
  if (!measure || !origin || !opposite) return [];
  // TerraGo adds copies of the points with more digits.
  const points = (key: string) =>
    [`lgit:${key}`, key].map((name) => pointsOf(measure.numbers(name))).find((p) => p.length >= 3);
  // The box counts as written: many files give its top edge first.
  const onPage = ([u, v]: XY): XY => [
    origin[0] + u * (opposite[0] - origin[0]),
    origin[1] + v * (opposite[1] - origin[1]),
  ];
  const bounds = points('Bounds') ?? WHOLE_VIEWPORT;
  const local = (points('LPTS') ?? bounds).map(onPage);
  const written = points('GPTS')?.map(([north, east]): XY => [east, north]);
  if (written?.length !== local.length) return [];

  const inDegrees = written.every(([lon, lat]) => Math.abs(lat) <= 91 && Math.abs(lon) <= 361);
  const ground = inDegrees ? acrossAntimeridian(local, written) : written;
  const where = inDegrees ? { lonLat: centroid(ground) } : centroid(ground);
  const system = measure.dict('GCS');
  const wkt = system?.text('WKT') ?? '';
  const angles = crsFromWkt(/GEOGCS\[.*/s.exec(wkt)?.[0] ?? '', where);
  const crs = crsFromWkt(wkt, where) ?? crsFromCode(system?.number('EPSG') ?? 0, where);
  const pairs = ground.map((to, at) => ({ from: local[at]!, to }));
  return [
    { name: viewport.text('Name'), neatline: bounds.map(onPage), crs, pairs, inDegrees, angles },
  ];
}

export const readViewports = (page: Entries): Registration[] =>
  page.dicts('VP').flatMap(readViewport);
