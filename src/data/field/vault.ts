import { z, type ZodType } from 'zod';

import { pacer } from '@core/pace';
import { parseJson } from '@core/text/json';
import { MAX_RECORD_CHARS, type Records } from '@data/storage/records';

const PREFIX = 'field/';
const HEAD = 'field-head';
const KEY = /^field\/(.+)@(\d+)(#\d+)?$/;

/** Escaping can double the length of a piece of JSON that is stored as a string. */
const PIECE_CHARS = MAX_RECORD_CHARS / 2 - 1000;
/** iOS keeps all values up to this long in one file, which it rewrites often and can lose. */
const IOS_SHARED_CHARS = 1024;

const headSchema = z.object({
  commit: z.number(),
  /** Keys that this commit outdated. They may outlive it if the app is killed. */
  obsolete: z.array(z.string()),
  /** The head was once lost, so documents may have been too. */
  rebuilt: z.boolean(),
});

/** Documents by name; null removes one. */
export type Documents = Map<string, unknown>;

export interface Watched {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export type Vault = Awaited<ReturnType<typeof openVault>>;

/**
 * Named documents of any size, several of which change at once or not at all. A commit writes new
 * keys that carry its number, and counts only when the head has that number. The keys are the
 * index, so the head stays small however much is stored. Callers commit one at a time.
 */
export async function openVault(records: Records, hadData: () => Promise<boolean>) {
  const head = await records.read(HEAD, headSchema);
  const outdated = new Set(head?.obsolete);
  const versions = new Map<string, { commit: number; keys: string[] }>();
  let obsolete: string[] = [];
  /** Keys of a commit that failed. They must go before its number is used again. */
  let debris: string[] = [];
  let last = head?.commit ?? 0;

  for (const key of await records.keys(PREFIX)) {
    const parts = KEY.exec(key);
    if (!parts?.[1]) continue;
    const commit = Number(parts[2]);
    const known = versions.get(parts[1]);
    if (head && commit > head.commit) debris.push(key);
    else if (outdated.has(key) || (known && commit < known.commit)) obsolete.push(key);
    else if (commit === known?.commit) known.keys.push(key);
    else {
      if (known) obsolete.push(...known.keys);
      versions.set(parts[1], { commit, keys: [key] });
      if (commit > last) last = commit;
    }
  }
  const rebuilt = head?.rebuilt ?? (versions.size > 0 || (await hadData()));
  let headless = !head;

  async function writeDocument(key: string, value: unknown): Promise<string[]> {
    const text = JSON.stringify(value);
    const parts: [string, unknown][] = [];
    if (text.length <= PIECE_CHARS) {
      parts.push([key, { value, padding: ''.padEnd(IOS_SHARED_CHARS - text.length) }]);
    } else {
      for (let start = 0; start < text.length; start += PIECE_CHARS) {
        const piece = text.slice(start, start + PIECE_CHARS).padEnd(IOS_SHARED_CHARS);
        parts.push([start ? `${key}#${parts.length}` : key, piece]);
      }
    }
    for (const [partKey, part] of parts) {
      debris.push(partKey);
      await records.write(partKey, part);
    }
    return parts.map(([partKey]) => partKey);
  }

  async function tidy(): Promise<void> {
    await records.remove([...debris, ...obsolete]);
    [debris, obsolete] = [[], []];
  }

  /** Without a head, what a first commit had written so far would count after a kill. */
  async function establish(): Promise<void> {
    if (headless) await records.write(HEAD, { commit: last, obsolete: [], rebuilt });
    headless = false;
  }

  return {
    establish,
    names: (prefix: string) => [...versions.keys()].filter((name) => name.startsWith(prefix)),

    /** False once any document may have been lost, so that a file with no record proves nothing. */
    isWhole: async () => !rebuilt && !(await records.countUnreadable(PREFIX)),

    /** Undefined where the document is missing or was set aside. */
    async read<Value>(name: string, schema: ZodType<Value>): Promise<Value | undefined> {
      const version = versions.get(name);
      if (!version) return undefined;
      const key = `${PREFIX}${name}@${version.commit}`;
      const more = version.keys.slice(1).map((_, index) => `${key}#${index + 1}`);
      const rest = more.length ? (await records.readMany(more, z.string())).join('') : '';
      const unpack = (first: unknown) =>
        typeof first === 'string' ? parseJson(first + rest) : Object(first).value;
      const value = await records.read(key, z.preprocess(unpack, schema));
      if (value === undefined) versions.delete(name);
      return value;
    },

    /** Removes one small document with no write, so that it works on a full disk too. */
    async drop(name: string): Promise<void> {
      await tidy();
      await records.remove(versions.get(name)?.keys ?? []);
      versions.delete(name);
    },

    async commit(documents: Documents, { signal, onProgress }: Watched = {}): Promise<void> {
      await tidy();
      await establish();
      const commit = last + 1;
      const pause = pacer(signal);
      const written = new Map<string, string[]>();
      const replaced = [...documents.keys()].flatMap((name) => versions.get(name)?.keys ?? []);
      try {
        for (const [name, value] of documents) {
          if (value === null) continue;
          written.set(name, await writeDocument(`${PREFIX}${name}@${commit}`, value));
          onProgress?.(written.size / documents.size);
          await pause();
        }
        await records.write(HEAD, { commit, obsolete: replaced, rebuilt });
        [last, debris, obsolete] = [commit, [], replaced];
        for (const name of documents.keys()) versions.delete(name);
        for (const [name, keys] of written) versions.set(name, { commit, keys });
      } finally {
        // What cannot be removed now is tried again before the next commit.
        await tidy().catch(() => {});
      }
    },
  };
}
