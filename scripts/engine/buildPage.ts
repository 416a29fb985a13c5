import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { build } from 'esbuild';

import { compileKernels } from './compileKernels';

/** The oldest WebViews with WebAssembly SIMD and OffscreenCanvas. */
const TARGETS = ['safari16.4', 'chrome97'];

async function bundle(root: string, entry: string): Promise<{ code: string; inputs: string[] }> {
  const { outputFiles, metafile } = await build({
    absWorkingDir: root,
    entryPoints: [entry],
    bundle: true,
    minify: true,
    format: 'iife',
    target: TARGETS,
    // Emscripten's loaders name these in branches that only Node takes.
    external: ['node:*', 'fs', 'path', 'crypto', 'module', 'url'],
    define: { 'import.meta.url': '"about:blank"' },
    legalComments: 'none',
    metafile: true,
    write: false,
  });
  // esbuild escapes closing script tags, but an opening comment also changes how HTML is parsed.
  const code = outputFiles[0]!.text.replaceAll('<!--', '\\x3c!--');
  const inputs = Object.keys(metafile.inputs).filter((file) => !/node_modules|:/.test(file));
  return { code, inputs };
}

const inertBlock = (id: string, text: string) =>
  `<script type="text/plain" id="${id}">${text}</script>`;

/** The engine as one page that needs no network, and the project's files that it was made from. */
export async function buildPage(root: string): Promise<{ html: string; inputs: string[] }> {
  const [page, worker, kernels] = await Promise.all([
    bundle(root, 'src/engine/page/main.ts'),
    bundle(root, 'src/engine/tiles/worker.ts'),
    compileKernels(),
  ]);
  const wasm = {
    kernels: kernels.wasm,
    pdfium: await readFile(require.resolve('@embedpdf/pdfium/pdfium.wasm')),
    sqlite: await readFile(require.resolve('sql.js/dist/sql-wasm-browser.wasm')),
  };
  const wasmBlocks = Object.entries(wasm).map(async ([id, bytes]) =>
    inertBlock(id, (await promisify(gzip)(bytes)).toString('base64')),
  );
  const hash = createHash('sha256').update(page.code).digest('base64');
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${hash}' 'wasm-unsafe-eval'`,
    'worker-src blob:',
    'connect-src data:', // where the Zstandard decoder keeps its WebAssembly
    "form-action 'none'",
  ];
  const html = [
    '<!doctype html><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy.join('; ')}">`,
    '<title>Backsight import engine</title>',
    ...(await Promise.all(wasmBlocks)),
    inertBlock('worker', worker.code),
    `<script>${page.code}</script>`,
  ].join('\n');
  const inputs = [...page.inputs, ...worker.inputs, ...kernels.inputs];
  return { html, inputs: [...inputs, 'scripts/engine/buildPage.ts', 'package-lock.json'] };
}
