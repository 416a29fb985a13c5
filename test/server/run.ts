import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { startEmptyBackEnd } from '../../dev/backEnd/start';

// npm run test:server [-- PATTERN] starts the emulators and runs Jest on them.
async function main() {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));
  const stop = await startEmptyBackEnd();
  const args = ['--config', path.join(__dirname, 'jest.config.js'), '--runInBand', '--forceExit'];
  const jest = spawn(
    process.execPath,
    [require.resolve('jest/bin/jest'), ...args, ...process.argv.slice(2)],
    { stdio: 'inherit' },
  );
  const [code] = await once(jest, 'exit');
  await stop();
  process.exit(code ?? 1);
}

void main();
