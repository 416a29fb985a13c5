import { copyFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { practiceSheet } from './practice';

const PUBLIC = path.join(__dirname, 'public');

/** Fills dev/public with what the browser loads outside the bundle: workers and practice sheets. */
export async function buildPublicFiles(): Promise<void> {
  await build({
    entryPoints: [path.join(__dirname, 'browser/*.worker.ts')],
    bundle: true,
    outdir: PUBLIC,
  });
  const mapWorker = 'maplibre-gl-worker.mjs';
  await copyFile(require.resolve(`maplibre-gl/dist/${mapWorker}`), path.join(PUBLIC, mapWorker));
  for (const format of ['tif', 'pdf'] as const) {
    await copyFile(await practiceSheet({ format }), path.join(PUBLIC, `practice.${format}`));
  }
}
