import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { filesOf, type Item, MAX_ITEMS, type pullBackup, type pushBackup } from '@core/api/backup';
import { ApiError } from '@core/api/errors';

import { backupOf, entryIn, fileIdOf, grownBy, headIn, isWhole } from './documents';

interface StoredItem extends Item {
  revision: number;
  pushId: string;
  /** How many of its pictures had yet to arrive. */
  lacking: number;
}

const MOST_CHARS_IN_PULL = 1_000_000;
const MOST_DROPPED_IN_PULL = 50;
/** What Firestore keeps for a document beside its record. */
const ITEM_OVERHEAD_BYTES = 300;

const itemIn = (snapshot?: DocumentSnapshot) => snapshot?.data() as StoredItem | undefined;
const sizeOf = (item?: Item) =>
  item ? ITEM_OVERHEAD_BYTES + Buffer.byteLength([item.record, ...filesOf(item)].join('')) : 0;

export async function pull(
  db: Firestore,
  userId: string,
  { after, except }: z.output<typeof pullBackup.request>,
) {
  const { head, items, item, files } = backupOf(db, userId);
  const latest = headIn(await head.get()).revision;
  const [changed, dropped] = await Promise.all([
    items.orderBy('revision').startAfter(after).limit(MAX_ITEMS).get(),
    files.where('state', 'in', ['dropped', 'leaving']).limit(MOST_DROPPED_IN_PULL).get(),
  ]);
  let chars = 0;
  const page = changed.docs
    .flatMap((each) => itemIn(each) ?? [])
    .filter(({ record }) => (chars += record?.length ?? 0) <= MOST_CHARS_IN_PULL);
  const others = page.filter(({ pushId }) => pushId !== except);
  const layerIds = new Set(others.flatMap(({ layerId }) => layerId ?? []));
  const layers = await Promise.all([...layerIds].map((id) => item({ kind: 'layer', id }).get()));
  return {
    items: others,
    layers: layers.flatMap((each) => itemIn(each) ?? []),
    revision: page.at(-1)?.revision ?? latest,
    latest,
    dropped: dropped.docs.map(fileIdOf),
  };
}

export function push(
  db: Firestore,
  userId: string,
  { after, pushId, items }: z.output<typeof pushBackup.request>,
) {
  const { head, item: placeOf, file } = backupOf(db, userId);
  if (new Set(items.map((item) => placeOf(item).id)).size < items.length) {
    throw new ApiError('invalid', 'An item was sent twice.');
  }
  return db.runTransaction(async (change) => {
    const account = headIn(await change.get(head));
    if (account.revision !== after)
      throw new ApiError('conflict', 'Another phone has changed the backup.');
    const held = (await change.getAll(...items.map(placeOf))).map(itemIn);
    const fileIds = new Set([...items, ...held].flatMap((item) => (item ? filesOf(item) : [])));
    const entries = fileIds.size ? await change.getAll(...[...fileIds].map(file)) : [];
    const whole = new Set(entries.filter((entry) => isWhole(entryIn(entry))).map(fileIdOf));
    const absent = (ids: string[]) => ids.filter((id) => !whole.has(id));

    let [revision, growth] = [account.revision, 0];
    const states = new Map<string, 'named' | 'dropped'>();
    for (const [index, item] of items.entries()) {
      const before = held[index];
      const lacking = absent(item.pictures).length;
      const same = (before?.record ?? null) === item.record && (before?.lacking ?? 0) === lacking;
      if (same || absent(item.parts).length) continue;
      change.set(placeOf(item), { ...item, revision: ++revision, pushId, lacking });
      growth += sizeOf(item) - sizeOf(before);
      for (const id of before ? filesOf(before) : []) states.set(id, states.get(id) ?? 'dropped');
      for (const id of filesOf(item)) states.set(id, 'named');
    }
    for (const [id, state] of states) if (whole.has(id)) change.update(file(id), { state });
    change.set(head, { revision, bytes: grownBy(account.bytes, growth) });
    return { revision, missing: absent(items.flatMap(filesOf)) };
  });
}
