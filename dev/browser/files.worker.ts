import { fromByteArray, toByteArray } from 'base64-js';
import { expose } from 'comlink';

import type { FileStore } from '@platform/files';

import { fileAt, folderAt, parentOf } from './opfs';

// Only a worker can write part of a file in place; a page would copy the file at each append.
interface InPlaceFile {
  createSyncAccessHandle(): Promise<{
    write(bytes: Uint8Array, options: { at: number }): number;
    truncate(size: number): void;
    getSize(): number;
    close(): void;
  }>;
}

async function put(path: string, content: Uint8Array | string, where: number | 'end' | 'whole') {
  await navigator.locks.request(path, async () => {
    const file = await (
      (await fileAt(path, true)) as unknown as InPlaceFile
    ).createSyncAccessHandle();
    try {
      if (where === 'whole') file.truncate(0);
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      file.write(bytes, { at: typeof where === 'number' ? where : file.getSize() });
    } finally {
      file.close();
    }
  });
}

const opfsFiles: Omit<FileStore, 'uri' | 'freeBytes'> = {
  async size(path) {
    const file = await fileAt(path).catch(() => null);
    if (file) return (await file.getFile()).size;
    const sizes = await Promise.all(
      (await opfsFiles.list(path)).map((name) => opfsFiles.size(`${path}/${name}`)),
    );
    return sizes.reduce((sum, size) => (sum ?? 0) + (size ?? 0), null);
  },
  async read(path, offset, length) {
    const file = await (await fileAt(path)).getFile();
    return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
  },
  readBase64: async (...range) => fromByteArray(await opfsFiles.read(...range)),
  write: (path, content) => put(path, content, 'whole'),
  append: (path, content) => put(path, content, 'end'),
  appendBase64: (path, base64) => put(path, toByteArray(base64), 'end'),
  patch: (path, offset, bytes) => put(path, bytes, offset),
  async copyIn(uri, path) {
    const response = await fetch(uri);
    if (!response.ok) throw new Error(`Cannot read ${uri}`);
    await response.body?.pipeTo(await (await fileAt(path, true)).createWritable());
  },
  async move(from, to) {
    const { folder, name } = await parentOf(to, true);
    const file = (await fileAt(from)) as unknown as { move(...to: unknown[]): Promise<void> };
    await file.move(folder, name);
  },
  async remove(path) {
    try {
      const { folder, name } = await parentOf(path);
      await folder.removeEntry(name, { recursive: true });
    } catch (error) {
      if ((error as DOMException).name !== 'NotFoundError') throw error;
    }
  },
  async list(path) {
    const folder = await folderAt(path).catch(() => null);
    return folder ? Array.fromAsync(folder.keys()) : [];
  },
};

export type OpfsFiles = typeof opfsFiles;
expose(opfsFiles);
