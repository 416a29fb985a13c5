import type { androidpublisher_v3 as Play } from '@googleapis/androidpublisher';

import { subscriptionOf } from '@core/account/products';

import type { Order, Store } from './store';

export interface Refund {
  providerRef: string;
  chargeId: string;
}

export interface PlayStore extends Store {
  refundsSince(time: number): AsyncIterable<Refund>;
}

const PRODUCT_STATES: Order['state'][] = ['active', 'cancelled', 'pending'];
const SUBSCRIPTION_STATES: Record<string, Order['state']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  // It will not renew, and runs until its expiry.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_ON_HOLD: 'suspended',
  SUBSCRIPTION_STATE_PAUSED: 'suspended',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'cancelled',
};
const TEST_PURCHASE = 0;
/** A 401 or 403 is a fault in our own permissions, and no verdict on the receipt. */
const REFUSALS = [400, 404, 410];

/** The Play Developer API, through Google's own client. */
export function createPlayStore({ purchases }: Play.Androidpublisher, packageName: string) {
  async function findProduct(productId: string, token: string): Promise<Order> {
    const { data } = await purchases.products.get({ packageName, productId, token });
    return {
      state: PRODUCT_STATES[data.purchaseState ?? -1] ?? 'pending',
      providerRef: token,
      chargeId: data.orderId ?? null,
      itemId: data.productId ?? productId,
      buyerId: data.obfuscatedExternalAccountId ?? null,
      sandbox: data.purchaseType === TEST_PURCHASE,
      expiresAt: null,
      ...(!data.acknowledgementState && {
        acknowledge: () => purchases.products.acknowledge({ packageName, productId, token }),
      }),
    };
  }

  async function findSubscription(token: string): Promise<Order> {
    const { data } = await purchases.subscriptionsv2.get({ packageName, token });
    const { productId: itemId, expiryTime, latestSuccessfulOrderId } = data.lineItems?.[0] ?? {};
    if (!itemId) throw new Error('Google named no product');
    return {
      state: SUBSCRIPTION_STATES[data.subscriptionState ?? ''] ?? 'pending',
      providerRef: token,
      chargeId: latestSuccessfulOrderId ?? null,
      itemId,
      buyerId: data.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
      sandbox: Boolean(data.testPurchase),
      expiresAt: expiryTime ? Date.parse(expiryTime) : 0,
      replacesRef: data.linkedPurchaseToken,
      ...(data.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' && {
        acknowledge: () =>
          purchases.subscriptions.acknowledge({ packageName, subscriptionId: itemId, token }),
      }),
    };
  }

  return {
    lookUp: ({ itemId, token }) =>
      (subscriptionOf(itemId) ? findSubscription(token) : findProduct(itemId, token)).catch(
        (error: { status: number }) =>
          REFUSALS.includes(error.status) ? ('refused' as const) : Promise.reject(error),
      ),

    async *refundsSince(time) {
      let token: string | undefined;
      do {
        const query = { packageName, startTime: String(time), type: 1, token };
        const { data } = await purchases.voidedpurchases.list(query);
        for (const { purchaseToken, orderId } of data.voidedPurchases ?? []) {
          if (purchaseToken && orderId) yield { providerRef: purchaseToken, chargeId: orderId };
        }
        token = data.tokenPagination?.nextPageToken ?? undefined;
      } while (token);
    },
  } satisfies PlayStore;
}
