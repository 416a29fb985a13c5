import { logger } from 'firebase-functions/logger';

import type { Product } from '@core/account/products';
import type { Receipt } from '@core/api/purchases';

import type { Server } from '../server';
import { usersIn } from '../users/users';
import { findProduct } from './products';
import { type Order, summaryOf } from './store';

export type Verdict =
  | { kind: 'vouched'; order: Order; product: Product }
  | { kind: 'refused'; reason: string }
  | { kind: 'unheard' | 'storeDown' };

export const NOT_CONFIRMED = 'The store did not confirm this payment.';

const refused = (reason: string): Verdict => ({ kind: 'refused', reason });

export const ANOTHERS = refused(
  'This purchase belongs to another Backsight account. Sign in to that one to use it.',
);

async function isTester({ auth, sandboxTesters }: Server, userId: string): Promise<boolean> {
  const { email = '', emailVerified } = await auth.getUser(userId);
  return emailVerified && sandboxTesters.includes(email);
}

/** A purchase whose account has been deleted is free to be restored into a new one. */
async function boughtByAnother({ db }: Server, userId: string, buyerId: string): Promise<boolean> {
  const { docs } = await usersIn(db).where('buyerId', '==', buyerId).select().limit(1).get();
  return docs.some(({ id }) => id !== userId);
}

/** Asks the store about a receipt. Only the store's word counts, also for which item was bought. */
export async function judge(server: Server, userId: string, receipt: Receipt): Promise<Verdict> {
  const order = await server.stores[receipt.store].lookUp(receipt).catch((error: unknown) => {
    logger.warn(`No answer from the ${receipt.store} store`, summaryOf(error));
    return 'storeDown' as const;
  });
  if (order === 'refused') return refused(NOT_CONFIRMED);
  if (typeof order === 'string') return { kind: order };
  if (order.sandbox && !(await isTester(server, userId))) {
    return refused('This was a test purchase, which unlocks nothing.');
  }
  if (order.buyerId && (await boughtByAnother(server, userId, order.buyerId))) return ANOTHERS;
  const product = await findProduct(server.db, order.itemId);
  return product ? { kind: 'vouched', order, product } : refused('This item is not on sale.');
}
