import { randomBytes } from 'node:crypto';

import { type AnswerOf, BYTES, type Endpoint, type InputOf } from '@core/api/endpoint';
import { ApiError, refusalSchema } from '@core/api/errors';

import { originOf } from '../ports';
import { FUNCTIONS_URL, READS_HEADER } from './project';
import { createTestAccount, type TestAccountOptions } from './seeds/accounts';
import { devServer } from './server';

/**
 * A bare client of the functions for tests and benchmarks: signed out, unless it is given a token.
 * Each has a rate limit of its own, as if Google's front end had seen it on another network.
 */
export function visitor(token?: string) {
  const group = () => randomBytes(2).toString('hex');
  const headers = {
    'X-Forwarded-For': `2001:db8:${group()}:${group()}::1`,
    ...(token && { Authorization: `Bearer ${token}` }),
  };

  /** The answer as it was sent, and the documents read for it. A refusal throws its ApiError. */
  async function measure<Called extends Endpoint>(
    { path, response }: Called,
    input: InputOf<Called>,
    bytes?: Uint8Array,
  ) {
    const json = JSON.stringify(input);
    const query = bytes ? `?${new URLSearchParams({ input: json })}` : '';
    const reply = await fetch(`${FUNCTIONS_URL}/${path}${query}`, {
      method: 'POST',
      headers: { ...headers, 'Content-Type': `application/${bytes ? 'octet-stream' : 'json'}` },
      body: bytes ? new Uint8Array(bytes) : json,
    });
    if (!reply.ok) {
      const { kind, message } = refusalSchema.parse(await reply.json());
      throw new ApiError(kind, message);
    }
    const answer: AnswerOf<Called> =
      response === BYTES
        ? new Uint8Array(await reply.arrayBuffer())
        : JSON.parse(await reply.text());
    return { answer, reads: Number(reply.headers.get(READS_HEADER)) };
  }

  return {
    measure,
    call: async <Called extends Endpoint>(...args: Parameters<typeof measure<Called>>) =>
      (await measure(...args)).answer,
  };
}

/** Signs in at the Auth emulator, and gives the ID token. */
export async function idTokenFor(
  proof: { email: string; password: string } | { token: string },
): Promise<string> {
  const method = 'token' in proof ? 'signInWithCustomToken' : 'signInWithPassword';
  const reply = await fetch(
    `${originOf('auth')}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=emulator`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ ...proof, returnSecureToken: true }),
    },
  );
  const { idToken, error } = await reply.json();
  if (error) throw new Error(error.message);
  return idToken;
}

/** A fresh account, signed in. */
export async function newUser(options?: TestAccountOptions) {
  const { id, email, password } = await createTestAccount(devServer(), options);
  return { id, email, password, ...visitor(await idTokenFor({ email, password })) };
}
