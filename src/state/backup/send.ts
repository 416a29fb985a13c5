import { filesOf, type Item, MAX_FILES_IN_PUSH, pushBackup } from '@core/api/backup';
import { ApiError, ConnectionError } from '@core/api/errors';
import { backoffMs } from '@core/backoff';
import { fitsOnePush, loadWith, NO_LOAD } from '@core/backup/batches';
import { messageOf, UserError } from '@core/errors';
import { pacer } from '@core/pace';

import type { Link } from './link';
import { type Parcel, parcelOf } from './parcels';
import { isOnPhone, unsentOf } from './unsent';

/** After this many files in a row that the server did not take, the fault is not theirs. */
const MOST_FAILURES_IN_A_ROW = 3;

/** Gives the ids of the files that the server lacks. */
async function push(link: Link, items: Item[]): Promise<Set<string>> {
  if (!items.length) return new Set();
  const { revision: after, openPushId } = link.standing();
  const pushId = openPushId ?? link.platform.device.newId();
  await link.saveStanding({ openPushId: pushId });
  const { revision, missing } = await link.api.call(pushBackup, { after, pushId, items }, link.as);
  await link.saveStanding({ revision, openPushId: null });
  return new Set(missing);
}

/** Sends the records, marks those that are whole as synced, and gives what the others lack. */
async function deliver(link: Link, parcels: Parcel[]) {
  const missing = await push(
    link,
    parcels.map(({ item }) => item),
  );
  const lacks = ({ item }: Parcel) => filesOf(item).filter((id) => missing.has(id));
  const ofKind = (kind: Item['kind']) => parcels.filter(({ item }) => item.kind === kind);
  const mark = (parcel: Parcel) =>
    ({
      id: parcel.item.id,
      ifUpdatedAt: parcel.updatedAt,
      syncState: lacks(parcel).length ? 'local' : 'synced',
    }) as const;

  await link.fieldSync.mark({
    layers: ofKind('layer').map(mark),
    symbolSets: ofKind('symbolSet').map(mark),
    features: ofKind('feature').map((parcel) => ({
      ...mark(parcel),
      remoteKeys: Object.fromEntries(
        parcel.item.pictures.map((id) => [id, missing.has(id) ? null : id]),
      ),
    })),
  });
  for (const parcel of ofKind('track')) await link.tracks.mark(mark(parcel));
  const waiting = parcels
    .map((parcel) => ({ parcel, fileIds: lacks(parcel) }))
    .filter(({ fileIds }) => fileIds.length);
  if (waiting.length < parcels.length) link.progressed('sending');
  return waiting;
}
type Waiting = Awaited<ReturnType<typeof deliver>>;

function setBack({ setbacks }: Link, id: string, name: string, error: unknown): void {
  const tries = (setbacks.get(id)?.tries ?? 0) + 1;
  setbacks.set(id, {
    name,
    message: messageOf(error),
    tries,
    notBefore: Date.now() + backoffMs(tries),
  });
}

async function sendRecords(link: Link): Promise<Waiting> {
  const { symbolSets, layers, features, tracks } = await unsentOf(link, link.as.userId);
  const queue = [
    ['symbolSet', symbolSets],
    ['layer', layers],
    ['feature', features],
    ['track', tracks],
  ] as const;
  const pause = pacer(link.as.signal);
  const [waiting, refused] = [[], []] as [Waiting, Parcel[]];
  let [batch, load] = [[] as Parcel[], NO_LOAD];
  for (const [kind, sources] of queue) {
    for (const source of sources) {
      const parcel = parcelOf(link, kind, source);
      if (!fitsOnePush(loadWith(NO_LOAD, parcel.item))) {
        refused.push(parcel);
        continue;
      }
      // A layer is in the backup before any of its features, even one whose record is a file.
      for (const id of kind === 'layer' ? parcel.item.parts : [])
        await link.photoStore.put(id, await parcel.pathOf(id));
      if (!fitsOnePush(loadWith(load, parcel.item))) {
        waiting.push(...(await deliver(link, batch)));
        [batch, load] = [[], NO_LOAD];
      }
      batch.push(parcel);
      load = loadWith(load, parcel.item);
      await pause();
    }
  }
  waiting.push(...(await deliver(link, batch)));

  const stillWanted = new Set([
    ...waiting.flatMap(({ fileIds }) => fileIds),
    ...refused.map(({ item }) => item.id),
  ]);
  for (const id of link.setbacks.keys()) if (!stillWanted.has(id)) link.setbacks.delete(id);
  for (const { item, name } of refused)
    setBack(
      link,
      item.id,
      name,
      new UserError(`The backup takes ${MAX_FILES_IN_PUSH} photos for one feature.`),
    );
  return waiting;
}

export const sendDeletions = (link: Link) =>
  link.deletions.drain(link.as.userId, async (names) => {
    const items: Item[] = [];
    for (const name of names) {
      // One that is here again was undone, or was changed on another phone.
      if (!(await isOnPhone(link, name)))
        items.push({ ...name, record: null, layerId: null, parts: [], pictures: [] });
    }
    await push(link, items);
  });

async function sendFiles(link: Link, waiting: Waiting): Promise<void> {
  let failures = 0;
  for (const { parcel, fileIds } of waiting) {
    let sent = false;
    for (const id of fileIds.filter(
      (each) => (link.setbacks.get(each)?.notBefore ?? 0) <= Date.now(),
    )) {
      try {
        await link.photoStore.put(id, await parcel.pathOf(id));
        link.setbacks.delete(id);
        link.progressed('sending');
        [sent, failures] = [true, 0];
      } catch (error) {
        if (link.as.signal.aborted) throw error;
        const isNews =
          !link.setbacks.has(id) && (error instanceof ConnectionError || error instanceof ApiError);
        setBack(link, id, parcel.name, error);
        if (isNews && ++failures === MOST_FAILURES_IN_A_ROW) throw error;
      }
    }
    if (!sent) continue;
    await deliver(link, [parcel]);
    // The next run sends its records first, and then goes on with these files.
    if (link.overtaken()) return;
  }
}

/** Records go before any photo, so that a short spell of signal saves a whole day's positions. */
export async function send(link: Link): Promise<void> {
  const waiting = await sendRecords(link);
  await sendDeletions(link);
  await sendFiles(link, waiting);
}
