import { createStore } from 'zustand/vanilla';

import type { Refusal } from '@core/engine/job';
import type { TiledMap, TileMapInput } from '@core/engine/mapJobs';
import { messageOf, UserError } from '@core/errors';
import type { TiledFrame } from '@core/model/mapDoc';
import { mapFolder } from '@data/maps/mapShelf';
import type { Base } from '@state/base';

import type { Library, Work } from './library';

/** The file itself is at fault, so trying it again would not help. */
export class FileRefused extends UserError {
  constructor(readonly refusal: Refusal) {
    super(refusal.message);
  }
}

/** A password or a coordinate system that only the user can give. */
export interface Question {
  id: string;
  mapName: string;
  refusal: Refusal;
  /** Null declines. */
  answer: (text: string | null) => void;
}

/** Makes the tiles of a map whose original is in the library. */
export function createTiling({ engine, platform: { files, device } }: Base, library: Library) {
  const store = createStore(() => ({ questions: [] as Question[] }));
  // Held for a file's other pages, and never stored.
  const passwords = new Map<string, string>();

  const ask = (mapName: string, refusal: Refusal, signal: AbortSignal) =>
    new Promise<string | null>((resolve) => {
      const id = device.newId();
      const answer = (text: string | null) => {
        store.setState(({ questions }) => ({
          questions: questions.filter((each) => each.id !== id),
        }));
        resolve(text);
      };
      signal.addEventListener('abort', () => answer(null));
      store.setState(({ questions }) => ({
        questions: [...questions, { id, mapName, refusal, answer }],
      }));
    });

  /** Runs the engine, again after each answer, until the file gives tiles or is refused. */
  async function tile(id: string, source: string, input: TileMapInput, work: Work) {
    // The map view caches archives by address, so no path is used twice.
    const stem = `${mapFolder(id)}/${device.newId()}`;
    const paths = {
      source,
      preview: `${stem}-preview.pmtiles`,
      tiles: `${stem}.pmtiles`,
      thumbnail: `${stem}.jpg`,
    };
    const frameOf = ({ sheet, pyramid }: TiledMap, tilesPath: string): TiledFrame => ({
      sheet,
      pyramid,
      tilesPath,
      thumbnailPath: paths.thumbnail,
    });
    const result = await engine.run(
      'tileMap',
      { ...input, password: passwords.get(id) },
      {
        paths,
        signal: work.signal,
        async onEvent(event) {
          if (library.get(id).state === 'queued') await library.update(id, { state: 'processing' });
          if (event.type === 'progress') work.report({ fraction: event.fraction });
          if (event.type === 'preview') work.report({ preview: frameOf(event, paths.preview) });
        },
      },
    );
    if (result.outcome === 'map')
      return { ...result, frame: frameOf(result, paths.tiles), chosenCrs: input.crs ?? null };

    const answerable = result.outcome === 'password' || result.outcome === 'needs-crs';
    const answer = answerable ? await ask(library.get(id).name, result, work.signal) : null;
    if (answer === null) throw new FileRefused(result);
    if (result.outcome === 'needs-crs') return tile(id, source, { ...input, crs: answer }, work);
    passwords.set(id, answer);
    return tile(id, source, input, work);
  }

  async function addFrame(id: string, frameKey: string | undefined, work: Work): Promise<void> {
    const { localPath, chosenCrs: crs, tiled: before } = library.get(id);
    if (!localPath) throw new UserError('This map has no file.');
    try {
      const { frame, frames, fileType, chosenCrs } = await tile(
        id,
        localPath,
        { frameKey, crs: crs ?? undefined },
        work,
      );
      const tiled = [frame, ...before];
      let sizeBytes = 0;
      for (const path of [localPath, ...tiled.map((each) => each.tilesPath)])
        sizeBytes += (await files.size(path)) ?? 0;
      await library.update(id, {
        state: 'ready',
        error: null,
        fileType,
        frames,
        tiled,
        chosenCrs,
        sizeBytes,
      });
    } finally {
      work.report({ preview: undefined });
      await library.tidy(id);
    }
  }

  return {
    ...store,

    /** Leaves the map `ready` or `failed`, and rejects with the reason unless it was stopped. */
    prepare: (id: string) =>
      library.work(id, async (work) => {
        try {
          await library.update(id, { state: 'queued', error: null });
          await addFrame(id, undefined, work);
        } catch (error) {
          if (library.get(id).state === 'ready') throw error;
          await library.markFailed(id, work.signal.aborted ? 'Cancelled.' : messageOf(error));
          if (!work.signal.aborted) throw error;
        }
      }),

    /** Turns to another page or inset, which is tiled the first time. */
    async showFrame(id: string, frameKey: string): Promise<void> {
      const { tiled } = library.get(id);
      const made = tiled.find(({ sheet }) => sheet.frameKey === frameKey);
      if (made)
        return library.update(id, { tiled: [made, ...tiled.filter((each) => each !== made)] });
      await library.work(id, (work) =>
        addFrame(id, frameKey, work).catch((error: unknown) => {
          if (!work.signal.aborted) throw error;
        }),
      );
    },
  };
}
