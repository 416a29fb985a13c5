import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import { originOf, portOf } from '../ports';

export type Stop = () => unknown;

/** Serves on loopback, to Node and to the app's pages alike. */
export async function listen(
  service: Parameters<typeof portOf>[0],
  handler: RequestListener,
): Promise<Stop> {
  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', originOf('app'));
    response.setHeader('Access-Control-Allow-Headers', '*');
    if (request.method === 'OPTIONS') response.end();
    else handler(request, response);
  });
  await once(server.listen(portOf(service), '127.0.0.1'), 'listening');
  return () => server.close().closeAllConnections();
}
