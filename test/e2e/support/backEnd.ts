import type { Page } from '@playwright/test';

import { createTestAccount, type TestAccountOptions } from '../../../dev/backEnd/seeds/accounts';
import { devServer } from '../../../dev/backEnd/server';
import { expect, test as base } from './app';

function backEndFor(page: Page) {
  const server = devServer();
  /** Signs a launched app in, past the screens, and answers the question about backup. */
  async function signInAs({ email, password }, on = page, backup: string | null = 'No backup') {
    const profile = on.waitForResponse((reply) => reply.url().endsWith('/account/profile'));
    await on.evaluate((login) => globalThis.signIn(...login), [email, password]);
    await profile;
    if (backup) await on.getByRole('button', { name: backup }).click();
  }
  return {
    server,
    signInAs,
    /** The same, as a fresh user. */
    async signIn(options?: TestAccountOptions, backup?: string) {
      const user = await createTestAccount(server, options);
      await signInAs(user, page, backup);
      return user;
    },
  };
}

/** A test that asks for `backEnd` runs against the emulators. */
export const test = base.extend<{ backEnd: ReturnType<typeof backEndFor> }>({
  backEnd: [
    async ({ page }, run) => {
      const reply = await fetch(process.env.BACK_END_STARTER!);
      if (!reply.ok) throw new Error('The back end did not start: see the output above.');
      await run(backEndFor(page));
    },
    { timeout: 280_000 },
  ],
});

export { expect };
