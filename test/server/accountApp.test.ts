import { randomUUID } from 'node:crypto';

import { PLAN_PRODUCTS } from '@core/account/products';
import { syncProfile } from '@core/api/account';
import { openAccount } from '@state/account';
import { openBase } from '@state/base';

import { till } from '../../dev/backEnd/stores/till';
import { type CardOutcome, fakeBilling } from '../billing/fakeBilling';
import { memoryKeyValue } from '../support/memoryKeyValue';
import { testPlatform } from '../support/platform';
import { eventually, newBackEnd, newUser, server } from './support';

const { pro: PRO } = PLAN_PRODUCTS;

/** A phone with a store account. Each `launch` kills the app that ran before. */
function newPhone(store: 'apple' | 'google' = 'google') {
  const shopper = randomUUID();
  const kept = { keyValue: memoryKeyValue(), backEnd: newBackEnd() };
  let running: ReturnType<typeof testPlatform> | undefined;
  const phone = {
    card: 'paid' as CardOutcome,
    billing: fakeBilling({ store, shopper, decide: async () => phone.card }),
    sales: async () => (await till.list()).filter((sale) => sale.shopper === shopper),
    setOnline: (online) => running?.phone.setState({ connection: { online, wifi: online } }),
    async launch() {
      phone.setOnline(false);
      const copy = memoryKeyValue();
      kept.keyValue.stored.forEach((value, key) => copy.stored.set(key, value));
      kept.keyValue = copy;
      running = { ...testPlatform(), ...kept, billing: phone.billing };
      const base = await openBase(running);
      const account = await openAccount(base);
      return {
        ...account,
        plan: () => account.entitlement.getState().plan,
        toasts: () => base.notices.getState().shown.map(({ text }) => text),
      };
    },
    async launchSignedIn(options?) {
      const [app, user] = [await phone.launch(), await newUser(options)];
      await app.session.signInWithPassword(user.email, user.password);
      return { ...app, user };
    },
  };
  return phone;
}

test('signing in brings the plan and sends the declared use; signing out means Free', async () => {
  const app = await newPhone().launch();
  const user = await newUser({ plan: 'pro' });
  await app.session.declareUse('professional');
  const refusals = await Promise.all(
    [user.email, 'nobody@backsight.test'].map((email) =>
      app.session.signInWithPassword(email, 'not the password').catch(({ message }) => message),
    ),
  );
  expect(refusals).toEqual([expect.stringContaining('do not match'), refusals[0]]);

  await app.session.signInWithPassword(user.email, user.password);
  expect([app.plan(), app.ownerId()]).toEqual(['pro', user.id]);
  expect(await user.call(syncProfile, {})).toMatchObject({ useType: 'professional' });
  await expect(app.api.call(syncProfile, {}, { userId: 'another' })).rejects.toThrow(/Sign in/);

  await app.session.signOut();
  expect([app.plan(), app.ownerId(), app.toasts()]).toEqual(['free', null, []]);
});

test('a session that the server has ended signs the phone out, and says so', async () => {
  const app = await newPhone().launchSignedIn({ plan: 'plus' });
  await server.auth.updateUser(app.user.id, { disabled: true });
  await app.session.refreshQuietly();
  await eventually(() => expect(app.toasts()).toEqual([expect.stringContaining('signed out')]));
  expect([app.plan(), app.ownerId()]).toEqual(['free', null]);
});

test('a deleted account is signed out too', async () => {
  const app = await newPhone().launchSignedIn();
  await server.auth.deleteUser(app.user.id);
  await app.session.refreshQuietly();
  await eventually(() => expect(app.ownerId()).toBeNull());
});

test('cancelled, declined and offline purchases leave nothing; a paid one is never sold twice', async () => {
  const phone = newPhone();
  const app = await phone.launchSignedIn();
  phone.card = null;
  expect(await app.purchases.buy(PRO)).toBe('cancelled');
  phone.card = 'declined';
  await expect(app.purchases.buy(PRO)).rejects.toThrow(/declined/);
  phone.card = 'paid';
  phone.setOnline(false);
  await expect(app.purchases.buy(PRO)).rejects.toThrow('Needs a connection');
  expect(app.purchases.getState()).toEqual({ owned: [], pending: [] });

  phone.setOnline(true);
  const twice = await Promise.all([app.purchases.buy(PRO), app.purchases.buy(PRO)]);
  expect([...twice, app.plan()]).toEqual(['paid', 'paid', 'pro']);
  expect((await phone.sales()).map(({ state }) => state)).toEqual(['paid', 'declined']);
});

test.each(['apple', 'google'] as const)(
  'a payment held by %s clears after a kill',
  async (store) => {
    const phone = newPhone(store);
    phone.card = 'held';
    expect(await (await phone.launchSignedIn()).purchases.buy(PRO)).toBe('pending');

    const app = await phone.launch();
    const paid = jest.fn();
    app.purchases.onPaid(paid);
    expect([app.plan(), app.purchases.getState().pending]).toEqual(['free', [PRO.id]]);
    await till.change((await phone.sales())[0], { state: 'paid' });
    await eventually(() => expect(paid.mock.calls).toEqual([[PRO.id]]));
    expect([app.plan(), app.purchases.getState().pending]).toEqual(['pro', []]);
  },
);

test('a payment made as the app is killed is found at the next launch', async () => {
  const phone = newPhone();
  const { buy } = phone.billing;
  phone.billing.buy = (...args) => buy(...args).then(() => new Promise(() => {}));
  void (await phone.launchSignedIn()).purchases.buy(PRO);
  await eventually(async () => expect(await phone.sales()).toHaveLength(1));

  const app = await phone.launch();
  await eventually(() => expect(app.plan()).toBe('pro'));
});

test('a payment made as the signal goes is delivered when it returns, to its own account', async () => {
  const phone = newPhone();
  const { buy } = phone.billing;
  phone.billing.buy = (...args) => buy(...args).finally(() => phone.setOnline(false));
  const app = await phone.launchSignedIn();
  expect(await app.purchases.buy(PRO)).toBe('pending');

  await app.session.signOut();
  phone.setOnline(true);
  const other = await newUser();
  await app.session.signInWithPassword(other.email, other.password);
  await expect(app.purchases.restore()).rejects.toThrow(/another Backsight account/);
  expect(app.purchases.getState()).toEqual({ owned: [], pending: [] });

  await app.session.signInWithPassword(app.user.email, app.user.password);
  await eventually(() => expect(app.plan()).toBe('pro'));
});

test('restoring finds a purchase that the server never heard of, and a refund ends it', async () => {
  const phone = newPhone('apple');
  const app = await phone.launchSignedIn();
  expect(await app.purchases.restore()).toBe(0);
  await phone.billing.buy(PRO.id, randomUUID());
  expect([await app.purchases.restore(), app.plan()]).toEqual([1, 'pro']);

  await till.announce((await phone.sales())[0], { state: 'refunded' });
  await app.session.refresh();
  expect([app.plan(), app.toasts()]).toEqual([
    'free',
    [expect.stringMatching(/Pro plan has ended/)],
  ]);
});
