import { TILE_KEYS } from '../../dev/onlineMaps/tileKeys';
import { TILE_COLOURS } from '../../dev/onlineMaps/tileServer';
import { LANDMARKS } from '../../dev/practice/place';
import { wordsAt } from '../../functions/src/maps/words/address';
import { expect, test } from './support/backEnd';

const { lake, pit } = LANDMARKS;

test('acceptance 12: three words centre the map while online, and need a connection offline', async ({
  app,
  page,
  backEnd: _,
}) => {
  const words = wordsAt(pit.position).join('-');
  const box = app.field(/^Address, place/);
  const search = async (text: string) => {
    await app.button(/^Search:/).click();
    await box.fill(text);
  };
  const expectCentre = (at) =>
    expect
      .poll(() => page.evaluate(() => globalThis.glMap.getCenter().toArray()))
      .toEqual(at.map((degrees) => expect.closeTo(degrees, 4)));

  await app.launch({ gps: { at: lake.position } });
  await app.openPracticeSheet();
  await search('');
  await app.look('search');
  await box.fill(words);
  await box.press('Enter');
  await expectCentre(pit.position);
  await expect(app.button('Go to')).toBeVisible();
  await app.look('search-words');

  await search('///maple.river.stone');
  await expect(app.text('This looks like a what3words address.')).toBeVisible();
  await expect(app.button(/^maple-river-stone/)).toBeHidden();
  await app.look('search-foreign');
  await app.button('Read as a Backsight address').click();
  await app.button(/^maple-river-stone/).click();
  await expect(app.text('This place is off the open map.')).toBeVisible();
  await expectCentre([145.774546, -38.03793]);
  await app.look('search-off-sheet');

  await search(`${words}x`);
  await expect(app.button(new RegExp(`^${words} `))).toBeVisible();
  await box.fill('sal');
  await expect(app.button(/^Salem Oregon/)).toBeVisible();
  await expect(app.text(/GeoNames/)).toBeVisible();
  await app.look('search-places');
  await box.fill('2 cinder pit rd');
  await app.button(/^2 Cinder Pit Road/).click();
  await expect(app.text(words)).toBeVisible();
  await app.look('search-address');
  await app.button('Save').click();
  await expect(app.field('Name')).toHaveValue('2 Cinder Pit Road');
  await app.button('Save').click();

  await app.turn('phone', { network: 'off' });
  await search(words);
  await expect(app.text(/Needs a connection/)).toBeVisible();
  await expect(app.button(new RegExp(`^${words}`))).toBeHidden();
  await box.fill('cinder');
  await expect(app.button(/^2 Cinder Pit Road/)).toBeVisible();
  await app.look('search-offline');
  await box.fill('44.34, -121.74');
  await box.press('Enter');
  await expectCentre([-121.74, 44.34]);
});

test('an online source shows its tiles and credit, and says what keeps it from them', async ({
  app,
  page,
  backEnd: _,
}) => {
  const nearMe = [lake.position[0] + 0.0005, lake.position[1] - 0.0005];
  await app.launch({ gps: { at: lake.position } });
  await app.button('Online sources').click();
  await app.button('Add Satellite').click();
  await app.button('Add Practice grid').click();
  await expect(page.getByText('In your library')).toHaveCount(2);
  await app.look('online-sources');

  await app.button(/^Practice grid Backsight/).click();
  await expect(page.getByTestId('map')).toContainText('Backsight practice tiles');
  await app.map.expectColour(nearMe, TILE_COLOURS.xyz);

  await app.launch();
  await app.button(/^Satellite Online/).click();
  await expect(page.getByTestId('map')).toContainText('Google MapsPractice tiles of the west');
  await app.map.expectColour(nearMe, TILE_COLOURS.satellite);
  await app.look('online-map');

  await app.turn('phone', { network: 'off' });
  await expect(app.text(/^Needs a connection/)).toBeVisible();
  await expect(app.text('Google Maps')).toBeHidden();
  await app.look('online-map-offline');
  await app.turn('tiles', { key: `not-${TILE_KEYS.working}` });
  await app.turn('phone', { network: 'wifi' });
  await expect(app.text(/Google refused this app’s key/)).toBeVisible();

  await app.launch({ tiles: { key: '' } });
  await expect(app.text('Online · Not set up')).toBeVisible();
});
