import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

function forkBackEnd() {
  const child = fork(path.join(__dirname, 'backEndProcess.ts'), { execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit').then(() => false);
  return { child, exited, ready: Promise.race([once(child, 'message'), exited]) };
}

/** Starts the emulators when a test first asks for them, once for all workers. */
export default async function offerBackEnd() {
  let backEnd: ReturnType<typeof forkBackEnd> | undefined;
  const starter = createServer(async (_, response) => {
    backEnd ??= forkBackEnd();
    response.writeHead((await backEnd.ready) ? 200 : 500).end();
  });
  await once(starter.listen(0, '127.0.0.1'), 'listening');
  process.env.BACK_END_STARTER = `http://127.0.0.1:${(starter.address() as AddressInfo).port}`;
  return async () => {
    starter.close();
    if (backEnd?.child.connected) backEnd.child.disconnect();
    await backEnd?.exited;
  };
}
