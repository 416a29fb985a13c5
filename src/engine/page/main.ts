import type { JobName, PageMessage } from '@core/engine/protocol';
import type { JobHandler } from '@engine/job';

import { openBridge, type Ask } from './bridge';
import { runJob } from './runJob';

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
    return await runJob(async (...given) => (await handlerOf(job))(...given), input, ask);
  } finally {
    ended = true;
  }
}

const bridge = openBridge(({ job, input }) => void run(job, input).then(bridge.tell));
bridge.tell({ type: 'ready' });
