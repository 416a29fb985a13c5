import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, rename } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT = path.join(__dirname, '../..');
const SOURCES = 'src/engine/kernels/assembly';
const OPTIONS = ['-O3', '--enable', 'simd', '--runtime', 'stub', '--use', 'abort='];

/** The pixel kernels as WebAssembly. The compiler is slow to start, so its output is kept. */
export async function compileKernels() {
  const inputs = (await readdir(path.join(ROOT, SOURCES))).map((name) => `${SOURCES}/${name}`);
  const hash = createHash('sha256').update(OPTIONS.join());
  for (const input of inputs) hash.update(await readFile(path.join(ROOT, input)));
  const kept = path.join(ROOT, `.cache/engine/kernels-${hash.digest('hex').slice(0, 16)}.wasm`);
  if (!existsSync(kept)) {
    const compiler = require.resolve('assemblyscript/bin/asc.js');
    const fresh = `${kept}.${process.pid}`;
    const command = [compiler, `${SOURCES}/index.ts`, ...OPTIONS, '--outFile', fresh];
    await promisify(execFile)(process.execPath, command, { cwd: ROOT });
    await rename(fresh, kept);
  }
  return { wasm: await readFile(kept), inputs };
}
