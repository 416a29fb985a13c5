import { randomUUID } from 'node:crypto';

import { PLAN_PRODUCTS } from '@core/account/products';
import { syncProfile } from '@core/api/account';
import { listPurchases, verifyPurchase } from '@core/api/purchases';

import { SANDBOX_TESTER } from '../../dev/backEnd/logins';
import { createAppleKeys } from '../../dev/backEnd/stores/appleKeys';
import { APP_ID, till } from '../../dev/backEnd/stores/till';
import { purchasesIn } from '../../functions/src/purchases/records';
import { appStoreNotification } from '../../functions/src/purchases/routes';
import { sweepPurchases } from '../../functions/src/purchases/upkeep';
import { ownsItem } from '../../functions/src/users/grants';
import { newUser, server, visitor } from './support';

const [PLUS, PRO, MAP] = [PLAN_PRODUCTS.plus.id, PLAN_PRODUCTS.pro.id, 'receipts.sheet'];
const YEAR_MS = 365 * 86_400_000;

const profileOf = (user) => user.call(syncProfile, {});
const planOf = async (user) => (await profileOf(user)).plan;
const purchasesOf = async (user) => (await user.call(listPurchases, { after: null })).purchases;
const statusOf = async (user, sale) => (await user.call(verifyPurchase, sale)).status;

/** Runs the sweep as if the user's purchases had been waiting for two hours. */
async function sweepLater(user) {
  const { docs } = await purchasesIn(server.db).where('userId', '==', user.id).get();
  for (const each of docs) {
    const { askAgainAt, createdAt } = each.data();
    const earlier = (time) => time && time - 7_200_000;
    await each.ref.update({ askAgainAt: earlier(askAgainAt), createdAt: earlier(createdAt) });
  }
  await sweepPurchases(server);
}

let tester;
const listing = server.db.doc(`catalogue/${MAP}`);
beforeAll(async () => {
  tester = await newUser({ email: SANDBOX_TESTER });
  await listing.set({ title: 'A sheet', priceCents: 499, currency: 'USD' });
});
afterAll(() => listing.delete());

describe.each(['apple', 'google'] as const)('%s', (store) => {
  const sell = (itemId, more = {}) => till.sell({ store, itemId, ...more });

  test('a paid map is owned, until it is refunded', async () => {
    const user = await newUser();
    const sale = await sell(MAP, { buyerId: (await profileOf(user)).buyerId });
    expect(await user.call(verifyPurchase, sale)).toEqual({
      id: expect.any(String),
      itemId: MAP,
      title: 'A sheet',
      // Only Apple says what it charged.
      ...(store === 'apple'
        ? { amountCents: 1299, currency: 'EUR' }
        : { amountCents: 499, currency: 'USD' }),
      status: 'paid',
      reason: null,
      expiresAt: null,
      createdAt: expect.any(Number),
    });
    expect(await ownsItem(server.db, user.id, MAP)).toBe(true);

    await till.announce(sale, { state: 'refunded' });
    expect(await purchasesOf(user)).toMatchObject([{ status: 'refunded' }]);
    expect(await statusOf(user, sale)).toBe('refunded');
    expect(await ownsItem(server.db, user.id, MAP)).toBe(false);
  });

  test('a plan follows its renewal, grace, hold, recovery, expiry and refund', async () => {
    const user = await newUser({ plan: 'plus' });
    const sale = await sell(PRO);
    await user.call(verifyPurchase, sale);
    expect(await profileOf(user)).toMatchObject({ plan: 'pro', planExpiresAt: sale.expiresAt });

    const expiresAt = sale.expiresAt! + YEAR_MS;
    await till.announce(sale, { renewals: 1, expiresAt });
    expect(await profileOf(user)).toMatchObject({ plan: 'pro', planExpiresAt: expiresAt });

    // The Plus plan on invoice outlives whatever happens at the store.
    const plans = { inGrace: 'pro', onHold: 'plus', paid: 'pro', expired: 'plus' };
    for (const [state, plan] of Object.entries(plans)) {
      await till.announce(sale, { state: state as keyof typeof plans });
      expect([state, await planOf(user)]).toEqual([state, plan]);
    }
    await till.announce(sale, { state: 'paid' });
    await till.announce(sale, { state: 'refunded' });
    expect(await statusOf(user, sale)).toBe('refunded');
    expect(await planOf(user)).toBe('plus');
    expect(await purchasesOf(user)).toHaveLength(1);
  });

  test('a renewal that was never announced is found when the plan would end', async () => {
    const user = await newUser();
    const sale = await sell(PRO);
    await user.call(verifyPurchase, sale);
    const profile = server.db.doc(`users/${user.id}`);
    const [key] = Object.keys((await profile.get()).get('grants'));
    await profile.update({ [`grants.${key}.expiresAt`]: Date.now() - 1 });

    const { expiresAt } = await till.change(sale, { expiresAt: sale.expiresAt! + YEAR_MS });
    expect(await profileOf(user)).toMatchObject({ plan: 'pro', planExpiresAt: expiresAt });
  });

  test('20 concurrent uses of one receipt, by four accounts, give one grant', async () => {
    const users = await Promise.all([1, 2, 3, 4].map(() => newUser()));
    const sale = await sell(PRO);
    const answers = await Promise.all(
      Array.from({ length: 20 }, (_, index) => users[index % 4].call(verifyPurchase, sale)),
    );
    const paid = answers.filter(({ status }) => status === 'paid');
    expect(paid).toHaveLength(5);
    expect(new Set(paid.map(({ id }) => id)).size).toBe(1);
    expect((await Promise.all(users.map(profileOf))).flatMap(({ terms }) => terms)).toHaveLength(1);
  });

  test('a receipt is its buyer’s, whoever sends it first', async () => {
    const [buyer, stranger] = [await newUser(), await newUser()];
    const sale = await sell(PRO, { buyerId: (await profileOf(buyer)).buyerId, outage: 503 });
    expect(await statusOf(stranger, sale)).toBe('pending');
    await till.change(sale, { outage: null });
    expect(await stranger.call(verifyPurchase, sale)).toMatchObject({
      status: 'failed',
      reason: expect.stringContaining('another Backsight account'),
    });
    expect(await statusOf(buyer, sale)).toBe('paid');
    expect(await planOf(stranger)).toBe('free');
    expect(await purchasesOf(stranger)).toMatchObject([{ status: 'failed' }]);
  });

  test('a receipt counts only for the item and app that the store names', async () => {
    const user = await newUser();
    expect(await statusOf(user, await sell(PRO, { appId: 'another.app' }))).toBe('failed');
    expect(await statusOf(user, { store, itemId: PRO, token: 'made-up' })).toBe('failed');
    await user.call(verifyPurchase, { ...(await sell(MAP)), itemId: PRO });
    expect(await planOf(user)).toBe('free');
    await user.call(verifyPurchase, { ...(await sell(PLUS)), itemId: PRO });
    expect(await planOf(user)).toBe('plus');
    await expect(statusOf(user, await sell('no.such.map'))).rejects.toMatchObject({ status: 404 });
  });

  test('a sandbox receipt counts only for a listed tester', async () => {
    const user = await newUser();
    const sale = await sell(PRO, { sandbox: true });
    expect(await statusOf(user, sale)).toBe('failed');
    expect(await planOf(user)).toBe('free');
    expect(await statusOf(tester, sale)).toBe('paid');
  });

  test.each([{ outage: 503 }, { outage: 401 }, { outage: 403 }, { state: 'held' }])(
    'with %j a purchase is pending, and the sweep completes it',
    async (trouble) => {
      const user = await newUser();
      const sale = await sell(PRO, trouble);
      const { id, status } = await user.call(verifyPurchase, sale);
      expect([status, await planOf(user)]).toEqual(['pending', 'free']);
      expect((await till.change(sale, { outage: null, state: 'paid' })).acknowledged).toBe(false);

      await sweepLater(user);
      expect(await purchasesOf(user)).toMatchObject([{ id, status: 'paid' }]);
      expect(await planOf(user)).toBe('pro');
      expect((await till.change(sale, {})).acknowledged).toBe(store === 'google');
    },
  );
});

describe('apple alone', () => {
  const sell = (more = {}) => till.sell({ store: 'apple', itemId: PRO, ...more });

  test('a transaction that never turns up fails in the end', async () => {
    const user = await newUser();
    expect(await statusOf(user, { store: 'apple', itemId: PRO, token: '42' })).toBe('pending');
    await sweepLater(user);
    expect(await purchasesOf(user)).toMatchObject([{ status: 'failed' }]);
  });

  test('a renewal’s own transaction id cannot be used by a second account', async () => {
    const sale = await sell({ renewals: 1 });
    expect(await statusOf(await newUser(), sale)).toBe('paid');
    expect(await statusOf(await newUser(), { ...sale, token: `${sale.token}1` })).toBe('failed');
  });

  test('a plan in its grace period outlasts its last paid day', async () => {
    const user = await newUser();
    await user.call(verifyPurchase, await sell({ state: 'inGrace', expiresAt: Date.now() - 1000 }));
    expect(await planOf(user)).toBe('pro');
  });

  test('the sandbox is asked while production refuses an unreleased app', async () => {
    expect(await statusOf(tester, await sell({ sandbox: true, outage: 401 }))).toBe('paid');
  });

  test('a notification signed under another root is refused', async () => {
    const { sign } = await createAppleKeys();
    const signedPayload = await sign({ data: { bundleId: APP_ID, environment: 'Sandbox' } });
    await expect(visitor().call(appStoreNotification, { signedPayload })).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe('google alone', () => {
  const sell = (itemId, more = {}) => till.sell({ store: 'google', itemId, ...more });

  test('a declined card fails, and a paid map is acknowledged', async () => {
    const user = await newUser();
    expect(await statusOf(user, await sell(MAP, { state: 'declined' }))).toBe('failed');
    const sale = await sell(MAP);
    await user.call(verifyPurchase, sale);
    expect((await till.change(sale, {})).acknowledged).toBe(true);
  });

  test('a subscription that replaces another retires it for good', async () => {
    const user = await newUser();
    const pro = await sell(PRO);
    await user.call(verifyPurchase, pro);
    await user.call(verifyPurchase, await sell(PLUS, { replaces: pro.token }));
    await user.call(verifyPurchase, pro);
    expect(await planOf(user)).toBe('plus');
  });

  test('the sweep finds refunds that were never announced', async () => {
    const user = await newUser();
    for (const sale of [await sell(MAP), await sell(PRO)]) {
      await user.call(verifyPurchase, sale);
      await till.change(sale, { state: 'refunded' });
    }
    await sweepPurchases(server);
    expect(await profileOf(user)).toMatchObject({ plan: 'free', owned: [] });
    expect(await purchasesOf(user)).toMatchObject([{ status: 'refunded' }, { status: 'refunded' }]);
  });

  test('a long history comes in pages, each purchase once', async () => {
    const user = await newUser();
    const first = await user.call(verifyPurchase, await sell(MAP));
    const batch = server.db.batch();
    for (let copy = 0; copy < 60; copy++) {
      const id = randomUUID().replaceAll('-', '');
      batch.create(server.db.doc(`purchases/${id}`), { ...first, id, userId: user.id });
    }
    await batch.commit();
    const one = await user.call(listPurchases, { after: null });
    const two = await user.call(listPurchases, { after: one.next });
    expect([one.purchases.length, two.purchases.length, two.next]).toEqual([50, 11, null]);
    expect(new Set([...one.purchases, ...two.purchases].map(({ id }) => id)).size).toBe(61);
  });
});
