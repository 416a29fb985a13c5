import { mkdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildPage } from '../engine/buildPage';

const ROOT = path.join(__dirname, '../..');
const INPUT_LIST = path.join(ROOT, '.cache/engine/inputs.json');

const changedAt = async (file: string) => (await stat(path.resolve(ROOT, file))).mtimeMs;

async function isFresh(page: string): Promise<boolean> {
  const inputs = JSON.parse(await readFile(INPUT_LIST, 'utf8')) as string[];
  return Math.max(...(await Promise.all(inputs.map(changedAt)))) < (await changedAt(page));
}

/** Writes engine.html, unless nothing that went into it has changed. */
export async function build(out: string): Promise<void> {
  const page = path.join(out, 'engine.html');
  if (await isFresh(page).catch(() => false)) return;
  const { html, inputs } = await buildPage(ROOT);
  for (const [file, content] of [
    [page, html],
    [INPUT_LIST, JSON.stringify(inputs)],
  ] as const) {
    // Several commands may build at once, and none may read half a file.
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(`${file}.${process.pid}`, content);
    await rename(`${file}.${process.pid}`, file);
  }
}
