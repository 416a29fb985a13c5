import type { Page } from '@playwright/test';

import { type App, openApp } from '@state/app';

import { testPlatform } from '../../support/platform';

/** Fills a phone in memory through the app's own stores, and gives its records to the browser. */
export async function seed(page: Page, fill: (app: App) => Promise<unknown>): Promise<void> {
  const platform = testPlatform();
  await fill(await openApp(platform));
  await page.goto('/metadata.json');
  await page.evaluate(
    async (records) => {
      const opening = indexedDB.open('keyval-store');
      opening.onupgradeneeded = () => opening.result.createObjectStore('keyval');
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const writing = opening.result.transaction('keyval', 'readwrite');
      for (const [key, value] of records) writing.objectStore('keyval').put(value, key);
      await new Promise((resolve) => (writing.oncomplete = resolve));
    },
    [...platform.keyValue.stored],
  );
}
