import { randomUUID } from 'node:crypto';

import { APIError, Status } from '@apple/app-store-server-library';
import { Router } from 'express';
import { jwtVerify } from 'jose';

import { appStoreNotification } from '../../../functions/src/purchases/routes';
import { visitor } from '../clients';
import { createAppleKeys } from './appleKeys';
import type { Sale } from './till';

const APPLE_ID = 1234567890;
const GRACE_MS = 16 * 86_400_000;
const STATUSES: Partial<Record<Sale['state'], Status>> = {
  paid: Status.ACTIVE,
  expired: Status.EXPIRED,
  onHold: Status.BILLING_RETRY,
  inGrace: Status.BILLING_GRACE_PERIOD,
  refunded: Status.REVOKED,
};

const environmentOf = ({ sandbox }: Sale) => (sandbox ? 'Sandbox' : 'Production');

/** Each renewal is a transaction with an id of its own. */
const latestIdOf = ({ token, renewals }: Sale) => token + (renewals || '');

const transactionOf = (sale: Sale) => ({
  transactionId: latestIdOf(sale),
  originalTransactionId: sale.token,
  bundleId: sale.appId,
  productId: sale.itemId,
  appAccountToken: sale.buyerId,
  environment: environmentOf(sale),
  expiresDate: sale.expiresAt ?? undefined,
  revocationDate: sale.state === 'refunded' ? Date.now() : undefined,
  price: 12_990,
  currency: 'EUR',
});

/** Speaks the App Store Server API, under /Production and /Sandbox. */
export async function standInAppStore(sales: Sale[]) {
  const { rootCertificate, apiKeys, sign } = await createAppleKeys();
  const api = Router();

  api.get('/settings', (_, response) => {
    const key = apiKeys.privateKey.export({ type: 'pkcs8', format: 'pem' });
    response.json({ rootCertificate, key, appleId: APPLE_ID });
  });

  api.get('/:environment/inApps/v1/:subject/:id', async (request, response) => {
    const { environment, subject, id } = request.params;
    const bearer = request.get('Authorization')?.replace('Bearer ', '') ?? '';
    const audience = 'appstoreconnect-v1';
    if (!(await jwtVerify(bearer, apiKeys.publicKey, { audience }).catch(() => null))) {
      return response.sendStatus(401);
    }
    if (!/^\d+$/.test(id)) {
      return response.status(400).json({ errorCode: APIError.INVALID_TRANSACTION_ID });
    }
    const sale = sales.find(
      (each) => each.store === 'apple' && [each.token, latestIdOf(each)].includes(id),
    );
    if (sale?.outage && environment === 'Production') return response.sendStatus(sale.outage);
    if (!sale || !STATUSES[sale.state] || environmentOf(sale) !== environment) {
      return response.status(404).json({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND });
    }
    const signedTransactionInfo = await sign(transactionOf(sale));
    if (subject === 'transactions') return response.json({ signedTransactionInfo });
    const latest = {
      originalTransactionId: sale.token,
      status: STATUSES[sale.state],
      signedTransactionInfo,
      signedRenewalInfo: await sign({
        environment,
        gracePeriodExpiresDate: Number(sale.expiresAt) + GRACE_MS,
      }),
    };
    return response.json({ data: [{ lastTransactions: [latest] }] });
  });

  async function announce(sale: Sale): Promise<void> {
    const signedPayload = await sign({
      notificationType: sale.state === 'refunded' ? 'REFUND' : 'DID_CHANGE_RENEWAL_STATUS',
      notificationUUID: randomUUID(),
      data: {
        appAppleId: APPLE_ID,
        bundleId: sale.appId,
        environment: environmentOf(sale),
        signedTransactionInfo: await sign(transactionOf(sale)),
      },
    });
    await visitor().call(appStoreNotification, { signedPayload });
  }

  return { api, announce };
}
