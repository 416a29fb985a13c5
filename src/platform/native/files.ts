import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import { readAsStringAsync, writeAsStringAsync } from 'expo-file-system/legacy';

import { DISK_FULL, UserError } from '@core/errors';
import type { FileStore } from '@platform/files';

const fileAt = (path: string) => new File(Paths.document, path);
const folderAt = (path: string) => new Directory(Paths.document, path);
const entryAt = (path: string) => [fileAt(path), folderAt(path)].find((entry) => entry.exists);

function writable(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function withHandle<Result>(
  path: string,
  mode: FileMode,
  offset: number,
  act: (handle: FileHandle) => Result,
) {
  const handle = fileAt(path).open(mode);
  try {
    handle.offset = offset;
    return act(handle);
  } finally {
    handle.close();
  }
}

function put(path: string, content: Uint8Array | string, append: boolean): void {
  const file = writable(path);
  const before = append && file.exists ? file.size : 0;
  file.write(content, { append });
  // Android writes bytes with one channel call, which stops short on a full disk and says nothing.
  if (typeof content !== 'string' && file.size !== before + content.length)
    throw new UserError(DISK_FULL);
}

// iOS hands over a picked or opened file as a copy in an Inbox folder, which is ours to clear.
const IOS_INBOX = /^file:.*\/(Documents\/Inbox|tmp\/[^/]+-Inbox)\//;

export const nativeFiles: FileStore = {
  uri: (path) => fileAt(path).uri,
  size: async (path) => entryAt(path)?.size ?? null,
  read: async (path, offset, length) =>
    withHandle(path, FileMode.ReadOnly, offset, (handle) => handle.readBytes(length)),
  // Only the legacy calls do base64 for part of a file, and off the JavaScript thread.
  readBase64: (path, position, length) =>
    readAsStringAsync(fileAt(path).uri, { encoding: 'base64', position, length }),
  appendBase64: async (path, base64) =>
    writeAsStringAsync(writable(path).uri, base64, { encoding: 'base64', append: true }),
  write: async (path, content) => put(path, content, false),
  append: async (path, content) => put(path, content, true),
  patch: async (path, offset, bytes) =>
    withHandle(path, FileMode.ReadWrite, offset, (handle) => handle.writeBytes(bytes)),
  async copyIn(uri, path) {
    const outside = new File(uri);
    await outside[IOS_INBOX.test(uri) ? 'move' : 'copy'](writable(path), { overwrite: true });
  },
  move: async (from, to) => fileAt(from).moveSync(writable(to)),
  remove: async (path) => entryAt(path)?.delete(),
  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },
  freeBytes: async () => Paths.availableDiskSpace,
};
