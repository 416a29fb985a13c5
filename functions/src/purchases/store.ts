import type { Receipt } from '@core/api/purchases';

/** What a store knows of a payment for our app. */
export interface Order {
  /** `suspended` is a subscription that is paused or whose payment is being retried. */
  state: 'pending' | 'active' | 'suspended' | 'expired' | 'cancelled';
  /** The token that stands for it through all its renewals. */
  providerRef: string;
  /** Its latest charge. */
  chargeId: string | null;
  itemId: string;
  buyerId: string | null;
  sandbox: boolean;
  expiresAt: number | null;
  price?: { amountCents: number; currency: string };
  /** The subscription that this one has taken the place of. */
  replacesRef?: string | null;
  /** Set while the store waits to hear that the item was delivered. */
  acknowledge?: () => Promise<unknown>;
}

export interface Store {
  /** `unheard` is a receipt that may yet turn up. Rejects when the store cannot say. */
  lookUp(receipt: Receipt): Promise<Order | 'refused' | 'unheard'>;
}

/** A client's failure for the log, less the request inside it, which holds tokens. */
export const summaryOf = (error: unknown) => {
  const { message, status, httpStatusCode = status, apiError } = Object(error);
  return { cause: message, status: httpStatusCode, apiError };
};
