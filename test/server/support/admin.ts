import { Command } from 'commander';

import { addAccountCommands } from '../../../scripts/admin/accounts';
import { addSupportCommands } from '../../../scripts/admin/support';
import { server } from '.';

/** Runs a back-office command, and gives what it printed. */
export async function admin(line: string, ...texts: string[]) {
  const log = jest.spyOn(console, 'log').mockImplementation();
  const program = new Command().exitOverride().configureOutput({ writeErr() {} });
  for (const add of [addAccountCommands, addSupportCommands]) add(program, () => server);
  try {
    await program.parseAsync([...line.split(' '), ...texts], { from: 'user' });
    return log.mock.calls.join('\n');
  } finally {
    log.mockRestore();
  }
}
