import { randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { ApiError } from '@core/api/errors';

import type { Server } from '../server';
import { backupOf, entryIn, type FileEntry, grownBy, headIn, isWhole } from './documents';

/** A file's entry is there before its bytes and after them, so bytes are never left uncounted. */
export function filesOfUser({ db, photoStore }: Server, userId: string) {
  const { head, file } = backupOf(db, userId);

  async function remove(id: string): Promise<void> {
    const leaving = await db.runTransaction(async (change) => {
      const entry = entryIn(await change.get(file(id)));
      if (!entry || entry.state === 'named') return null;
      change.update(file(id), { state: 'leaving' });
      return entry;
    });
    if (!leaving) return;
    await photoStore.remove(leaving.key);
    await db.runTransaction(async (change) => {
      if (entryIn(await change.get(file(id)))?.key !== leaving.key) return;
      change.delete(file(id)).update(head, { bytes: FieldValue.increment(-leaving.size) });
    });
  }

  const reserve = (id: string, size: number) =>
    db.runTransaction(async (change) => {
      const account = headIn(await change.get(head));
      const held = entryIn(await change.get(file(id)));
      if (held) return held;
      const entry: FileEntry = { key: randomUUID(), size, state: 'arriving' };
      change.set(head, { ...account, bytes: grownBy(account.bytes, size) }).create(file(id), entry);
      return entry;
    });

  async function put(id: string, bytes: Buffer): Promise<void> {
    if (!bytes.length) throw new ApiError('invalid', 'The photo’s file is empty.');
    const entry = await reserve(id, bytes.length);
    if (isWhole(entry)) return;
    if (entry.state === 'leaving' || entry.size !== bytes.length) {
      await remove(id);
      return put(id, bytes);
    }
    await photoStore.put(entry.key, bytes);
    const kept = await db.runTransaction(async (change) => {
      const now = entryIn(await change.get(file(id)));
      if (now?.key !== entry.key || now.state === 'leaving') return false;
      if (now.state === 'arriving') change.update(file(id), { state: 'loose' });
      return true;
    });
    if (kept) return;
    await photoStore.remove(entry.key);
    throw new ApiError('unavailable', 'The photo was removed while it was being sent.');
  }

  async function get(id: string): Promise<Buffer> {
    const entry = entryIn(await file(id).get());
    const bytes = entry && isWhole(entry) && (await photoStore.get(entry.key));
    if (!bytes) throw new ApiError('notFound', 'This photo is not in your backup.');
    return bytes;
  }

  return { put, get, remove };
}
