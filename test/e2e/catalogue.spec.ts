import { LANDMARKS } from '../../dev/practice/place';
import { expect, test } from './support/backEnd';

const { lake, pit } = LANDMARKS;

test('acceptance 11: a map bought with a test card is paid, downloads and opens offline', async ({
  app,
  backEnd,
}) => {
  await app.launch({ gps: { at: lake.position } });
  const user = await backEnd.signIn();
  await app.tab('Catalogue').click();
  const row = app.button(/^Mirror Lake trails/);
  await expect(row.locator('img')).not.toHaveJSProperty('naturalWidth', 0, { timeout: 60_000 });
  await row.click();
  await expect(app.button('Download')).toBeHidden();
  await expect(app.text('On this map')).toBeAttached();
  await app.look('catalogue-item');
  await app.button(/^Buy for .*4\.99/).click();
  await app.button(/^Pay/).click();
  await app.button('Approve').click();
  await expect(app.button('Open map')).toBeVisible({ timeout: 60_000 });
  const { docs } = await backEnd.server.db
    .collection('purchases')
    .where('userId', '==', user.id)
    .get();
  expect(docs.map((doc) => doc.data())).toMatchObject([
    { itemId: 'mirror_lake_trails', status: 'paid' },
  ]);

  await app.button('Back').click();
  await app.button('Bought maps').click();
  await expect(app.button(/^Mirror Lake trails.*In library/)).toBeVisible();

  await app.launch({ phone: { network: 'off' } });
  await app.button(/^Mirror Lake trails Catalogue/).click();
  await app.map.ready();
  await app.map.panTo([pit.position[0], pit.position[1] + 0.002]);
  await app.map.expectColour(pit.position, pit.rgb);
});

test('the catalogue is searched and filtered, and a failed download is tried again', async ({
  app,
  page,
  backEnd: _,
}) => {
  const rows = page.getByRole('button', { name: /1:20,000/ });
  await app.launch({ gps: { at: lake.position } });
  await app.button('Catalogue').click();
  await expect(rows).toHaveCount(6);
  await app.look('catalogue');
  await app.button('Show map extents').click();
  await page.getByRole('checkbox', { name: /^Region/ }).click();
  await app.button(/^United States 3 maps/).click();
  await expect(rows).toHaveCount(3);
  await app.look('catalogue-extents');
  await page.getByRole('checkbox', { name: 'Covers my position' }).click();
  await expect(rows).toHaveCount(2);
  await app.radio('Nautical').click();
  await app.button('Show all maps').click();
  await app.field(/^Search by/).fill('alder');
  await expect(rows).toHaveCount(1);
  await rows.click();

  await page.context().route('**/download/piece', (route) => route.abort());
  await app.button('Download').click();
  await expect(app.text('Download failed. Needs a connection')).toBeVisible();
  await app.look('catalogue-failed');
  await page.context().unrouteAll();
  await app.turn('phone', { network: 'off' });
  await app.button('Back').click();
  await expect(app.text('Catalogue needs a connection.')).toBeVisible();
  await app.look('catalogue-offline');

  await app.turn('phone', { network: 'wifi' });
  await app.tab('Library').click();
  await app.button('Retry').click();
  await expect(app.button(/^Alder Vale land use Catalogue.*Ready/)).toBeVisible({
    timeout: 60_000,
  });
});
