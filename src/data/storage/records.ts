import type { ZodType } from 'zod';

import { UserError } from '@core/errors';
import { parseJson } from '@core/text/json';
import type { KeyValueStore } from '@platform/keyValue';

const FORMAT_VERSION = 1;
const SET_ASIDE = 'unreadable/';

/** Three bytes of UTF-8 for each of these still fit the 2 MB that Android can read back. */
export const MAX_RECORD_CHARS = 600_000;

export type Records = ReturnType<typeof createRecords>;

/**
 * Versioned, validated JSON in the key-value store. A record that cannot be read is moved under
 * `unreadable/`, where no later write can touch it, and reported through `onUnreadable`.
 */
export function createRecords(store: KeyValueStore, onUnreadable: (key: string) => void) {
  async function decode<Value>(key: string, text: string | null, schema: ZodType<Value>) {
    if (text === null) return undefined;
    const { format, data }: Record<string, unknown> = Object(parseJson(text));
    if (typeof format === 'number' && format > FORMAT_VERSION) {
      throw new UserError(
        'A newer version of Backsight saved this data. Update the app to open it.',
      );
    }
    const parsed = schema.safeParse(data);
    if (format === FORMAT_VERSION && parsed.success) return parsed.data;
    await store.set(`${SET_ASIDE}${key}@${Date.now()}`, text);
    await store.remove([key]);
    onUnreadable(key);
    return undefined;
  }

  const keys = async (prefix: string) =>
    (await store.keys()).filter((key) => key.startsWith(prefix));

  /** Undefined where a record is missing or was set aside. */
  async function readMany<Value>(wanted: readonly string[], schema: ZodType<Value>) {
    const texts = await store.getMany(wanted);
    return Promise.all(wanted.map((key, index) => decode(key, texts[index] ?? null, schema)));
  }

  return {
    keys,
    readMany,
    read: async <Value>(key: string, schema: ZodType<Value>) =>
      decode(key, await store.get(key), schema),
    async readAll<Value>(prefix: string, schema: ZodType<Value>): Promise<Value[]> {
      return (await readMany(await keys(prefix), schema)).filter((value) => value !== undefined);
    },
    async write(key: string, data: unknown): Promise<void> {
      const text = JSON.stringify({ format: FORMAT_VERSION, data });
      if (text.length > MAX_RECORD_CHARS)
        throw new UserError('This is too large to save in one piece.');
      await store.set(key, text);
    },
    remove: (doomed: readonly string[]) => store.remove(doomed),
    /** How many records under the prefix were ever set aside. Their files must be kept. */
    countUnreadable: async (prefix = '') => (await keys(SET_ASIDE + prefix)).length,
  };
}
