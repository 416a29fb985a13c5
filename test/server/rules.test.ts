import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { portOf } from '../../dev/ports';
import { COLLECTION_NAMES } from './support/collections';

const ROOT = path.join(__dirname, '../..');
const OWNER_READS = ['users', 'purchases', 'tickets'];
const COLLECTIONS = [
  ...new Set([
    ...OWNER_READS,
    ...COLLECTION_NAMES,
    'organisations/firm/members',
    'organisations/firm/shared',
    'users/owner/anything',
  ]),
];

let environment, clients;
beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: {
      host: '127.0.0.1',
      port: portOf('firestore'),
      rules: readFileSync(path.join(ROOT, 'firestore.rules'), 'utf8'),
    },
  });
  clients = {
    owner: environment.authenticatedContext('owner').firestore(),
    stranger: environment.authenticatedContext('stranger').firestore(),
    signedOut: environment.unauthenticatedContext().firestore(),
  };
  await environment.withSecurityRulesDisabled(async (context) => {
    const db = context.firestore();
    const owned = { userId: 'owner', ownerId: 'owner', useType: null, grants: {} };
    for (const name of COLLECTIONS) await db.doc(`${name}/owner`).set(owned);
  });
});
afterAll(() => environment.cleanup());

const allowed = (attempt) =>
  attempt.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

test('the search for collections finds the private ones', () => {
  expect(COLLECTION_NAMES).toEqual(expect.arrayContaining(['codes', 'counters', 'catalogue']));
});

test.each(COLLECTIONS)('%s: as its owner, a stranger and signed out', async (name) => {
  for (const [who, db] of Object.entries<any>(clients)) {
    const collection = db.collection(name);
    const document = collection.doc('owner');
    expect({
      who,
      get: await allowed(document.get()),
      list: await allowed(collection.get()),
      create: await allowed(collection.doc('stranger').set({ userId: who, ownerId: who })),
      update: await allowed(document.update({ status: 'paid' })),
      delete: await allowed(document.delete()),
    }).toEqual({
      who,
      get: who === 'owner' && OWNER_READS.includes(name),
      list: false,
      create: false,
      update: false,
      delete: false,
    });
  }
});

test.each(['purchases', 'tickets'])('a user may list only their own %s', async (name) => {
  const owners = (db) => allowed(db.collection(name).where('userId', '==', 'owner').get());
  expect([await owners(clients.owner), await owners(clients.stranger)]).toEqual([true, false]);
});

test('a user may change their declared use, and no plan, grant or role', async () => {
  const change = (db, fields) => allowed(db.doc('users/owner').update(fields));
  expect(await change(clients.owner, { useType: 'professional' })).toBe(true);
  expect(await change(clients.owner, { useType: 'exempt' })).toBe(false);
  expect(await change(clients.stranger, { useType: 'personal' })).toBe(false);
  expect(await change(clients.signedOut, { useType: 'personal' })).toBe(false);
  for (const extra of [
    { plan: 'pro' },
    { role: 'admin' },
    { organisationId: 'firm' },
    { buyerId: 'another' },
    { grants: { mine: { plan: 'pro', expiresAt: null } } },
  ]) {
    const fields = { useType: 'personal', ...extra };
    expect(await change(clients.owner, fields)).toBe(false);
    expect(await allowed(clients.stranger.doc('users/stranger').set(fields))).toBe(false);
  }
});
