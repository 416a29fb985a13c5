import type { Command } from 'commander';

import { UserError } from '@core/errors';
import { xyzSourceSchema } from '@core/model/onlineSource';

import { MOST_SOURCES, sourcesIn } from '../../../functions/src/maps/onlineSources';
import type { Server } from '../../../functions/src/server';
import { idFromName, secureAddress } from './typed';

const newSourceSchema = xyzSourceSchema
  .refine(
    ({ tileUrlTemplate }) => tileUrlTemplate.match(/{.*?}/g)?.sort().join('') === '{x}{y}{z}',
    'The address must have {z}, {x} and {y}, and nothing else in braces.',
  )
  .refine(({ minZoom, maxZoom }) => minZoom <= maxZoom, '--min-zoom is above --max-zoom.');

export function addSourceCommands(program: Command, connect: () => Server): void {
  program
    .command('add-source')
    .description('add an XYZ tile source to the curated list, or change one')
    .argument('<name>')
    .requiredOption(
      '--url <template>',
      'such as https://example.com/{z}/{x}/{y}.png',
      secureAddress,
    )
    .requiredOption('--attribution <text>', 'the credit shown on the map')
    .option('--min-zoom <level>', 'its widest tiles', Number, 0)
    .option('--max-zoom <level>', 'its closest tiles', Number, 18)
    .action(async (name: string, { url, ...options }: { url: string }) => {
      const id = idFromName(name);
      const source = newSourceSchema.parse({ ...options, id, name, tileUrlTemplate: url });
      const sources = sourcesIn(connect().db);
      const others = (await sources.listDocuments()).filter((each) => each.id !== id);
      if (others.length >= MOST_SOURCES)
        throw new UserError(`The list is full at ${MOST_SOURCES} sources. Remove one first.`);
      await sources.doc(id).set(source);
      console.log(`Added “${source.name}”.`);
    });

  program
    .command('remove-source')
    .description('take an XYZ tile source off the curated list')
    .argument('<name>')
    .action(async (name: string) => {
      const source = sourcesIn(connect().db).doc(idFromName(name));
      if (!(await source.get()).exists) throw new UserError(`No added source is called “${name}”.`);
      await source.delete();
      console.log(`Removed “${name}”.`);
    });
}
