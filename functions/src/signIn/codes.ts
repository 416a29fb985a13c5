import { randomInt, randomUUID, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import type { DocumentReference, Firestore, Timestamp } from 'firebase-admin/firestore';

import { CODE_DIGITS, CODE_MINUTES } from '@core/api/account';
import { ApiError } from '@core/api/errors';

import { hashOf } from '../hash';
import { countUse, DAY_MS, withinRate } from '../http/rateLimit';
import { wonRace } from '../race';

const MOST_TRIES = 5;
const HOUR_MS = 3_600_000;
const SEND_RATES = [
  { most: 5, windowMs: HOUR_MS, wait: 'in an hour' },
  { most: 10, windowMs: DAY_MS, wait: 'tomorrow' },
];

interface CodeDocument {
  salt: string;
  digest: Buffer;
  deleteAt: Timestamp;
}

export const codeOf = (db: Firestore, email: string) => db.collection('codes').doc(hashOf(email));

// A fast hash of six digits is undone at once.
const digestOf = (code: string, salt: string) =>
  promisify<string, string, number, Buffer>(scrypt)(code, salt, 32);

/** Makes a code for an address, in place of any earlier one. */
export async function issueCode(db: Firestore, email: string): Promise<string> {
  for (const { wait, ...rate } of SEND_RATES) {
    if (await withinRate(db, ['codes sent', wait, email], rate)) continue;
    throw new ApiError('tooMany', `Too many codes were sent to this address. Try again ${wait}.`);
  }
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const salt = randomUUID();
  await codeOf(db, email).set({
    salt,
    digest: await digestOf(code, salt),
    deleteAt: new Date(Date.now() + CODE_MINUTES * 60_000),
  });
  return code;
}

/** Uses a code up, or refuses it. Of several requests with the right code, one passes. */
export async function redeemCode(db: Firestore, email: string, code: string): Promise<void> {
  const wrong = new ApiError(
    'invalid',
    'That code is wrong or has expired. Check it, or ask for a new one.',
  );
  const snapshot = await (codeOf(db, email) as DocumentReference<CodeDocument>).get();
  const issued = snapshot.data();
  const expiresAt = issued?.deleteAt.toMillis() ?? 0;
  if (!issued || expiresAt <= Date.now()) throw wrong;
  // The try is counted before it is judged, so that guesses sent together gain nothing.
  if ((await countUse(db, ['code tries', issued.salt], expiresAt)) > MOST_TRIES) {
    throw new ApiError('tooMany', 'This code was tried too many times. Ask for a new one.');
  }
  if (!timingSafeEqual(await digestOf(code, issued.salt), issued.digest)) throw wrong;
  if (!(await wonRace(snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime })))) throw wrong;
}
