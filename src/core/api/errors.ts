import { z } from 'zod';

import { UserError } from '@core/errors';

const STATUSES = {
  invalid: 400,
  signedOut: 401,
  /** The token was revoked, or its account is disabled or gone. */
  sessionEnded: 401,
  forbidden: 403,
  /** The call needs a sign-in of the last few minutes. */
  staleSignIn: 403,
  notFound: 404,
  conflict: 409,
  tooLarge: 413,
  tooMany: 429,
  failed: 500,
  unavailable: 503,
};
type Kind = keyof typeof STATUSES;

/** The body of every refusal. */
export const refusalSchema = z.object({
  kind: z.enum(Object.keys(STATUSES) as Kind[]),
  message: z.string(),
});

/** A function throws it to refuse a call, and the app's client throws it again. */
export class ApiError extends UserError {
  override name = 'ApiError';
  readonly kind: Kind;
  readonly status: number;

  constructor(kind: Kind, message: string) {
    super(message);
    this.kind = kind;
    this.status = STATUSES[kind];
  }
}

export const NEEDS_CONNECTION = 'Needs a connection';

/** The phone is offline, or the server is out of reach or not configured. */
export class ConnectionError extends UserError {
  override name = 'ConnectionError';

  constructor() {
    super(NEEDS_CONNECTION);
  }
}
