import { PHOTOS_FOLDER } from '@core/model/photo';
import { createPhotoFiles } from '@data/field/photoFiles';
import { openVault } from '@data/field/vault';
import type { Account } from '@state/account';
import type { Base } from '@state/base';
import type { Maps } from '@state/maps';

import { createFeatures } from './features';
import { createFieldSync } from './fieldSync';
import { createImportData } from './importData';
import { createLayers } from './layers';
import { openLedger } from './ledger';
import { openSymbolShelf } from './symbolShelf';

export type FieldData = Awaited<ReturnType<typeof openFieldData>>;

export async function openFieldData(stores: Base & Account & Maps) {
  const { files, device } = stores.platform;
  const hasPhotos = async () => (await files.list(PHOTOS_FOLDER)).length > 0;
  const ledger = await openLedger(await openVault(stores.records, hasPhotos));
  const photoFiles = createPhotoFiles(files, device.newId);
  const symbolShelf = await openSymbolShelf(ledger, files);
  const layers = createLayers(stores, ledger, photoFiles);
  const features = createFeatures(stores, ledger, layers, photoFiles);
  return {
    layers,
    features,
    symbolSets: symbolShelf.store,
    importData: createImportData(stores, ledger, layers, photoFiles, symbolShelf),
    fieldSync: createFieldSync(ledger, symbolShelf),
  };
}
