import { travel } from '@core/geo/sphere';

import { PRACTICE_CENTRE as HOME } from '../../dev/practice/place';
import { addCulverts } from '../fixtures/attributes/culverts';
import { expect, test } from './support/app';
import { expectFigures } from './support/figures';
import { seed } from './support/seed';

test('the compass leads to a typed coordinate, in the units and format of Settings', async ({
  app,
  page,
}) => {
  await app.launch({ gps: { at: HOME, headingDeg: 38, noiseM: 0 } });
  await app.tab('Settings').click();
  await expect(app.text('0 features · 0 tracks')).toBeAttached();
  await app.look('settings');
  await app.button(/^Coordinate format/).click();
  await expect(app.button(/^MGRS/)).toContainText('Pro');
  await app.look('formats');
  await app.button(/^UTM/).click();
  await expect(app.button(/^Coordinate format/)).toContainText('UTM');

  await page.goto('/map');
  await app.button('Compass').click();
  await expect(page.getByTestId('heading')).toHaveText('38°true north');
  await app.button('Copy coordinates').click();
  await expect(app.text('Coordinates copied.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('10T 599627 4911508');

  const field = app.field('Go to coordinate');
  await field.fill('10T EQ 99 11');
  await expect(app.button('See plans')).toBeVisible();
  await field.fill('10T 599926 491190');
  await expect(app.text('That northing is not in zone 10T.')).toBeVisible();
  await expect(app.button('Show on map')).toBeDisabled();
  await field.fill('44 21 0, 121 44 42');
  await app.radio(/taken as west/).click();
  await expectFigures(page, 'Bearing: 90° true', 'Distance: 398 m', 'Walk: 4.8 min');
  await app.look('compass');
  await app.radio(/^Magnetic \(1\d\.\d° E\)/).click();
  await expect(page.getByTestId('heading')).toHaveText(/^2\d°magnetic north/);
  await expectFigures(page, /Bearing: 7\d° mag/);

  await app.button('Show on map').click();
  await app.turn('gps', { at: travel(HOME, 90, 298) });
  await expectFigures(page, 'Distance: 99.6 m');
  await app.look('go-to');

  await app.launch();
  await app.tab('Settings').click();
  await app.button(/^Units/).click();
  await app.button(/^Imperial/).click();
  await app.button(/^Theme/).click();
  await app.button('Dark').click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(241, 237, 227)',
  );
  await page.goto('/map');
  await expect(app.button(/327 ft/)).toBeVisible();
  await app.look('go-to-banner');
  await app.button(/327 ft/).click();
  await app.turn('gps', { at: travel(HOME, 90, 395) });
  await expect(app.button(/^Stakeout/)).toContainText('Pro');
  await expect(page.getByTestId('bullseye')).toBeHidden();
  await app.button('Stop').click();
  await expect(app.button('Measure')).toBeVisible();
});

test('stakeout shows a bull’s-eye within 10 m, then steps through the layer', async ({
  app,
  page,
}) => {
  await seed(page, async (stores) => {
    await addCulverts(stores, 3);
    await stores.goTo.start({ at: HOME, name: 'Culvert 1', featureId: 'c1', layerId: 'culverts' });
  });
  await app.launch({
    account: { plan: 'pro' },
    gps: { at: travel(HOME, 180, 30), accuracyM: 4, noiseM: 0 },
  });
  await page.goto('/map');
  await expect(app.button(/To Culvert 1.*30.0 m/)).toBeVisible();
  const bullseye = page.getByTestId('bullseye').last();
  await expect(bullseye).toBeHidden();

  await app.turn('gps', { at: travel(travel(HOME, 180, 6), 90, 3) });
  await expect(bullseye).toBeVisible();
  await expectFigures(page, 'Go north: 6 m', 'Go west: 3 m');
  await app.turn('gps', { at: travel(travel(HOME, 0, 0.24), 270, 0.35), accuracyM: 0.02 });
  await expectFigures(page, 'Go south: 0.24 m', 'Go east: 0.35 m', 'Distance: 0.43 m');
  await app.look('stakeout');
  await app.turn('gps', { at: HOME });
  await expect(app.text('On the point, within ±0.02 m.')).toBeVisible();

  await app.button('Visited, go to next').click();
  await expect(app.text('1 of 3 points visited. Next: Culvert 2.')).toBeVisible();
  await expectFigures(page, 'Distance: 40.0 m');
  await expect(bullseye).toBeHidden();

  await app.button('Compass').click();
  await app.turn('gps', { at: travel(HOME, 90, 39) });
  await expectFigures(page, 'Go east: 1.00 m');
  await app.look('stakeout-compass');
  await app.button('Visited, go to next').click();
  await expect(app.text('To Culvert 3')).toBeVisible();
  await app.button('Visited, go to next').click();
  await app.button('Count it').click();
  await expect(app.text('3 of 3 points visited.')).toBeVisible();
  await app.button('Back').click();
  await expect(app.button('Measure')).toBeVisible();
});
