import { PNG } from 'pngjs';

import { createTestAccount } from '../../dev/backEnd/seeds/accounts';
import { appOn } from './support/app';
import { expect, test } from './support/backEnd';

test('an invited member gets Pro and a template, and loses Pro when removed', async ({
  app,
  page,
  browser,
  backEnd,
}) => {
  const picture = new PNG({ width: 8, height: 8 });
  picture.data.fill(Buffer.from([200, 0, 160, 255]));
  const fieldPage = await (await browser.newContext()).newPage();
  const field = appOn(fieldPage);
  const member = await createTestAccount(backEnd.server);
  async function openOrganisation(phone) {
    await phone.tab('Settings').click();
    await phone.button(/^Organisation/).click();
  }

  await test.step('the admin starts an organisation, buys seats and invites', async () => {
    await app.launch();
    await backEnd.signIn();
    await openOrganisation(app);
    await app.button('Start an organisation').click();
    await app.field('Name').fill('North Survey');
    await app.button('Create').click();
    await app.button(/^Add seats/).click();
    await app.button(/^3 Pro seats/).click();
    await app.button(/^Pay/).click();
    await app.button('Approve').click();
    await app.button('Staff 1 member · 3 seats').click();
    await app.button('Invite staff').click();
    await app.field('E-mail addresses').fill(`${member.email.toUpperCase()}; later@backsight.test`);
    await app.button('Invite').click();
    await expect(app.button('Remove later@backsight.test')).toBeVisible();
    await app.look('staff');
  });

  await test.step('the admin publishes a template and a symbol set', async () => {
    await page.goto('/data');
    await app.button('New layer').click();
    await app.field('Layer name').fill('Skid trails');
    await app.radio('Lines').click();
    await app.button('Create').click();
    await app.button('Add').click();
    await app.button(/^Symbol sets/).click();
    await app.button('New symbol set').click();
    await app.field('Name').fill('Road signs');
    await app.button('Create').click();
    await app.pick('Add pictures', { name: 'Gate.png', buffer: PNG.sync.write(picture) });
    await expect(app.button('Remove Gate')).toBeVisible();
    await app.button('Back').click();
    await openOrganisation(app);
    for (const name of ['Skid trails', 'Road signs']) {
      await app.button('Publish').click();
      await app.button(new RegExp(`^${name}`)).click();
      await expect(app.text(`${name} is published.`)).toBeVisible();
    }
    await app.look('organisation');
  });

  await test.step('the member accepts, and uses both offline', async () => {
    await field.launch();
    await backEnd.signInAs(member, fieldPage);
    await openOrganisation(field);
    await expect(field.button('Accept')).toBeVisible();
    await field.look('invitation');
    await field.button('Accept').click();
    await expect(field.text(/Your Pro seat runs until/)).toBeVisible();
    await expect(fieldPage.locator('img[src*="symbols/"]')).toBeVisible();

    await field.launch({ phone: { network: 'off' } });
    await field.tab('Data').click();
    await field.button('New layer').click();
    await field.button('Template: None').click();
    await field.button('Skid trails').click();
    await field.look('layer-from-template');
    await field.button('Create').click();
    await expect(field.button('Skid trails 0 lines')).toBeVisible();
    await field.button('Add').click();
    await field.button(/^Symbol sets/).click();
    await expect(field.text('From North Survey')).toBeVisible();
    await field.look('shared-symbols');
    await field.button('Back').click();
    await field.tab('Settings').click();
    await expect(field.button(/^Pro plan From your organisation/)).toBeVisible();
  });

  await app.button(/^Staff/).click();
  await app.button(`Remove ${member.email}`).click();
  await app.button('Remove').click();
  await expect(app.text(member.email)).toBeHidden();
  await field.launch({ phone: { network: 'wifi' } });
  await expect(field.text('Your Pro plan has ended.')).toBeVisible();
  await field.tab('Data').click();
  await expect(field.button('Skid trails 0 lines')).toBeVisible();
  await fieldPage.context().close();
});
