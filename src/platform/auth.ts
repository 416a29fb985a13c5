import type { Watch } from './device';

export interface AuthUser {
  id: string;
  email: string;
}

/** Sign-in. Its failures are `UserError`s, and a `ConnectionError` when the service is out of reach. */
export interface AuthClient {
  watchUser: Watch<AuthUser | null>;
  /** Null while signed out. */
  idToken(renew: boolean): Promise<{ userId: string; token: string } | null>;
  signInWithPassword(email: string, password: string): Promise<AuthUser>;
  signInWithToken(customToken: string): Promise<AuthUser>;
  signOut(): Promise<void>;
}
