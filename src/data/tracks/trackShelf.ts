import { z } from 'zod';

import { type TrackPoint, trackSchema } from '@core/model/track';
import { createTrackTally } from '@core/tracks/tally';
import type { Records } from '@data/storage/records';

import { type Row, rowsSchema, toRuns } from './rows';

const HEAD = 'track/';
const PAGE = 'track-page/';
/** While one of these stands, every track whose key starts with its own does not exist. */
const VOID = 'track-void/';
const RECORDING = 'track-recording';

const PAGES_AT_ONCE = 8;

const headSchema = z.object({
  track: trackSchema,
  /** Names this copy of the points, so that a track can be replaced without overwriting it. */
  key: z.string(),
  pages: z.number(),
  /** The points after the last page. */
  tail: rowsSchema,
  replaces: z.string().optional(),
});
export type TrackHead = z.infer<typeof headSchema>;

export type PointsListener = (points: TrackPoint[], startsSegment: boolean) => unknown;

export type TrackShelf = ReturnType<typeof createTrackShelf>;

const pageKey = (key: string, page: number) => `${PAGE}${key}/${page}`;
const keyIn = (recordKey: string) => recordKey.split('/')[1] ?? '';

/** Tracks in the key-value store: a small head for each, and its points in pages. */
export function createTrackShelf(records: Records) {
  /** Tracks whose pages are not yet under a head of their own. */
  const unfinished = new Set<string>();

  async function read({ key, pages, tail }: Omit<TrackHead, 'track'>, listener: PointsListener) {
    let broken = true;
    async function pass(rows: Row[] | undefined): Promise<void> {
      // No line is drawn across a page that could not be read.
      for (const [index, run] of toRuns(rows ?? [null]).entries()) {
        broken ||= index > 0;
        if (!run.length) continue;
        await listener(run, broken);
        broken = false;
      }
    }
    for (let first = 0; first < pages; first += PAGES_AT_ONCE) {
      const length = Math.min(PAGES_AT_ONCE, pages - first);
      const keys = Array.from({ length }, (_, index) => pageKey(key, first + index));
      for (const rows of await records.readMany(keys, rowsSchema)) await pass(rows);
    }
    await pass(tail);
  }

  /** Moves the tail into pages of `size` rows, for as long as `least` are left. */
  async function seal<Head extends Omit<TrackHead, 'track'>>(
    head: Head,
    size: number,
    least = size,
  ) {
    let [pages, start] = [head.pages, 0];
    for (; head.tail.length - start >= least; start += size)
      await records.write(pageKey(head.key, pages++), head.tail.slice(start, start + size));
    return start ? { ...head, pages, tail: head.tail.slice(start) } : head;
  }

  const save = (head: TrackHead) => records.write(HEAD + head.key, head);
  const makeVoid = (prefix: string) => records.write(VOID + prefix, null);
  const liftVoid = (prefix: string) => records.remove([VOID + prefix]);

  async function erase(prefix: string): Promise<void> {
    // A full disk refuses the mark, and must not keep the user from making room.
    await makeVoid(prefix).catch(() => {});
    const keys = await records.keys('track');
    const under = (kind: string) => keys.filter((key) => key.startsWith(kind + prefix));
    await records.remove([...under(PAGE), ...under(HEAD)]);
    await liftVoid(prefix);
  }

  /** iOS can lose all its small values, heads among them, and keep the pages. */
  async function recover(key: string, pages: number): Promise<TrackHead> {
    const tally = createTrackTally();
    await read({ key, pages, tail: [] }, tally.add);
    const figures = tally.figures();
    const [createdAt, updatedAt] = [figures.startedAt ?? Date.now(), Date.now()];
    const track = trackSchema.parse({
      ...figures,
      id: key,
      name: 'Recovered track',
      createdAt,
      updatedAt,
    });
    const head = { track, key, pages, tail: [] };
    await save(head);
    return head;
  }

  return {
    read,
    seal,
    save,
    erase,
    makeVoid,
    liftVoid,

    /** Every finished track, once what a kill left half done has been cleared up. */
    async load(hasReceipt: (batchId: string) => boolean): Promise<TrackHead[]> {
      for (const prefix of (await records.keys(VOID)).map(keyIn))
        await (hasReceipt(prefix) ? liftVoid(prefix) : erase(prefix));
      const stored = await records.readAll(HEAD, headSchema);
      const replaced = new Set(stored.map(({ replaces }) => replaces));
      for (const { key } of stored) if (replaced.has(key)) await erase(key);
      const heads = stored.filter(({ key }) => !replaced.has(key));

      const headless = new Map<string, number>();
      for (const page of await records.keys(PAGE)) {
        const count = Number(page.split('/')[2]) + 1;
        headless.set(keyIn(page), Math.max(count, headless.get(keyIn(page)) ?? 0));
      }
      for (const key of [...unfinished, ...heads.map((head) => head.key)]) headless.delete(key);
      for (const [key, pages] of headless) heads.push(await recover(key, pages));
      return heads;
    },

    recording: {
      async load(): Promise<TrackHead | undefined> {
        const head = await records.read(RECORDING, headSchema);
        if (!head) return undefined;
        // The app was killed just as the track was saved.
        if (await records.read(HEAD + head.key, headSchema)) {
          await records.remove([RECORDING]);
          return undefined;
        }
        unfinished.add(head.key);
        return head;
      },
      save(head: TrackHead): Promise<void> {
        unfinished.add(head.key);
        return records.write(RECORDING, head);
      },
      clear: () => records.remove([RECORDING]),
    },
  };
}
