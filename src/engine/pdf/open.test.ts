import { createProjection } from '@core/crs/projection';
import { crsFromCode } from '@core/crs/resolve';
import { distanceM } from '@core/geo/sphere';

import { makePdf, protectPdf, viewport } from '../../../test/fixtures/pdf/makePdf';
import { openPdf } from './open';

jest.mock('../page/parts', () => ({ wasmPart: async () => ({}) }));

const open = (bytes, input = {}) =>
  openPdf(
    {
      size: bytes.length,
      read: async (at, length) => new Uint8Array(bytes.slice(at, at + length)),
    },
    input,
  );
const onePage = (entries, tree?) => makePdf([{ entries }], tree);
const refusalOf = (opening) =>
  opening.then(
    () => null,
    (error) => error.refusal ?? error.message,
  );
const gridAt = (raster, u, v) => raster.toCrs(raster.pixelAt([u, v]));
const groundAt = (raster, u, v) => createProjection(raster.crs).toLonLat(gridAt(raster, u, v));
const near = (numbers, digits = 6) => numbers.map((number) => expect.closeTo(number, digits));

describe('page geometry', () => {
  test.each([
    [0, [10.002, 50.009], [625, 333]],
    [90, [10.002, 50.001], [333, 625]],
    [180, [10.017, 50.001], [625, 333]],
    [-90, [10.017, 50.009], [333, 625]],
  ])('a cropped page that inherits a turn of %i°', async (turn, topLeft, size) => {
    const tree = `/MediaBox [0 0 200 100] /Rotate ${turn}`;
    const raster = await open(onePage(`/CropBox [170 90 20 10] /VP [${viewport()}]`, tree));
    expect(groundAt(raster, 0, 0)).toEqual(near(topLeft));
    expect([raster.picture.widthPx, raster.picture.heightPx]).toEqual(size);
    expect(raster.framing.frames[0].bbox).toEqual(near([10.002, 50.001, 10.017, 50.009]));
  });

  test('UserUnit makes the picture larger and leaves it in place', async () => {
    const raster = await open(onePage(`/UserUnit 3 /VP [${viewport()}]`));
    expect(raster.picture.widthPx).toBe(2500);
    expect(groundAt(raster, 1, 1)).toEqual(near([10.02, 50]));
  });

  test('a page of 200 inches is drawn within the pixel limit', async () => {
    const { picture } = await open(onePage(`/MediaBox [0 0 14400 14400] /VP [${viewport()}]`));
    expect(picture.widthPx * picture.heightPx).toBeLessThan(320e6);
  });
});

describe('ISO 32000', () => {
  test('a box written top edge first, with points inside it', async () => {
    const frame = viewport({
      box: '0 100 200 0',
      local: '0.1 0.1 0.9 0.1 0.9 0.9',
      corners: '50.009 10.002 50.009 10.018 50.001 10.018',
    });
    expect(groundAt(await open(onePage(`/VP [${frame}]`)), 0, 0)).toEqual(near([10, 50.01]));
  });

  test('a wide sheet is flat in its projection, not in degrees', async () => {
    const { toLonLat } = createProjection(crsFromCode(2193));
    const corners = [
      [1e6, 47e5],
      [1e6, 62e5],
      [21e5, 62e5],
      [21e5, 47e5],
    ]
      .flatMap((corner) => toLonLat(corner).reverse())
      .join(' ');
    const raster = await open(onePage(`/VP [${viewport({ corners, system: '/EPSG 2193' })}]`));
    expect(gridAt(raster, 0.5, 0.5)).toEqual(near([1_550_000, 5_450_000], 1));
  });

  test('corners count on the sheet’s own datum', async () => {
    const corners = '39 -105 39.01 -105 39.01 -104.98 39 -104.98';
    const raster = await open(onePage(`/VP [${viewport({ corners, system: '/EPSG 26713' })}]`));
    expect(distanceM(groundAt(raster, 0, 1), [-105.00056, 39])).toBeLessThan(3);
  });

  test.each([
    ['across the antimeridian', '-20 170 -10 170 -10 -170 -20 -170', [170, -20, -170, -10]],
    ['of most of the world', '-60 -170 60 -170 60 170 -60 170', [-170, -60, 170, 60]],
  ])('a sheet %s', async (_, corners, bbox) => {
    const raster = await open(onePage(`/VP [${viewport({ corners })}]`));
    expect(raster.framing.frames[0].bbox).toEqual(near(bbox));
  });

  test('corners in grads from Paris', async () => {
    const system =
      '/WKT (GEOGCS["GCS_NTF_Paris",PRIMEM["Paris",2.337229],UNIT["Grad",0.0157079632679]])';
    const corners = '52 0 52.01 0 52.01 0.02 52 0.02';
    const raster = await open(onePage(`/VP [${viewport({ corners, system })}]`));
    expect(groundAt(raster, 0, 1)).toEqual(near([2.3365, 46.8], 3));
  });

  test('Bounds shape the neatline', async () => {
    const raster = await open(onePage(`/VP [${viewport({ more: '/Bounds [0 0 1 0 0 1]' })}]`));
    expect(raster.neatline).toHaveLength(3);
  });
});

describe('frames', () => {
  const inset = viewport({
    name: '<FFFE54006F0077006E00>',
    box: '0 0 72 36',
    corners: '1 2 1.1 2 1.1 2.2 1 2.2',
  });
  const atlas = makePdf([
    {},
    { entries: `/VP [${inset} ${viewport()} ${viewport({ box: '300 0 400 50' })}]` },
    { entries: `/VP [${viewport({ name: '(North half)' })}]` },
  ]);

  test('the largest of the first georeferenced page opens, and all that show are listed', async () => {
    const { framing, picture } = await open(atlas);
    expect(framing.frameKey).toBe('2.2');
    expect(picture.recipe.pageIndex).toBe(1);
    expect(framing.frames.map(({ label }) => label)).toEqual([
      'Page 2',
      'Page 2 · Inset: Town',
      'Page 3 · North half',
    ]);
  });

  test('an inset is cut out and put in its own place', async () => {
    const raster = await open(atlas, { frameKey: '2.1' });
    expect([raster.picture.widthPx, raster.picture.heightPx]).toEqual([300, 150]);
    expect(raster.toCrs([0, 0])).toEqual(near([2, 1.1], 3));
    expect(raster.toPixel([2.2, 1])).toEqual(near([300, 150], 0));
  });
});

describe('LGIDict', () => {
  const lgi = (projection, place = '/CTM [(2) (0) (0) (2) (500000) (4.3e+006)]') =>
    onePage(`/LGIDict << ${place} /Neatline [10 10 190 90] /Projection << ${projection} >> >>`);

  test.each([
    ['/ProjectionType (UT) /Zone 35 /Hemisphere (S) /Datum (WGE)', 'EPSG:32735'],
    [
      `/ProjectionType (TC) /CentralMeridian (105 0 0.0W) /OriginLatitude 0 /ScaleFactor (0.9996)
       /FalseEasting 500000 /FalseNorthing 0 /Datum (NAS-C)`,
      'EPSG:26713',
    ],
    ['/ProjectionType (SPCS) /Zone 3601 /Datum (NAR)', 'EPSG:32126'],
    ['/ProjectionType (UP) /Hemisphere (N) /Datum (WE)', 'EPSG:5041'],
    ['/ProjectionType (BN) /Datum (OGB-M)', 'EPSG:27700'],
  ])('%s', async (projection, code) => {
    const raster = await open(lgi(projection));
    expect(raster.crs.code).toBe(code);
    expect(gridAt(raster, 1, 0)).toEqual(near([500_400, 4_300_200], 3));
  });

  test.each([
    ['TerraGo', 700_000, '1 0 0 1 213360 304800'],
    ['GDAL', 213_360, '1 0 0 1 700000 1000000'],
  ])('a state plane in feet as %s writes it', async (_, easting, matrix) => {
    const projection = `/ProjectionType (TC) /CentralMeridian (-111.916666666667) /OriginLatitude 31
      /ScaleFactor (0.9999) /FalseEasting ${easting} /Units (FT) /Datum (NAR)`;
    const raster = await open(lgi(projection, `/CTM [${matrix}]`));
    expect(groundAt(raster, 0, 1)).toEqual(near([-111.917, 33.749], 2));
  });

  test('registration points and a datum that the file defines', async () => {
    const datum = `<< /Description (Local) /Ellipsoid << /SemiMajorAxis 6378388 /InvFlattening 297 >>
      /ToWGS84 << /dx -100 /dy 50 /dz 20 >> >>`;
    const points =
      '/Registration [[0 0 500000 4000000] [200 0 500400 4000000] [0 100 500000 4000200]]';
    const raster = await open(lgi(`/ProjectionType (UT) /Zone 33 /Datum ${datum}`, points));
    expect(groundAt(raster, 0, 1)).toEqual(near([15.00082419, 36.14394479]));
  });

  test('an unknown datum is asked about, and the answer is used', async () => {
    const pdf = lgi('/ProjectionType (UT) /Zone 13 /Hemisphere (N) /Datum (XYZ)');
    expect(await refusalOf(open(pdf))).toMatchObject({
      outcome: 'needs-crs',
      extent: [500_020, 4_300_020, 500_380, 4_300_180],
    });
    expect((await open(pdf, { crs: 'EPSG:26913' })).crs.code).toBe('EPSG:26913');
  });
});

describe('refusals', () => {
  const map = onePage(`/VP [${viewport({ system: '/EPSG 0 /WKT (GEOGCS["NAD83"])' })}]`);

  test.each([
    ['a plain page', ''],
    ['a drawing scale', '/VP [<< /BBox [0 0 200 100] /Measure << /Subtype /RL /R (1:100) >> >>]'],
    ['corners that are all one point', `/VP [${viewport({ corners: '0 0 0 0 0 0 0 0' })}]`],
  ])('%s is no location', async (_, entries) => {
    expect(await refusalOf(open(onePage(entries)))).toMatchObject({ outcome: 'no-location' });
  });

  test('only a user password is asked for', async () => {
    const restricted = await protectPdf(map, { ownerPassword: 'owner' });
    expect((await open(restricted)).crs.code).toBe('EPSG:4269');
    const locked = await protectPdf(map, { userPassword: 'sésame', ownerPassword: 'owner' });
    expect(await refusalOf(open(locked))).toMatchObject({ outcome: 'password' });
    expect((await refusalOf(open(locked, { password: 'no' }))).message).toMatch(/does not open/);
    expect((await open(locked, { password: 'sésame' })).crs.code).toBe('EPSG:4269');
  });

  test('cut-off, damaged and oversized files name their cause', async () => {
    expect(await refusalOf(open(map.subarray(0, map.length - 200)))).toMatch(/cut off/);
    expect(await refusalOf(open(Buffer.from('%PDF-1.7\nnothing\n%%EOF')))).toMatch(/damaged/);
    expect(await refusalOf(openPdf({ size: 5e8 }, {}))).toMatch(/400 MB/);
  });
});
