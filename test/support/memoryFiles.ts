import type { FileStore } from '@platform/files';

export type MemoryFiles = ReturnType<typeof memoryFiles>;

/**
 * A FileStore in memory. `outside` holds what `copyIn` can reach, and `beforeWrite` may throw to
 * fail any change.
 */
export function memoryFiles() {
  const stored = new Map<string, Buffer>();
  const under = (path: string) =>
    [...stored.keys()].filter((key) => key === path || key.startsWith(`${path}/`));
  const existing = (path: string, from = stored) => {
    const bytes = from.get(path);
    if (!bytes) throw new Error(`No such file: ${path}`);
    return bytes;
  };
  const put = (path: string, bytes: Buffer) => {
    files.beforeWrite(path);
    stored.set(path, bytes);
  };
  const range = (path: string, offset: number, length: number) =>
    existing(path).subarray(offset, offset + length);
  const add = (path: string, bytes: Buffer) =>
    put(path, Buffer.concat([stored.get(path) ?? Buffer.alloc(0), bytes]));

  const store: FileStore = {
    uri: (path) => `file:///app/${path}`,
    size: async (path) =>
      under(path).reduce<number | null>((sum, key) => (sum ?? 0) + existing(key).length, null),
    read: async (...where) => new Uint8Array(range(...where)),
    readBase64: async (...where) => range(...where).toString('base64'),
    write: async (path, content) => put(path, Buffer.from(content)),
    append: async (path, content) => add(path, Buffer.from(content)),
    appendBase64: async (path, base64) => add(path, Buffer.from(base64, 'base64')),
    async patch(path, offset, bytes) {
      const patched = Buffer.from(existing(path));
      patched.set(bytes, offset);
      put(path, patched);
    },
    copyIn: async (uri, path) =>
      put(path, stored.get(uri.replace('file:///app/', '')) ?? existing(uri, files.outside)),
    async move(from, to) {
      if (stored.has(to)) throw new Error(`Already exists: ${to}`);
      put(to, existing(from));
      stored.delete(from);
    },
    async remove(path) {
      const doomed = under(path);
      if (doomed.length) files.beforeWrite(path);
      for (const key of doomed) stored.delete(key);
    },
    list: async (folder) => [
      ...new Set(
        (folder ? under(folder) : [...stored.keys()]).map((key) =>
          key.slice(folder ? folder.length + 1 : 0).replace(/\/.*/, ''),
        ),
      ),
    ],
    freeBytes: async () => files.free,
  };
  const files = {
    ...store,
    stored,
    outside: new Map<string, Buffer>(),
    free: 64e9,
    beforeWrite: (_path: string): void => {},
  };
  return files;
}
