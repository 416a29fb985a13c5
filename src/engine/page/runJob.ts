import type { PageMessage } from '@core/engine/protocol';
import { isUserError, Refused, type JobHandler } from '@engine/job';

import type { Ask } from './bridge';
import { createOutput, openInput } from './hostFiles';

/** Runs a handler on the host's files, and gives the message that ends its job. */
export async function runJob(handler: JobHandler, input: unknown, ask: Ask): Promise<PageMessage> {
  try {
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
