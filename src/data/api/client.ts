import { create, isAxiosError } from 'axios';

import { type AnswerOf, BYTES, type Endpoint, type InputOf } from '@core/api/endpoint';
import { ApiError, ConnectionError, refusalSchema } from '@core/api/errors';
import type { BackEnd } from '@platform/services';

interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** The body, for an endpoint with `maxUploadBytes`. */
  bytes?: Uint8Array;
  /** Sends the call only as this user, so that a queue cannot leak into the next account. */
  userId?: string;
}

export type Api = ReturnType<typeof createApi>;

const TIMEOUT_MS = 30_000;

const readJson = (bytes: Uint8Array): unknown => JSON.parse(new TextDecoder().decode(bytes));

/** A failure that is not in our own words comes from something between the phone and the function. */
function refusalIn(body: Uint8Array): Error {
  try {
    const { kind, message } = refusalSchema.parse(readJson(body));
    return new ApiError(kind, message);
  } catch {
    return new ConnectionError();
  }
}

/** Calls the functions, with the user's token whenever there is one. */
export function createApi(backEnd: BackEnd | null, isOnline: () => boolean) {
  const http = create({
    baseURL: backEnd?.functionsUrl,
    responseType: 'arraybuffer',
    validateStatus: null,
  });
  const inAddress = (input: unknown) => ({ input: JSON.stringify(input) });

  async function send(path: string, input: unknown, options: CallOptions, renewToken: boolean) {
    if (!backEnd || !isOnline()) throw new ConnectionError();
    const { signal, timeoutMs = TIMEOUT_MS, bytes, userId } = options;
    const identity = await backEnd.auth.idToken(renewToken);
    if (userId !== undefined && identity?.userId !== userId) {
      throw new ApiError('signedOut', 'Sign in again to continue.');
    }
    try {
      // axios sends the whole buffer behind a view, so the bytes get one of their own.
      const body = bytes ? new Uint8Array(bytes).buffer : JSON.stringify(input);
      const { status, data } = await http.post<ArrayBuffer>(path, body, {
        signal,
        timeout: timeoutMs,
        params: bytes && inAddress(input),
        headers: {
          'Content-Type': bytes ? 'application/octet-stream' : 'application/json',
          ...(identity && { Authorization: `Bearer ${identity.token}` }),
        },
      });
      return { status, body: new Uint8Array(data), hadToken: identity !== null };
    } catch (error) {
      throw isAxiosError(error) && !signal?.aborted ? new ConnectionError() : error;
    }
  }

  return {
    async call<Called extends Endpoint>(
      { path, response }: Called,
      input: InputOf<Called>,
      options: CallOptions = {},
    ): Promise<AnswerOf<Called>> {
      let reply = await send(path, input, options, false);
      if (reply.status === 401 && reply.hadToken) reply = await send(path, input, options, true);
      if (reply.status === 200) {
        const answer = response === BYTES ? reply.body : response.parse(readJson(reply.body));
        return answer as AnswerOf<Called>;
      }
      const refusal = refusalIn(reply.body);
      if (refusal instanceof ApiError && refusal.kind === 'sessionEnded') {
        await backEnd?.auth.signOut();
      }
      throw refusal;
    },
    /** The address of an endpoint with `cacheS`, for an image. */
    urlOf: <Called extends Endpoint & { cacheS: number }>(
      { path }: Called,
      input: InputOf<Called>,
    ): string => http.getUri({ url: path, params: inAddress(input) }),
  };
}
