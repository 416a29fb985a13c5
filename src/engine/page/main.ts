import type { JobName, PageMessage } from '@core/engine/protocol';
import { isUserError, Refused, type JobHandler } from '@engine/job';

import { openBridge } from './bridge';
import { createOutput, openInput } from './hostFiles';

/** A family's modules are evaluated when its first job arrives. */
async function handlerOf(job: JobName): Promise<JobHandler> {
  const family =
    job === 'tileMap'
      ? (await import('@engine/raster/index')).mapJobs
      : job === 'showPicture'
        ? (await import('@engine/picture/index')).pictureJobs
        : (await import('@engine/vector/index')).vectorJobs;
  return (family as Record<JobName, JobHandler>)[job];
}

async function run(job: JobName, input: unknown): Promise<PageMessage> {
  try {
    const handler = await handlerOf(job);
    const result = await handler(input, {
      open: (file) => openInput(ask, file),
      create: (file) => createOutput(ask, file),
      emit: async (event) => void (await ask({ type: 'event', event })),
    });
    return { type: 'done', result };
  } catch (error) {
    if (error instanceof Refused) return { type: 'done', result: error.refusal };
    const message = error instanceof Error ? error.message : String(error);
    return { type: 'failed', message, forUser: isUserError(error) };
  }
}

const { tell, ask } = openBridge(({ job, input }) => void run(job, input).then(tell));
tell({ type: 'ready' });
