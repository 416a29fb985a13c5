import type { JobName, PageMessage } from '@core/engine/protocol';
import { isUserError, Refused, type JobHandler } from '@engine/job';

import { openBridge, type Ask } from './bridge';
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
  let ended = false;
  // Whatever a failed job leaves running must not reach the next job's files.
  const ask: Ask = (...request) => (ended ? new Promise(() => {}) : bridge.ask(...request));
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
  } finally {
    ended = true;
  }
}

const bridge = openBridge(({ job, input }) => void run(job, input).then(bridge.tell));
bridge.tell({ type: 'ready' });
