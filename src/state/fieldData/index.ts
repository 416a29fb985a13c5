import { PHOTOS_FOLDER } from '@core/model/photo';
import { createPhotoFiles } from '@data/field/photoFiles';
import { openVault } from '@data/field/vault';
import type { Account } from '@state/account';
import type { Base } from '@state/base';
import type { Maps } from '@state/maps';
import type { Position } from '@state/position';

import { openDrafts } from './drafts';
import { createFeatures } from './features';
import { createFieldSync } from './fieldSync';
import { createImportData } from './importData';
import { createLayers } from './layers';
import { openLedger } from './ledger';
import { createPhotos } from './photos';
import { createReceipts } from './receipts';
import { createReceive } from './receive';
import { createSelection } from './selection';
import { createSymbolSets } from './symbolSets';
import { openSymbolShelf } from './symbolShelf';

export type FieldData = Awaited<ReturnType<typeof openFieldData>>;

export async function openFieldData(stores: Base & Account & Position & Maps) {
  const { files, device } = stores.platform;
  const hasPhotos = async () => (await files.list(PHOTOS_FOLDER)).length > 0;
  const ledger = await openLedger(await openVault(stores.records, hasPhotos));
  const photoFiles = createPhotoFiles(files, device.newId);
  const symbolShelf = await openSymbolShelf(ledger, files);
  const layers = createLayers(stores, ledger, photoFiles);
  const features = createFeatures(stores, ledger, layers, photoFiles);
  const photos = createPhotos(stores, photoFiles);
  const drafts = await openDrafts({ ...stores, layers, features, photos }, ledger, photoFiles);

  /** Frees the files of deleted photos, and of those that a kill left with no record. */
  async function tidy(): Promise<void> {
    const drafted = drafts.getState().draft?.addedPhotos ?? [];
    const tallies = Object.values(layers.getState().tallies);
    await ledger.inTurn(photoFiles.emptyBin);
    await photoFiles.sweep(
      tallies.reduce((sum, tally) => sum + tally.photos, drafted.length),
      async () => {
        const saved = (await ledger.loadAll()).flat().flatMap((feature) => feature.photos);
        return (await ledger.vault.isWhole()) ? [...saved, ...drafted] : null;
      },
    );
  }
  // Whatever fails here is tried again the next time.
  device.watchForeground((inFront) => inFront || tidy().catch(() => {}));

  return {
    layers,
    features,
    photos,
    drafts,
    selection: createSelection(stores, layers, features),
    symbolSets: createSymbolSets(stores, ledger, symbolShelf),
    importData: createImportData(stores, ledger, layers, photoFiles, symbolShelf),
    receipts: createReceipts(ledger),
    fieldSync: {
      ...createFieldSync(ledger, symbolShelf),
      receive: createReceive(
        stores,
        ledger,
        photoFiles,
        symbolShelf,
        () => drafts.getState().draft,
      ),
    },
  };
}
