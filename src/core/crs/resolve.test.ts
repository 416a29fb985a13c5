import { distanceM } from '@core/geo/sphere';

import answers from '../../../test/fixtures/crs/projAnswers.json';
import { createProjection, differsFromWgs84, utmOn } from './projection';
import { crsFromCode } from './resolve';
import { searchSystems } from './search';
import { findSystem } from './table';
import { crsFromWkt } from './wkt';

const place = (crs, xy) => createProjection(crs).toLonLat(xy);

test.each(answers)('$code lands where PROJ puts it, by code and by each WKT', (answer) => {
  const { code, xy, lonLat, wkts } = answer;
  const bare = wkts.map((wkt) => wkt.replace(/,(AUTHORITY|ID)\[[^\]]*\]/g, ''));
  for (const crs of [crsFromCode(code, xy), ...bare.map((wkt) => crsFromWkt(wkt, xy))]) {
    expect(distanceM(place(crs, xy), lonLat)).toBeLessThan(0.5);
    expect(distanceM(place(crs, createProjection(crs).fromLonLat(lonLat)), lonLat)).toBeLessThan(
      0.05,
    );
    expect(crs.code).toBe(code);
  }
});

test.each([
  [
    [-149.9, 61.2],
    [-149.90221885, 61.19943605],
  ],
  [
    [-99.1, 19.4],
    [-99.10030855, 19.40065524],
  ],
  [
    [-105, 39],
    [-105.00056426, 38.99998918],
  ],
  [
    [-78, 41],
    [-77.99969762, 41.00000998],
  ],
])('NAD27 at %j takes its region’s shift', (nad27, wgs84) => {
  expect(distanceM(place(crsFromCode(4267, nad27), nad27), wgs84)).toBeLessThan(0.05);
});

test('the Florida Keys do not take Cuba’s shift', () => {
  expect(crsFromCode(4267, [-81.8, 24.55])).not.toEqual(crsFromCode(4267, [-82.4, 23.1]));
});

test('a county grid on its enlarged ellipsoid agrees with its redefinition on NAD83', () => {
  const [enlarged, redefined] = [crsFromCode('ESRI:103800'), crsFromCode('ESRI:103300')];
  const xy = [160_000, 70_000];
  expect(distanceM(place(enlarged, xy), place(redefined, xy))).toBeLessThan(1.5);
});

describe('a datum that is not in the table', () => {
  const wkt = (spheroid, shift = '', method = 'Transverse_Mercator') =>
    `PROJCS["Site grid",GEOGCS["Site",DATUM["Site",SPHEROID["x",${spheroid}]${shift}],
     PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925]],PROJECTION["${method}"],
     PARAMETER["central_meridian",15],PARAMETER["scale_factor",0.9996],
     PARAMETER["false_easting",500000],UNIT["Meter",1]]`;

  test('is WGS 84 only on its ellipsoid or GRS 80', () => {
    expect(crsFromWkt(wkt('6378137,298.257222101'))).toMatchObject({
      code: null,
      name: 'Site grid',
    });
    expect(crsFromWkt(wkt('6378388,297'))).toBeNull();
    expect(crsFromWkt(wkt('6378135,298.26'))).toBeNull();
    expect(crsFromWkt(wkt('6378388,297', ',TOWGS84[0,0,0,0,0,0,0]'))).toBeNull();
  });

  test('takes the shift that the file states, also inside a compound system', () => {
    const text = `\uFEFFCOMPD_CS["x",${wkt('6378388,297', ',TOWGS84[-100,50,20]')},VERT_CS["h"]]`;
    expect(
      distanceM(place(crsFromWkt(text), [500_000, 4e6]), [15.00082419, 36.14394479]),
    ).toBeLessThan(0.01);
  });

  test.each([
    wkt('6378137,298.257223563', '', 'Fuller'),
    'LOCAL_CS["Site"]',
    'PROJCS["cut',
    '',
    ']]',
  ])('text that cannot be placed gives nothing (%#)', (text) =>
    expect(crsFromWkt(text)).toBeNull(),
  );
});

test.each([
  [' epsg:27700 ', 'EPSG:27700'],
  ['urn:ogc:def:crs:EPSG::27700', 'EPSG:27700'],
  ['http://www.opengis.net/def/crs/EPSG/0/27700', 'EPSG:27700'],
  ['urn:ogc:def:crs:OGC:1.3:CRS84', 'EPSG:4326'],
  ['EPSG:102003', 'ESRI:102003'],
  ['EPSG:900913', 'EPSG:3857'],
  ['EPSG:2017', undefined], // its datum needs a grid file
  ['SIRGAS 2193', undefined],
])('the code %j', (text, code) => expect(findSystem(text)?.code).toBe(code));

test('a system has its area of use and axis order', () => {
  expect(findSystem(2193)).toMatchObject({ northFirst: true, areaName: 'New Zealand - onshore' });
  expect(findSystem(32610)).toMatchObject({ northFirst: false, area: [-126, 0, -120, 84] });
});

test.each([
  ['wgs84 utm10n', 'EPSG:32610'],
  ['british national', 'EPSG:27700'],
  ['NAD 1983 StatePlane Oregon North', 'EPSG:32126'],
  ['2056', 'EPSG:2056'],
])('searching for %j', (query, code) => expect(searchSystems(query)[0].code).toBe(code));

test('coordinates on the sheet’s own datum', () => {
  const sheet = crsFromCode(26717, [732_104, 4_549_362]);
  const spot = place(sheet, [732_104, 4_549_362]);
  const [east, north] = createProjection(utmOn(sheet, 17, 'N')).fromLonLat(spot);
  expect([Math.round(east), Math.round(north)]).toEqual([732_104, 4_549_362]);
  expect(
    [26717, 27700, 26917, 3857, 2193].map((code) => differsFromWgs84(crsFromCode(code))),
  ).toEqual([true, true, false, false, false]);
  expect(place(sheet, [NaN, 0])).toEqual([NaN, NaN]);
});
