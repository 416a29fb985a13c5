import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import { readAsStringAsync, writeAsStringAsync } from 'expo-file-system/legacy';

import { DISK_FULL, UserError } from '@core/errors';
import type { FileStore } from '@platform/files';

// The library leaves square brackets as they are, and Android then refuses the address.
const uriOf = (path: string) =>
  Paths.document.uri + path.split('/').map(encodeURIComponent).join('/');
const fileAt = (path: string) => new File(uriOf(path));
const folderAt = (path: string) => new Directory(uriOf(path));
const entryAt = (path: string) => [fileAt(path), folderAt(path)].find((entry) => entry.exists);

function writable(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function withHandle<Result>(file: File, mode: FileMode, act: (handle: FileHandle) => Result) {
  const handle = file.open(mode);
  try {
    return act(handle);
  } finally {
    handle.close();
  }
}

/** Only a handle reports a full disk: `File.write` stops short on Android and crashes on iOS. */
function put(path: string, content: Uint8Array | string, mode: FileMode): void {
  const file = writable(path);
  if (!file.exists) file.create();
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  withHandle(file, mode, (handle) => handle.writeBytes(bytes));
}

// iOS hands over a picked or opened file as a copy in an Inbox folder, which is ours to clear.
const IOS_INBOX = /^file:.*\/(Documents\/Inbox|tmp\/[^/]+-Inbox)\//;

/** Other apps write too, between a look at the free space and our own write. */
const SPARE_BYTES = 8e6;

export const nativeFiles: FileStore = {
  uri: uriOf,
  size: async (path) => entryAt(path)?.size ?? null,
  read: async (path, offset, length) =>
    withHandle(fileAt(path), FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    }),
  // Only the legacy calls do base64 for part of a file, and off the JavaScript thread.
  readBase64: (path, position, length) =>
    readAsStringAsync(uriOf(path), { encoding: 'base64', position, length }),
  async appendBase64(path, base64) {
    // On iOS this call, too, would crash on a full disk.
    if (Paths.availableDiskSpace < base64.length + SPARE_BYTES) throw new UserError(DISK_FULL);
    await writeAsStringAsync(writable(path).uri, base64, { encoding: 'base64', append: true });
  },
  write: async (path, content) => put(path, content, FileMode.Truncate),
  append: async (path, content) => put(path, content, FileMode.Append),
  patch: async (path, offset, bytes) =>
    withHandle(fileAt(path), FileMode.ReadWrite, (handle) => {
      handle.offset = offset;
      handle.writeBytes(bytes);
    }),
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
