import express from 'express';
import type { Request } from 'firebase-functions/https';

import { countReads } from './countReads';
import * as functions from './functions';
import { listen, type Stop } from './listen';
import { FUNCTIONS_PATH, READS_HEADER } from './project';

/**
 * Serves the functions as a deployed instance does: many requests at once in one process. The
 * Functions emulator starts a process for each concurrent request, which hides races and load.
 */
export function startInstance(): Promise<Stop> {
  const parsing = {
    limit: '32mb',
    verify: (request: object, _: unknown, rawBody: Buffer) =>
      void Object.assign(request, { rawBody }),
  };
  const app = express().use(express.json(parsing), express.raw(parsing));
  for (const [name, serve] of Object.entries(functions)) {
    app.use(`${FUNCTIONS_PATH}/${name}`, (request, response) => {
      const tally = { reads: 0 };
      const send = response.send.bind(response);
      response.send = (body) => {
        response.set(READS_HEADER, String(tally.reads));
        return send(body);
      };
      return countReads(tally, () => serve(request as Request, response));
    });
  }
  return listen('functions', app);
}
