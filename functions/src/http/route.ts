import type { z } from 'zod';

import type { Endpoint } from '@core/api/endpoint';

import type { Server } from '../server';
import type { Caller } from './caller';

type Context<Served extends Endpoint> = Server & {
  caller: Served['access'] extends 'signedIn' ? Caller : Caller | null;
  /** The body, for an endpoint with `maxUploadBytes`. */
  bytes: Buffer;
};

type Handler<Served extends Endpoint> = (
  input: z.output<Served['request']>,
  context: Context<Served>,
) => Promise<z.input<Served['response']>>;

export interface Route {
  endpoint: Endpoint;
  handle: Handler<Endpoint>;
}

/** The handler runs once the caller, their rate and the request have been checked. */
export const route = <Served extends Endpoint>(
  endpoint: Served,
  handle: Handler<Served>,
): Route => ({
  endpoint,
  handle: handle as Handler<Endpoint>,
});
