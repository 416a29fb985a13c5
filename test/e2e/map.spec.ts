import { practiceSheet } from '../../dev/practice';
import { LANDMARKS } from '../../dev/practice/place';
import { expect, test } from './support/app';

const ELSEWHERE: [number, number] = [-121.5, 44.5];

test('the map follows the user, and says when they leave it or lose their position', async ({
  app,
  page,
}) => {
  const camera = () =>
    page.evaluate(() => ({
      ...globalThis.glMap.getCenter(),
      bearing: globalThis.glMap.getBearing(),
    }));
  const on = ([lng, lat], bearing = 0) => ({
    lng: expect.closeTo(lng, 4),
    lat: expect.closeTo(lat, 4),
    bearing: expect.closeTo(bearing, -1),
  });
  const bar = page.getByTestId('position-bar');
  const { lake, pit } = LANDMARKS;

  await app.launch({ gps: { at: lake.position, headingDeg: 70 } });
  await app.pick(
    'Import',
    await practiceSheet({ format: 'pdf' }),
    await practiceSheet({ format: 'tif', dpi: 40, title: 'East block', centre: ELSEWHERE }),
  );
  await expect(page.getByText(/· Ready/)).toHaveCount(2);
  await app.button(/^Practice sheet/).click();
  await app.map.ready();
  await expect(bar).toContainText('My position');
  await expect(bar).toContainText('±5 m');
  await app.look('map');

  await app.turn('gps', { at: pit.position });
  await expect.poll(camera).toEqual(on(pit.position));
  await app.button('Locate: turn heading up').click();
  await expect.poll(camera).toEqual(on(pit.position, 70));
  await app.button('Face north').click();
  await expect.poll(camera).toEqual(on(pit.position));

  await page.mouse.move(200, 400);
  await page.mouse.down();
  await page.mouse.move(260, 500, { steps: 4 });
  await page.mouse.up();
  await expect(bar).toContainText('Crosshair');

  await app.turn('gps', { at: ELSEWHERE });
  await expect(
    app.text(/You are outside this map, .+ away. “East block” covers you./),
  ).toBeVisible();
  await app.look('map-outside');
  await app.button('Open it').click();
  await expect.poll(camera).toEqual(on(ELSEWHERE));
  await expect(app.text(/You are outside/)).toBeHidden();

  await app.launch({ gps: { access: 'denied', at: lake.position } });
  await app.button(/^Practice sheet/).click();
  await app.map.ready();
  await expect(app.button('Open settings')).toBeVisible();
  await app.map.expectColour(pit.position, pit.rgb);
  await app.map.expectColour(lake.position, lake.rgb);
  await app.look('map-denied');
});
