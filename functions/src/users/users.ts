import { randomUUID } from 'node:crypto';

import { type Auth, FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';

import type { grantSourceSchema, UseType } from '@core/api/account';
import type { Plan } from '@core/plans';

import { wonRace } from '../race';

/** One reason that a user holds a plan or an item. Losing one never touches another. */
export interface Grant {
  source: z.infer<typeof grantSourceSchema>;
  plan: Plan | null;
  itemId: string | null;
  expiresAt: number | null;
  /** Pro seats for the organisation whose admin the user is. */
  seats?: number;
}

export interface Person {
  id: string;
  email: string;
}

/** `users/{uid}`. The plan is not stored: it follows from the grants and the time. */
export interface UserDocument {
  email: string;
  useType: UseType | null;
  buyerId: string;
  createdAt: number;
  grants: Record<string, Grant>;
  /** The organisation that they last joined. */
  organisationId?: string;
}

export const usersIn = (db: Firestore) =>
  db.collection('users') as CollectionReference<UserDocument>;

/** Reads a user's document, which is made the first time. */
export async function ensureUser(db: Firestore, { id, email }: Person): Promise<UserDocument> {
  const document = usersIn(db).doc(id);
  const stored = (await document.get()).data();
  if (stored) return stored;
  const fresh = { email, useType: null, buyerId: randomUUID(), createdAt: Date.now(), grants: {} };
  return (await wonRace(document.create(fresh))) ? fresh : ensureUser(db, { id, email });
}

/** For the `catch` of a call about an account that may not exist. */
export function unlessNoAccount(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
  throw error;
}

export const findAccount = (auth: Auth, email: string): Promise<UserRecord | null> =>
  auth.getUserByEmail(email).catch(unlessNoAccount);
