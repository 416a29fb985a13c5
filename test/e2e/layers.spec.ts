import { readFile } from 'node:fs/promises';

import { PNG } from 'pngjs';

import { PRACTICE_CENTRE } from '../../dev/practice/place';
import { CULVERT_FIELDS } from '../fixtures/field/culverts';
import { expect, test } from './support/app';
import { seed } from './support/seed';

const [ORANGE, GREEN, LAND] = [
  [0xb8, 0x43, 0x0b],
  [0x1f, 0x6b, 0x45],
  [0xea, 0xe5, 0xd8],
];
const SIGN = [250, 200, 0];
const at = (east, north): [number, number] => [
  PRACTICE_CENTRE[0] + east / 1000,
  PRACTICE_CENTRE[1] + north / 1000,
];
const named = (name, type, coordinates) => ({ name, geometry: { type, coordinates } }) as any;

function signPicture() {
  const image = new PNG({ width: 8, height: 8 });
  image.data.fill(Buffer.from([...SIGN, 255]));
  return { name: 'Warning.png', buffer: PNG.sync.write(image) };
}

test.beforeEach(({ page }) =>
  seed(page, (app) =>
    app.importData((batch) => {
      const add = (layer, ...features) => batch.addFeatures(batch.addLayer(layer).id, features);
      add(
        { name: 'Culverts', geometryType: 'point', schema: CULVERT_FIELDS },
        { ...named('Culvert 12', 'Point', at(-2, 1)), attributes: { Condition: 'Poor' } },
        named('Côte Дуб 北 🌳\ue000', 'Point', at(1, 0.5)),
      );
      add(
        { name: 'Skid trails', geometryType: 'line' },
        named('Main trail', 'LineString', [at(-3, -0.2), at(0, -0.5), at(3, -0.3)]),
      );
      add(
        { name: 'Stands', geometryType: 'polygon' },
        named('Block 4', 'Polygon', [[at(-3, -3), at(2, -3), at(2, -1), at(-3, -1.2), at(-3, -3)]]),
      );
    }),
  ),
);

test('features are drawn with labels, and are tapped, added, edited and moved on the map', async ({
  app,
  page,
}) => {
  const heading = (name) => page.getByRole('heading', { name, exact: true });
  const labels = () =>
    page.evaluate(() =>
      globalThis.glMap
        .queryRenderedFeatures()
        .filter(({ layer }) => layer.id.endsWith('/labels'))
        .map(({ properties }) => properties.label),
    );
  await app.launch({ phone: { network: 'off' } });
  await app.button('Go without a map').click();
  await app.map.ready();
  await app.map.panTo(at(0, 0), 15);
  await expect
    .poll(labels, { timeout: 45_000 })
    .toEqual(expect.arrayContaining(['Culvert 12', 'Côte Дуб 北 \ue000', 'Main trail', 'Block 4']));
  await app.map.expectColour(at(1, 0.5), ORANGE);
  await app.look('map-features');

  await app.map.tap(at(0, -1.6));
  await expect(heading('Block 4')).toBeVisible();
  await app.look('area-card');
  await app.button('Share').click();
  await app.button(/^As a file/).click();
  const download = page.waitForEvent('download');
  await app.button(/^CSV/).click();
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/Block 4/);
  await app.map.tap(at(-1.5, -0.4));
  await expect(heading('Main trail')).toBeVisible();
  await app.map.tap(at(-3.5, 0.4));
  await expect(app.button('Placemark')).toBeVisible();

  await test.step('a long press adds a placemark with attributes', async () => {
    await app.map.longPress(at(-1, 1.8));
    await expect(app.text(/m from where you stand/)).toBeVisible();
    await app.button('Layer: Placemarks').click();
    await app.button('Culverts').click();
    await expect(app.field('Name')).toHaveValue('Culvert 3');
    await app.button('Symbol: Circle').click();
    await app.radio('Green').click();
    await app.radio('Triangle').click();
    await app.look('symbol');
    await app.button('Done').click();
    await app.field('Inspected').fill('3/4/2026');
    await app.button('Condition: Not set').click();
    await app.button('Fair').click();
    await app.button('Save').click();
    await expect(app.text(/could be 3 April or 4 March/)).toBeVisible();
    await app.look('placemark-attributes');
    await app.button('Calendar for Inspected').click();
    await page.getByLabel('Calendar', { exact: true }).fill('2026-04-03');
    await app.button('Use this date').click();
    await app.button('Save').click();
    await app.map.panTo(at(-1, 1.8));
    await app.map.expectColour(at(-1, 1.8), GREEN);
    await app.map.tap(at(-1, 1.8));
    await expect(app.text('2026-04-03')).toBeVisible();
    await app.button('More').click();
    await app.button('Three-word address').click();
    await expect(app.text('Needs a connection')).toBeVisible();
    await app.button('Close').click();
  });

  await test.step('a move can be undone', async () => {
    await app.map.tap(at(-2, 1));
    await expect(heading('Culvert 12')).toBeVisible();
    await app.button('Move').click();
    await app.look('move');
    await app.button('Type a coordinate').click();
    await app.field('Coordinate').fill(at(-2, 0.4).reverse().join(', '));
    await app.button('Place it there').click();
    await expect(async () => {
      const toast = await app.button('Undo').boundingBox();
      const bar = await page.getByTestId('position-bar').boundingBox();
      expect(bar.y - toast.y - toast.height, 'the toast sits just above the panel').toBeCloseTo(
        8,
        -1,
      );
    }).toPass({ timeout: 8000 });
    await app.button('Undo').click();
    await app.button('Move').click();
    await app.map.ready();
    await app.map.panTo(at(-3, 0.5));
    await app.button('Move here').click();
    await app.map.panTo(at(0, 1));
    await app.map.expectColour(at(-3, 0.5), ORANGE);
    await app.map.expectColour(at(-2, 1), LAND);
  });

  await app.button('Close').click();
  await app.button('Layers').click();
  await app.button('Hide Culverts').click();
  await app.map.expectColour(at(-3, 0.5), LAND);
  await app.look('layers-panel');
});

test('the Data tab makes, searches, styles and deletes layers, with custom symbols on Pro', async ({
  app,
  page,
}) => {
  await app.launch({ account: { plan: 'pro' } });
  await app.tab('Data').click();
  await expect(app.text(/^1 line · \d+ m$/)).toBeVisible();
  await expect(app.text(/^1 area · [\d.]+ ha$/)).toBeVisible();
  await app.button('Add').click();
  await app.button('New layer').click();
  await app.field('Layer name').fill('Plots');
  await app.button('Create').click();
  await app.button('Options for Plots').click();
  await app.button('Rename').click();
  await app.field('Name').fill('Sample plots');
  await app.button('Save').click();
  await expect(app.button('Sample plots 0 points')).toBeVisible();
  await app.look('data');

  await app.button('Add').click();
  await app.button(/^Symbol sets/).click();
  await app.button('New symbol set').click();
  await app.field('Name').fill('Road signs');
  await app.button('Create').click();
  await app.pick(
    'Add pictures',
    { name: 'Notes.txt', buffer: Buffer.from('No picture') },
    signPicture(),
  );
  await expect(app.text('“Notes.txt” was not added.')).toBeVisible();
  await app.look('symbol-sets');
  await app.button('Back').click();

  await app.button(/^Culverts/).click();
  await expect(app.button(/^Côte/)).toBeVisible();
  await app.look('layer');
  await app.field(/^Search/).fill('poor');
  await expect(app.text('1 of 2')).toBeVisible();
  await expect(app.button(/^Côte/)).toBeHidden();
  await app.button('Options for Culverts').click();
  await app.button('Symbol and labels').click();
  await app.radio('Warning').click();
  await expect(app.radio('Warning')).toBeChecked();
  await app.look('layer-style');
  await app.button('Done').click();
  await app.button('Show on map').click();
  await app.map.ready();
  await app.map.expectColour(at(-2, 1), SIGN);

  await app.button('Back').click();
  await app.button('Options for Culverts').click();
  await app.button('Delete').click();
  await expect(app.text('This deletes its 2 points')).toBeVisible();
  await app.button('Delete layer').click();
  await expect(app.radio('Layers 3')).toBeVisible();
});
