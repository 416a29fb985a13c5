import { readFileSync } from 'node:fs';

import { unzipSync } from 'fflate';

import { geometryAreaM2 } from '@core/geo/measure';
import { PlanError } from '@core/plans';

import { bring, openOffice, zipOf } from '../../support/exchange';

const fixture = (name) => readFileSync(`${__dirname}/../../fixtures/exchange/${name}`);
const ofType = (features, type) => features.find(({ geometry }) => geometry.type === type);
/** PROJ's answer for 530000, 180000 on the British National Grid. */
const CORNER = [expect.closeTo(-0.128354, 4), expect.closeTo(51.503991, 4)];

describe.each(['desktop.zip', 'desktop.gpkg'])('%s, written by GDAL', (name) => {
  test('keeps text, long numbers, dates, heights and islands in lakes', async () => {
    const { features, leftOut } = await bring(fixture(name));
    expect(ofType(features, 'Point')).toMatchObject({
      name: 'Žďár',
      geometry: { coordinates: [15.94, 49.56, 580] },
      attributes: { Code: '007', Serial: '9007199254740993', Depth: 12.5, Drilled: '2024-02-29' },
    });
    const { geometry, attributes } = ofType(features, 'MultiPolygon');
    expect(attributes).toEqual({ Stand: '12' });
    expect(geometry.coordinates.map((rings) => rings.map(({ length }) => length).join())).toEqual([
      '5,5',
      '5,4',
    ]);
    expect(geometry.coordinates[0][0][0]).toEqual(CORNER);
    expect(leftOut['No position']).toEqual([expect.stringMatching(/^wells, \w+ 2$/)]);
  });

  test('needs Pro', async () => {
    const office = await openOffice({ plan: 'plus' });
    await expect(office.bring(fixture(name))).rejects.toThrow(PlanError);
    expect((await office.contents()).layers).toEqual([]);
  });
});

test('a GeoPackage’s arcs become short lines, and its plain tables are named', async () => {
  const { features, leftOut } = await bring(fixture('desktop.gpkg'));
  expect(
    geometryAreaM2(ofType(features, 'Polygon').geometry) / ((Math.PI * 100 ** 2) / 2),
  ).toBeCloseTo(1, 2);
  expect(Object.values(leftOut).flat()).toContain('owners');
});

test('a shapefile from a Mac, with no index and no .prj, asks for its system', async () => {
  const files = unzipSync(new Uint8Array(fixture('desktop.zip')));
  const zip = zipOf({
    '__MACOSX/GIS/._STANDS.SHP': 'litter',
    'GIS/STANDS.SHP': files['stands.shp'],
    'GIS/Stands.dbf': files['stands.dbf'],
  });
  const { asked, features } = await bring(zip, { crs: 'EPSG:27700' });
  expect(asked).toEqual(['needs-crs']);
  expect(features[0].geometry.coordinates[0][0][0]).toEqual(CORNER);
  expect(features[0].attributes).toEqual({ Stand: '12' });
});

describe('GeoJSON', () => {
  const point = '{"type":"Point","coordinates":[530000,180000]}';

  test('follows a named system, and keeps values that are not plain', async () => {
    const { features, leftOut } = await bring(`{"type":"FeatureCollection",
      "crs":{"type":"name","properties":{"name":"urn:ogc:def:crs:EPSG::27700"}},"features":[
      {"type":"Feature","id":"a","geometry":${point},
       "properties":{"osm":9007199254740993,"open":true,"tags":{"a":[1]},"none":NaN,"__proto__":"x","constructor":"12"}},
      {"type":"Feature","geometry":null,"properties":null},
      {"type":"Feature","geometry":{"type":"Polygon","coordinates":[1,2]}}]}`);
    expect(features[0].geometry.coordinates).toEqual(CORNER);
    expect({ ...features[0].attributes }).toEqual({
      id: 'a',
      osm: '9007199254740993',
      open: 'true',
      tags: '{"a":[1]}',
      __proto___2: 'x',
      constructor: '12',
    });
    expect(Object.values(leftOut)).toEqual([['Feature 2'], ['Feature 3']]);
  });

  test('takes one geometry a line, and asks where numbers are not degrees', async () => {
    const { asked, features } = await bring(`\x1e${point}\n\x1e${point}\n`, { crs: 'EPSG:27700' });
    expect([asked, features.length]).toEqual([['needs-crs'], 2]);
  });
});
