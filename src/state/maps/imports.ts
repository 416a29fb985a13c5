import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { NO_LOCATION } from '@core/engine/job';
import { messageOf, UserError } from '@core/errors';
import { type MapFormat, SNIFF_BYTES, sniffMapFormat } from '@core/files/sniff';
import { PlanError, requireImportSlot } from '@core/plans';
import { nameFromFile } from '@core/text/names';
import { originalPath } from '@data/maps/mapShelf';
import { requireRoomFor } from '@data/storage/freeSpace';
import type { OutsideFile } from '@platform/device';
import { SCRATCH } from '@platform/files';
import type { Account } from '@state/account';
import type { Base } from '@state/base';
import type { Exchange } from '@state/exchange';

import type { Maps } from '.';
import { FileRefused } from './tiling';

/** A file that did not come in, and why. */
export interface Problem {
  fileName: string;
  message: string;
  needsPlan: boolean;
}

interface State {
  /** Files that are still being copied onto the phone. */
  copying: OutsideFile[];
  problems: Problem[];
  /** A map that was imported alone, to be opened as soon as it has something to show. */
  awaited: string | null;
}

/** Takes in whatever the user picks or another app hands over. */
export function createImports(stores: Base & Account & Maps & Exchange) {
  const { platform, engine, entitlement, library, tiling, dataImport } = stores;
  const { files, device } = platform;
  const store = createStore<State>(() => ({ copying: [], problems: [], awaited: null }));
  // One at a time, so that each file sees the space and the quota that the last one left.
  const inTurn = pLimit(1);

  function report(fileName: string, error: unknown): void {
    const problem = { fileName, message: messageOf(error), needsPlan: error instanceof PlanError };
    store.setState(({ problems }) => ({ problems: [...problems, problem] }));
  }

  async function copyIn(file: OutsideFile, path: string): Promise<number> {
    try {
      if (file.sizeBytes !== null) await requireRoomFor(files, file.sizeBytes);
      await files.copyIn(file.uri, path);
      const sizeBytes = await files.size(path);
      if (!sizeBytes) throw new UserError('This file is empty. Download or copy it again.');
      // The copy has taken the first half of the room.
      if (file.sizeBytes === null) await requireRoomFor(files, sizeBytes / 2);
      return sizeBytes;
    } finally {
      store.setState(({ copying }) => ({ copying: copying.filter((each) => each !== file) }));
    }
  }

  async function shelve(
    fileName: string,
    path: string,
    format: MapFormat,
    sizeBytes: number,
  ): Promise<string> {
    if (format === 'jpeg' || format === 'png')
      throw new FileRefused({ outcome: 'no-location', message: NO_LOCATION });
    const held = Object.values(library.getState().maps).filter((map) => map.countsTowardQuota);
    requireImportSlot(entitlement.getState().plan, held.length);
    const id = device.newId();
    const localPath = originalPath(id);
    await files.move(path, localPath);
    try {
      await library.add({
        id,
        source: 'import',
        name: nameFromFile(fileName),
        fileType: format === 'pdf' ? 'geopdf' : 'geotiff',
        localPath,
        sizeBytes,
        state: 'queued',
        countsTowardQuota: true,
      });
    } catch (error) {
      await files.remove(localPath);
      throw error;
    }
    return id;
  }

  /** A refused file leaves nothing behind. Any other failure stays in the library for a retry. */
  async function prepare(id: string): Promise<void> {
    try {
      await tiling.prepare(id);
    } catch (error) {
      if (error instanceof FileRefused) await library.remove(id);
      throw error;
    }
  }

  async function importFile(file: OutsideFile, alone: boolean): Promise<void> {
    const path = `${SCRATCH}/import/${device.newId()}`;
    try {
      const mapId = await inTurn(async () => {
        const sizeBytes = await copyIn(file, path);
        const format = sniffMapFormat(await files.read(path, 0, SNIFF_BYTES));
        return format && shelve(file.name, path, format, sizeBytes);
      });
      if (mapId === null) return await dataImport.importFile({ path, name: file.name });
      if (alone) store.setState({ awaited: mapId });
      await prepare(mapId);
    } finally {
      await files.remove(path);
    }
  }

  async function importFiles(picked: OutsideFile[]): Promise<void> {
    if (picked.length) engine.warmUp();
    store.setState(({ copying }) => ({ copying: [...copying, ...picked] }));
    await Promise.all(
      picked.map((file) =>
        importFile(file, picked.length === 1).catch((error: unknown) => report(file.name, error)),
      ),
    );
  }

  const imports = {
    ...store,
    importFiles,
    pick: async () => importFiles(await device.pickFiles()),
    async retry(id: string): Promise<void> {
      const { name } = library.get(id);
      await prepare(id).catch((error: unknown) => report(name, error));
    },
    clearProblems: () => store.setState({ problems: [] }),
    stopAwaiting: () => store.setState({ awaited: null }),
  };
  return { imports };
}
