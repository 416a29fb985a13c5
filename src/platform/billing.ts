import type { Receipt } from '@core/api/purchases';

/** The app store's payment sheet. What it returns proves nothing until the server has checked it. */
export interface Billing {
  /**
   * `buyerId` goes to the store as Apple's `appAccountToken` or Google's obfuscated account id.
   * `deferred` is a payment that waits for someone's approval and has no receipt yet.
   */
  buy(itemId: string, buyerId: string): Promise<Receipt | 'deferred' | 'cancelled'>;
  /** The receipts that this phone's store account holds. It shows no prompt. */
  restore(): Promise<Receipt[]>;
}
