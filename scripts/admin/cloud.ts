import type { Command } from 'commander';

import type { Server } from '../../functions/src/server';

export function addCloudCommands(_program: Command, _connect: () => Server): void {}
