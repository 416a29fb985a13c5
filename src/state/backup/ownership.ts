import type { Layer } from '@core/model/layer';

import type { Stores } from './link';

export async function ownedBy({ layers, symbolSets, tracks }: Stores, ownerId: string | null) {
  const own = (item: Pick<Layer, 'ownerId'>) => item.ownerId === ownerId;
  return {
    tracks: (await tracks.list()).filter(own),
    layers: Object.values(layers.getState().layers).filter(own),
    symbolSets: symbolSets.getState().sets.filter(own),
  };
}

/** Gives an account whatever was made while nobody was signed in. */
export async function adoptOwnerless(stores: Stores, ownerId: string): Promise<void> {
  const { layers, symbolSets, tracks } = await ownedBy(stores, null);
  const adopted = ({ id }: { id: string }) => ({ id, ownerId });
  await stores.fieldSync.mark({ layers: layers.map(adopted), symbolSets: symbolSets.map(adopted) });
  for (const track of tracks) await stores.tracks.mark(adopted(track));
}

/** Makes an account's work nobody's and not backed up, so that the next account adopts it whole. */
export async function disown(stores: Stores, userId: string): Promise<void> {
  const { layers, symbolSets, tracks } = await ownedBy(stores, userId);
  const syncState = 'local' as const;
  const freed = ({ id }: { id: string }) => ({ id, ownerId: null, syncState });
  for (const layer of layers) {
    const features = (await stores.features.load(layer.id)).map(({ id, photos }) => ({
      id,
      syncState,
      remoteKeys: Object.fromEntries(photos.map((photo) => [photo.id, null])),
    }));
    await stores.fieldSync.mark({ layers: [freed(layer)], features });
  }
  await stores.fieldSync.mark({ symbolSets: symbolSets.map(freed) });
  for (const track of tracks) await stores.tracks.mark(freed(track));
}
