import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { UserError } from '@core/errors';
import { touched } from '@core/model/stamps';
import { type NewTrack, type Track, type TrackPoint, trackSchema } from '@core/model/track';
import { forEachPaced, pacer } from '@core/pace';
import { requireName } from '@core/text/names';
import { smoothedAt } from '@core/tracks/smooth';
import { createTrackBatch } from '@data/tracks/trackBatch';
import type { PointsListener, TrackHead, TrackShelf } from '@data/tracks/trackShelf';
import type { Account } from '@state/account';
import type { Base } from '@state/base';
import { createFeed } from '@state/feed';
import type { FieldData } from '@state/fieldData';

interface State {
  loaded: boolean;
  byId: Record<string, Track>;
}

/** Where `ifUpdatedAt` is given, a track that has changed since then is left as it is. */
type Mark = Partial<Track> & { id: string; ifUpdatedAt?: number };

export type Tracks = ReturnType<typeof createTracks>;

/** Finished tracks. The list is read when it is first wanted, and points only on demand. */
export function createTracks(
  { platform: { device }, ownerId, receipts }: Base & Account & FieldData,
  shelf: TrackShelf,
) {
  const store = createStore<State>(() => ({ loaded: false, byId: {} }));
  const feed = createFeed<{ kind: 'track'; id: string; removed: boolean }>();
  const heads = new Map<string, TrackHead>();
  const inTurn = pLimit(1);

  function show(changed: readonly TrackHead[] = []): void {
    for (const head of changed) heads.set(head.track.id, head);
    const byId = Object.fromEntries([...heads].map(([id, { track }]) => [id, track]));
    store.setState({ loaded: true, byId });
  }

  const tell = (ids: string[], removed = false) =>
    feed.tell(() => ids.map((id) => ({ kind: 'track', id, removed })));

  const whenLoaded = <Result>(step: () => Result | Promise<Result>) =>
    inTurn(async () => {
      if (!store.getState().loaded) show(await shelf.load(receipts.has));
      return step();
    });

  const list = () => whenLoaded(() => Object.values(store.getState().byId));

  function headOf(id: string): TrackHead {
    const head = heads.get(id);
    if (!head) throw new UserError('This track is no longer on the phone.');
    return head;
  }

  async function put(head: TrackHead): Promise<void> {
    await shelf.save(head);
    show([head]);
  }

  const update = (id: string, change: Partial<Pick<Track, 'name' | 'colour' | 'visible'>>) =>
    whenLoaded(async () => {
      const head = headOf(id);
      await put({ ...head, track: touched({ ...head.track, ...change }) });
      tell([id]);
    });

  async function read(id: string, listener: PointsListener): Promise<void> {
    const pause = pacer();
    await shelf.read(await whenLoaded(() => headOf(id)), async (points, startsSegment) => {
      await listener(points, startsSegment);
      await pause();
    });
  }

  function begin() {
    const batchId = device.newId();
    const batch = createTrackBatch(shelf, batchId, list);
    let committed = false;
    const abort = async () => void (committed || (await batch.abort()));

    async function clearUp(spare: readonly string[]): Promise<void> {
      await batch.commit();
      await receipts.drop(batchId);
      for (const key of spare) await shelf.erase(key);
    }

    async function commit(staged: TrackHead[], together?: (receiptId: string) => unknown) {
      const [taken, spare] = [new Map<string, TrackHead>(), [] as string[]];
      for (const head of staged) {
        const { id, updatedAt } = head.track;
        const held = heads.get(id);
        if (taken.has(id) || (held && held.track.updatedAt >= updatedAt))
          await shelf.erase(head.key);
        else {
          taken.set(id, { ...head, replaces: held?.key });
          if (held) spare.push(held.key);
        }
      }
      for (const head of taken.values()) await shelf.save(head);
      await (together ? together(batchId) : batch.commit());
      committed = true;
      show([...taken.values()]);
      tell([...taken.keys()]);
      // What cannot be cleared up now is when the tracks are next listed.
      await clearUp(spare).catch(() => {});
      return {
        tracks: [...taken.values()].map(({ track }) => track),
        added: taken.size - spare.length,
        replaced: spare.length,
        kept: staged.length - taken.size,
      };
    }

    return {
      abort,
      add: (given: NewTrack) =>
        batch.add((figures) =>
          trackSchema.parse({
            ...given,
            ...figures,
            id: given.id ?? device.newId(),
            ownerId: given.ownerId === undefined ? ownerId() : given.ownerId,
            state: 'done',
            distanceM: given.distanceM ?? figures.distanceM,
            durationS: given.durationS ?? figures.durationS,
            startedAt: given.startedAt ?? figures.startedAt,
            createdAt: given.createdAt ?? Date.now(),
            updatedAt: given.updatedAt ?? Date.now(),
          }),
        ),

      /**
       * `together` stores whatever else must stand or fall with the tracks, and the receipt that
       * makes them stand. A track that is here already is replaced only by a newer one.
       */
      async commit(together?: (receiptId: string) => unknown) {
        try {
          const staged = await batch.finish();
          return await whenLoaded(() => commit(staged, together));
        } catch (error) {
          await abort();
          throw error;
        }
      },
    };
  }

  return {
    ...store,
    list,
    read,
    update,
    begin,
    onChange: feed.listen,
    get: (id: string) => whenLoaded(() => headOf(id).track),
    rename: async (id: string, name: string) => update(id, { name: requireName(name) }),

    /** Changes only when the points do. */
    pointsKey: (id: string) => heads.get(id)?.key,

    /** A recorded track's are smoothed, so that they add up to the distance that it shows. */
    async segments(id: string): Promise<TrackPoint[][]> {
      const segments: TrackPoint[][] = [];
      await read(id, (points, startsSegment) =>
        startsSegment ? segments.push(points) : segments.at(-1)?.push(...points),
      );
      if (!heads.get(id)?.track.recorded) return segments;
      for (const points of segments) {
        const raw = [...points];
        await forEachPaced(raw.keys(), (index) => (points[index] = smoothedAt(raw, index)));
      }
      return segments;
    },

    /** Takes in the recorder's track, whose pages are written. */
    adopt: (head: TrackHead) => whenLoaded(() => put(head).then(() => tell([head.track.id]))),

    /** For a backup to note its progress, which is no change to the track. */
    mark: ({ id, ifUpdatedAt, ...marks }: Mark) =>
      whenLoaded(async () => {
        const head = heads.get(id);
        if (head && (ifUpdatedAt ?? head.track.updatedAt) === head.track.updatedAt)
          await put({ ...head, track: { ...head.track, ...marks } });
      }),

    remove: (id: string) =>
      whenLoaded(async () => {
        await shelf.erase(headOf(id).key);
        heads.delete(id);
        show();
        tell([id], true);
      }),
  };
}
