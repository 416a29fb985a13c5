import { deleteAccount } from '@core/api/account';

import { orderErasing } from './account/erasePhone';
import type { Stores } from './backup/link';
import { disown } from './backup/ownership';

/** A large backup takes the server a while. */
const TIMEOUT_MS = 300_000;

export const createAccountDeletion = (stores: Stores) => ({
  async deleteAccount(userId: string, { erasePhone }: { erasePhone: boolean }): Promise<void> {
    await stores.api.call(deleteAccount, {}, { userId, timeoutMs: TIMEOUT_MS });
    await stores.session.signOut();
    await (erasePhone ? orderErasing(stores.platform) : disown(stores, userId));
  },
});
