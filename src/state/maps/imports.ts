import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { NO_LOCATION } from '@core/engine/job';
import { messageOf, UserError } from '@core/errors';
import { SNIFF_BYTES, sniffMapFormat } from '@core/files/sniff';
import type { NewMap } from '@core/model/mapDoc';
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
import { FileRefused } from './questions';

/** A file that did not come in, and why. */
export interface Problem {
  fileName: string;
  message: string;
  needsPlan: boolean;
  /** What was not lost. */
  comfort?: string;
  /** The path of a file with no location data, which the user may place by hand. */
  placeable?: string;
}

interface State {
  /** Files that are still being copied onto the phone. */
  copying: OutsideFile[];
  problems: Problem[];
  /** A map that was imported alone, to be opened as soon as it has something to show. */
  awaited: string | null;
}

const PHOTO_NAME = 'Map from a photo';

/** Takes in whatever the user picks or another app hands over. */
export function createImports(stores: Base & Account & Maps & Exchange) {
  const { platform, engine, entitlement, library, tiling, dataImport, notices } = stores;
  const { files, device } = platform;
  const store = createStore<State>(() => ({ copying: [], problems: [], awaited: null }));
  // One at a time, so that each file sees the space and the quota that the last one left.
  const inTurn = pLimit(1);

  const scratchPath = () => `${SCRATCH}/import/${device.newId()}`;

  function report(fileName: string, error: unknown, more?: Partial<Problem>): void {
    const problem = { fileName, message: messageOf(error), needsPlan: error instanceof PlanError };
    store.setState(({ problems }) => ({ problems: [...problems, { ...problem, ...more }] }));
  }

  async function copyIn(file: OutsideFile, path: string): Promise<void> {
    try {
      if (file.sizeBytes !== null) await requireRoomFor(files, file.sizeBytes);
      await files.copyIn(file.uri, path);
      const sizeBytes = await files.size(path);
      if (!sizeBytes) throw new UserError('This file is empty. Download or copy it again.');
      // The copy has taken the first half of the room.
      if (file.sizeBytes === null) await requireRoomFor(files, sizeBytes / 2);
    } finally {
      store.setState(({ copying }) => ({ copying: copying.filter((each) => each !== file) }));
    }
  }

  const formatOf = async (path: string) => sniffMapFormat(await files.read(path, 0, SNIFF_BYTES));

  /** Moves a file into the library, if the plan has a slot for it. */
  async function shelve(
    fileName: string,
    path: string,
    map: Pick<NewMap, 'fileType' | 'state' | 'draftPlacement'>,
  ) {
    const held = Object.values(library.getState().maps).filter((each) => each.countsTowardQuota);
    requireImportSlot(entitlement.getState().plan, held.length);
    const id = device.newId();
    const localPath = originalPath(id);
    const sizeBytes = (await files.size(path)) ?? 0;
    await files.move(path, localPath);
    try {
      const name = nameFromFile(fileName);
      await library.add({
        ...map,
        id,
        source: 'import',
        name,
        localPath,
        sizeBytes,
        countsTowardQuota: true,
      });
    } catch (error) {
      await files.remove(localPath);
      throw error;
    }
    return id;
  }

  /** Holds the file in scratch space for as long as the offer to place it by hand is shown. */
  async function reportNoLocation(fileName: string, path: string): Promise<void> {
    const placeable = scratchPath();
    await files.move(path, placeable);
    report(fileName, new UserError(NO_LOCATION), { placeable });
  }

  /** A refused file leaves nothing behind. Any other failure stays in the library for a retry. */
  async function prepare(id: string, fileName: string): Promise<void> {
    try {
      await tiling.prepare(id);
    } catch (error) {
      if (!(error instanceof FileRefused)) throw error;
      try {
        if (error.refusal.outcome !== 'no-location') throw error;
        await reportNoLocation(fileName, library.fileOf(id));
      } finally {
        await inTurn(() => library.remove(id));
      }
    }
  }

  async function importFile(file: OutsideFile, alone: boolean): Promise<void> {
    const path = scratchPath();
    try {
      const { format, mapId } = await inTurn(async () => {
        await copyIn(file, path);
        const format = await formatOf(path);
        const fileType = format === 'pdf' ? 'geopdf' : format === 'tiff' ? 'geotiff' : null;
        return {
          format,
          mapId: fileType && (await shelve(file.name, path, { fileType, state: 'queued' })),
        };
      });
      if (!format) return await dataImport.importFile({ path, name: file.name });
      if (!mapId) return await reportNoLocation(file.name, path);
      if (alone) store.setState({ awaited: mapId });
      await prepare(mapId, file.name);
    } finally {
      await files.remove(path);
    }
  }

  async function replaceWith(id: string, file: OutsideFile): Promise<void> {
    const path = scratchPath();
    store.setState(({ copying }) => ({ copying: [...copying, file] }));
    try {
      await inTurn(() => copyIn(file, path));
      if (await tiling.replace(id, path, file.name)) {
        notices.show(`The new edition of ${library.get(id).name} is ready.`);
      }
    } catch (error) {
      report(file.name, error, { comfort: 'The map keeps its old edition.' });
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

  /** Takes a file with no location data into the library, and gives the map to be placed. */
  const adopt = (fileName: string, path: string) =>
    inTurn(async () => {
      const format = await formatOf(path);
      return shelve(fileName, path, {
        state: 'unplaced',
        fileType: format === 'pdf' ? 'pdf' : 'picture',
        draftPlacement: {
          pageIndex: 0,
          photograph: format === 'jpeg' || format === 'png',
          points: [],
        },
      });
    });

  const imports = {
    ...store,
    importFiles,
    pick: async () => importFiles(await device.pickFiles()),
    async retry(id: string): Promise<void> {
      const { name } = library.get(id);
      await prepare(id, name).catch((error: unknown) => report(name, error));
    },
    /** Asks for a file to take the place of a map's own. */
    async pickEdition(id: string): Promise<void> {
      const [file, another] = await device.pickFiles();
      if (another) throw new UserError('Pick one file as the new edition.');
      if (file) await replaceWith(id, file);
    },
    adopt,
    /** The same for a picture from the photo library, which iOS's file picker does not reach. */
    async adoptPhoto(): Promise<string | null> {
      const picked = await platform.gallery.pick(1);
      if (picked === 'denied')
        throw new UserError('Backsight may not see your photos. Allow it in the phone’s settings.');
      if (!picked[0]) return null;
      const { uri } = await platform.pictures.redraw(picked[0].uri, {
        format: 'jpg',
        sizeFor: (size) => size,
      });
      const path = scratchPath();
      try {
        await inTurn(() => copyIn({ uri, name: PHOTO_NAME, sizeBytes: null }, path));
        return await adopt(PHOTO_NAME, path);
      } finally {
        [picked[0].uri, uri].forEach(platform.pictures.release);
        await files.remove(path);
      }
    },
    async clearProblems(): Promise<void> {
      const { problems } = store.getState();
      store.setState({ problems: [] });
      await Promise.allSettled(
        problems.map(({ placeable }) => placeable && files.remove(placeable)),
      );
    },
    stopAwaiting: () => store.setState({ awaited: null }),
  };
  return { imports };
}
