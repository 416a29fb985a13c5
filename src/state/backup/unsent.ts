import type { ItemName } from '@core/api/backup';
import type { Feature } from '@core/model/feature';
import type { Layer } from '@core/model/layer';

import type { Stores } from './link';
import { ownedBy } from './ownership';

/** An account's work that its backup lacks. Each record's `syncState` is its place in the queue. */
export async function unsentOf(stores: Stores, userId: string) {
  const { layers, symbolSets, tracks } = await ownedBy(stores, userId);
  const unsent = (item: Pick<Layer, 'syncState'>) => item.syncState === 'local';
  let features: Feature[] = [];
  for (const { id } of layers) {
    if (stores.layers.getState().tallies[id]?.unsynced)
      features = features.concat((await stores.features.load(id)).filter(unsent));
  }
  return {
    symbolSets: symbolSets.filter(unsent),
    layers: layers.filter(unsent),
    features,
    tracks: tracks.filter(unsent),
  };
}

export async function isOnPhone(stores: Stores, { kind, id }: ItemName): Promise<boolean> {
  if (kind === 'feature') return (await stores.features.find(id)) !== undefined;
  // A layer that was rebuilt from its features has no time, and is not the real one.
  if (kind === 'layer') return Boolean(stores.layers.getState().layers[id]?.updatedAt);
  const held = kind === 'track' ? await stores.tracks.list() : stores.symbolSets.getState().sets;
  return held.some((each) => each.id === id);
}
