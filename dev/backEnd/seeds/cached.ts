import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { hashOf } from '../../../functions/src/hash';

/** Seed data that is slow to make, kept on disk for as long as what it is made from is the same. */
export async function cached<Value>(from: string[], make: () => Promise<Value>): Promise<Value> {
  const file = path.join(__dirname, '../../../.cache/seeds', `${hashOf(...from)}.json`);
  if (!existsSync(file)) {
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(`${file}.${process.pid}`, JSON.stringify(await make()));
    await rename(`${file}.${process.pid}`, file);
  }
  return JSON.parse(await readFile(file, 'utf8'));
}
