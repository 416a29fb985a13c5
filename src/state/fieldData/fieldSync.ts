import type { Feature } from '@core/model/feature';
import type { Layer } from '@core/model/layer';

import type { Ledger } from './ledger';
import type { SymbolShelf } from './symbolShelf';

interface Mark {
  id: string;
  /** Where given, a record that has changed since then is left as it is. */
  ifUpdatedAt?: number;
  syncState?: Feature['syncState'];
}
type OwnedMark = Mark & Partial<Pick<Layer, 'ownerId'>>;

interface Marks {
  layers?: readonly OwnedMark[];
  symbolSets?: readonly OwnedMark[];
  /** `remoteKeys` is by photo id; null clears one. A feature's owner is its layer's. */
  features?: readonly (Mark & { remoteKeys?: Readonly<Record<string, string | null>> })[];
}

function marked<Item extends { updatedAt: number }>(
  item: Item | undefined,
  { ifUpdatedAt, syncState, ownerId }: OwnedMark,
): Item[] {
  if (!item || (ifUpdatedAt ?? item.updatedAt) !== item.updatedAt) return [];
  return [{ ...item, ...(syncState && { syncState }), ...(ownerId !== undefined && { ownerId }) }];
}

/** What a backup needs: word of every change, and a way to note its progress that is no change. */
export function createFieldSync(ledger: Ledger, symbolShelf: SymbolShelf) {
  return {
    onChange: ledger.feed.listen,

    async mark({ layers = [], symbolSets = [], features = [] }: Marks): Promise<void> {
      if (features.some(({ id }) => !ledger.get(id))) await ledger.loadAll();
      await ledger.inTurn(async () => {
        const held = ledger.layerStore.getState().layers;
        const sets = symbolSets.flatMap((mark) => marked(symbolShelf.find(mark.id), mark));
        await ledger.write({
          quiet: true,
          layers: layers.flatMap((mark) => marked(held[mark.id], mark)),
          documents: symbolShelf.documentsOf(sets),
          features: features.flatMap(({ remoteKeys = {}, ...mark }) =>
            marked(ledger.get(mark.id), mark).map((feature) => ({
              ...feature,
              photos: feature.photos.map((photo) =>
                Object.hasOwn(remoteKeys, photo.id)
                  ? { ...photo, remoteKey: remoteKeys[photo.id] ?? undefined }
                  : photo,
              ),
            })),
          ),
        });
        await symbolShelf.stored(sets);
      });
    },
  };
}
