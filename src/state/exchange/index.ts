import { createDataExport } from './dataExport';
import { createDataImport } from './dataImport';
import type { Sources } from './sources';
import { createTransfers } from './transfers';

export type Exchange = ReturnType<typeof openExchange>;

export function openExchange(stores: Sources) {
  const transfers = createTransfers(stores.platform.device);
  return {
    transfers,
    dataImport: createDataImport(stores, transfers),
    dataExport: createDataExport(stores, transfers),
  };
}
