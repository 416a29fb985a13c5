import type { Command } from 'commander';

import type { Server } from '../../functions/src/server';
import { addCatalogueCommands } from './catalogue/commands';
import { addSourceCommands } from './catalogue/sourceCommands';
import { addGazetteerCommands } from './gazetteer/commands';

export function addMapCommands(program: Command, connect: () => Server): void {
  for (const add of [addCatalogueCommands, addSourceCommands, addGazetteerCommands])
    add(program, connect);
}
