import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DEFAULT_DPI, PRACTICE_CENTRE } from './place';
import { drawSheet, type SheetOptions } from './sheet';

const CACHE = path.join(__dirname, '../../.cache/practice');

const DEFAULTS: Omit<SheetOptions, 'format'> = {
  seed: 1,
  title: 'Practice sheet',
  centre: PRACTICE_CENTRE,
  theme: 'topographic',
  georeferenced: true,
  dpi: DEFAULT_DPI,
};

/** The path of a generated sheet, named after its title. It is drawn again only when this code changes. */
export async function practiceSheet(
  wanted: Partial<SheetOptions> & Pick<SheetOptions, 'format'>,
): Promise<string> {
  const options = { ...DEFAULTS, ...wanted };
  const hash = createHash('sha256').update(JSON.stringify(options));
  for (const source of readdirSync(__dirname))
    hash.update(readFileSync(path.join(__dirname, source)));
  const name = `${options.title.replace(/[/\\:]/g, ' ')}.${options.format}`;
  const file = path.join(CACHE, hash.digest('hex').slice(0, 12), name);
  if (!existsSync(file)) {
    // Several test workers may ask at once, and none may read half a file.
    const draft = `${file}.${randomUUID()}`;
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(draft, await drawSheet(options));
    await rename(draft, file);
  }
  return file;
}
