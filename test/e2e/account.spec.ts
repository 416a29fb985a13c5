import { randomUUID } from 'node:crypto';

import { latestCode } from '../../dev/backEnd/readInbox';
import { till } from '../../dev/backEnd/stores/till';
import { expect, test } from './support/backEnd';

const AVERAGING = /averag/i;

test('a user makes an account, then signs in with a password, a code and a new password', async ({
  app,
  page,
  backEnd,
}) => {
  const email = `${randomUUID().slice(0, 8)}@backsight.test`;
  const password = (label = 'Password') => page.locator(`input[aria-label="${label}"]`);
  async function openSignIn() {
    await app.tab('Settings').click();
    await app.button(/^Sign in/).click();
  }
  async function typeCode() {
    await expect(app.field('Code')).toBeVisible();
    await app.field('Code').fill(await latestCode(email));
  }
  async function signOut() {
    await expect(app.text('No maps yet.')).toBeVisible();
    await app.tab('Settings').click();
    await app.button(new RegExp(`^${email}`)).click();
    await app.button('Sign out').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  }

  await app.launch();
  await openSignIn();
  await app.button('Sign in').click();
  await expect(app.text('Type an e-mail address')).toBeVisible();
  await app.look('sign-in');
  await app.field('E-mail').fill(` ${email.toUpperCase()}`);
  await app.button('Create an account').click();
  await password().fill('short');
  await app.button('Send code').click();
  await expect(app.text('Use at least 8 characters.')).toBeVisible();
  await password().fill('first password');
  await app.button('Send code').click();
  await typeCode();
  await expect(app.text(`Signed in as ${email}.`)).toBeVisible();
  expect((await backEnd.server.auth.getUserByEmail(email)).emailVerified).toBe(true);
  await app.button('No backup').click();
  await app.launch();
  await signOut();

  await test.step('with a password', async () => {
    await openSignIn();
    await app.field('E-mail').fill(email);
    await password().fill('wrong password');
    await app.button('Sign in').click();
    await expect(app.text(/do not match/)).toBeVisible();
    await password().fill('first password');
    await password().press('Enter');
    await signOut();
  });

  await test.step('with a code', async () => {
    await openSignIn();
    await app.radio('One-time code').click();
    await app.field('E-mail').fill(email);
    await app.button('Send code').click();
    await expect(app.field('Code')).toBeVisible();
    const replaced = await latestCode(email);
    await app.button('Send a new code').click();
    await expect(app.text('We sent a new code')).toBeVisible();
    await app.field('Code').fill(replaced);
    await expect(app.text(/wrong or has expired/)).toBeVisible();
    await app.look('sign-in-code');
    await typeCode();
    await signOut();
  });

  await test.step('with a forgotten password', async () => {
    await openSignIn();
    await app.button('Forgot your password?').click();
    await app.field('E-mail').fill(email);
    await password('New password').fill('second password');
    await app.button('Send code').click();
    await typeCode();
    await signOut();
    await backEnd.signInAs({ email, password: 'second password' }, page, null);
  });
});

test('an upgrade to Pro unlocks its tools, holds offline after a restart, and ends with a refund', async ({
  app,
  page,
  backEnd,
}) => {
  const email = `${randomUUID().slice(0, 8)}@backsight.test`;
  const notice = page.getByRole('dialog', { name: 'Professional use needs Pro' });
  async function lastSale() {
    const { uid } = await backEnd.server.auth.getUserByEmail(email);
    const buyerId = (await backEnd.server.db.doc(`users/${uid}`).get()).get('buyerId');
    return (await till.list()).find((sale) => sale.buyerId === buyerId)!;
  }

  await app.launch();
  await app.tab('Settings').click();
  await app.button(AVERAGING).click();
  await expect(app.text('Position averaging: only on Pro.')).toBeVisible();
  await app.look('plans');
  await app.radio(/^Plus/).click();
  await app.button('Continue with Plus').click();
  await app.button(/^Professional/).click();
  await expect(page.getByRole('dialog')).toContainText('Backsight Pro');

  await test.step('professional use without Pro is noticed at launch', async () => {
    await app.launch();
    await expect(notice).toBeVisible();
    await app.look('professional-notice');
    await app.button('See plans').click();
    await expect(app.radio(/^Plus/)).toBeDisabled();
  });

  await test.step('checkout signs in on the way, and needs a connection', async () => {
    await app.button('Continue with Pro').click();
    await app.button('Sign in to buy').click();
    await app.radio('One-time code').click();
    await app.field('E-mail').fill(email);
    await app.button('Send code').click();
    await expect(app.field('Code')).toBeVisible();
    await app.field('Code').fill(await latestCode(email));
    await expect(page.getByRole('dialog')).toContainText(email);
    await app.turn('phone', { network: 'off' });
    await expect(app.text('Needs a connection')).toBeVisible();
    await expect(app.button(/^Pay/)).toBeDisabled();
    await app.turn('phone', { network: 'wifi' });
  });

  await test.step('a declined card fails, and a held one clears after a restart', async () => {
    await app.button(/^Pay/).click();
    await app.button('Decline').click();
    await expect(app.text('The payment was declined or cancelled.')).toBeVisible();
    await app.look('checkout-declined');
    await app.button(/^Pay/).click();
    await app.button('Hold').click();
    await expect(app.text('Your payment is pending.')).toBeVisible();
    await app.look('checkout-pending');
    await app.launch();
    await app.button('No backup').click();
    await app.button('Not now').click();
    await till.change(await lastSale(), { state: 'paid' });
    await expect(app.text('Your payment for Backsight Pro went through.')).toBeVisible();
  });

  await app.launch({ phone: { network: 'off' } });
  await app.tab('Settings').click();
  await expect(app.button(/^Pro plan Paid, until/)).toBeVisible();
  await app.button(AVERAGING).click();
  await expect(page.getByRole('dialog')).toContainText(/fixes/i);

  await app.launch({ phone: { network: 'wifi' } });
  await app.tab('Settings').click();
  await app.button(new RegExp(`^${email}`)).click();
  await app.look('account');
  await till.announce(await lastSale(), { state: 'refunded' });
  await app.button(/^Purchases/).click();
  await expect(app.text('Refunded')).toBeVisible();
  await app.look('purchases');
  await app.button('Restore purchases').click();
  await expect(app.text('Your Pro plan has ended.')).toBeVisible();

  await test.step('an approved card upgrades at once', async () => {
    await app.button('Back').click();
    await app.button(/^Free plan/).click();
    await app.button('Continue with Pro').click();
    await app.button(/^Pay/).click();
    await app.button('Approve').click();
    await expect(app.text('You now have Backsight Pro.')).toBeVisible();
    await expect(app.button(/^Pro plan/)).toBeVisible();
  });
});
