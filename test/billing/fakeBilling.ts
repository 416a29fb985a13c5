import type { Receipt } from '@core/api/purchases';
import { UserError } from '@core/errors';
import type { Billing } from '@platform/billing';

import { till } from '../../dev/backEnd/stores/till';

/** What becomes of the test card; null if the shopper backs out. */
export type CardOutcome = 'paid' | 'declined' | 'held' | null;

interface Options {
  store: Receipt['store'];
  /** The store account on this phone. */
  shopper: string;
  decide(itemId: string): Promise<CardOutcome>;
}

const receiptOf = ({ store, itemId, token }: Receipt): Receipt => ({ store, itemId, token });

/** Sells at the stand-in stores, whose receipts the server then checks as it would real ones. */
export const fakeBilling = ({ store, shopper, decide }: Options): Billing => ({
  async buy(itemId, buyerId) {
    const state = await decide(itemId);
    if (!state) return 'cancelled';
    const sale = await till.sell({ store, shopper, itemId, buyerId, state });
    if (store === 'google' || state === 'paid') return receiptOf(sale);
    // Apple makes no transaction until the money is taken.
    if (state === 'held') return 'deferred';
    throw new UserError('The test card was declined.');
  },
  restore: async () =>
    (await till.list())
      .filter((sale) => sale.shopper === shopper && sale.state === 'paid')
      .map(receiptOf),
});
