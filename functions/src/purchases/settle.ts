import { isDeepStrictEqual } from 'node:util';

import { logger } from 'firebase-functions/logger';

import { ApiError } from '@core/api/errors';
import type { Receipt } from '@core/api/purchases';

import { hashOf } from '../hash';
import { untilWon } from '../race';
import type { Server } from '../server';
import { applyVerdict, newPurchase } from './applyVerdict';
import { findProduct } from './products';
import {
  amendPurchase,
  claimOn,
  type PurchaseDocument,
  purchasesIn,
  savePurchase,
} from './records';
import { type Order, summaryOf } from './store';
import { ANOTHERS, judge } from './verdict';

/** Nothing is written for an answer that is older than the stored one, or that says the same. */
function isNews(before: PurchaseDocument, after: PurchaseDocument): boolean {
  const { askedAt, askAgainAt } = before;
  if (after.askedAt < askedAt) return false;
  const dueAt = askAgainAt ?? Infinity;
  const onSchedule = dueAt > after.askedAt && dueAt <= (after.askAgainAt ?? Infinity);
  return !onSchedule || !isDeepStrictEqual(before, { ...after, askedAt, askAgainAt });
}

async function finishDelivery({ db }: Server, { store }: Receipt, order: Order): Promise<void> {
  if (order.replacesRef) {
    await amendPurchase(db, { store, providerRef: order.replacesRef }, ({ replaced }) =>
      replaced ? null : { replaced: true },
    );
  }
  // If this fails, the purchase comes up in the next sweep, well within Google's three days.
  await order.acknowledge?.().catch((error) => logger.warn('Not acknowledged', summaryOf(error)));
}

/** Brings a user's purchase, and what it grants, in line with what the store says of its receipt. */
export async function settle(server: Server, userId: string, receipt: Receipt) {
  const { db } = server;
  const { store, token } = receipt;
  const product = await findProduct(db, receipt.itemId);
  if (!product) throw new ApiError('notFound', 'This item is not on sale.');
  const askedAt = Date.now();
  const verdict = await judge(server, userId, receipt);
  const order = verdict.kind === 'vouched' ? verdict.order : null;

  const purchase = await untilWon(async () => {
    // Until a store vouches for it, a receipt is only this user's attempt, and blocks nobody.
    const [claim, attempt] = await Promise.all([
      claimOn(db, store, order?.providerRef ?? token).get(),
      purchasesIn(db)
        .doc(hashOf(store, token, userId))
        .get(),
    ]);
    const taken = claim.exists && claim.get('userId') !== userId;
    const read = !taken && (order || claim.exists) ? claim : attempt;
    const before = read.data() ?? attempt.data() ?? newPurchase(userId, receipt, product);
    const after = applyVerdict(before, taken ? ANOTHERS : verdict, askedAt);
    const changed = !read.exists || isNews(before, after);
    if (changed && !(await savePurchase(db, read, after))) return false;
    if (read === claim && attempt.exists) await attempt.ref.delete();
    return changed ? after : before;
  });

  if (order?.state === 'active' && purchase.status === 'paid') {
    await finishDelivery(server, receipt, order);
  }
  return purchase;
}
