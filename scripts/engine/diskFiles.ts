import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStore } from '@platform/files';

function sizeOf(file: string): number | null {
  const stats = fs.statSync(file, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.size ?? null;
  return fs.readdirSync(file).reduce((sum, name) => sum + (sizeOf(path.join(file, name)) ?? 0), 0);
}

function withOpen<Result>(file: string, flags: string, work: (handle: number) => Result): Result {
  const handle = fs.openSync(file, flags);
  try {
    return work(handle);
  } finally {
    fs.closeSync(handle);
  }
}

/** A FileStore over a folder of this computer. An absolute path reaches a file outside it. */
export function diskFiles(root: string): FileStore {
  const at = (file: string) => path.resolve(root, file);
  function made(file: string): string {
    fs.mkdirSync(path.dirname(at(file)), { recursive: true });
    return at(file);
  }
  const range = (file: string, offset: number, length: number) =>
    withOpen(at(file), 'r', (handle) => {
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, fs.readSync(handle, bytes, 0, length, offset));
    });

  return {
    uri: (file) => pathToFileURL(at(file)).href,
    size: async (file) => sizeOf(at(file)),
    read: async (...where) => range(...where),
    readBase64: async (...where) => Buffer.from(range(...where)).toString('base64'),
    write: async (file, content) => fs.writeFileSync(made(file), content),
    append: async (file, content) => fs.appendFileSync(made(file), content),
    appendBase64: async (file, base64) => fs.appendFileSync(made(file), base64, 'base64'),
    async patch(file, offset, bytes) {
      withOpen(at(file), 'r+', (handle) => fs.writeSync(handle, bytes, 0, bytes.length, offset));
    },
    copyIn: async (uri, file) => fs.copyFileSync(fileURLToPath(uri), made(file)),
    move: async (from, to) => fs.renameSync(at(from), made(to)),
    remove: async (file) => fs.rmSync(at(file), { recursive: true, force: true }),
    list: async (folder) => (fs.existsSync(at(folder)) ? fs.readdirSync(at(folder)) : []),
    async freeBytes() {
      const { bavail, bsize } = fs.statfsSync(root);
      return bavail * bsize;
    },
  };
}
