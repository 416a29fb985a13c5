import type { Command } from 'commander';

import { UserError } from '@core/errors';
import { formatCount } from '@core/units/number';

import { type Entries, storeEntries } from '../../../functions/src/maps/gazetteer/entries';
import type { Server } from '../../../functions/src/server';
import { givenPath } from '../../givenPath';
import { readGeoNames } from './geoNames';
import type { OnSkip } from './lines';
import { readOpenAddresses } from './openAddresses';
import { housesAndStreets } from './streets';

const DRY_RUN = ['--dry-run', 'print the entries as JSON and store nothing'] as const;

async function print(entries: Entries): Promise<number> {
  let count = 0;
  for await (const entry of entries) {
    console.log(JSON.stringify(entry));
    count++;
  }
  return count;
}

export function addGazetteerCommands(program: Command, connect: () => Server): void {
  async function load(read: (onSkip: OnSkip) => Entries, { dryRun }: { dryRun?: boolean }) {
    const skipped = new Map<string, { firstLine: number; lines: number }>();
    const entries = read((line, reason) => {
      const { firstLine = line, lines = 0 } = skipped.get(reason) ?? {};
      skipped.set(reason, { firstLine, lines: lines + 1 });
    });
    const count = await (dryRun ? print(entries) : storeEntries(connect().db, entries));
    for (const [reason, { firstLine, lines }] of skipped) {
      const others = lines > 1 ? ` and ${formatCount(lines - 1, 'line')} like it` : '';
      console.warn(`Skipped line ${firstLine}${others}: ${reason}.`);
    }
    if (!count) throw new UserError('The file holds nothing to load.');
    if (!dryRun) console.log(`Loaded ${formatCount(count, 'entry', 'entries')}.`);
  }

  program
    .command('load-places')
    .description('add towns, peaks, lakes and other named places to the search')
    .argument('<file>', 'a GeoNames file, such as US.txt', givenPath)
    .option(...DRY_RUN)
    .action((file: string, options) => load((onSkip) => readGeoNames(file, onSkip), options));

  program
    .command('load-addresses')
    .description('add streets and house numbers to the search')
    .argument('<file>', 'an OpenAddresses file: CSV, or GeoJSON by lines', givenPath)
    .option('--credit <text>', 'what its licence asks to be shown', 'OpenAddresses')
    .option(...DRY_RUN)
    .action((file: string, options) =>
      load((onSkip) => housesAndStreets(readOpenAddresses(file, onSkip), options.credit), options),
    );
}
