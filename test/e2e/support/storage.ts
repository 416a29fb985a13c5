import type { Page } from '@playwright/test';

/** The paths of the app's files under a folder. */
export const storedFiles = (page: Page, folder: string) =>
  page.evaluate(async (prefix) => {
    const paths: string[] = [];
    async function walk(directory, path) {
      for await (const [name, entry] of directory) {
        if (entry.kind === 'file') paths.push(path + name);
        else await walk(entry, `${path}${name}/`);
      }
    }
    await walk(await navigator.storage.getDirectory(), '');
    return paths.filter((path) => path.startsWith(`${prefix}/`));
  }, folder);

/** The keys of the app's records that start with a prefix. */
export const storedKeys = (page: Page, prefix: string) =>
  page.evaluate(async (start) => {
    const result = (request) =>
      new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('keyval-store'));
    const keys = await result(database.transaction('keyval').objectStore('keyval').getAllKeys());
    return keys.filter((key) => key.startsWith(start));
  }, prefix);
