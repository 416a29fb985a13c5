import { z, type ZodType } from 'zod';

/** The Cloud Functions that the app calls. Each routes several endpoints. */
export type FunctionName = 'account' | 'maps' | 'backup';

/** The `response` of an endpoint that answers with raw bytes, 8 MB at most. */
export const BYTES = z.custom<Uint8Array>();

/** One server call, declared once for the app and the functions. */
export interface Endpoint {
  path: `${FunctionName}/${string}`;
  access: 'open' | 'signedIn';
  /** Calls allowed to one user or, signed out, to one network address. */
  perMinute: number;
  request: ZodType;
  response: ZodType;
  /** The call carries raw bytes as its body, and the request travels in the address. */
  maxUploadBytes?: number;
  /** The answer is the same for everyone: it is also served by GET, and may be kept this long. */
  cacheS?: number;
}

export type InputOf<Called extends Endpoint> = z.input<Called['request']>;
export type AnswerOf<Called extends Endpoint> = z.output<Called['response']>;

export const endpoint = <const Declared extends Endpoint>(declared: Declared): Declared => declared;
