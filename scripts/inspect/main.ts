import { mkdir } from 'node:fs/promises';

import { program } from 'commander';

import { messageOf, UserError } from '@core/errors';
import { SNIFF_BYTES, sniffMapFormat } from '@core/files/sniff';

import { diskFiles } from '../engine/diskFiles';
import { nodeEngine } from '../engine/nodeEngine';
import { givenPath } from '../givenPath';
import type { Inspection } from './inspection';

type Options = Omit<Inspection, 'file' | 'engine' | 'files'>;

/** Each kind of file loads only its own modules, so that the command starts quickly. */
async function inspect(file: string, options: Options): Promise<object> {
  if (/\.nmea$/i.test(file)) return (await import('./nmea')).inspectNmea(file);

  await mkdir(options.out, { recursive: true });
  const files = diskFiles(options.out);
  const inspectKind = sniffMapFormat(await files.read(file, 0, SNIFF_BYTES))
    ? (await import('./map')).inspectMap
    : (await import('./features')).inspectFeatures;
  const engines = await (await import('../engine/chromiumHost')).launchEngines();
  try {
    const engine = nodeEngine(engines.host(), files);
    await engine.warmUp();
    return await inspectKind({ ...options, file, engine, files });
  } catch (error) {
    if (error instanceof UserError) return { outcome: 'refused', message: error.message };
    throw error;
  } finally {
    await engines.close();
  }
}

program
  .name('npm run -s inspect --')
  .description('Prints, as JSON, what Backsight makes of a file.')
  .argument('<file>', 'a map, a vector file or a .nmea log', givenPath)
  .requiredOption('--out <folder>', 'where tiles, features and exports are written', givenPath)
  .option('--at <points.json>', 'locate these [u, v] fractions of a map', givenPath)
  .option('--crs <code>', 'the answer to needs-crs, such as EPSG:26717')
  .option('--password <text>', 'the password of a PDF')
  .option('--frame <key>', 'another page or inset of a PDF')
  .option('--export <formats>', 'such as kml,gpx,csv,shp', (list) => list.split(','))
  .action(async (file: string, options: Options) => {
    console.log(JSON.stringify(await inspect(file, options)));
  })
  .parseAsync()
  .catch((error: unknown) => program.error(messageOf(error)));
