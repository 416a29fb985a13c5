import { createApi } from '@data/api/client';
import type { Base } from '@state/base';

import { createEntitlement } from './entitlement';
import { openPurchases } from './purchases';
import { openSession } from './session';

export type Account = Awaited<ReturnType<typeof openAccount>>;

export async function openAccount(base: Base) {
  const api = createApi(base.platform.backEnd, () => base.connection.getState().online);
  const session = await openSession(base, api);
  return {
    api,
    session,
    entitlement: createEntitlement(base, session),
    purchases: await openPurchases(base, api, session),
    /** Whose new records are: null while signed out. */
    ownerId: (): string | null => session.getState().user?.id ?? null,
  };
}
