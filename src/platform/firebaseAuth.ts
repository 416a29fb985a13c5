import { FirebaseError } from 'firebase/app';
import {
  type Auth,
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type User,
} from 'firebase/auth';

import { ConnectionError } from '@core/api/errors';
import { UserError } from '@core/errors';

import type { AuthClient, AuthUser } from './auth';

const NO_MATCH = 'That e-mail address and password do not match. Check them, or use a code.';
const REFUSALS: Record<string, string> = {
  'auth/invalid-credential': NO_MATCH,
  'auth/wrong-password': NO_MATCH,
  'auth/user-not-found': NO_MATCH,
  'auth/user-disabled': 'This account has been closed.',
  'auth/too-many-requests': 'Too many tries. Wait a few minutes, or use a code.',
};
const SESSION_ENDED = [
  'auth/user-token-expired',
  'auth/user-disabled',
  'auth/invalid-refresh-token',
];

const codeOf = (error: unknown) => (error instanceof FirebaseError ? error.code : '');

function explain(error: unknown): never {
  if (codeOf(error) === 'auth/network-request-failed') throw new ConnectionError();
  const refusal = REFUSALS[codeOf(error)];
  throw refusal ? new UserError(refusal) : error;
}

const described = ({ uid, email }: User): AuthUser => ({ id: uid, email: email ?? '' });
const signedIn = ({ user }: { user: User }) => described(user);

/** Each entry initialises `auth` itself, with the persistence that its device has. */
export const firebaseAuthClient = (auth: Auth): AuthClient => ({
  watchUser: (listener) => onAuthStateChanged(auth, (user) => listener(user && described(user))),
  async idToken(renew) {
    await auth.authStateReady();
    const user = auth.currentUser;
    try {
      return user && { userId: user.uid, token: await user.getIdToken(renew) };
    } catch (error) {
      if (!SESSION_ENDED.includes(codeOf(error))) explain(error);
      if (auth.currentUser === user) await signOut(auth);
      return null;
    }
  },
  signInWithPassword: (email, password) =>
    signInWithEmailAndPassword(auth, email, password).then(signedIn, explain),
  signInWithToken: (customToken) =>
    signInWithCustomToken(auth, customToken).then(signedIn, explain),
  signOut: () => signOut(auth),
});
