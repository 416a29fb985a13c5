import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Starts the emulators when a test first asks for them, once for all workers. */
export default async function offerBackEnd() {
  let started: Promise<() => Promise<void>> | undefined;
  const starter = createServer((_, response) => {
    started ??= import('../../../dev/backEnd/start').then((each) => each.startSeededBackEnd());
    started.then(
      () => response.end(),
      (error) => response.writeHead(500).end(String(error.stack)),
    );
  });
  await once(starter.listen(0, '127.0.0.1'), 'listening');
  process.env.BACK_END_STARTER = `http://127.0.0.1:${(starter.address() as AddressInfo).port}`;
  return async () => {
    starter.close();
    const stop = await started?.catch(() => null);
    await stop?.();
  };
}
