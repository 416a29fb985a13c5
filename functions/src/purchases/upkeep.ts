import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import { z } from 'zod';

import type { Receipt } from '@core/api/purchases';

import type { Server } from '../server';
import { hasLapsed } from '../users/grants';
import { type UserDocument, usersIn } from '../users/users';
import type { Refund } from './playStore';
import { amendPurchase, claimOn, type PurchaseDocument, purchasesIn } from './records';
import { settle } from './settle';

// Renewals, expiries and refunds. A notification only says which purchase to ask the store about,
// so one that is late, repeated or out of order does no harm.

const SWEEP_PAGE = 20;
const REFUND_LOOKBACK_MS = 3 * 86_400_000;

async function recheck(server: Server, read: DocumentSnapshot<PurchaseDocument>): Promise<void> {
  const purchase = read.data();
  if (!purchase) return;
  const { userId, store, itemId, providerRef } = purchase;
  await settle(server, userId, { store, itemId, token: providerRef });
}

export const recheckReceipt = async (server: Server, store: Receipt['store'], ref: string) =>
  recheck(server, await claimOn(server.db, store, ref).get());

/** A user's document, after asking about subscriptions that look expired but may have renewed. */
export async function withRenewals(server: Server, userId: string, user: UserDocument) {
  const lapsed = Object.entries(user.grants).filter(
    ([, grant]) => grant.source === 'store' && hasLapsed(grant),
  );
  for (const [id] of lapsed) await recheck(server, await purchasesIn(server.db).doc(id).get());
  return lapsed.length ? ((await usersIn(server.db).doc(userId).get()).data() ?? user) : user;
}

/** Refunding an earlier year of a subscription leaves the present one standing. */
const applyPlayRefund = ({ db }: Server, { providerRef, chargeId }: Refund) =>
  amendPurchase(db, { store: 'google', providerRef }, (purchase) =>
    purchase.status === 'paid' && purchase.chargeId === chargeId
      ? { status: 'refunded', refundedChargeId: chargeId }
      : null,
  );

const about = z.object({ purchaseToken: z.string() });
const playNotificationSchema = z.object({
  subscriptionNotification: about.optional(),
  oneTimeProductNotification: about.optional(),
  voidedPurchaseNotification: about.extend({ orderId: z.string() }).optional(),
});

export async function followPlayNotification(server: Server, message: unknown): Promise<void> {
  const notification = playNotificationSchema.parse(message);
  const changed = notification.subscriptionNotification ?? notification.oneTimeProductNotification;
  const voided = notification.voidedPurchaseNotification;
  if (changed) await recheckReceipt(server, 'google', changed.purchaseToken);
  if (voided) {
    await applyPlayRefund(server, { providerRef: voided.purchaseToken, chargeId: voided.orderId });
  }
}

/** Catches up on all that is due: pending payments, acknowledgements, renewals and refunds. */
export async function sweepPurchases(server: Server): Promise<void> {
  const due = purchasesIn(server.db)
    .where('askAgainAt', '<=', Date.now())
    .orderBy('askAgainAt')
    .limit(SWEEP_PAGE);
  let page = await due.get();
  while (!page.empty) {
    await Promise.all(page.docs.map((read) => recheck(server, read).catch(logger.error)));
    page = await due.startAfter(page.docs.at(-1)).get();
  }
  for await (const refund of server.stores.google.refundsSince(Date.now() - REFUND_LOOKBACK_MS)) {
    await applyPlayRefund(server, refund);
  }
}
