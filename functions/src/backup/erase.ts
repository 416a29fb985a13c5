import type { Server } from '../server';
import { backupOf } from './documents';

const AT_ONCE = 50;

/** Removes a user's whole backup. An entry outlasts its photo, so running it again finishes it. */
export async function deleteBackups({ db, photoStore }: Server, userId: string): Promise<void> {
  const { head, files } = backupOf(db, userId);
  for (;;) {
    const { docs } = await files.limit(AT_ONCE).get();
    if (!docs.length) break;
    await Promise.all(
      docs.map(async (entry) => {
        await photoStore.remove(entry.get('key'));
        await entry.ref.delete();
      }),
    );
  }
  await db.recursiveDelete(head);
}
