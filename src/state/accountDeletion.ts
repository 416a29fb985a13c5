import { deleteAccount } from '@core/api/account';

import type { Account } from './account';
import { orderErasing } from './account/erasePhone';
import type { Base } from './base';
import type { FieldData } from './fieldData';
import type { Tracking } from './tracking';

type Stores = Base & Account & FieldData & Tracking;

/** A large backup takes the server a while. */
const TIMEOUT_MS = 300_000;

/** Makes an account's work nobody's and not backed up, so that the next account adopts it whole. */
async function disown({ layers, features, symbolSets, tracks, fieldSync }: Stores, userId: string) {
  const syncState = 'local' as const;
  const freed = (items: { id: string; ownerId: string | null }[]) =>
    items
      .filter(({ ownerId }) => ownerId === userId)
      .map(({ id }) => ({ id, ownerId: null, syncState }));

  for (const layer of freed(Object.values(layers.getState().layers))) {
    const unsent = (await features.load(layer.id)).map(({ id, photos }) => ({
      id,
      syncState,
      remoteKeys: Object.fromEntries(photos.map((photo) => [photo.id, null])),
    }));
    await fieldSync.mark({ layers: [layer], features: unsent });
  }
  await fieldSync.mark({ symbolSets: freed(symbolSets.getState().sets) });
  for (const track of freed(await tracks.list())) await tracks.mark(track);
}

export const createAccountDeletion = (stores: Stores) => ({
  async deleteAccount(userId: string, { erasePhone }: { erasePhone: boolean }): Promise<void> {
    await stores.api.call(deleteAccount, {}, { userId, timeoutMs: TIMEOUT_MS });
    await stores.session.signOut();
    await (erasePhone ? orderErasing(stores.platform) : disown(stores, userId));
  },
});
