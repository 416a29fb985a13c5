import { z } from 'zod';

import { type ItemName, itemNameSchema, MAX_ITEMS } from '@core/api/backup';
import { sortBy } from '@core/sortBy';
import type { Records } from '@data/storage/records';

const prefixOf = (userId: string) => `backup-deleted/${userId}/`;

/**
 * What the user deleted and a backup has yet to hear of. Only these are deleted there: a record
 * that is merely missing from the phone may be lost, and is then what the backup is for.
 */
export function createDeletions(records: Records, newId: () => string) {
  return {
    async note(userId: string, names: readonly ItemName[]): Promise<void> {
      for (let from = 0; from < names.length; from += MAX_ITEMS) {
        await records.write(prefixOf(userId) + newId(), names.slice(from, from + MAX_ITEMS));
      }
    },
    /** Forgets each batch once `send` has returned. */
    async drain(userId: string, send: (names: ItemName[]) => Promise<void>): Promise<void> {
      const keys = await records.keys(prefixOf(userId));
      const batches = await records.readMany(keys, z.array(itemNameSchema));
      const hasLayer = (index: number) => batches[index]?.some(({ kind }) => kind === 'layer');
      // A layer goes after its features, or another phone would keep it for their sake.
      for (const [index, key] of sortBy([...keys.entries()], ([each]) =>
        hasLayer(each) ? 1 : 0,
      )) {
        await send(batches[index] ?? []);
        await records.remove([key]);
      }
    },
  };
}
