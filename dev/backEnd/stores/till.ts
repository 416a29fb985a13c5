import type { Receipt } from '@core/api/purchases';

import { originOf } from '../../ports';

// How the fake Billing, the dev panel and tests work the stand-in stores.

export const APP_ID = 'app.backsight';

export interface Sale extends Receipt {
  state: 'paid' | 'held' | 'declined' | 'refunded' | 'expired' | 'inGrace' | 'onHold';
  /** The store account that paid. */
  shopper: string;
  buyerId?: string;
  appId: string;
  sandbox: boolean;
  expiresAt: number | null;
  renewals: number;
  acknowledged: boolean;
  replaces?: string;
  /** The store answers questions about this sale with this HTTP status. */
  outage: number | null;
}

async function ask<Answer>(method: string, path: string, body?: object): Promise<Answer> {
  const reply = await fetch(`${originOf('stores')}/sales${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!reply.ok) throw new Error(await reply.text());
  return reply.json();
}

export const till = {
  list: () => ask<Sale[]>('GET', ''),
  sell: (sale: Pick<Sale, 'store' | 'itemId'> & Partial<Sale>) => ask<Sale>('POST', '', sale),
  /** Changes a sale and tells nobody. */
  change: ({ token }: Receipt, change: Partial<Sale>) => ask<Sale>('POST', `/${token}`, change),
  /** Changes a sale and sends the store's notification to our server. */
  announce: ({ token }: Receipt, change: Partial<Sale>) =>
    ask<Sale>('POST', `/${token}?announce=1`, change),
};
