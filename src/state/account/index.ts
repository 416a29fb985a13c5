import { createApi } from '@data/api/client';
import type { Base } from '@state/base';

import { createEntitlement } from './entitlement';
import { eraseIfOrdered } from './erasePhone';
import { openPurchases } from './purchases';
import { openSession } from './session';
import { openSupport } from './support';

export type Account = Awaited<ReturnType<typeof openAccount>>;

export async function openAccount(base: Base) {
  if (await eraseIfOrdered(base.platform)) {
    base.notices.show('Your account is deleted, and this phone’s data is erased.');
  }
  const api = createApi(base.platform.backEnd, () => base.connection.getState().online);
  const session = await openSession(base, api);
  const ownerId = (): string | null => session.getState().user?.id ?? null;
  return {
    api,
    session,
    entitlement: createEntitlement(base, session),
    purchases: await openPurchases(base, api, session),
    support: await openSupport(base, api, ownerId),
    /** Whose new records are: null while signed out. */
    ownerId,
  };
}
