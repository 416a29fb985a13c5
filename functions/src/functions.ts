import { type HttpsOptions, onRequest } from 'firebase-functions/https';

import type { FunctionName } from '@core/api/endpoint';

import { cloudRoutes } from './cloudRoutes';
import { createRouter } from './http/router';
import { mapRoutes } from './maps/routes';
import type { Server } from './server';
import { signInRoutes } from './signIn/routes';
import { userRoutes } from './users/routes';

export const ROUTES = [...signInRoutes, ...userRoutes, ...mapRoutes, ...cloudRoutes];

/** Everything that is deployed. `connect` is first called by a request, when secrets can be read. */
export function createFunctions(connect: () => Server, secrets: HttpsOptions['secrets'] = []) {
  const routed = (name: FunctionName, options: HttpsOptions) =>
    onRequest({ invoker: 'public', ...options }, createRouter(name, ROUTES, connect));
  return {
    account: routed('account', { memory: '512MiB', secrets }),
    // A request to these may hold a photo or a range of a map.
    maps: routed('maps', { memory: '1GiB', concurrency: 40 }),
    backup: routed('backup', { memory: '1GiB', concurrency: 20 }),
  };
}
