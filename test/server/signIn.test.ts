import { randomUUID } from 'node:crypto';

import { sendCode, syncProfile, verifyCode } from '@core/api/account';

import { idTokenFor } from '../../dev/backEnd/clients';
import { latestCode, readInbox } from '../../dev/backEnd/readInbox';
import { hashOf } from '../../functions/src/hash';
import { newUser, server, visitor } from './support';

const newAddress = () => `${randomUUID()}@backsight.test`;
const codeDocument = (email) => server.db.doc(`codes/${hashOf(email)}`);
const other = (code, by = 1) => String((Number(code) + by) % 1e6).padStart(6, '0');

async function codeFor(email) {
  await visitor().call(sendCode, { email });
  return latestCode(email);
}

async function signIn(proof) {
  const { customToken } = await visitor().call(verifyCode, proof);
  return visitor(await idTokenFor({ token: customToken })).call(syncProfile, {});
}

/** Makes the calls at once, each from another network, and tallies how they ended. */
async function tally(count, endpoint, inputAt) {
  const ends = {};
  await Promise.all(
    Array.from({ length: count }, async (_, index) => {
      const end = await visitor()
        .call(endpoint, inputAt(index))
        .then(
          () => 'passed',
          ({ kind }) => kind,
        );
      ends[end] = (ends[end] ?? 0) + 1;
    }),
  );
  return ends;
}

test('a code makes an account, works once, and is not stored as it is', async () => {
  const email = newAddress();
  await visitor().call(sendCode, { email: ` ${email.toUpperCase()} ` });
  const code = await latestCode(email);
  const stored = (await codeDocument(email).get()).data()!;
  expect(Object.keys(stored).sort()).toEqual(['deleteAt', 'digest', 'salt']);
  expect(stored.digest.includes(code)).toBe(false);

  const profile = await signIn({ email, code: `${code.slice(0, 3)} ${code.slice(3)}` });
  expect(profile).toMatchObject({ email, plan: 'free' });
  await expect(signIn({ email, code })).rejects.toThrow(/wrong or has expired/);
  expect((await signIn({ email, code: await codeFor(email) })).id).toBe(profile.id);
});

test('a wrong, expired or another address’s code is refused', async () => {
  const email = newAddress();
  const code = await codeFor(email);
  await expect(signIn({ email, code: other(code) })).rejects.toThrow(/wrong or has expired/);
  await expect(signIn({ email: newAddress(), code })).rejects.toThrow(/wrong or has expired/);
  await codeDocument(email).update({ deleteAt: new Date(Date.now() - 1) });
  await expect(signIn({ email, code })).rejects.toThrow(/wrong or has expired/);
});

test('20 concurrent uses of one code give one token', async () => {
  const email = newAddress();
  const code = await codeFor(email);
  const { passed, failed } = (await tally(20, verifyCode, () => ({ email, code }))) as any;
  expect([passed, failed]).toEqual([1, undefined]);
});

test('of 20 concurrent wrong tries five are judged, and then only a new code works', async () => {
  const email = newAddress();
  const code = await codeFor(email);
  const ends = await tally(20, verifyCode, (index) => ({ email, code: other(code, index + 1) }));
  expect(ends).toEqual({ invalid: 5, tooMany: 15 });
  await expect(signIn({ email, code })).rejects.toThrow(/too many times/);
  expect(await signIn({ email, code: await codeFor(email) })).toMatchObject({ email });
});

test('20 concurrent requests send an address five codes', async () => {
  const email = newAddress();
  const hour = () => new Date().getUTCHours();
  const startedIn = hour();
  const ends = await tally(20, sendCode, () => ({ email }));
  const sent = (await readInbox(email)).length;
  expect(ends).toEqual({ passed: sent, tooMany: 20 - sent });
  expect(sent).toBeGreaterThanOrEqual(5);
  expect(sent).toBeLessThanOrEqual(hour() === startedIn ? 5 : 10);
});

test('the answers are the same whether or not an address has an account', async () => {
  const answersFor = async (email) => [
    await visitor().measure(sendCode, { email }),
    await signIn({ email, code: other(await latestCode(email)) }).catch(String),
  ];
  expect(await answersFor((await newUser()).email)).toEqual(await answersFor(newAddress()));
});

test('whoever registered an address without proving it loses it to its owner', async () => {
  const squatter = await newUser({ emailVerified: false });
  const { email, password } = squatter;
  expect(await signIn({ email, code: await codeFor(email) })).toMatchObject({ email });
  await expect(squatter.call(syncProfile, {})).rejects.toMatchObject({ kind: 'sessionEnded' });
  await expect(idTokenFor({ email, password })).rejects.toThrow(/INVALID/);
});

test('a proved account keeps its password, until a code sets a new one', async () => {
  const user = await newUser();
  const { id, email, password } = user;
  await signIn({ email, code: await codeFor(email) });
  expect(await idTokenFor({ email, password })).toBeTruthy();

  const code = await codeFor(email);
  await expect(signIn({ email, code, password: 'short' })).rejects.toThrow(/at least 8/);
  expect(await signIn({ email, code, password: 'a new password' })).toMatchObject({ id });
  expect(await idTokenFor({ email, password: 'a new password' })).toBeTruthy();
  await expect(idTokenFor({ email, password })).rejects.toThrow(/INVALID/);
  await expect(user.call(syncProfile, {})).rejects.toMatchObject({ kind: 'sessionEnded' });
});

test('a closed account stays closed', async () => {
  const { id, email } = await newUser();
  await server.auth.updateUser(id, { disabled: true });
  await expect(signIn({ email, code: await codeFor(email) })).rejects.toThrow(/closed/);
});

test('a user declares their own use, and nothing else', async () => {
  const [user, stranger] = [await newUser(), await newUser()];
  const greedy = { useType: 'professional', plan: 'pro', id: stranger.id } as const;
  await user.call(syncProfile, greedy);
  expect(await user.call(syncProfile, {})).toMatchObject({ useType: 'professional', plan: 'free' });
  expect(await stranger.call(syncProfile, {})).toMatchObject({ useType: null });
});
