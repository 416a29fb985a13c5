import pLimit from 'p-limit';
import { z } from 'zod';

import type { LonLat } from '@core/geo/types';
import { placeOf } from '@core/model/track';
import type { Records } from '@data/storage/records';

import { rowsSchema, toRuns } from './rows';

const HEAD = 'following';
const PAGE = 'following/';
const PAGE_POINTS = 10_000;

const headSchema = z.object({ name: z.string(), pages: z.number(), reachedM: z.number() });

/** A copy of the line that is being followed. Its head is removed first and written last. */
export function createFollowedLine(records: Records) {
  const inTurn = pLimit(1);

  async function clear(): Promise<void> {
    await records.remove([HEAD]);
    await records.remove(await records.keys(PAGE));
  }

  return {
    clear: () => inTurn(clear),

    save: (name: string, line: readonly LonLat[]) =>
      inTurn(async () => {
        await clear();
        let pages = 0;
        for (let from = 0; from < line.length; from += PAGE_POINTS)
          await records.write(PAGE + pages++, line.slice(from, from + PAGE_POINTS));
        await records.write(HEAD, { name, pages, reachedM: 0 });
      }),

    noteReached: (reachedM: number) =>
      inTurn(async () => {
        const head = await records.read(HEAD, headSchema);
        if (head) await records.write(HEAD, { ...head, reachedM });
      }),

    load: () =>
      inTurn(async () => {
        const head = await records.read(HEAD, headSchema);
        if (!head) return undefined;
        const keys = Array.from({ length: head.pages }, (_, page) => PAGE + page);
        const pages = await records.readMany(keys, rowsSchema);
        if (!pages.every((rows) => rows !== undefined)) return undefined;
        return { ...head, line: toRuns(pages.flat()).flat().map(placeOf) };
      }),
  };
}
