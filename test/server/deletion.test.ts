import { readdir } from 'node:fs/promises';

import { PLAN_PRODUCTS } from '@core/account/products';
import { deleteAccount, sendCode, syncProfile } from '@core/api/account';
import { getMembership, publishShared, uploadSymbol } from '@core/api/organisations';
import { verifyPurchase } from '@core/api/purchases';
import { listTickets, sendTicket } from '@core/api/support';

import { PHOTO_FOLDER } from '../../dev/backEnd/folderPhotos';
import { till } from '../../dev/backEnd/stores/till';
import { backupOf } from '../../functions/src/backup/documents';
import { eraseAccount, sweepDeletions } from '../../functions/src/deletion/erase';
import { deletionRoutes } from '../../functions/src/deletion/routes';
import { newUser, server } from './support';
import { admin } from './support/admin';
import { launchPhone, phoneOf } from './support/backupPhone';
import { COLLECTION_NAMES } from './support/collections';
import { newFirm } from './support/firm';

/** These hold what the operator loads, which other tests fill by the ten thousand. */
const OPERATORS = /^(catalogue|places|houses)/;

/** The documents and photo files that hold any of these words. */
async function tracesOf(words: string[]) {
  const texts = await readdir(PHOTO_FOLDER);
  for (const name of COLLECTION_NAMES.filter((each) => !OPERATORS.test(each))) {
    const { docs } = await server.db.collectionGroup(name).get();
    texts.push(...docs.map((each) => `${each.ref.path} ${JSON.stringify(each.data())}`));
  }
  return texts.filter((text) => words.some((word) => text.includes(word)));
}

/** Has a user leave something in every collection, and gives the words that identify them. */
async function liveFully(user) {
  const { id, email, call } = user;
  const { buyerId } = await call(syncProfile, {});
  const sale = await till.sell({ store: 'google', itemId: PLAN_PRODUCTS.plus.id, buyerId });
  await call(verifyPurchase, sale);
  await call(sendTicket, { draftId: 'a', message: 'Hello' });
  await call(sendCode, { email });
  await (await newFirm(2)).invite(user);
  const phone = await phoneOf(user);
  await phone.addPoints(['Culvert'], 2);
  await phone.sync();
  const photoKeys = (await backupOf(server.db, id).files.get()).docs.map((each) => each.get('key'));
  expect(photoKeys).toHaveLength(2);
  return { phone, sale, words: [id, email, buyerId, sale.token, ...photoKeys] };
}

test('a member’s deletion leaves no trace, and the phone’s data goes whole to the next account', async () => {
  const { boss, hire } = await newFirm(2);
  const user = await hire();
  await boss.call(sendTicket, { draftId: 'a', message: 'Still here' });
  const { phone, sale, words } = await liveFully(user);
  expect((await tracesOf(words)).length).toBeGreaterThan(10);

  phone.connect(true);
  await phone.deleteAccount(user.id, { erasePhone: false });
  expect(await tracesOf(words)).toEqual([]);
  await expect(server.auth.getUser(user.id)).rejects.toThrow(/no user record/);
  expect(await boss.call(listTickets, {})).toHaveLength(1);

  const next = await newUser();
  expect(await next.call(verifyPurchase, sale)).toMatchObject({ status: 'paid' });
  await phone.signIn(next);
  await phone.sync();
  const second = await phoneOf(next);
  await second.sync();
  expect(await second.work()).toEqual(await phone.work());
  expect((await second.work()).Culvert.photos).toEqual([expect.any(String), expect.any(String)]);
});

test('an admin’s deletion closes the organisation, and the phone can be erased too', async () => {
  const { boss, organisationId, hire, invite } = await newFirm(3);
  const member = await hire({ plan: 'plus' });
  await invite(await newUser());
  const symbols = [{ id: 'stop', name: 'Stop' }];
  await boss.call(publishShared, { kind: 'symbolSet', id: 'signs', name: 'Signs', symbols });
  await boss.call(uploadSymbol, { setId: 'signs', symbolId: 'stop' }, new Uint8Array(3));
  const { phone, words } = await liveFully(boss);

  phone.connect(true);
  await phone.deleteAccount(boss.id, { erasePhone: true });
  expect(await tracesOf([...words, `organisations/${organisationId}`])).toEqual([]);
  expect(await member.call(getMembership, {})).toMatchObject({ organisation: null });
  expect(await member.call(syncProfile, {})).toMatchObject({ plan: 'plus' });

  const fresh = await launchPhone(phone);
  expect([await fresh.work(), [...fresh.platform.files.stored.keys()]]).toEqual([{}, []]);
  expect(JSON.stringify([...fresh.platform.keyValue.stored])).not.toMatch(/Culvert|backsight.test/);
});

test.each([
  ['the user', (user) => user.call(deleteAccount, {})],
  ['the back office', ({ email }) => admin(`delete-account ${email} --for-good`)],
  ['the sweep', () => sweepDeletions(server)],
])('an interrupted deletion is finished by %s', async (_, finish) => {
  const user = await newUser();
  const { words } = await liveFully(user);
  const photoStore = { ...server.photoStore, remove: () => Promise.reject(new Error('Cut off')) };
  await expect(eraseAccount({ ...server, photoStore }, user.id, user.email)).rejects.toThrow();
  await finish(user);
  expect(await tracesOf(words)).toEqual([]);
});

test('a sign-in of six minutes ago deletes nothing', async () => {
  const { id, email } = await newUser();
  const caller = { id, email, emailVerified: true, signedInAt: Date.now() - 360_000 };
  await expect(
    deletionRoutes[0].handle({}, { ...server, caller, bytes: Buffer.alloc(0) }),
  ).rejects.toMatchObject({ kind: 'staleSignIn' });
  expect((await server.auth.getUser(id)).email).toBe(email);
});
