import pLimit from 'p-limit';
import { z } from 'zod';

import {
  type Profile,
  profileSchema,
  sendCode,
  syncProfile,
  type UseType,
  useTypeSchema,
  verifyCode,
} from '@core/api/account';
import type { InputOf } from '@core/api/endpoint';
import { ConnectionError } from '@core/api/errors';
import type { Api } from '@data/api/client';
import type { AuthUser } from '@platform/auth';
import type { Base } from '@state/base';
import { openSaved } from '@state/saved';

import { whenInReach } from './whenInReach';

const sessionSchema = z.object({
  user: z.object({ id: z.string(), email: z.string() }).nullable(),
  /** The server's last answer about this user. */
  profile: profileSchema.nullable(),
  useType: useTypeSchema.nullable(),
  /** The use was declared on this phone, and the server has yet to hear of it. */
  useTypeUnsent: z.boolean(),
});
const SIGNED_OUT = { user: null, profile: null, useType: null, useTypeUnsent: false };

export type Session = Awaited<ReturnType<typeof openSession>>;

/**
 * Who is signed in, and what the server last said of them. It is kept in a record of our own,
 * because Firebase names its user only after a network call, which a launch must not wait for.
 */
export async function openSession(base: Base, api: Api) {
  const { backEnd } = base.platform;
  const { save, ...store } = await openSaved(base.records, 'session', sessionSchema, SIGNED_OUT);
  // In turn, so that an older answer cannot replace a newer one.
  const inTurn = pLimit(1);

  function auth() {
    if (!backEnd || !base.connection.getState().online) throw new ConnectionError();
    return backEnd.auth;
  }

  /** Asks the server for the profile and plan. */
  const refresh = (): Promise<Profile> =>
    inTurn(async () => {
      const { user, useType, useTypeUnsent } = store.getState();
      const sent = (useTypeUnsent && useType) || undefined;
      const profile = await api.call(syncProfile, { useType: sent }, { userId: user?.id });
      await save((now) => {
        if (now.user?.id !== profile.id) return {};
        const declaredSince = now.useTypeUnsent && now.useType !== sent;
        return declaredSince
          ? { profile }
          : { profile, useType: profile.useType, useTypeUnsent: false };
      });
      return profile;
    });

  /** If this fails, the last answer holds until the next try. */
  async function refreshQuietly(): Promise<void> {
    if (store.getState().user) await refresh().catch(() => {});
  }

  async function enter(user: AuthUser): Promise<void> {
    await save((now) => (now.user && now.user.id !== user.id ? { ...SIGNED_OUT, user } : { user }));
    await refreshQuietly();
  }

  backEnd?.auth.watchUser((user) => {
    const known = store.getState().user;
    if (user?.id === known?.id) return;
    void base.notices.attempt(async () => {
      if (user) return enter(user);
      await save(SIGNED_OUT);
      base.notices.show('You were signed out. Your maps and data are still on this phone.');
    });
  });
  whenInReach(base, () => void refreshQuietly());

  return {
    ...store,
    refresh,
    refreshQuietly,
    sendCode: (email: string) => api.call(sendCode, { email }),
    /** The code proves the address, so this also creates an account and resets a password. */
    async signInWithCode(proof: InputOf<typeof verifyCode>) {
      const { customToken } = await api.call(verifyCode, proof);
      await enter(await auth().signInWithToken(customToken));
    },
    async signInWithPassword(email: string, password: string) {
      await enter(await auth().signInWithPassword(email, password));
    },
    async signOut() {
      await save(SIGNED_OUT);
      await backEnd?.auth.signOut();
    },
    async declareUse(useType: UseType) {
      await save({ useType, useTypeUnsent: true });
      void refreshQuietly();
    },
  };
}
