import { sendTicket } from '@core/api/support';

import { newUser } from '../../dev/backEnd/clients';
import { practiceSheet } from '../../dev/practice';
import { answerTicket, openTickets } from '../../functions/src/support/tickets';
import { expect, test } from './support/backEnd';
import { storedFiles, storedKeys } from './support/storage';

test('a Pro message waits offline, sorts first, and its answer shows in the app', async ({
  app,
  backEnd,
}) => {
  const message = 'My receiver drops out under trees.';
  const openSupport = async () => {
    await app.tab('Settings').click();
    await app.button(/^Write to support/).click();
  };
  await (await newUser()).call(sendTicket, { draftId: 'a', message: 'An earlier question' });
  await app.launch();
  await backEnd.signIn({ plan: 'pro' });
  await app.turn('phone', { network: 'off' });
  await openSupport();
  await app.field('Message').fill(message);
  await expect(app.text('Needs a connection')).toBeVisible();
  await app.look('support-offline');

  await app.launch({ phone: { network: 'wifi' } });
  await openSupport();
  await app.button('Send').click();
  await expect(app.text(/Waiting for an answer/)).toBeVisible();
  const [first] = await openTickets(backEnd.server, 1);
  expect(first.message).toBe(message);

  await answerTicket(backEnd.server, first.id, 'Raise the antenna, and average 60 fixes.');
  await app.button('Back').click();
  await openSupport();
  await expect(app.text('Raise the antenna')).toBeVisible();
  await expect(app.field('Message')).toBeEmpty();
  await app.look('support');
});

test('deleting an account asks for a fresh sign-in, and can erase the phone', async ({
  app,
  page,
  context,
  backEnd,
}) => {
  await app.launch();
  const user = await backEnd.signIn();
  await app.pick('Import', await practiceSheet({ format: 'tif', dpi: 40 }));
  await app.button('Back').click();
  await app.tab('Settings').click();
  await app.button(new RegExp(`^${user.email}`)).click();
  await app.button('Delete account').click();
  await app.radio('Erase them').click();
  await app.look('delete-account');

  // The server gives this answer only once five minutes have passed.
  const stale = { kind: 'staleSignIn', message: 'Sign in again first.' };
  await context.route('**/account/delete', (route) => route.fulfill({ status: 403, json: stale }), {
    times: 1,
  });
  await app.button('Delete account').click();
  await app.button('Delete for good').click();
  await page.locator('input[aria-label="Password"]').fill(user.password);
  await app.button('Sign in').click();

  await app.button('Delete account').click();
  await app.button('Delete for good').click();
  await expect(app.text('this phone’s data is erased')).toBeVisible();
  await expect(app.text('No maps yet.')).toBeVisible();
  expect([await storedKeys(page, 'map/'), await storedFiles(page, 'maps')]).toEqual([[], []]);
  await expect(backEnd.server.auth.getUser(user.id)).rejects.toThrow(/no user record/);
});
