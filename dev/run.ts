import { setTimeout as sleep } from 'node:timers/promises';

import open from 'open';

import { startBackEnd } from './backEnd/start';
import { expoCli } from './expoCli';
import { originOf, PANEL_PATH, portOf } from './ports';
import { buildPublicFiles } from './publicFiles';

async function openWhenServed(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) await sleep(300, null, { ref: false });
  console.log(`\nBacksight and its dev panel: ${url}\n`);
  if (process.stdout.isTTY) await open(url);
}

async function main(): Promise<void> {
  await buildPublicFiles();
  const backEnd = startBackEnd();
  void openWhenServed(originOf('app') + PANEL_PATH);
  try {
    await expoCli(__dirname, ['start', '--localhost', '--port', String(portOf('app'))]);
  } finally {
    await (
      await backEnd
    )();
  }
}

void main();
