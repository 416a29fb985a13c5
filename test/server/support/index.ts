import { randomUUID } from 'node:crypto';

import { inMemoryPersistence } from 'firebase/auth';

import { idTokenFor, visitor } from '../../../dev/backEnd/clients';
import { createTestAccount } from '../../../dev/backEnd/seeds/accounts';
import { devServer } from '../../../dev/backEnd/server';
import { emulatedBackEnd } from '../../../dev/services/emulatedBackEnd';

export { newUser, visitor } from '../../../dev/backEnd/clients';

export const server = devServer();

/** For `openApp({ ...testPlatform(), backEnd: newBackEnd() })`: the real app on the emulators. */
export const newBackEnd = () => emulatedBackEnd(randomUUID(), inMemoryPersistence);

/** Runs `check` until it stops throwing. */
export async function eventually(check: () => unknown) {
  const giveUpAt = performance.now() + 30_000;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > giveUpAt) throw error;
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  }
}

async function revokedToken() {
  const { id, email, password } = await createTestAccount(server);
  const token = await idTokenFor({ email, password });
  // Revocation spares a token of the same second.
  await eventually(async () => {
    await server.auth.revokeRefreshTokens(id);
    await expect(server.auth.verifyIdToken(token, true)).rejects.toThrow(/revoked/);
  });
  return token;
}
let revoked: Promise<string> | undefined;

/** Holds an endpoint to refusing a call with no token, a made-up one and a revoked one. */
export async function expectGuarded(endpoint, input, bytes?: Uint8Array) {
  for (const token of [undefined, 'not-a-token', await (revoked ??= revokedToken())]) {
    await expect(visitor(token).call(endpoint, input, bytes)).rejects.toMatchObject({
      status: 401,
    });
  }
}
