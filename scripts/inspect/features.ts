import path from 'node:path';

import { NO_LOCATION } from '@core/engine/job';
import { UserError } from '@core/errors';
import { type Format, FORMATS } from '@core/exchange/formats';
import type { Engine } from '@data/engine/client';
import { openApp } from '@state/app';
import { openExchange } from '@state/exchange';
import type { DataQuestion } from '@state/exchange/dataImport';
import { FileRefused } from '@state/maps/questions';

import { memoryKeyValue } from '../../test/support/memoryKeyValue';
import { testPlatform } from '../../test/support/platform';
import { diskFiles } from '../engine/diskFiles';
import type { Inspection } from './inspection';

/** A Pro user's phone, with its records in memory and its files under `home`. */
export async function openPhone(home: string, engine: Engine, keyValue = memoryKeyValue()) {
  const platform = { ...testPlatform({ keyValue }), files: diskFiles(home) };
  platform.setPlan('pro');
  const app = await openApp(platform);
  const run: Engine['run'] = (job, input, options) => {
    const paths: Record<string, string> = { ...options.paths };
    for (const [name, file] of Object.entries(paths)) paths[name] = path.resolve(home, file);
    return engine.run(job, input, { ...options, paths });
  };
  return { ...app, ...openExchange({ ...app, engine: { ...engine, run } }) };
}

async function inspectAt(
  home: string,
  { file, out, crs, engine, files, export: formats = [] }: Inspection,
) {
  const unknown = formats.find((format) => !(format in FORMATS));
  if (unknown)
    throw new UserError(`“${unknown}” is not one of ${Object.keys(FORMATS).join(', ')}.`);

  const keyValue = memoryKeyValue();
  const { dataImport } = await openPhone(home, engine, keyValue);
  let [unanswered, unusedCrs]: [object | undefined, string | undefined] = [undefined, crs];
  function reply({ asked, answer }: DataQuestion): void {
    if (asked.outcome === 'needs-columns') {
      if (!asked.proposal) unanswered = { outcome: 'no-location', message: NO_LOCATION };
      return answer(asked.proposal && { columns: asked.proposal });
    }
    if (!unusedCrs) unanswered = asked;
    answer(unusedCrs ? { crs: unusedCrs } : null);
    unusedCrs = undefined;
  }
  dataImport.subscribe(({ question }) => question && reply(question));
  await dataImport.importFile({ path: file, name: path.basename(file) });
  const [summary] = dataImport.getState().summaries;
  if (!summary) return unanswered ?? {};

  const { dataExport } = await openPhone(home, engine, keyValue);
  async function exportAs(format: Format): Promise<string> {
    const written = await dataExport.exportAs(
      { kind: 'everything' },
      { format, withPhotos: format === 'kml' },
    );
    const target = path.join(out, `features${path.extname(written!.path)}`);
    await files.move(path.join(home, written!.path), target);
    return target;
  }
  const exports: Record<string, string[]> = {};
  for (const format of formats) exports[format] = [await exportAs(format as Format)];
  const { counts, leftOut } = summary;
  return {
    outcome: 'features',
    geojson: await exportAs('geojson'),
    photos: counts.photo,
    leftOut,
    exports,
  };
}

/** Imports the file, relaunches the app, and exports what was stored. */
export async function inspectFeatures(inspection: Inspection): Promise<object> {
  const home = path.join(inspection.out, `.phone-${process.pid}`);
  try {
    return await inspectAt(home, inspection);
  } catch (error) {
    if (error instanceof FileRefused) return error.refusal;
    throw error;
  } finally {
    await inspection.files.remove(home);
  }
}
