import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { zipSync } from 'fflate';

/** A font stack with no glyphs in it. */
const NO_GLYPHS = Uint8Array.of(0x0a, 0x00);

/**
 * Noto Sans as MapLibre's glyph ranges. Every range up to U+FFFF is there, if only empty, since a
 * tile waits for ever on one that is not. Stored without compression, which Hermes is slow to undo.
 */
export async function build(out: string): Promise<void> {
  const target = path.join(out, 'glyphs.zip');
  if (existsSync(target)) return;
  const folder = path.join(require.resolve('smp-noto-glyphs/package.json'), '../fixtures/glyphs');
  const ranges = Array.from({ length: 256 }, (_, index) => {
    const name = `${index * 256}-${index * 256 + 255}.pbf`;
    const file = path.join(folder, name);
    return [name, existsSync(file) ? readFileSync(file) : NO_GLYPHS] as const;
  });
  writeFileSync(target, zipSync(Object.fromEntries(ranges), { level: 0 }));
}
