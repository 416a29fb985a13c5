import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { UserError } from '@core/errors';
import { MAP_ORDERS } from '@core/library/arrange';
import { type MapDoc, mapDocSchema, type NewMap, type TiledFrame } from '@core/model/mapDoc';
import { requireName } from '@core/text/names';
import { createMapShelf } from '@data/maps/mapShelf';
import type { Base } from '@state/base';
import { openSaved } from '@state/saved';

/** How far a download or a tiling has come. None of it is stored. */
export interface Progress {
  fraction: number;
  preview?: TiledFrame;
}

interface State {
  maps: Record<string, MapDoc>;
  progress: Record<string, Progress>;
}

export interface Work {
  signal: AbortSignal;
  report: (progress: Partial<Progress>) => void;
}

export type Library = Awaited<ReturnType<typeof openLibrary>>;

/** The frame that a map shows: its preview while the full tiles are being made. */
export const shownFrame = ({ maps, progress }: State, id: string | null): TiledFrame | undefined =>
  id === null ? undefined : (progress[id]?.preview ?? maps[id]?.tiled[0]);

/** Nothing is under way at launch, so whatever says it is was cut short. */
function atLaunch(map: MapDoc): MapDoc {
  if (['ready', 'failed', 'unplaced'].includes(map.state)) return map;
  const what = map.source === 'import' ? 'import' : 'download';
  return { ...map, state: 'failed', error: `The app closed before the ${what} finished.` };
}

function without<Value>(record: Record<string, Value>, id: string): Record<string, Value> {
  const { [id]: _gone, ...rest } = record;
  return rest;
}

export async function openLibrary({ records, platform }: Base) {
  const shelf = createMapShelf(records, platform.files);
  const loaded = (await shelf.load()).map((map) => [map.id, atLaunch(map)] as const);
  const store = createStore<State>(() => ({ maps: Object.fromEntries(loaded), progress: {} }));
  const inTurn = pLimit(1);
  const running = new Map<string, { stop: AbortController; ended: Promise<unknown> }>();
  const removalListeners: ((id: string) => Promise<void>)[] = [];

  function get(id: string): MapDoc {
    const map = store.getState().maps[id];
    if (!map) throw new UserError('This map is no longer in the library.');
    return map;
  }

  const show = (map: MapDoc) =>
    store.setState(({ maps }) => ({ maps: { ...maps, [map.id]: map } }));

  const put = (make: () => MapDoc) =>
    inTurn(async () => {
      const map = make();
      await shelf.save(map);
      show(map);
    });

  const update = (id: string, change: Partial<MapDoc>) => put(() => ({ ...get(id), ...change }));

  async function stopWork(id: string): Promise<void> {
    const work = running.get(id);
    work?.stop.abort();
    await work?.ended;
  }

  return {
    ...store,
    get,
    update,
    stopWork,
    view: await openSaved(records, 'library-view', z.object({ order: z.enum(MAP_ORDERS) }), {
      order: 'recent',
    }),
    add: (map: NewMap) => put(() => mapDocSchema.parse({ ...map, addedAt: Date.now() })),
    rename: async (id: string, name: string) => update(id, { name: requireName(name) }),
    tidy: (id: string) => shelf.tidy(get(id)),

    fileOf(id: string): string {
      const { localPath } = get(id);
      if (!localPath) throw new UserError('This map has no file.');
      return localPath;
    },

    /** Shown even if it cannot be stored, since a full disk is a common reason to fail. */
    async markFailed(id: string, error: string): Promise<void> {
      const failed = { state: 'failed', error } as const;
      await update(id, failed).catch(() => show({ ...get(id), ...failed }));
    },

    /** Runs the one long task that a map may have, with its progress shown and a way to stop it. */
    async work<Result>(id: string, task: (work: Work) => Promise<Result>): Promise<Result> {
      if (running.has(id))
        throw new UserError('This map is still being prepared. Try again when it is ready.');
      const stop = new AbortController();
      const report: Work['report'] = (change) =>
        store.setState(({ progress }) => ({
          progress: { ...progress, [id]: { fraction: 0, ...progress[id], ...change } },
        }));
      report({});
      const done = task({ signal: stop.signal, report }).finally(() => {
        running.delete(id);
        store.setState(({ progress }) => ({ progress: without(progress, id) }));
      });
      running.set(id, { stop, ended: Promise.allSettled([done]) });
      return done;
    },

    /** The listener lets go of the map before it is deleted; if that fails, the map stays. */
    beforeRemoval: (listener: (id: string) => Promise<void>) =>
      void removalListeners.push(listener),

    async remove(id: string): Promise<void> {
      await stopWork(id);
      for (const listener of removalListeners) await listener(id);
      await inTurn(async () => {
        const map = store.getState().maps[id];
        if (map) await shelf.remove(map);
        store.setState(({ maps }) => ({ maps: without(maps, id) }));
      });
    },
  };
}
