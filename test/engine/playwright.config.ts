import { defineConfig } from '@playwright/test';

export default defineConfig({
  outputDir: '../../test-results/engine',
  workers: 1,
  forbidOnly: true,
  timeout: 120_000,
  reporter: 'list',
});
