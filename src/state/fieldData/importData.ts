import { mergeLayer } from '@core/features/mergeLayer';
import type { Feature, NewFeature } from '@core/model/feature';
import type { Layer, NewLayer } from '@core/model/layer';
import type { NewPhoto, Photo } from '@core/model/photo';
import { isNewer } from '@core/model/stamps';
import { symbolPath, type SymbolSet, symbolSetSchema } from '@core/model/symbolSet';
import type { PhotoFiles } from '@data/field/photoFiles';
import type { Documents, Watched } from '@data/field/vault';
import type { Base } from '@state/base';

import { checked } from './changes';
import { photosOnlyIn } from '@core/features/changes';
import type { Layers } from './layers';
import type { Ledger } from './ledger';
import { receiptDocument } from './receipts';
import type { SymbolShelf } from './symbolShelf';

/** Ids and times that are given are kept; the rest are filled in. */
export interface ImportBatch {
  addLayer(layer: NewLayer): Layer;
  addFeatures(layerId: string, features: readonly NewFeature[]): void;
  /** Moves the file in, and gives the photo to put in its feature. */
  addPhoto(path: string, photo: NewPhoto): Promise<Photo>;
  addSymbolSet(set: SymbolSet, pathOf: (symbolId: string) => string): Promise<void>;
  addReceipt(id: string): void;
}

export interface ImportResult {
  layers: Layer[];
  /** Features that are new, that replaced an older copy, and that were here already. */
  added: number;
  replaced: number;
  kept: number;
}

/**
 * Brings in everything that `feed` adds, or nothing if it throws, the signal aborts or the app is
 * killed. What is here already under the same id is replaced only by a newer copy.
 */
export function createImportData(
  { platform: { device, files } }: Base,
  ledger: Ledger,
  layerStore: Layers,
  photoFiles: PhotoFiles,
  symbolShelf: SymbolShelf,
) {
  return async (
    feed: (batch: ImportBatch) => unknown,
    watched: Watched = {},
  ): Promise<ImportResult> => {
    const layers: Layer[] = [];
    const features: Feature[] = [];
    const sets: SymbolSet[] = [];
    const receipts: Documents = new Map();
    /** Files that were moved in and that no stored record names yet. */
    const loosePhotos = new Map<string, Photo>();
    const looseSymbols = new Set<string>();
    const now = Date.now();
    let hasOwnIds = false;

    const batch: ImportBatch = {
      addReceipt: (id) => void receipts.set(receiptDocument(id), true),
      addLayer(wanted) {
        // A newer copy must not hand an account's layer, with all that is in it, to another.
        const ownerId = layerStore.getState().layers[wanted.id ?? '']?.ownerId ?? wanted.ownerId;
        const layer = layerStore.complete({ ...wanted, ownerId }, layers.length);
        layers.push(layer);
        return layer;
      },
      addFeatures(layerId, more) {
        for (const feature of more) {
          const { id, createdAt = now, updatedAt = createdAt } = feature;
          hasOwnIds ||= id !== undefined;
          features.push(
            checked({ ...feature, id: id ?? device.newId(), layerId, createdAt, updatedAt }),
          );
        }
      },
      async addPhoto(path, wanted) {
        const { photo, isNew } = await photoFiles.place(path, wanted);
        if (isNew) loosePhotos.set(photo.id, photo);
        return photo;
      },
      async addSymbolSet(wanted, pathOf) {
        const set = symbolSetSchema.parse(wanted);
        if (!isNewer(set, symbolShelf.find(set.id))) return;
        for (const { id } of set.symbols) {
          if ((await files.size(symbolPath(id))) !== null) continue;
          await files.move(pathOf(id), symbolPath(id));
          looseSymbols.add(id);
        }
        sets.push(set);
      },
    };

    async function commit(): Promise<ImportResult> {
      const held = layerStore.getState().layers;
      const taken = features.filter((feature) => isNewer(feature, ledger.get(feature.id)));
      const takenIds = new Set(hasOwnIds ? taken.map(({ id }) => id) : []);
      const merged = layers.map((layer) => {
        const staying = ledger.list(layer.id).filter(({ id }) => !takenIds.has(id));
        return mergeLayer(layer, held[layer.id], held[layer.id] ? staying.concat(taken) : []);
      });
      const edits = await ledger.write(
        {
          layers: merged.filter((layer) => layer !== held[layer.id]),
          features: taken,
          documents: new Map([...symbolShelf.documentsOf(sets), ...receipts]),
        },
        watched,
      );
      looseSymbols.clear();
      // A photo whose file had gone missing is mended even where its feature was kept.
      for (const { id } of features)
        ledger.get(id)?.photos.forEach((photo) => loosePhotos.delete(photo.id));
      await symbolShelf.stored(sets);
      const replaced = edits.filter(({ before }) => before);
      await photoFiles.remove(replaced.flatMap(({ before, after }) => photosOnlyIn(before, after)));
      return {
        layers: merged,
        added: edits.length - replaced.length,
        replaced: replaced.length,
        kept: features.length - taken.length,
      };
    }

    try {
      await ledger.inTurn(ledger.vault.establish);
      await feed(batch);
      if (hasOwnIds) await ledger.loadAll();
      for (const { id } of layers) await ledger.load(id);
      return await ledger.inTurn(commit);
    } finally {
      await photoFiles.remove([...loosePhotos.values()]);
      await symbolShelf.removeFiles([...looseSymbols]);
    }
  };
}
