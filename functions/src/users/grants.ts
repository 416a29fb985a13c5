import {
  type DocumentReference,
  FieldPath,
  FieldValue,
  type Firestore,
} from 'firebase-admin/firestore';

import { bestTerm, runningTerms } from '@core/account/entitlement';
import type { Profile } from '@core/api/account';

import { type Grant, type UserDocument, usersIn } from './users';

/** A batch or a transaction. */
interface Writer {
  update(document: DocumentReference, field: FieldPath, value: unknown): unknown;
}

/** Sets one grant, or with null removes it. The user's document must exist: see `ensureUser`. */
export function writeGrant(
  db: Firestore,
  writer: Writer,
  { userId, key }: { userId: string; key: string },
  grant: Grant | null,
): void {
  const field = new FieldPath('grants', key);
  writer.update(usersIn(db).doc(userId), field, grant ?? FieldValue.delete());
}

export const hasLapsed = ({ expiresAt }: Grant): boolean =>
  expiresAt !== null && expiresAt <= Date.now();

export function profileOf(id: string, { grants, ...user }: UserDocument): Profile {
  const now = Date.now();
  const held = Object.values(grants).filter((grant) => !hasLapsed(grant));
  const terms = held.flatMap(({ plan, expiresAt, source }) =>
    plan ? [{ plan, expiresAt, source }] : [],
  );
  const { plan, expiresAt } = bestTerm(terms, now);
  return {
    ...user,
    id,
    plan,
    planExpiresAt: expiresAt,
    terms: runningTerms(terms, now),
    owned: [...new Set(held.flatMap(({ itemId }) => itemId ?? []))],
  };
}

export async function ownsItem(db: Firestore, userId: string, itemId: string): Promise<boolean> {
  const user = (await usersIn(db).doc(userId).get()).data();
  return user !== undefined && profileOf(userId, user).owned.includes(itemId);
}
