import { defineConfig } from '@playwright/test';

import { originOf } from '../../dev/ports';
import { chromiumPath } from '../../scripts/chromium';

export default defineConfig({
  globalSetup: ['./support/globalSetup.ts', './support/backEndSetup.ts'],
  outputDir: '../../test-results/e2e',
  fullyParallel: true,
  workers: Number(process.env.TEST_WORKERS ?? 2),
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: originOf('app'),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: chromiumPath() },
  },
});
