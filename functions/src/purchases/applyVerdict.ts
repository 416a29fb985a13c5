import { randomUUID } from 'node:crypto';

import type { Product } from '@core/account/products';
import type { Receipt } from '@core/api/purchases';

import type { PurchaseDocument } from './records';
import type { Order } from './store';
import { NOT_CONFIRMED, type Verdict } from './verdict';

const MINUTE_MS = 60_000;
const RETRY_MS = 20 * MINUTE_MS;
const DAY_MS = 24 * 60 * MINUTE_MS;
/** Apple can take a little while to know of a payment that it has just taken. */
const UNHEARD_LIMIT_MS = 60 * MINUTE_MS;

const listed = ({ id, title, priceCents, currency }: Product) => ({
  itemId: id,
  title,
  amountCents: priceCents,
  currency,
});

export const newPurchase = (
  userId: string,
  { store, token }: Receipt,
  product: Product,
): PurchaseDocument => ({
  id: randomUUID(),
  userId,
  store,
  providerRef: token,
  ...listed(product),
  status: 'pending',
  reason: null,
  expiresAt: null,
  chargeId: null,
  refundedChargeId: null,
  replaced: false,
  createdAt: Date.now(),
  askedAt: 0,
  askAgainAt: null,
});

function statusOf(order: Order, before: PurchaseDocument): PurchaseDocument['status'] {
  if (order.chargeId !== null && order.chargeId === before.refundedChargeId) return 'refunded';
  if (order.state === 'pending') return 'pending';
  if (order.state !== 'cancelled') return 'paid';
  return before.status === 'paid' || before.status === 'refunded' ? 'refunded' : 'failed';
}

function nextCheck({ state, acknowledge, expiresAt }: Order, now: number): number | null {
  if (state === 'pending' || (state === 'active' && acknowledge)) return now + RETRY_MS;
  if (state === 'suspended') return now + DAY_MS;
  return state === 'active' && expiresAt !== null ? Math.max(expiresAt, now + RETRY_MS) : null;
}

/** A purchase as it stands after the store's latest word. */
export function applyVerdict(
  before: PurchaseDocument,
  verdict: Verdict,
  now: number,
): PurchaseDocument {
  const asked = { ...before, askedAt: now };
  if (verdict.kind === 'vouched') {
    const { order, product } = verdict;
    const { providerRef, chargeId, itemId, expiresAt } = order;
    const status = statusOf(order, before);
    return {
      ...asked,
      ...(itemId !== before.itemId && listed(product)),
      ...order.price,
      providerRef,
      chargeId,
      status,
      reason: status === 'failed' ? 'The payment was declined or cancelled.' : null,
      expiresAt:
        expiresAt === null || order.state === 'active' ? expiresAt : Math.min(expiresAt, now),
      askAgainAt: nextCheck(order, now),
    };
  }
  const overdue = verdict.kind === 'unheard' && now - before.createdAt > UNHEARD_LIMIT_MS;
  if (verdict.kind !== 'refused' && !overdue) return { ...asked, askAgainAt: now + RETRY_MS };
  // Stores forget old receipts, so a refusal takes back nothing that was paid for.
  if (before.status !== 'pending') return { ...asked, askAgainAt: null };
  const reason = verdict.kind === 'refused' ? verdict.reason : NOT_CONFIRMED;
  return { ...asked, status: 'failed', reason, askAgainAt: null };
}
