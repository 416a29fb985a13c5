import { type Auth, FirebaseAuthError } from 'firebase-admin/auth';
import type { Request } from 'firebase-functions/https';
import * as ipaddr from 'ipaddr.js';

import { ApiError } from '@core/api/errors';

export interface Caller {
  id: string;
  email: string;
  emailVerified: boolean;
  /** When they last gave a password or a code. */
  signedInAt: number;
}

const SESSION_ENDED = ['auth/id-token-revoked', 'auth/user-disabled', 'auth/user-not-found'];
const BAD_TOKEN = ['auth/id-token-expired', 'auth/argument-error', 'auth/invalid-id-token'];

/** Null for a request with no token. A bad or revoked token is refused, even by an open endpoint. */
export async function identify(auth: Auth, request: Request): Promise<Caller | null> {
  const header = request.get('Authorization');
  if (!header) return null;
  try {
    const token = await auth.verifyIdToken(header.replace(/^Bearer /i, ''), true);
    return {
      id: token.uid,
      email: token.email ?? '',
      emailVerified: token.email_verified === true,
      signedInAt: token.auth_time * 1000,
    };
  } catch (error) {
    const code = error instanceof FirebaseAuthError ? error.code : '';
    const ended = SESSION_ENDED.includes(code);
    if (!ended && !BAD_TOKEN.includes(code)) throw error;
    throw new ApiError(ended ? 'sessionEnded' : 'signedOut', 'Sign in again to continue.');
  }
}

/** The network that a request came from: an IPv4 address, or the /64 that an IPv6 user holds. */
export function networkOf(request: Request): string {
  // Google's front end appends the address that it saw; entries before that are the client's own.
  const address = request.get('X-Forwarded-For')?.split(',').at(-1)?.trim() ?? request.ip ?? '';
  return ipaddr.isValid(address)
    ? ipaddr.process(address).toByteArray().slice(0, 8).join('.')
    : 'unknown';
}
