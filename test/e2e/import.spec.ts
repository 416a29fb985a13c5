import { readFile } from 'node:fs/promises';

import { practiceSheet } from '../../dev/practice';
import { LANDMARKS } from '../../dev/practice/place';
import { expect, test } from './support/app';
import { storedFiles, storedKeys } from './support/storage';

const DOT_BLUE = [0x1d, 0x6f, 0xd6];
const smallSheet = async (name) => ({
  name,
  buffer: await readFile(await practiceSheet({ format: 'tif', dpi: 40 })),
});

test('acceptance 1: an imported GeoTIFF is ready and shows the dot with the network off', async ({
  app,
  context,
}) => {
  const { lake } = LANDMARKS;
  await app.launch({ gps: { at: lake.position }, phone: { network: 'off' } });
  await expect(app.text('No maps yet. Import a file or browse the catalogue.')).toBeVisible();
  await app.look('library-empty');
  await context.setOffline(true);

  await app.openPracticeSheet();
  await app.map.expectColour(lake.position, DOT_BLUE);
  for (const { position, rgb } of Object.values(LANDMARKS)) {
    const beside = [position[0], position[1] - 0.0004];
    await app.map.panTo(position, 16);
    await app.map.expectColour([beside[0] - 0.0003, beside[1]], rgb);
  }

  await app.button('Back').click();
  await expect(app.text(/Import · GeoTIFF · .+ MB · Ready/)).toBeVisible();
  await expect(app.text('You are on this map')).toBeVisible();
});

test('acceptance 2: a fourth import on Free is blocked, with a link to Plans', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.pick(
    'Import',
    ...(await Promise.all(['Block 10.tif', 'Block 2.tif', 'Côte nord.tif'].map(smallSheet))),
  );
  await expect(page.getByText(/· Ready/)).toHaveCount(3);
  await app.look('library');

  await app.pick('Import', await smallSheet('Fourth.tif'));
  await expect(app.text(/The Free plan holds 3 imported maps/)).toBeVisible();
  await app.look('import-quota');
  await app.button('See plans').click();
  await expect(page).toHaveURL(/\/plans/);

  await test.step('after a relaunch the library sorts, searches and renames', async () => {
    await app.launch();
    const rows = page.getByRole('button', { name: /· Ready/ });
    await app.button('Sort').click();
    await app.button('Name').click();
    await expect(rows).toHaveCount(3);
    const tops = () =>
      Promise.all(
        ['Block 2', 'Block 10', 'Côte nord'].map(
          async (name) => (await app.text(name).boundingBox())!.y,
        ),
      );
    await expect
      .poll(async () => (await tops()).every((y, i, all) => i === 0 || y > all[i - 1]))
      .toBe(true);
    await app.button('Search').click();
    await app.field('Search maps').fill('cote');
    await expect(rows).toHaveCount(1);
    await app.button('Options for Côte nord').click();
    await app.button('Details').click();
    await expect(app.text('WGS 84 / UTM zone 10N')).toBeVisible();
    await app.look('map-details');
    await app.button('Close').click();
    await app.button('Stop searching').click();
    await app.button('Options for Côte nord').click();
    await app.button('Rename').click();
    await app.field('Name').fill(' ');
    await app.button('Save').click();
    await expect(app.text('Type a name.')).toBeVisible();
    await app.look('map-rename');
    await app.field('Name').fill('North shore');
    await app.button('Save').click();
  });

  await test.step('deleting an import frees its slot', async () => {
    await app.button('Options for North shore').click();
    await app.button('Delete').click();
    await app.button('Delete map').click();
    await app.pick('Import', await smallSheet('Fourth.tif'));
    await app.map.ready();
    expect(await storedKeys(page, 'map/')).toHaveLength(3);
  });
});

test('acceptance 3: a PDF with no location data is refused and leaves nothing', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.pick('Import', await practiceSheet({ format: 'pdf', georeferenced: false }));
  await expect(app.text('This file has no location data')).toBeVisible();
  await app.look('import-no-location');
  await app.button('Close').click();

  const { buffer } = await smallSheet('');
  await app.pick('Import', { name: 'Half.tif', buffer: buffer.subarray(0, buffer.length / 2) });
  await expect(app.text(/cut off/)).toBeVisible();
  await app.button('Close').click();

  await expect(app.text('No maps yet.')).toBeVisible();
  expect(await storedKeys(page, 'map/')).toEqual([]);
  expect(await storedFiles(page, 'maps')).toEqual([]);
  await expect.poll(() => storedFiles(page, 'tmp')).toEqual([]);
});
