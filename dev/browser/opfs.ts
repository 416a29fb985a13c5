/** The address under which the service worker serves the app's files. */
export const FILES_URL = '/phone-files/';

export async function folderAt(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean))
    folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

export async function parentOf(path: string, create = false) {
  const cut = path.lastIndexOf('/') + 1;
  return { folder: await folderAt(path.slice(0, cut), create), name: path.slice(cut) };
}

export async function fileAt(path: string, create = false): Promise<FileSystemFileHandle> {
  const { folder, name } = await parentOf(path, create);
  return folder.getFileHandle(name, { create });
}
