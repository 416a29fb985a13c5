import {
  APIError,
  APIException,
  type AppStoreServerAPIClient,
  Environment,
  type JWSTransactionDecodedPayload,
  type SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';

import type { Order, Store } from './store';

interface Connection {
  client: AppStoreServerAPIClient;
  verifier: SignedDataVerifier;
}

export interface AppStore extends Store {
  /** The purchase that a notification is about, if any. Rejects one that Apple did not sign. */
  readNotification(signedPayload: string): Promise<string | undefined>;
}

const STATES: Record<number, Order['state']> = {
  [Status.ACTIVE]: 'active',
  [Status.BILLING_GRACE_PERIOD]: 'active',
  [Status.BILLING_RETRY]: 'suspended',
  [Status.REVOKED]: 'cancelled',
};

function orderOf(transaction: JWSTransactionDecodedPayload): Order {
  const { originalTransactionId, productId, price, currency } = transaction;
  if (!originalTransactionId || !productId) throw new Error('Apple named no purchase');
  return {
    state: transaction.revocationDate ? 'cancelled' : 'active',
    providerRef: originalTransactionId,
    chargeId: transaction.transactionId ?? null,
    itemId: productId,
    buyerId: transaction.appAccountToken?.toLowerCase() || null,
    sandbox: transaction.environment !== Environment.PRODUCTION,
    expiresAt: transaction.expiresDate ?? null,
    // Apple counts thousandths.
    ...(price !== undefined &&
      currency && { price: { amountCents: Math.round(price / 10), currency } }),
  };
}

async function findOrder({ client, verifier }: Connection, transactionId: string): Promise<Order> {
  const read = async (signed = '') => orderOf(await verifier.verifyAndDecodeTransaction(signed));
  const order = await read((await client.getTransactionInfo(transactionId)).signedTransactionInfo);
  if (order.expiresAt === null) return order;

  // A transaction is one period of a subscription; its status tells of the latest.
  const { data = [] } = await client.getAllSubscriptionStatuses(transactionId);
  const latest = data
    .flatMap(({ lastTransactions = [] }) => lastTransactions)
    .find(({ originalTransactionId }) => originalTransactionId === order.providerRef);
  if (!latest?.status) throw new Error('Apple gave no status for the subscription');
  const period = await read(latest.signedTransactionInfo);
  const grace =
    latest.status === Status.BILLING_GRACE_PERIOD
      ? await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo ?? '')
      : null;
  return {
    ...period,
    state: STATES[latest.status] ?? 'expired',
    expiresAt: grace?.gracePeriodExpiresDate ?? period.expiresAt,
  };
}

const isUnheard = (error: unknown) =>
  error instanceof APIException && error.apiError === APIError.TRANSACTION_ID_NOT_FOUND;

// Production answers 401 until the app's first release.
const isUnreleased = (error: unknown) =>
  error instanceof APIException && error.httpStatusCode === 401;

const isRefusal = (error: unknown) =>
  (error instanceof APIException && error.apiError === APIError.INVALID_TRANSACTION_ID) ||
  (error instanceof VerificationException &&
    error.status === VerificationStatus.INVALID_APP_IDENTIFIER);

/** The App Store Server API, through Apple's own client and verifier. */
export const createAppStore = (
  connect: (environment: Environment) => Promise<Connection>,
): AppStore => ({
  async lookUp({ token }) {
    const failures: unknown[] = [];
    for (const environment of [Environment.PRODUCTION, Environment.SANDBOX]) {
      try {
        return await findOrder(await connect(environment), token);
      } catch (error) {
        if (isRefusal(error)) return 'refused';
        if (isUnheard(error)) continue;
        if (!isUnreleased(error)) throw error;
        failures.push(error);
      }
    }
    if (failures.length) throw failures[0];
    return 'unheard';
  },

  readNotification: (signedPayload) =>
    Promise.any(
      [Environment.PRODUCTION, Environment.SANDBOX].map(async (environment) => {
        const { verifier } = await connect(environment);
        const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
        if (!data?.signedTransactionInfo) return undefined;
        const transaction = await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo);
        return transaction.originalTransactionId;
      }),
    ),
});
