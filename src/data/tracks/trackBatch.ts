import pLimit from 'p-limit';

import type { Track, TrackPoint } from '@core/model/track';
import { createTrackTally } from '@core/tracks/tally';

import { type Row, toRows } from './rows';
import type { TrackHead, TrackShelf } from './trackShelf';

/** Even with every digit of every number, this many fit one record. */
const PAGE_ROWS = 4000;

type Figures = ReturnType<ReturnType<typeof createTrackTally>['figures']>;

/** Writes tracks that stay void, through a kill too, until one last step makes them all real. */
export function createTrackBatch(
  shelf: TrackShelf,
  batchId: string,
  ready: () => Promise<unknown>,
) {
  const inTurn = pLimit(1);
  const finishers: (() => Promise<TrackHead>)[] = [];
  let opening: Promise<void> | undefined;

  const write = <Result>(step: () => Promise<Result>) =>
    inTurn(async () => {
      await (opening ??= ready().then(() => shelf.makeVoid(batchId)));
      return step();
    });

  return {
    add(describe: (figures: Figures) => Track) {
      const tally = createTrackTally();
      let stored = { key: `${batchId}-${finishers.length}-`, pages: 0, tail: [] as Row[] };
      finishers.push(async () => ({
        ...(await shelf.seal(stored, PAGE_ROWS, 1)),
        track: describe(tally.figures()),
      }));
      return {
        append: (points: readonly TrackPoint[], { startsSegment = false } = {}) =>
          write(async () => {
            const afterBreak = startsSegment && tally.figures().pointCount > 0;
            const tail = stored.tail.concat(toRows(points, afterBreak));
            tally.add(points, startsSegment);
            stored = await shelf.seal({ ...stored, tail }, PAGE_ROWS);
          }),
      };
    },

    /** Writes the last pages, and gives the heads for the caller to save. */
    finish: () => Promise.all(finishers.map(write)),
    commit: () => inTurn(async () => opening && shelf.liftVoid(batchId)),
    abort: () => inTurn(async () => opening && shelf.erase(batchId)),
  };
}
