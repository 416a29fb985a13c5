import { Command } from 'commander';

import { addMapCommands } from '../../../scripts/admin/maps';
import { server } from '.';

/** Runs one of the back office's map commands in this process, and gives what it printed. */
export async function mapCommand(...words: string[]): Promise<string> {
  const log = jest.spyOn(console, 'log').mockImplementation();
  const program = new Command().exitOverride().configureOutput({ writeErr() {} });
  addMapCommands(program, () => server);
  try {
    await program.parseAsync(words, { from: 'user' });
    return log.mock.calls.join('\n');
  } finally {
    log.mockRestore();
  }
}
