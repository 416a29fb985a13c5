import { NO_LOCATION } from '@core/engine/job';
import type { VectorJobs } from '@core/engine/vectorJobs';
import { UserError } from '@core/errors';
import { damaged, requireWithin } from '@core/exchange/limits';
import { isUserError, type JobHandler, Refused } from '@engine/job';

import { ColumnsUnclear } from './csv/read';
import { deliver } from './deliver';
import { BAD_POSITION, Harvest, NO_POSITION } from './harvest';
import { readSource } from './readSource';
import { toLayers } from './toLayers';

/** The share of the progress bar that reading takes, before anything is handed over. */
const READING_SHARE = 0.5;

function nothingFound({ leftOut }: Harvest): Error {
  const unreadable = leftOut.find(({ reason }) => reason === BAD_POSITION);
  if (unreadable)
    return new UserError(`No position in this file can be read. Check ${unreadable.items[0]}.`);
  const cause = leftOut.find(({ reason }) => reason !== NO_POSITION);
  const message = cause ? `${NO_LOCATION}. Left out: ${cause.reason}.` : NO_LOCATION;
  return new Refused({ outcome: 'no-location', message });
}

/** Reads the whole file before it hands over anything, so that a fault anywhere imports nothing. */
export const readFeatures: JobHandler<VectorJobs['readFeatures']> = async (input, context) => {
  const harvest = new Harvest();
  let shown = 0;
  function report(fraction: number): void {
    if (fraction >= shown + 0.02)
      void context.emit({ type: 'progress', fraction: (shown = fraction) });
  }

  try {
    await readSource(await context.open('source'), {
      ...input,
      harvest,
      progress: (fraction) => report(fraction * READING_SHARE),
      beside: () => undefined,
      announce: (format) => context.emit({ type: 'format', format }),
    });
    const layers = harvest.tables.flatMap((table) => toLayers(table, harvest));
    requireWithin('layers', layers.length);
    if (!layers.length && !harvest.tracks.length) throw nothingFound(harvest);
    await deliver(layers, harvest, context, (fraction) =>
      report(READING_SHARE + fraction * (1 - READING_SHARE)),
    );
    return { outcome: 'features', leftOut: harvest.leftOut };
  } catch (error) {
    if (error instanceof ColumnsUnclear) return error.question;
    if (error instanceof Refused || isUserError(error)) throw error;
    throw damaged('This file', String(error instanceof Error ? error.message : error).slice(0, 80));
  }
};
