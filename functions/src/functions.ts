import { type HttpsOptions, onRequest } from 'firebase-functions/https';
import { onMessagePublished } from 'firebase-functions/pubsub';
import { onSchedule } from 'firebase-functions/scheduler';

import type { FunctionName } from '@core/api/endpoint';

import { backupRoutes } from './backup/routes';
import { sweepDeletions } from './deletion/erase';
import { deletionRoutes } from './deletion/routes';
import { createRouter } from './http/router';
import { mapRoutes } from './maps/routes';
import { sharedRoutes } from './organisations/sharedRoutes';
import { staffRoutes } from './organisations/staffRoutes';
import { purchaseRoutes } from './purchases/routes';
import { followPlayNotification, sweepPurchases } from './purchases/upkeep';
import type { Server } from './server';
import { signInRoutes } from './signIn/routes';
import { supportRoutes } from './support/routes';
import { userRoutes } from './users/routes';

export const ROUTES = [
  ...signInRoutes,
  ...userRoutes,
  ...purchaseRoutes,
  ...backupRoutes,
  ...mapRoutes,
  ...supportRoutes,
  ...staffRoutes,
  ...sharedRoutes,
  ...deletionRoutes,
];

/** Everything that is deployed. `connect` is first called by a request, when secrets can be read. */
export function createFunctions(connect: () => Server, secrets: HttpsOptions['secrets'] = []) {
  const routed = (name: FunctionName, options: HttpsOptions) =>
    onRequest({ invoker: 'public', ...options }, createRouter(name, ROUTES, connect));
  return {
    account: routed('account', { memory: '512MiB', timeoutSeconds: 300, secrets }),
    // A request to these may hold a photo or a range of a map.
    maps: routed('maps', { memory: '1GiB', concurrency: 40 }),
    backup: routed('backup', { memory: '1GiB', concurrency: 20 }),
    playNotifications: onMessagePublished({ topic: 'play-purchases', secrets }, ({ data }) =>
      followPlayNotification(connect(), data.message.json),
    ),
    deletionSweep: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: 540 }, () =>
      sweepDeletions(connect()),
    ),
    purchaseSweep: onSchedule({ schedule: 'every 30 minutes', timeoutSeconds: 540, secrets }, () =>
      sweepPurchases(connect()),
    ),
  };
}
