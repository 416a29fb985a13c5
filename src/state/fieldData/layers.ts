import { FIRST_LAYER_NAMES, nextName } from '@core/features/naming';
import { isShape, symbolForLayer, symbolOf } from '@core/features/symbols';
import { type GeometryType, type Layer, layerSchema, type NewLayer } from '@core/model/layer';
import { isAnothers, touched } from '@core/model/stamps';
import { sortBy } from '@core/sortBy';
import { requireName } from '@core/text/names';
import type { PhotoFiles } from '@data/field/photoFiles';
import type { Account } from '@state/account';
import type { Base } from '@state/base';

import type { Ledger } from './ledger';

export type Layers = ReturnType<typeof createLayers>;

type Look = Pick<NewLayer, 'symbol' | 'visible' | 'labelled' | 'labelKey'>;

export function createLayers(
  { platform, ownerId, entitlement }: Base & Account,
  ledger: Ledger,
  photoFiles: PhotoFiles,
) {
  const store = ledger.layerStore;

  /** A whole layer, not yet stored. `pending` counts others that will be stored with it. */
  function complete(layer: NewLayer, pending = 0): Layer {
    const usual = symbolForLayer(Object.keys(store.getState().layers).length + pending);
    const createdAt = layer.createdAt ?? Date.now();
    return layerSchema.parse({
      ...layer,
      id: layer.id ?? platform.device.newId(),
      ownerId: layer.ownerId ?? ownerId(),
      symbol: { ...symbolOf(layer, { symbol: usual }), size: layer.symbol?.size ?? usual.size },
      createdAt,
      updatedAt: layer.updatedAt ?? createdAt,
    });
  }

  const update = (id: string, change: Look & { name?: string }) =>
    ledger.inTurn(async () => {
      const layer = ledger.layer(id);
      const symbol = { ...layer.symbol, ...change.symbol };
      if (symbol.shape !== layer.symbol.shape && !isShape(symbol.shape))
        entitlement.require('customSymbols');
      await ledger.write({ layers: [touched({ ...layer, ...change, symbol })] });
    });

  return {
    ...store,
    complete,
    get: ledger.layer,
    rename: async (id: string, name: string) => update(id, { name: requireName(name) }),
    restyle: (id: string, look: Look) => update(id, look),
    reveal: async (id: string) => ledger.layer(id).visible || update(id, { visible: true }),

    /** The layer of a type that the user last made or added to. An import's is never presumed. */
    fitting(type: GeometryType): Layer | undefined {
      const { layers, tallies } = store.getState();
      const usedAt = ({ id }: Layer) => tallies[id]?.usedAt ?? 0;
      const fits = (layer: Layer) =>
        layer.geometryType === type &&
        !isAnothers(layer, ownerId()) &&
        (usedAt(layer) > 0 || layer.name === FIRST_LAYER_NAMES[type]);
      return sortBy(Object.values(layers).filter(fits), usedAt).at(-1);
    },

    nextName: ({ id, name }: Pick<Layer, 'id' | 'name'>) =>
      nextName(name, store.getState().tallies[id]),

    create: (wanted: NewLayer) =>
      ledger.inTurn(async () => {
        const layer = complete({ ...wanted, name: requireName(wanted.name) });
        await ledger.write({ layers: [layer], used: { layerId: layer.id } });
        return layer;
      }),

    /** With its features and their photos. */
    async remove(id: string): Promise<void> {
      await ledger.load(id);
      await ledger.inTurn(async () => {
        const features = ledger.list(id);
        await ledger.write({
          removedLayers: [id],
          removedFeatures: features.map((each) => each.id),
        });
        await photoFiles.remove(features.flatMap(({ photos }) => photos));
      });
    },
  };
}
