import assert from 'node:assert/strict';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { MOST_HTML_BYTES } from '@platform/native/webViewLimit';

import { expoCli } from '../../dev/expoCli';

const ROOT = path.join(__dirname, '../..');
const PLATFORMS = ['android', 'ios'];
const HERMES_MAGIC = 'c61fbc03c103191f';

/** Tooling, the server, and code that belongs in the engine's page or in a browser. */
const MUST_NOT_SHIP =
  /^\/?(dev|test|scripts|bench|functions|src\/engine)\/|\.test\.tsx?$|node_modules\/(maplibre-gl|geotiff|sql\.js)\//;

async function check(platform: string): Promise<void> {
  const folder = path.join(ROOT, 'dist/_expo/static/js', platform);
  const name = (await readdir(folder)).find((file) => file.endsWith('.hbc'));
  assert(name, `${platform}: no bundle was made`);
  const bytecode = await readFile(path.join(folder, name));
  assert.equal(bytecode.toString('hex', 0, 8), HERMES_MAGIC, `${platform}: not Hermes bytecode`);

  const map: { sources: string[] } = JSON.parse(
    await readFile(path.join(folder, `${name}.map`), 'utf8'),
  );
  const sources = map.sources.map((source) => source.replace(ROOT, ''));
  assert(
    sources.some((source) => /^\/?src\/platform\/native\//.test(source)),
    `${platform}: the native adapters are missing`,
  );
  assert.deepEqual(
    sources.filter((source) => MUST_NOT_SHIP.test(source)),
    [],
  );
  console.log(
    `${platform}: ${sources.length} modules, ${(bytecode.length / 1e6).toFixed(1)} MB, none from dev/ or test/`,
  );
}

/** Exports what a phone would run, and reads its source maps to see what is in it. */
async function main(): Promise<void> {
  await expoCli(ROOT, [
    'export',
    '--source-maps',
    ...PLATFORMS.flatMap((name) => ['--platform', name]),
  ]);
  for (const platform of PLATFORMS) await check(platform);
  const { size } = await stat(path.join(ROOT, 'assets/generated/engine.html'));
  assert(size <= MOST_HTML_BYTES, 'The engine’s page is too large for Android’s WebView');
}

void main();
