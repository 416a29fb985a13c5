import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import { logger } from 'firebase-functions/logger';

import { BYTES, type Endpoint, type FunctionName } from '@core/api/endpoint';
import { ApiError } from '@core/api/errors';
import { UserError } from '@core/errors';

import type { Server } from '../server';
import { identify, networkOf } from './caller';
import { withinRate } from './rateLimit';
import type { Route } from './route';

const MAX_JSON_BYTES = 4_000_000;

function inputOf(endpoint: Endpoint, request: Request): unknown {
  let sent: unknown = request.body;
  if (request.method === 'GET' || endpoint.maxUploadBytes) {
    try {
      sent = JSON.parse(String(request.query.input));
    } catch {
      throw new ApiError('invalid', 'The request could not be read.');
    }
  }
  const parsed = endpoint.request.safeParse(sent);
  if (parsed.success) return parsed.data;
  throw new ApiError('invalid', parsed.error.issues[0]?.message ?? parsed.error.message);
}

async function answer({ endpoint, handle }: Route, server: Server, request: Request) {
  const bytes = request.rawBody ?? Buffer.alloc(0);
  if (bytes.length > (endpoint.maxUploadBytes ?? MAX_JSON_BYTES)) {
    throw new ApiError('tooLarge', 'This is too large to send.');
  }
  const caller = await identify(server.auth, request);
  if (!caller && endpoint.access === 'signedIn') {
    throw new ApiError('signedOut', 'Sign in to continue.');
  }
  const input = inputOf(endpoint, request);
  const rate = { most: endpoint.perMinute, windowMs: 60_000 };
  if (!(await withinRate(server.db, [endpoint.path, caller?.id ?? networkOf(request)], rate))) {
    throw new ApiError('tooMany', 'Too many requests. Wait a minute, then try again.');
  }
  // Parsing drops any field that the endpoint does not declare.
  return endpoint.response.parse(await handle(input, { ...server, caller, bytes }));
}

function refusalFor(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof UserError) return new ApiError('invalid', error.message);
  logger.error(error);
  return new ApiError('failed', 'Something went wrong on our side. Try again in a moment.');
}

/** The handler of one function, which serves the routes whose paths start with its name. */
export function createRouter(name: FunctionName, routes: Route[], connect: () => Server) {
  const byPath = new Map<string, Route>(routes.map((each) => [each.endpoint.path, each]));
  return async (request: Request, response: Response): Promise<void> => {
    response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
    try {
      const found = byPath.get(name + request.path);
      const cacheS =
        request.method === 'GET' && found?.endpoint.access === 'open' && found.endpoint.cacheS;
      if (!found || !(request.method === 'POST' || cacheS)) {
        throw new ApiError('notFound', 'The server does not know this request. Update the app.');
      }
      const body = await answer(found, connect(), request);
      if (cacheS) response.set('Cache-Control', `public, max-age=${cacheS}`);
      if (found.endpoint.response === BYTES) response.send(Buffer.from(body as Uint8Array));
      else response.json(body);
    } catch (error) {
      const { status, kind, message } = refusalFor(error);
      response.status(status).json({ kind, message });
    }
  };
}
