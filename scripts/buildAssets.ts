import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

/** Runs each builder in scripts/assets, which fill assets/generated. */
async function main(): Promise<void> {
  const builders = path.join(__dirname, 'assets');
  const out = path.join(__dirname, '../assets/generated');
  await mkdir(out, { recursive: true });
  await Promise.all(
    (await readdir(builders)).map(async (name) => {
      const { build } = (await import(`./assets/${name}`)) as { build(out: string): Promise<void> };
      await build(out);
    }),
  );
}

void main();
