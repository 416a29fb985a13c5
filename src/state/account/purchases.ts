import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { type Product, subscriptionOf } from '@core/account/products';
import { ApiError } from '@core/api/errors';
import { type Purchase, receiptSchema, verifyPurchase } from '@core/api/purchases';
import { backoffMs } from '@core/backoff';
import { UserError } from '@core/errors';
import type { Api } from '@data/api/client';
import type { Base } from '@state/base';
import { openSaved } from '@state/saved';

import type { Session } from './session';
import { whenInReach } from './whenInReach';

/** A purchase begun on this phone that the server has not yet called paid or failed. */
const openSchema = z.object({
  id: z.string(),
  userId: z.string(),
  itemId: z.string(),
  title: z.string(),
  receipt: receiptSchema.nullable(),
  /** How long to go on asking the store for a receipt that it has yet to give. */
  awaitedUntil: z.number(),
});
type Open = z.infer<typeof openSchema>;
type Outcome = Pick<Purchase, 'status' | 'reason'>;

const SLOWEST_RETRY_MS = 300_000;
const APPROVAL_WAIT_MS = 2 * 86_400_000;
const PENDING: Outcome = { status: 'pending', reason: null };

const refusalOf = ({ reason }: Outcome) => reason ?? 'The store has refunded this payment.';

export async function openPurchases(base: Base, api: Api, session: Session) {
  const { platform, records, notices } = base;
  const saved = await openSaved(records, 'purchases', z.object({ open: z.array(openSchema) }), {
    open: [],
  });
  // The store's sheet takes the app off screen, and the retry on its return must wait for `buy`.
  const inTurn = pLimit(1);
  const paidListeners = new Set<(itemId: string) => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const usersOwn = () =>
    saved.getState().open.filter(({ userId }) => userId === session.getState().user?.id);
  const summary = () => ({
    owned: session.getState().profile?.owned ?? [],
    pending: usersOwn()
      .filter(({ receipt, awaitedUntil }) => receipt || awaitedUntil)
      .map(({ itemId }) => itemId),
  });
  const store = createStore(summary);
  for (const source of [saved, session]) source.subscribe(() => store.setState(summary()));

  const replace = ({ id }: Open, ...kept: Open[]) =>
    saved.save(({ open }) => ({ open: [...open.filter((each) => each.id !== id), ...kept] }));

  /** Money may have been taken, so whatever goes wrong on the way leaves the purchase pending. */
  async function ask({ receipt, userId }: Open): Promise<Outcome> {
    if (!receipt) return PENDING;
    try {
      const purchase = await api.call(verifyPurchase, receipt, { userId });
      if (purchase.status === 'paid') await session.refresh();
      return purchase;
    } catch (error) {
      const unreadable = error instanceof ApiError && error.kind === 'invalid';
      return unreadable ? { status: 'failed', reason: error.message } : PENDING;
    }
  }

  async function settle(open: Open): Promise<Outcome> {
    await replace(open, open);
    const outcome = await ask(open);
    if (outcome.status !== 'pending') await replace(open);
    if (outcome.status === 'paid') paidListeners.forEach((listener) => listener(open.itemId));
    return outcome;
  }

  async function resume(open: Open): Promise<void> {
    const receipt =
      open.receipt ??
      (await platform.billing.restore()).find(({ itemId }) => itemId === open.itemId);
    if (!receipt) return Date.now() > open.awaitedUntil ? replace(open) : undefined;
    const outcome = await settle({ ...open, receipt });
    if (outcome.status === 'paid') notices.show(`Your payment for ${open.title} went through.`);
    else if (outcome.status !== 'pending') {
      notices.fail(new UserError(`${open.title}: ${refusalOf(outcome)}`));
    }
  }

  function retryAfter(tries: number): void {
    clearTimeout(timer);
    if (!usersOwn().length) return;
    const delayMs = tries && backoffMs(tries, SLOWEST_RETRY_MS);
    timer = setTimeout(async () => {
      await inTurn(() => Promise.allSettled(usersOwn().map(resume)));
      retryAfter(tries + 1);
    }, delayMs);
  }
  whenInReach(base, () => retryAfter(0));
  session.subscribe((now, before) => now.user?.id !== before.user?.id && retryAfter(0));

  async function buy({ id: itemId, title }: Product): Promise<'paid' | 'pending' | 'cancelled'> {
    // Nobody is charged unless the server is there to deliver, nor twice for one item.
    const { id: userId, buyerId, owned } = await session.refresh();
    if (owned.includes(itemId)) return 'paid';
    if (usersOwn().some((each) => each.itemId === itemId && each.receipt)) return 'pending';

    // Saved first, in case the app is killed while the store's sheet is up.
    const id = platform.device.newId();
    const open: Open = { id, userId, itemId, title, receipt: null, awaitedUntil: 0 };
    await replace(open, open);
    const answer = await platform.billing.buy(itemId, buyerId).catch(async (error: unknown) => {
      await replace(open);
      throw error;
    });
    if (answer === 'cancelled') return replace(open).then(() => answer);
    const outcome = await settle(
      answer === 'deferred'
        ? { ...open, awaitedUntil: Date.now() + APPROVAL_WAIT_MS }
        : { ...open, receipt: answer },
    );
    if (outcome.status === 'paid' || outcome.status === 'pending') return outcome.status;
    throw new UserError(refusalOf(outcome));
  }

  /** Checks every receipt of this phone's store account, and says how many items the user holds. */
  async function restore(): Promise<number> {
    const { id: userId, owned: before } = await session.refresh();
    const receipts = await platform.billing.restore();
    const refusals: string[] = [];
    // A subscription that is already held may still have a new receipt.
    const due = receipts.filter(({ itemId }) => subscriptionOf(itemId) || !before.includes(itemId));
    for (const receipt of due) {
      const { reason } = await api.call(verifyPurchase, receipt, { userId });
      if (reason) refusals.push(reason);
    }
    const { owned } = await session.refresh();
    const held = owned.filter((id) => receipts.some(({ itemId }) => itemId === id)).length;
    if (!held && refusals[0]) throw new UserError(refusals[0]);
    return held;
  }

  return {
    ...store,
    buy: (product: Product) => inTurn(buy, product).finally(() => retryAfter(1)),
    restore: () => inTurn(restore),
    /** Hears of each purchase made on this phone as it turns paid, however much later. */
    onPaid(listener: (itemId: string) => void) {
      paidListeners.add(listener);
      return () => void paidListeners.delete(listener);
    },
  };
}
