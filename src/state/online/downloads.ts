import pLimit from 'p-limit';

import { subscriptionOf } from '@core/account/products';
import { getCatalogueItem } from '@core/api/catalogue';
import { messageOf, UserError } from '@core/errors';
import type { CatalogueItem } from '@core/model/catalogueItem';
import type { MapDoc } from '@core/model/mapDoc';
import { originalPath } from '@data/maps/mapShelf';
import { fetchMap } from '@data/online/fetchMap';
import { requireRoomFor } from '@data/storage/freeSpace';
import type { Account } from '@state/account';
import type { Base } from '@state/base';
import type { Maps } from '@state/maps';
import type { Work } from '@state/maps/library';

export const mapOfItem = (maps: Record<string, MapDoc>, itemId: string) =>
  Object.values(maps).find(({ catalogueItemId }) => catalogueItemId === itemId);

export function createDownloads(stores: Base & Account & Maps) {
  const { platform, api, purchases, library, tiling, notices } = stores;
  const { files, device } = platform;
  const adding = pLimit(1);

  async function fetchOriginal(id: string, { signal, report }: Work): Promise<void> {
    const { catalogueItemId: itemId, localPath: path, sizeBytes } = library.get(id);
    if (!itemId || !path) throw new UserError('This map is not from the catalogue.');
    // A whole file whose tiling was cut short needs no connection.
    if ((await files.size(path)) === sizeBytes) return;
    await library.update(id, { state: 'downloading', error: null });
    await fetchMap(api, platform, {
      itemId,
      path,
      signal,
      onSize: (size) => library.update(id, { sizeBytes: size }),
      onProgress: (fraction) => report({ fraction }),
    }).finally(device.keepAwake());
  }

  /** Goes on from wherever the download stopped, and leaves the map `ready` or `failed`. */
  async function finish(id: string): Promise<void> {
    const fetched = await library.work(id, async (work) => {
      try {
        await fetchOriginal(id, work);
        return !work.signal.aborted;
      } catch (error) {
        await library.markFailed(id, work.signal.aborted ? 'Cancelled.' : messageOf(error));
        return false;
      }
    });
    if (fetched) await tiling.prepare(id);
  }

  /** The id of the map to download, or null if it is here or on its way. */
  async function shelve({ id: catalogueItemId, title, fileType, sizeBytes }: CatalogueItem) {
    const held = mapOfItem(library.getState().maps, catalogueItemId);
    if (held) return held.state === 'failed' ? held.id : null;
    await requireRoomFor(files, sizeBytes);
    const id = device.newId();
    await library.add({
      id,
      source: 'catalogue',
      catalogueItemId,
      name: title,
      fileType,
      localPath: originalPath(id),
      sizeBytes,
      state: 'downloading',
    });
    return id;
  }

  async function start(item: CatalogueItem): Promise<void> {
    const id = await adding(() => shelve(item));
    if (id) await finish(id);
  }

  purchases.onPaid((id) => {
    if (!subscriptionOf(id))
      void notices.attempt(async () => start(await api.call(getCatalogueItem, { id })));
  });

  return { start, retry: finish };
}
