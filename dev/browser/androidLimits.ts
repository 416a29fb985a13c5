import { type KeyValueStore, STORAGE_CAP_MB } from '@platform/keyValue';

const ROW_BYTES = 2 * 1024 * 1024;
const bytesOf = (text: string) => new TextEncoder().encode(text).length;

/** Makes a store fail as Android's does: a large value is written but cannot be read, and the total is capped. */
export function withAndroidLimits(store: KeyValueStore): KeyValueStore {
  const sizes = new Map<string, number>();
  let total = 0;

  function count(key: string, size: number): void {
    total += size - (sizes.get(key) ?? 0);
    sizes.set(key, size);
  }

  async function getMany(keys: readonly string[]) {
    const values = await store.getMany(keys);
    keys.forEach((key, index) => {
      const size = bytesOf(values[index] ?? '');
      count(key, size);
      if (size > ROW_BYTES) throw new Error('Row too big to fit into CursorWindow');
    });
    return values;
  }

  return {
    getMany,
    get: async (key) => (await getMany([key]))[0] ?? null,
    async set(key, value) {
      const size = bytesOf(value);
      if (total + size > STORAGE_CAP_MB * 1024 * 1024) throw new Error('database or disk is full');
      await store.set(key, value);
      count(key, size);
    },
    async remove(keys) {
      await store.remove(keys);
      for (const key of keys) count(key, 0);
    },
    keys: () => store.keys(),
  };
}
