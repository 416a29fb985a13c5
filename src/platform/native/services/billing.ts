import { UserError } from '@core/errors';
import type { Billing } from '@platform/billing';

const refuse = () =>
  Promise.reject(
    new UserError('The store is unavailable in this version of Backsight. Nothing was charged.'),
  );

/** The app holds no billing library, so the phone's store cannot be opened. */
export const unavailableBilling: Billing = { buy: refuse, restore: refuse };
