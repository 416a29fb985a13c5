import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';

import { endpoint } from '@core/api/endpoint';
import { ApiError } from '@core/api/errors';
import { listPurchases, verifyPurchase } from '@core/api/purchases';

import { route } from '../http/route';
import { ensureUser } from '../users/users';
import { purchasesIn } from './records';
import { settle } from './settle';
import { recheckReceipt } from './upkeep';

const PAGE_SIZE = 50;

/** App Store Server Notifications, version 2. Apple's signature stands in for a token. */
export const appStoreNotification = endpoint({
  path: 'account/purchases/app-store',
  access: 'open',
  perMinute: 600,
  request: z.object({ signedPayload: z.string().max(100_000) }),
  response: z.object({}),
});

export const purchaseRoutes = [
  route(verifyPurchase, async (receipt, context) => {
    await ensureUser(context.db, context.caller);
    return settle(context, context.caller.id, receipt);
  }),

  route(listPurchases, async ({ after }, { db, caller }) => {
    const own = purchasesIn(db)
      .where('userId', '==', caller.id)
      .orderBy('createdAt', 'desc')
      .orderBy(FieldPath.documentId(), 'desc')
      .limit(PAGE_SIZE);
    const { docs } = await (after ? own.startAfter(...after) : own).get();
    const last = docs[PAGE_SIZE - 1];
    const next: typeof after = last ? [last.data().createdAt, last.id] : null;
    return { purchases: docs.map((each) => each.data()), next };
  }),

  route(appStoreNotification, async ({ signedPayload }, server) => {
    const providerRef = await server.stores.apple.readNotification(signedPayload).catch(() => {
      throw new ApiError('forbidden', 'This notification could not be verified.');
    });
    if (providerRef) await recheckReceipt(server, 'apple', providerRef);
    return {};
  }),
];
