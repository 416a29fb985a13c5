import { readFile } from 'node:fs/promises';

import { decode, encode } from 'jpeg-js';
import { PNG } from 'pngjs';

import { practiceSheet } from '../../dev/practice';
import { LANDMARKS } from '../../dev/practice/place';
import { makePdf, protectPdf, viewport } from '../fixtures/pdf/makePdf';
import { colourGap } from './support/archive';
import { expect, test } from './support/engine';

const [RED, WHITE] = [
  [255, 0, 0],
  [255, 255, 255],
];
const [NORTH_WEST, NORTH_EAST, SOUTH_EAST] = [
  [10.0096, 50.0052],
  [10.0104, 50.0052],
  [10.0104, 50.0048],
];
const RED_NORTH_EAST = '1 0 0 rg 100 50 100 50 re f';

/** Puts a whole picture where `viewport` puts a whole page. */
const placement = {
  pageIndex: 0,
  photograph: false,
  points: [
    { spot: [0, 0], at: [10, 50.01], origin: '' },
    { spot: [1, 0], at: [10.02, 50.01], origin: '' },
    { spot: [0, 1], at: [10, 50], origin: '' },
  ],
};

async function expectRedNorthEast(rig) {
  const { colourAt } = await rig.archive();
  expect(colourGap(await colourAt(NORTH_EAST), RED)).toBeLessThan(12);
  for (const at of [NORTH_WEST, SOUTH_EAST])
    expect(colourGap(await colourAt(at), WHITE)).toBeLessThan(12);
}

function image(width, height, isRed, ground) {
  const png = new PNG({ width, height });
  for (let at = 0; at < width * height; at++) {
    png.data.set(isRed((at % width) / width, at / width / height) ? [...RED, 255] : ground, at * 4);
  }
  return png;
}

const show = (rig, pageIndex = 0) =>
  rig.engine.run('showPicture', { pageIndex }, { paths: { source: 'source', picture: 'picture' } });

test('a PDF shows in its preview and, from several workers, in full', async ({
  rigs: { string: rig },
}) => {
  const { sheet } = await rig.tileMap(await readFile(await practiceSheet({ format: 'pdf' })), {
    workers: 2,
  });
  expect([sheet.widthPx, sheet.heightPx]).toEqual([2400, 3000]);
  for (const { colourAt } of [await rig.archive('preview'), await rig.archive()]) {
    for (const { position, rgb } of Object.values(LANDMARKS)) {
      expect(colourGap(await colourAt(position), rgb)).toBeLessThan(12);
    }
  }
});

test('PDFium and the georeference agree on a turned, cropped, enlarged and restricted page', async ({
  rigs: { string: rig },
}) => {
  const entries = `/Rotate 270 /CropBox [30 -40 190 80] /UserUnit 2 /VP [${viewport()}]`;
  const pdf = makePdf([{ entries, content: RED_NORTH_EAST }], '/MediaBox [20 10 220 110]');
  await rig.tileMap(await protectPdf(pdf, { ownerPassword: 'owner' }));
  await expectRedNorthEast(rig);
  const { colourAt } = await rig.archive();
  expect(colourGap(await colourAt([10.0101, 50.0051]), RED)).toBeLessThan(30);
  expect(colourGap(await colourAt([10.0099, 50.0051]), WHITE)).toBeLessThan(30);
  expect(colourGap(await colourAt([10.0101, 50.0049]), WHITE)).toBeLessThan(30);
});

test('any page of a plain PDF is placed, and is shown within a texture’s size', async ({
  rigs: { string: rig },
}) => {
  const pdf = makePdf([
    { entries: '/MediaBox [0 0 1200 24]', content: '1 0 0 rg 600 0 600 24 re f' },
    { content: RED_NORTH_EAST },
  ]);
  expect(await rig.tileMap(pdf, { placement: { ...placement, pageIndex: 1 } })).toMatchObject({
    fileType: 'pdf',
  });
  await expectRedNorthEast(rig);
  expect(await show(rig)).toMatchObject({ widthPx: 5000, pageCount: 2 });
  const { width, data } = decode(rig.files.stored.get('picture'));
  expect(width).toBe(2500);
  expect([1240, 1260].map((x) => data[x * 4 + 1] > 128)).toEqual([true, false]);
});

test('a JPEG is turned as its EXIF says, both to show and to tile', async ({
  rigs: { string: rig },
}) => {
  const stored = encode(
    image(200, 300, (u, v) => u < 0.5 && v < 0.5, [...WHITE, 255]),
    90,
  ).data;
  const turnClockwise =
    'ffe10022457869660000' + '4d4d002a000000080001' + '011200030000000100060000' + '00000000';
  await rig.tileMap(
    Buffer.concat([stored.subarray(0, 2), Buffer.from(turnClockwise, 'hex'), stored.subarray(2)]),
    { placement },
  );
  await expectRedNorthEast(rig);
  expect(await show(rig)).toMatchObject({ widthPx: 300, heightPx: 200 });
});

test('a clear PNG lies on white, and a spoilt or huge one is refused', async ({
  rigs: { string: rig },
}) => {
  const png = PNG.sync.write(image(300, 200, (u, v) => u > 0.5 && v < 0.5, [0, 0, 0, 0]));
  await rig.tileMap(png, { placement });
  await expectRedNorthEast(rig);
  expect((await rig.tileMap(png.subarray(0, 40), { placement })).message).toMatch(
    /damaged or cut off/,
  );
  png.writeUInt32BE(9e6, 16);
  expect((await rig.tileMap(png, { placement })).message).toMatch(/110 megapixels/);
});

test('a photograph taken at an angle is straightened', async ({ rigs: { string: rig } }) => {
  /** From the photograph to fractions of the sheet, whose top edge leans away. */
  const onSheet = (u, v) => [0.5 + (u - 0.5) / (0.5 + v / 2), v / (0.5 + v / 2)];
  const points = [
    [0.25, 0],
    [0.75, 0],
    [1, 1],
    [0, 1],
  ].map(([u, v]) => {
    const [across, down] = onSheet(u, v);
    return { spot: [u, v], at: [10 + 0.02 * across, 50.01 - 0.01 * down], origin: '' };
  });
  const photo = image(400, 300, (u, v) => u > 0.5 && onSheet(u, v)[1] < 0.5, [...WHITE, 255]);
  await rig.tileMap(PNG.sync.write(photo), {
    placement: { pageIndex: 0, photograph: true, points },
  });
  await expectRedNorthEast(rig);
});
