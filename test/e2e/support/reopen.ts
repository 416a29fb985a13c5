import type { Page } from '@playwright/test';

import { openApp } from '@state/app';

import { testPlatform } from '../../support/platform';

/** The app's stores, opened here on a copy of the browser's records. */
export async function reopen(page: Page) {
  const entries = await page.evaluate(async () => {
    const result = (request) =>
      new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('keyval-store'));
    const store = database.transaction('keyval').objectStore('keyval');
    const [keys, values] = await Promise.all([result(store.getAllKeys()), result(store.getAll())]);
    return keys.map((key, index) => [key, values[index]]);
  });
  const platform = testPlatform();
  for (const [key, value] of entries) platform.keyValue.stored.set(key, value);
  return openApp(platform);
}
