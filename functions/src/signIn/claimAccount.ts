import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Auth } from 'firebase-admin/auth';

import { ApiError } from '@core/api/errors';

import { findAccount } from '../users/users';

/** Hands an address's account, new or old, to whoever has just proved that they read its mail. */
export async function claimAccount(auth: Auth, email: string, password?: string): Promise<string> {
  const account = await findAccount(auth, email);
  if (!account) return (await auth.createUser({ email, password, emailVerified: true })).uid;
  if (account.disabled) throw new ApiError('forbidden', 'This account has been closed.');
  const { uid, emailVerified } = account;
  if (emailVerified && !password) return uid;

  // Anyone may have registered an unverified address, so its password and its sessions both go.
  await auth.updateUser(uid, { password: password ?? randomBytes(32).toString('base64') });
  // Revocation counts whole seconds, and would spare a sign-in made in this one.
  await sleep(1000);
  await auth.revokeRefreshTokens(uid);
  await auth.updateUser(uid, { emailVerified: true });
  return uid;
}
