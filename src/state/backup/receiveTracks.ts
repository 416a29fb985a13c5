import { clashes, conflictingCopy } from '@core/backup/reconcile';
import { readBackedUp } from '@core/backup/record';
import type { Track } from '@core/model/track';
import { pacer } from '@core/pace';
import { rowsSchema, toRuns } from '@data/tracks/rows';
import type { PointsListener } from '@data/tracks/trackShelf';

import type { Link } from './link';

const find = async ({ tracks }: Link, id: string) =>
  (await tracks.list()).find((track) => track.id === id);

async function add(
  { tracks }: Link,
  track: Track,
  feed: (listener: PointsListener) => Promise<void>,
) {
  const batch = tracks.begin();
  try {
    const writer = batch.add(track);
    await feed((points, startsSegment) => writer.append(points, { startsSegment }));
    await batch.commit();
  } finally {
    await batch.abort();
  }
}

/** A track's points never change, so one that is here takes only its name and look. Gives 1 for a conflict. */
export async function receiveTrack(
  link: Link,
  arrival: Track,
  fetchPoints: () => Promise<string | null>,
): Promise<number> {
  const held = await find(link, arrival.id);
  if (held) {
    if (held.ownerId !== arrival.ownerId) return 0;
    const conflict = clashes(held, { ...arrival, visible: held.visible });
    if (conflict)
      await add(link, conflictingCopy(held, link.platform.device.newId()), (listener) =>
        link.tracks.read(held.id, listener),
      );
    await link.tracks.mark({ ...arrival, ifUpdatedAt: held.updatedAt });
    return Number(conflict);
  }
  const text = await fetchPoints();
  if (text === null) return 0;
  const pause = pacer();
  await add(link, arrival, async (listener) => {
    for (const line of text.split('\n').filter(Boolean)) {
      const runs = toRuns(readBackedUp(rowsSchema, JSON.parse(line)));
      for (const [index, run] of runs.entries()) if (run.length) await listener(run, index > 0);
      await pause();
    }
  });
  return 0;
}

/** One that was changed here stays, and is sent again. */
export async function removeTrack(link: Link, id: string): Promise<void> {
  const held = await find(link, id);
  if (held?.syncState === 'synced' && held.ownerId === link.as.userId) await link.tracks.remove(id);
}
