import { startBackEnd } from '../backEnd/start';
import { expoCli } from '../expoCli';
import { portOf } from '../ports';

/** Serves a phone's debug build the real adapters, with the emulators and the test store behind them. */
async function main(): Promise<void> {
  const stopBackEnd = await startBackEnd();
  await expoCli(__dirname, ['start', '--localhost', '--port', String(portOf('app'))]).finally(
    stopBackEnd,
  );
}

void main();
