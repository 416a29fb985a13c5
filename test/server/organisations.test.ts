import { SEAT_PACKS } from '@core/account/products';
import { syncProfile } from '@core/api/account';
import * as calls from '@core/api/organisations';
import { verifyPurchase } from '@core/api/purchases';
import { symbolPath } from '@core/model/symbolSet';

import { readInbox } from '../../dev/backEnd/readInbox';
import { till } from '../../dev/backEnd/stores/till';
import { newUser } from './support';
import { admin } from './support/admin';
import { launchPhone, phoneOf } from './support/backupPhone';
import { newFirm } from './support/firm';

const plansOf = (...users) =>
  Promise.all(users.map(async (user) => (await user.call(syncProfile, {})).plan));
const SET = {
  kind: 'symbolSet',
  id: 'signs',
  name: 'Signs',
  symbols: [{ id: 'stop', name: 'Stop' }],
};
const PICTURE = { setId: 'signs', symbolId: 'stop' };

test('a member is Pro until removed, and keeps their own plan', async () => {
  const { boss, hire } = await newFirm(3, 'North\r\nBcc: x@backsight.test');
  const [one, other] = [await hire({ plan: 'plus' }), await hire()];
  expect(await readInbox(one.email)).toMatchObject([
    { subject: 'Join North Bcc: x@backsight.test on Backsight' },
  ]);
  expect(await readInbox('x@backsight.test')).toEqual([]);
  expect(await plansOf(boss, one, other)).toEqual(['pro', 'pro', 'pro']);
  await expect(hire()).rejects.toThrow(/No seat is free/);

  await boss.call(calls.removeStaff, { email: one.email });
  await other.call(calls.leaveOrganisation, {});
  expect(await plansOf(boss, one, other)).toEqual(['pro', 'plus', 'free']);
  expect(await boss.call(calls.listStaff, {})).toEqual([{ email: boss.email, state: 'admin' }]);
  await expect(boss.call(calls.removeStaff, boss)).rejects.toThrow(/cannot be removed/);

  const last = await hire();
  await boss.call(calls.leaveOrganisation, {});
  expect(await plansOf(boss, last)).toEqual(['free', 'free']);
});

test('seats add up from packs and invoices, and the last to join lose theirs first', async () => {
  const { boss, hire } = await newFirm(1);
  const sale = await till.sell({ store: 'apple', itemId: SEAT_PACKS[0].id });
  await boss.call(verifyPurchase, sale);
  const staff = [await hire(), await hire(), await hire()];
  const { expiresAt } = await till.announce(sale, {
    renewals: 1,
    expiresAt: sale.expiresAt! + 1e9,
  });
  expect(await staff[2].call(syncProfile, {})).toMatchObject({ planExpiresAt: expiresAt });

  await admin(`revoke-seats ${boss.email}`);
  expect(await plansOf(boss, ...staff)).toEqual(['pro', 'pro', 'pro', 'free']);
  const states = (await boss.call(calls.listStaff, {})).map(({ state }) => state);
  expect(states).toEqual(['admin', 'seated', 'seated', 'unseated']);
  await till.announce(sale, { state: 'refunded' });
  expect(new Set(await plansOf(boss, ...staff))).toEqual(new Set(['free']));
});

test('twelve who accept at the same moment fill four free seats and no more', async () => {
  const { boss, invite, accept } = await newFirm(5);
  const users = await Promise.all(Array.from({ length: 12 }, () => newUser()));
  await Promise.all(users.map(invite));
  const ends = await Promise.all(users.map((user) => accept(user).then(() => 'in', String)));
  expect(ends.filter((end) => end === 'in')).toHaveLength(4);
  expect(ends.filter((end) => /Every seat is taken/.test(end))).toHaveLength(8);
  expect((await plansOf(...users)).filter((plan) => plan === 'pro')).toHaveLength(4);
  expect((await boss.call(calls.getMembership, {})).organisation).toMatchObject({ members: 5 });
});

test('accepting two invitations at once joins one organisation', async () => {
  const [user, firms] = [await newUser(), [await newFirm(2), await newFirm(2)]];
  for (const { invite } of firms) await invite(user);
  const ends = await Promise.allSettled(firms.map(({ accept }) => accept(user)));
  expect(ends.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('only the invited address, once proved, can take a seat', async () => {
  const { boss, organisationId, invite, accept } = await newFirm(5);
  const [unproved, declining, dropped] = await Promise.all(
    [false, true, true].map((emailVerified) => newUser({ emailVerified })),
  );
  await Promise.all([unproved, declining, dropped].map(invite));
  expect((await unproved.call(calls.getMembership, {})).invitations).toEqual([]);
  await expect(accept(unproved)).rejects.toThrow(/Confirm your address/);

  await declining.call(calls.answerInvitation, { organisationId, accept: false });
  await boss.call(calls.removeStaff, dropped);
  for (const user of [declining, dropped, await newUser()]) {
    await expect(accept(user)).rejects.toThrow(/no longer open/);
  }
});

test('an unproved address cannot start an organisation, to invite in its name or leave its owner one', async () => {
  const { call } = await newUser({ emailVerified: false });
  await expect(call(calls.createOrganisation, { name: 'North Survey' })).rejects.toThrow(
    /Confirm your address/,
  );
});

test('only the admin manages, only members read, and starting one gives no seat', async () => {
  const { boss, hire } = await newFirm(2);
  const [member, stranger, rival] = [await hire(), await newUser(), (await newFirm(0)).boss];
  const bytes = new Uint8Array([1, 2, 3]);
  await boss.call(calls.publishShared, SET as any);
  await boss.call(calls.uploadSymbol, PICTURE, bytes);

  for (const user of [member, stranger]) {
    for (const call of [
      [calls.listStaff, {}],
      [calls.inviteStaff, stranger],
      [calls.removeStaff, boss],
      [calls.publishShared, SET],
      [calls.withdrawShared, SET],
      [calls.uploadSymbol, PICTURE, bytes],
    ]) {
      await expect((user.call as any)(...call)).rejects.toMatchObject({ kind: 'forbidden' });
    }
  }
  expect(await member.call(calls.downloadSymbol, PICTURE)).toEqual(bytes);
  await expect(stranger.call(calls.listShared, {})).rejects.toMatchObject({ kind: 'forbidden' });
  await expect(rival.call(calls.downloadSymbol, PICTURE)).rejects.toMatchObject({ status: 404 });
  await expect(rival.call(calls.publishShared, SET as any)).rejects.toThrow(/Add seats/);
  await rival.call(calls.removeStaff, member);
  expect(await plansOf(member, rival)).toEqual(['pro', 'free']);
});

test('a member’s phone gets a template with its symbols, keeps them offline, and follows changes', async () => {
  const { boss, hire } = await newFirm(2);
  const member = await hire();
  const office = await phoneOf(boss, {});
  office.connect(true);
  office.platform.files.outside.set('stop', Buffer.from('PNG'));
  const { id: setId } = await office.symbolSets.create('Signs');
  await office.symbolSets.addImages(setId, [{ uri: 'stop', name: 'Stop.png', sizeBytes: 3 }]);
  const [set] = office.symbolSets.getState().sets;
  const shape = set.symbols[0].id;
  const schema = [{ key: 'Condition', type: 'choice' as const, options: ['Good', 'Poor'] }];
  await office.membership.publishTemplate(
    await office.layers.create({ name: 'Posts', geometryType: 'point', schema, symbol: { shape } }),
  );
  expect(office.symbolSets.getState().sets).toEqual([set]);

  const online = await phoneOf(member, {});
  online.connect(true);
  await online.membership.refresh();
  const field = await launchPhone(online);
  const setNames = () => field.symbolSets.getState().sets.map(({ name }) => name);
  const picture = (phone) => phone.platform.files.stored.get(symbolPath(shape)).toString('hex');
  expect(field.membership.getState().shared).toContainEqual(
    expect.objectContaining({ name: 'Posts', schema, symbol: expect.objectContaining({ shape }) }),
  );
  expect([setNames(), picture(field)]).toEqual([['Signs'], picture(office)]);

  field.connect(true);
  await office.membership.withdraw({ kind: 'symbolSet', id: setId });
  await field.membership.refresh();
  expect([setNames(), office.symbolSets.getState().sets]).toEqual([[], [set]]);

  await office.membership.publishSymbolSet(set);
  await field.membership.refresh();
  await field.addPoints(['Post 1'], 1);
  const work = await field.work();
  await field.membership.leave();
  expect(field.membership.getState()).toMatchObject({ organisation: null, shared: [] });
  expect([field.entitlement.getState().plan, setNames()]).toEqual(['free', ['Signs']]);
  expect(await field.work()).toEqual(work);
});
