import { Router } from 'express';

import { followPlayNotification } from '../../../functions/src/purchases/upkeep';
import { devServer } from '../server';
import { PLAY_ACCESS_TOKEN } from './connect';
import type { Sale } from './till';

const BASE = '/androidpublisher/v3/applications/:appId/purchases';
const PRODUCT_STATES: Partial<Record<Sale['state'], number>> = { paid: 0, held: 2 };
const SUBSCRIPTION_STATES: Record<Sale['state'], string> = {
  paid: 'ACTIVE',
  held: 'PENDING',
  declined: 'PENDING_PURCHASE_CANCELED',
  refunded: 'EXPIRED',
  expired: 'EXPIRED',
  inGrace: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
};

const orderIdOf = ({ token, renewals }: Sale) => `GPA.${token}..${renewals}`;
const voided = (sale: Sale) => ({ purchaseToken: sale.token, orderId: orderIdOf(sale) });

const productOf = (sale: Sale) => ({
  purchaseState: PRODUCT_STATES[sale.state] ?? 1,
  acknowledgementState: Number(sale.acknowledged),
  orderId: orderIdOf(sale),
  obfuscatedExternalAccountId: sale.buyerId,
  purchaseType: sale.sandbox ? 0 : undefined,
});

const subscriptionOf = (sale: Sale) => ({
  subscriptionState: `SUBSCRIPTION_STATE_${SUBSCRIPTION_STATES[sale.state]}`,
  acknowledgementState: `ACKNOWLEDGEMENT_STATE_${sale.acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
  externalAccountIdentifiers: { obfuscatedExternalAccountId: sale.buyerId },
  linkedPurchaseToken: sale.replaces,
  testPurchase: sale.sandbox ? {} : undefined,
  lineItems: [
    {
      productId: sale.itemId,
      expiryTime: new Date(Number(sale.expiresAt)),
      latestSuccessfulOrderId: orderIdOf(sale),
    },
  ],
});

/** Speaks the Play Developer API. */
export function standInPlayStore(sales: Sale[]) {
  const api = Router();
  api.use((request, response, next) =>
    request.get('Authorization') === `Bearer ${PLAY_ACCESS_TOKEN}`
      ? next()
      : response.sendStatus(401),
  );

  // One to a page, so that paging is always at work.
  api.get(`${BASE}/voidedpurchases`, ({ query }, response) => {
    const refunds = sales.filter(({ store, state }) => store === 'google' && state === 'refunded');
    const next = Number(query.token ?? 0) + 1;
    response.json({
      voidedPurchases: refunds.slice(next - 1, next).map(voided),
      tokenPagination: next < refunds.length ? { nextPageToken: String(next) } : undefined,
    });
  });

  api.all(`${BASE}/:kind{/:itemId}/tokens/:call`, ({ params, method }, response) => {
    const { appId, kind, itemId, call } = params;
    const [token, verb] = call.split(':');
    const sale = sales.find((each) => each.store === 'google' && each.token === token);
    if (sale?.outage) return response.sendStatus(sale.outage);
    if (sale?.appId !== appId || sale.itemId !== (itemId ?? sale.itemId)) {
      return response.sendStatus(400);
    }
    if ((kind === 'products') !== (sale.expiresAt === null)) return response.sendStatus(400);
    if (method === 'POST' && verb === 'acknowledge') {
      sale.acknowledged = true;
      return response.sendStatus(204);
    }
    return response.json(kind === 'products' ? productOf(sale) : subscriptionOf(sale));
  });

  /** No Pub/Sub emulator runs, so the message goes straight to its handler. */
  async function announce(sale: Sale): Promise<void> {
    const kind = sale.expiresAt === null ? 'oneTimeProduct' : 'subscription';
    await followPlayNotification(
      devServer(),
      sale.state === 'refunded'
        ? { voidedPurchaseNotification: voided(sale) }
        : { [`${kind}Notification`]: { purchaseToken: sale.token } },
    );
  }

  return { api, announce };
}
