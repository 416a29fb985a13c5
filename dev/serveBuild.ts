import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { expoCli } from './expoCli';
import { portOf } from './ports';
import { buildPublicFiles } from './publicFiles';

/**
 * Serves a release build of the browser app, for tests and benchmarks, and returns the function
 * that stops it. With REUSE_BUILD set, the last build is served again.
 */
export async function serveBuild(): Promise<() => void> {
  if (!process.env.REUSE_BUILD) {
    await buildPublicFiles();
    await expoCli(__dirname, ['export', '--platform', 'web', '--no-minify']);
  }
  const server = createServer(
    sirv(path.join(__dirname, 'dist'), { single: true, etag: true, dotfiles: true }),
  );
  await once(server.listen(portOf('app'), 'localhost'), 'listening');
  return () => void server.close().closeAllConnections();
}
