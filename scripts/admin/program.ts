import { Command } from 'commander';
import { prettifyError, ZodError } from 'zod';

import { messageOf } from '@core/errors';

import type { Server } from '../../functions/src/server';
import { addAccountCommands } from './accounts';
import { addMapCommands } from './maps';
import { addSupportCommands } from './support';

/** Runs the command on the command line. `connect` is called only by a command that needs it. */
export async function runBackOffice(connect: () => Server): Promise<void> {
  const program = new Command('npm run admin --').description('Backsight’s back office');
  addAccountCommands(program, connect);
  addMapCommands(program, connect);
  addSupportCommands(program, connect);
  try {
    await program.parseAsync();
  } catch (error) {
    program.error(error instanceof ZodError ? prettifyError(error) : messageOf(error));
  }
}
