import { test as base } from '@playwright/test';

import type { TileMapInput } from '@core/engine/mapJobs';
import type { Encoding } from '@core/engine/protocol';
import type { RunOptions } from '@data/engine/client';
import type { EngineHost } from '@platform/engine';

import { launchEngines, type ChromiumEngines } from '../../../scripts/engine/chromiumHost';
import { nodeEngine } from '../../../scripts/engine/nodeEngine';
import { memoryFiles } from '../../support/memoryFiles';
import { openArchive } from './archive';

export const ENCODINGS: Encoding[] = ['binary', 'string'];
const PATHS = { source: 'source', preview: 'preview', tiles: 'tiles', thumbnail: 'thumbnail' };

/** The app's engine client over files in memory. */
export function rigFor(host: EngineHost) {
  const files = memoryFiles();
  const engine = nodeEngine(host, files);
  return {
    files,
    engine,
    async tileMap(
      source: Uint8Array,
      input: TileMapInput = {},
      options: Partial<RunOptions<'tileMap'>> = {},
    ): Promise<any> {
      files.stored.clear();
      files.stored.set(PATHS.source, Buffer.from(source));
      return engine.run('tileMap', { workers: 1, ...input }, { paths: PATHS, ...options });
    },
    archive: (name: 'tiles' | 'preview' = 'tiles') => openArchive(files.stored.get(name)!),
  };
}

type Rigs = Record<Encoding, ReturnType<typeof rigFor>>;

/** One Chromium, and one page for each encoding, serve all tests. */
export const test = base.extend<object, { engines: ChromiumEngines; rigs: Rigs }>({
  engines: [
    async ({ browserName: _ }, provide) => {
      const engines = await launchEngines();
      await provide(engines);
      await engines.close();
    },
    { scope: 'worker' },
  ],
  rigs: [
    ({ engines }, provide) =>
      provide({ binary: rigFor(engines.host()), string: rigFor(engines.host('string')) }),
    { scope: 'worker' },
  ],
});

export { expect } from '@playwright/test';
