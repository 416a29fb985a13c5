import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FUNCTIONS = path.join(__dirname, '../../../functions/src');

const mentions = readdirSync(FUNCTIONS, { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.ts'))
  .map((file) => readFileSync(path.join(FUNCTIONS, file), 'utf8'))
  .flatMap((source) => [...source.matchAll(/(?:\.collection|db\.doc)\('(\w+)/g)]);

/** Every collection that the functions name, so that a new one is tested unasked. */
export const COLLECTION_NAMES = [...new Set(mentions.map(([, name]) => name))];
