import { OFFLINE_GRACE_MS } from '@core/account/entitlement';
import { PLAN_PRODUCTS } from '@core/account/products';
import { PlanError } from '@core/plans';
import { openApp } from '@state/app';

import sample from '../fixtures/stored/v1/account.json';
import { testPlatform } from '../support/platform';

const [PRO_ENDS, PLUS_ENDS] = sample.session.data.profile.terms.map(({ expiresAt }) => expiresAt);
const HOUR_MS = 3_600_000;

afterEach(() => jest.useRealTimers());

async function launch(now: number, stored: object = sample, backEnd: any = null) {
  jest.useFakeTimers({ now });
  const platform = { ...testPlatform(), backEnd };
  for (const [key, record] of Object.entries(stored)) {
    await platform.keyValue.set(key, JSON.stringify(record));
  }
  const app = await openApp(platform);
  return {
    ...app,
    plan: () => app.entitlement.getState().plan,
    toasts: () => app.notices.getState().shown.map(({ text }) => text),
  };
}

test('the version 1 sample opens whole', async () => {
  const app = await launch(PRO_ENDS - HOUR_MS);
  expect(app.session.getState()).toEqual(sample.session.data);
  expect(app.support.getState()).toEqual(sample.supportDraft.data);
  expect(app.membership.getState()).toEqual(sample.organisation.data);
  expect(app.purchases.getState()).toEqual({
    owned: ['plan.pro.yearly', 'harbour.chart'],
    pending: ['ridge.trails'],
  });
  expect([app.plan(), app.ownerId(), app.toasts()]).toEqual(['pro', 'u1', []]);
});

test.each([
  ['just after its expiry', PRO_ENDS + 1, 'pro'],
  ['on the last of the 14 days', PRO_ENDS + 14 * 24 * HOUR_MS - 1, 'pro'],
  ['after them', PRO_ENDS + 14 * 24 * HOUR_MS, 'plus'],
  ['after the lower plan’s too', PLUS_ENDS + OFFLINE_GRACE_MS, 'free'],
])('with the server out of reach, the plan %s', async (_, now, plan) => {
  expect((await launch(now)).plan()).toBe(plan);
});

test('a plan runs out while the app stays open, and the user is told', async () => {
  const app = await launch(PRO_ENDS + OFFLINE_GRACE_MS - HOUR_MS);
  app.entitlement.require('averaging');
  await jest.advanceTimersByTimeAsync(2 * HOUR_MS);
  expect(() => app.entitlement.require('averaging')).toThrow(PlanError);
  expect(app.toasts()).toEqual([expect.stringContaining('Pro plan is paused until you go online')]);
});

test('a launch does not wait for Firebase', async () => {
  const never = () => new Promise(() => {});
  const app = await launch(PRO_ENDS - 1, sample, { auth: { watchUser() {}, idToken: never } });
  expect([app.plan(), app.ownerId()]).toEqual(['pro', 'u1']);
});

test('with no Firebase project the app is Free, and each call needs a connection', async () => {
  const { plan, session, purchases } = await launch(0, {});
  expect(plan()).toBe('free');
  for (const call of [
    () => session.sendCode('crew@example.com'),
    () => session.signInWithPassword('crew@example.com', 'a password'),
    () => purchases.buy(PLAN_PRODUCTS.pro),
    purchases.restore,
  ]) {
    await expect(call()).rejects.toThrow('Needs a connection');
  }
});

test('an unsent message to support is shown only to its writer', async () => {
  const app = await launch(PRO_ENDS - HOUR_MS);
  expect(app.support.draft()).toBe(sample.supportDraft.data.message);
  await app.session.signOut();
  expect(app.support.draft()).toBe('');
});
