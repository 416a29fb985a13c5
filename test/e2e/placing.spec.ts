import { readFile } from 'node:fs/promises';

import { PNG } from 'pngjs';

import { practiceSheet } from '../../dev/practice';
import { LANDMARKS, PAGE } from '../../dev/practice/place';
import { expect, test } from './support/app';
import { seed } from './support/seed';

const { lake, pit, flat, meadow } = LANDMARKS;
const DOT_BLUE = [0x1d, 0x6f, 0xd6];
const ZOOM = 15.5;
/** At that zoom, for the sheet's 2.54 m pixels. */
const POINTS_PER_PIXEL = 2.1;

/** The middle of all that has this colour near the middle of the map. */
async function middleOf(page, { x, y }, rgb) {
  const clip = { x: Math.round(x) - 110, y: Math.round(y) - 110, width: 220, height: 220 };
  const { data, width } = PNG.sync.read(await page.screenshot({ clip, scale: 'css' }));
  const sum = { x: 0, y: 0, count: 0 };
  for (let at = 0; at < data.length / 4; at++) {
    if (rgb.some((value, channel) => Math.abs(data[at * 4 + channel] - value) > 25)) continue;
    sum.x += at % width;
    sum.y += Math.floor(at / width);
    sum.count++;
  }
  return [sum.x / sum.count, sum.y / sum.count];
}

test('a sheet placed by three points shows the dot where the original does', async ({
  app,
  page,
}) => {
  test.slow();
  /** How far the Cinder Pit is drawn from the dot, in screen points. */
  async function pitFromDot() {
    await app.map.panTo(pit.position, ZOOM);
    await app.map.ready();
    await app.map.expectColour(pit.position, DOT_BLUE);
    await app.map.expectColour([pit.position[0], pit.position[1] - 0.0005], pit.rgb);
    const around = await app.map.pointOf(pit.position);
    const [shape, dot] = [
      await middleOf(page, around, pit.rgb),
      await middleOf(page, around, DOT_BLUE),
    ];
    return [shape[0] - dot[0], shape[1] - dot[1]];
  }
  async function aimAt([x, y]) {
    const tap = async () => {
      const picture = page.getByTestId('picture');
      await (await picture.elementHandle())!.waitForElementState('stable');
      const box = (await picture.boundingBox())!;
      await page.mouse.click(
        box.x + (box.width * x) / PAGE.width,
        box.y + (box.height * y) / PAGE.height,
      );
    };
    await app.button('Show all').click();
    await tap();
    await app.button('Zoom in').click({ clickCount: 3 });
    await tap();
  }
  async function addPoint({ point }, how) {
    await aimAt(point);
    await app.button('Add point').click();
    await app.button(how).click();
  }
  async function type({ position: [lon, lat] }) {
    await app.field('Coordinate').fill(`${lat.toFixed(7)}, ${lon.toFixed(7)}`);
    await app.button('Use coordinate').click();
  }

  await seed(page, ({ features }) =>
    features.add({ name: 'Quarry gate', geometry: { type: 'Point', coordinates: pit.position } }),
  );
  await app.launch({ gps: { at: pit.position } });
  await app.openPracticeSheet();
  const original = await pitFromDot();
  await app.button('Back').click();

  const stripped = await readFile(await practiceSheet({ format: 'tif', georeferenced: false }));
  await app.pick('Import', { name: 'Paper copy.tif', buffer: stripped });
  await app.button('Place it yourself').click();
  await app.turn('gps', { at: meadow.position });
  await aimAt(meadow.point);
  await app.button('Add point').click();
  await app.button(/Where I stand/).click();

  await test.step('the first point survives a kill', async () => {
    await expect(app.radio('Point 1')).toBeVisible();
    await app.launch({ gps: { at: pit.position } });
    await app.button(/Paper copy.*Not placed yet/).click();
  });

  await addPoint(lake, 'On another map');
  await app.button(/^Practice sheet/).click();
  await app.map.ready();
  await app.map.panTo(lake.position, 14);
  await app.look('place-on-map');
  await app.button('Use this spot').click();

  await test.step('a mirrored fit is refused until the point is put right', async () => {
    await addPoint(flat, 'At a coordinate');
    await type({ position: [lake.position[0] - 0.02, flat.position[1]] });
    await expect(app.text(/would mirror the picture/)).toBeVisible();
    await expect(app.button('Place map')).toBeHidden();
    await app.radio('Point 3').click();
    await app.look('place-point');
    await app.button('New position').click();
    await app.button('At a coordinate').click();
    await type(flat);
  });
  await app.button('Place map').click();
  await app.map.ready();
  const placed = await pitFromDot();
  const offPx = Math.hypot(placed[0] - original[0], placed[1] - original[1]) / POINTS_PER_PIXEL;
  expect(offPx).toBeLessThan(2);

  await test.step('a fourth point, added later from a placemark, shows the residuals', async () => {
    await app.button('Back').click();
    await expect(app.text(/Placed by you/)).toBeVisible();
    await app.button('Options for Paper copy').click();
    await app.button('Correct its points').click();
    await addPoint(pit, 'At a placemark');
    await app.button(/^Quarry gate/).waitFor();
    await app.look('place-placemark');
    await app.button(/^Quarry gate/).click();
    await expect(app.radio(/^Point 4 · [01]\.\d m/)).toBeAttached();
    await app.button('Show all').click();
    await app.look('place-residuals');
    await page.setViewportSize({ width: 360, height: 640 });
    await page.emulateMedia({ colorScheme: 'dark' });
    await app.button('Show all').click();
    await app.look('place-small-dark');
    await app.button('Place map').click();
    await app.map.ready();
  });
});

test('a photo from the gallery opens for placing, and leaves nothing if no point is added', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.pick('Map from a photo', {
    name: 'sign.png',
    mimeType: 'image/png',
    buffer: await page.screenshot(),
  });
  const picture = page.getByTestId('picture');
  await expect(picture.locator('img')).toBeVisible();
  await app.look('place-start');
  const { x } = (await picture.boundingBox())!;
  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.mouse.move(100, 300, { steps: 5 });
  await page.mouse.up();
  await expect.poll(async () => (await picture.boundingBox())!.x).toBeLessThan(x - 50);
  await app.button('Close').click();
  await expect(app.text('No maps yet.')).toBeVisible();
});
