import { appOn } from './support/app';
import { expect, test } from './support/backEnd';

test('photos taken offline upload when the network returns, and appear on a new phone', async ({
  app,
  page,
  backEnd,
  browser,
}) => {
  await app.launch();
  const user = await backEnd.signIn({}, 'Turn on backup');
  await app.turn('phone', { network: 'off' });
  await page.goto('/map');
  await expect(app.text('My position')).toBeVisible();
  await app.button('Placemark').click();
  await app.field('Name').fill('Culvert 14');
  await app.button('Camera').click();
  await app.button('Take photo').click();
  await expect(app.text('1 of 10 photos')).toBeVisible();
  await app.button('Done').click();
  await app.button('Save').click();
  await expect(app.text('Saved Culvert 14.')).toBeVisible();

  await app.launch();
  await app.tab('Settings').click();
  await app.text('Waiting: 1 layer, 1 feature, 1 photo').scrollIntoViewIfNeeded();
  await expect(app.text('Needs a connection')).toBeVisible();
  await app.look('backup-waiting');
  await app.turn('phone', { network: 'mobile' });
  await expect(app.text('Everything is backed up')).toBeVisible({ timeout: 60_000 });

  const newPhone = await browser.newPage();
  const fresh = appOn(newPhone);
  await fresh.launch();
  await backEnd.signInAs(user, newPhone, null);
  await expect(fresh.text('Back up your work?')).toBeVisible();
  await fresh.look('backup-question');
  await fresh.button('Turn on backup').click();
  await fresh.tab('Data').click();
  await fresh.button('Placemarks 1 point · 1 photo').click({ timeout: 60_000 });
  await fresh.button(/^Culvert 14/).click();
  await expect(fresh.button('Photo 1').locator('img')).toHaveJSProperty('naturalWidth', 900);
  await newPhone.close();
});
