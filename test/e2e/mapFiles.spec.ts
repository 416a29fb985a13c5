import { readFile } from 'node:fs/promises';

import { practiceSheet } from '../../dev/practice';
import { LANDMARKS, PRACTICE_CENTRE, sheetGrid } from '../../dev/practice/place';
import { makePdf, protectPdf, viewport } from '../fixtures/pdf/makePdf';
import { expect, test } from './support/app';
import { storedFiles } from './support/storage';

const [RED, GREEN, YELLOW] = [
  [255, 0, 0],
  [0, 255, 0],
  [255, 255, 0],
];
const filled = (rgb, box = '0 0 200 100') =>
  `${rgb.map((value) => value / 255).join(' ')} rg ${box} re f `;

test('a locked PDF opens with its password, and its pages and insets each in their place', async ({
  app,
}) => {
  const inset = viewport({
    name: '(Camp)',
    box: '0 0 60 30',
    corners: '51 11 51.01 11 51.01 11.02 51 11.02',
  });
  const second = viewport({ corners: '52 12 52.01 12 52.01 12.02 52 12.02' });
  const atlas = makePdf([
    { entries: `/VP [${inset} ${viewport()}]`, content: filled(RED) + filled(GREEN, '0 0 60 30') },
    {
      entries: `/Rotate 90 /VP [${second}]`,
      content: filled(RED) + filled(YELLOW, '100 50 100 50'),
    },
  ]);
  await app.launch();
  await app.pick('Import', {
    name: 'Atlas.pdf',
    buffer: Buffer.from(await protectPdf(atlas, { userPassword: 'sésame' })),
  });
  await app.field('Password').fill('guess');
  await app.button('Open').click();
  await expect(app.text('That password does not open this PDF.')).toBeVisible();
  await app.look('pdf-password');
  await app.field('Password').fill('sésame');
  await app.button('Open').click();
  await app.map.ready();
  await app.map.expectColour([10.015, 50.007], RED);

  await app.button('Pages and insets').click();
  await app.look('pdf-frames');
  await app.button('Page 1 · Inset: Camp').click();
  await app.map.expectColour([11.015, 51.007], GREEN);
  await app.map.ready();
  await app.button('Pages and insets').click();
  await app.button('Page 2').click();
  await app.map.expectColour([12.015, 52.007], YELLOW);
  await app.map.expectColour([12.005, 52.007], RED);
});

test('a map on an unknown datum asks for its system, and previews where it lands', async ({
  app,
}) => {
  const { gridAt, lonLatAt } = sheetGrid(PRACTICE_CENTRE);
  const entries = `/LGIDict << /CTM [7 0 0 7 ${gridAt([0, 100]).join(' ')}]
    /Projection << /ProjectionType (UT) /Zone 10 /Datum (XYZ) >> >>`;
  await app.launch({ gps: { at: PRACTICE_CENTRE } });
  await app.pick('Import', {
    name: 'Old survey.pdf',
    buffer: Buffer.from(makePdf([{ entries, content: filled(GREEN) }])),
  });
  await expect(app.button(/^WGS 84 \/ UTM zone 10N.*from you/)).toBeVisible();
  await app.look('crs-likely');
  await app.field('Name, place or EPSG code').fill('nad83 utm 10n');
  await app.button(/^NAD83 \/ UTM zone 10N/).click();
  await expect(app.text('This file')).toBeVisible();
  await app.look('crs-preview');
  await app.button('Use this system').click();
  await app.map.ready();
  await app.map.expectColour(lonLatAt([150, 70]), GREEN);
});

test('a new edition that fails midway leaves the old map whole, and a good one replaces it', async ({
  app,
  page,
}) => {
  const sheet = async (options) =>
    readFile(await practiceSheet({ format: 'tif', dpi: 40, ...options }));
  const swap = async (name, buffer) => {
    await app.button('Options for Fire map').click();
    await app.pick(/^New edition/, { name, buffer });
  };
  const expectPitAt = async (position) => {
    await app.button(/^Fire map.*Ready/).click();
    await app.map.ready();
    await app.map.panTo([position[0] - 0.003, position[1]], 14);
    await app.map.expectColour(position, LANDMARKS.pit.rgb);
    await app.button('Back').click();
  };
  await app.launch();
  await app.pick('Import', { name: 'Fire map.tif', buffer: await sheet({}) });
  await app.map.ready();
  await app.button('Back').click();
  const before = await storedFiles(page, 'maps');

  const centre = [PRACTICE_CENTRE[0] + 0.01, PRACTICE_CENTRE[1]];
  const tuesday = await sheet({ centre });
  const spoilt = Buffer.from(tuesday).fill(255, tuesday.length >> 1, tuesday.length - 2000);
  await swap('Spoilt.tif', spoilt);
  await expect(app.text('The map keeps its old edition.')).toBeVisible();
  await app.look('edition-failed');
  await app.launch();
  expect((await storedFiles(page, 'maps')).sort()).toEqual(before.sort());
  await expectPitAt(LANDMARKS.pit.position);

  await swap('Tuesday.tif', tuesday);
  await expect(app.text('The new edition of Fire map is ready.')).toBeVisible();
  await expectPitAt(sheetGrid(centre).lonLatAt(LANDMARKS.pit.point));
  expect((await storedFiles(page, 'maps')).filter((path) => before.includes(path))).toEqual([]);
});
