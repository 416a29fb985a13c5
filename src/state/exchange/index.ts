import { UserError } from '@core/errors';
import type { Base } from '@state/base';

export type Exchange = Awaited<ReturnType<typeof openExchange>>;

export async function openExchange(_stores: Base) {
  return {
    dataImport: {
      /** Reads a scratch file that is not a map. The caller removes it and shows any failure. */
      async importFile(_file: { path: string; name: string }): Promise<void> {
        throw new UserError('This file is not a PDF or a GeoTIFF.');
      },
    },
  };
}
