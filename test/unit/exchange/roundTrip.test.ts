import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { crsFromCode } from '@core/crs/resolve';
import { findSystem } from '@core/crs/table';
import { FORMATS } from '@core/exchange/formats';
import { geometriesOf, noParts, partsOf, wound } from '@core/exchange/parts';
import { geometryTypeOf } from '@core/features/geometry';
import { bboxCentre } from '@core/geo/bbox';
import { distanceM } from '@core/geo/sphere';
import { PlanError } from '@core/plans';

import { culvertsKmz } from '../../fixtures/exchange/culverts';
import { bring, openOffice, zipOf } from '../../support/exchange';

const AWKWARD = [
  '007',
  '0E8',
  '=1+1',
  "'=A1",
  '-x',
  '@a',
  '"',
  ',',
  ';',
  '\t',
  '\n',
  '<b>',
  '&amp;',
  ']]>',
  '\\',
  '😀',
  'ไทย',
  'عربي',
  'é',
  ' ',
  'NA',
  ', "a',
];
const text = fc
  .array(fc.constantFrom(...AWKWARD), { minLength: 1, maxLength: 5 })
  .map((pieces) => pieces.join('').trim() || 'x');
const degrees = (most) =>
  fc.integer({ min: -most * 1e7, max: most * 1e7 }).map((whole) => whole / 1e7);
const position = fc.tuple(degrees(170), degrees(80), fc.integer({ min: 1, max: 9000 }));
const box = ([x, y, z], from, to) =>
  [
    [from, from],
    [to, from],
    [to, to],
    [from, to],
    [from, from],
  ].map(([east, north]) => [x + east, y + north, z]);
const some = (each, minLength = 1) => fc.array(each, { minLength, maxLength: 3 });

const PARTS = {
  points: position,
  lines: some(position, 2),
  polygons: position.map((corner) => [box(corner, 0, 0.003), box(corner, 0.001, 0.002).reverse()]),
};
const apart = (polygon, index) =>
  polygon.map((ring) => ring.map(([x, ...rest]) => [x + index, ...rest]));

const featuresOf = (kind, mostParts) =>
  some(
    fc.record({
      geometry: fc.array(PARTS[kind], { minLength: 1, maxLength: mostParts }).map(
        (parts) =>
          geometriesOf({
            ...noParts(),
            [kind]: kind === 'polygons' ? parts.map(apart) : parts,
          })[0],
      ),
      name: text,
      note: text,
      attributes: fc.record(
        {
          Espèce: text,
          depth: fc.double({ noNaN: true, noDefaultInfinity: true }).map((value) => value + 0),
          seen: fc.constant('2024-02-29'),
        },
        { noNullPrototype: true },
      ),
      accuracyM: fc.constantFrom(0.014, 3),
      averagedFixes: fc.constant(30),
      createdAt: fc.integer({ min: 0, max: 4e12 }),
    }),
  );

async function officeWith(features, name = 'Trees') {
  const office = await openOffice();
  await office.importData(({ addLayer, addFeatures }) =>
    addFeatures(
      addLayer({ name, geometryType: geometryTypeOf(features[0].geometry) }).id,
      features,
    ),
  );
  return office;
}
const pointAt = (coordinates, more = {}) => ({ geometry: { type: 'Point', coordinates }, ...more });

function comparable({ geometry, name, note, attributes, accuracyM, averagedFixes, createdAt }) {
  const parts = partsOf(geometry);
  parts.polygons = parts.polygons.map((rings) => wound(rings, 'anticlockwise'));
  return { parts, name, note, attributes, accuracyM, averagedFixes, createdAt };
}

test.each(Object.keys(FORMATS))('%s gives back what went in', (format) => {
  // GPX has no areas and no features of several parts.
  const kinds = format === 'gpx' ? ['points', 'lines'] : Object.keys(PARTS);
  const layers = fc.oneof(...kinds.map((kind) => featuresOf(kind, format === 'gpx' ? 1 : 3)));
  const holds = fc.asyncProperty(layers, text, async (features, name) => {
    const { bytes } = await (await officeWith(features, name)).send({ format });
    const back = await bring(bytes);
    expect(back.features.map(comparable)).toEqual(features.map(comparable));
    expect([back.asked, back.leftOut]).toEqual([[], {}]);
  });
  return fc.assert(holds, { seed: 5, numRuns: 25 });
});

test.each(['kml', 'gpx'])('%s keeps a track’s segments, times and accuracies', async (format) => {
  const office = await openOffice({ plan: 'free' });
  const segments = [[0, 1], [2]].map((steps) =>
    steps.map((step) => ({
      lon: 1e-7,
      lat: 61 + step / 1e3,
      ele: 300,
      t: 1.8e12 + step,
      acc: 2.5,
    })),
  );
  const details = { name: 'Walk <in>', note: 'Wet & <b>cold', colour: '#1f6b45' };
  const batch = office.tracks.begin();
  const writer = batch.add(details);
  for (const points of segments) await writer.append(points, { startsSegment: true });
  const [{ id }] = (await batch.commit()).tracks;
  const { bytes } = await office.send({ format }, { kind: 'track', trackId: id });
  expect(strFromU8(bytes)).not.toMatch(/lon="[^"]*e/);
  expect((await bring(bytes)).tracks).toMatchObject([{ ...details, segments }]);
});

test.each(['kml', 'csv'])('%s carries a selection’s photos there and back', async (format) => {
  const [office, other] = [await openOffice(), await openOffice()];
  const culverts = ['Côte/1', 'Côte/1', 'Not chosen'].map((name) => ({
    name,
    at: [15, 61],
    photos: 2,
  }));
  const { features } = await office.bring(culvertsKmz(culverts));
  const chosen = features.slice(0, 2);
  const subject = {
    kind: 'features',
    layerId: chosen[0].layerId,
    featureIds: chosen.map(({ id }) => id),
  };
  const back = await other.bring((await office.send({ format, withPhotos: true }, subject)).bytes);
  const filled =
    ({ platform }) =>
    ({ attributes, photos }) => [
      attributes,
      photos.map(({ localPath }) => platform.files.stored.get(localPath)),
    ];
  expect(back.features.map(filled(other))).toEqual(chosen.map(filled(office)));
});

test('CSV is marked as UTF-8, and no text in it is a formula', async () => {
  const office = await officeWith(
    [pointAt([15, -61], { name: '=HYPERLINK("a")', attributes: { '+key': '@x', dip: -4 } })],
    '../Trees: 1',
  );
  const [layerId] = Object.keys(office.layers.getState().layers);
  const { bytes, path } = await office.send({ format: 'csv' }, { kind: 'layer', layerId });
  const [header, row] = Buffer.from(bytes).toString().split('\r\n');
  expect(header).toBe("\ufeffWKT,name,note,'+key,dip,created_at,updated_at,latitude,longitude");
  expect(row).toMatch(/^"POINT \(15 -61\)","'=HYPERLINK\(""a""\)",,'@x,-4,.*,-61,15$/);
  expect(path).toMatch(/^tmp\/export\/\d+\/Trees {2}1\.csv$/);
  expect(office.platform.phone.getState().shared).toEqual([`file:///app/${path}`]);
});

describe('a shapefile', () => {
  test('is held back until the user has heard what was shortened', async () => {
    const attributes = { 'Diameter (inner)': 1, 'Diameter (mm)': 2 };
    const office = await officeWith([pointAt([15, 61], { note: '木'.repeat(100), attributes })]);
    const { bytes, warnings } = await office.send({ format: 'shp' });
    expect(warnings).toEqual([
      expect.stringContaining('1 text in “note” cut'),
      expect.stringContaining('“Diameter (mm)” is “Diamete_mm”'),
    ]);
    expect(office.platform.phone.getState().shared).toEqual([]);
    expect((await bring(bytes)).features).toMatchObject([
      { note: '木'.repeat(84), attributes: { Diameter_i: 1, Diamete_mm: 2 } },
    ]);
  });

  test.each([26717, 2227, 27700, 2056, 28992, 3005, 3031, 3857, 5514, 4267])(
    'in EPSG:%i lands where it was, by its .prj’s parameters alone',
    async (code) => {
      const at = bboxCentre(findSystem(code).area).map((degree) => degree + 0.1);
      const office = await officeWith([pointAt(at)]);
      const files = unzipSync(
        (await office.send({ format: 'shp', crs: crsFromCode(code, { lonLat: at }) })).bytes,
      );
      expect(Buffer.from(files['Trees.shp']).readDoubleLE(112)).not.toBe(at[0]);
      const { features } = await bring(
        zipOf({
          ...files,
          'Trees.prj': strFromU8(files['Trees.prj']).replace(/,AUTHORITY.*?\]/, ''),
        }),
      );
      expect(distanceM(features[0].geometry.coordinates, at)).toBeLessThan(0.02);
    },
  );

  test.each([
    [3832, true],
    [3349, false],
  ])('names EPSG:%i only if the code is current', async (code, current) => {
    const office = await officeWith([pointAt([170, 3])]);
    const { bytes } = await office.send({
      format: 'shp',
      crs: crsFromCode(code, { lonLat: [170, 3] }),
    });
    expect(strFromU8(unzipSync(bytes)['Trees.prj']).includes('AUTHORITY')).toBe(current);
  });

  test('says that it leaves photos behind', async () => {
    const office = await openOffice();
    await office.bring(culvertsKmz([{ name: 'A', at: [15, 61], photos: 2 }]));
    expect((await office.send({ format: 'shp' })).warnings.join()).toContain('leaves out 2 photos');
  });

  test('needs Pro, as GeoPackage does', async () => {
    const office = await officeWith([pointAt([15, 61])]);
    office.platform.setPlan('plus');
    for (const format of ['shp', 'gpkg'])
      await expect(office.send({ format })).rejects.toThrow(PlanError);
  });
});
