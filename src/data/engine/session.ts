import { pack, unpack, type JobName, type PageMessage, type Piece } from '@core/engine/protocol';
import { UserError } from '@core/errors';
import type { EngineHost } from '@platform/engine';

import type { Serve } from './serve';

/** The page died or fell silent, which another try may get past. */
export class PageLost extends UserError {
  constructor() {
    super(
      'Reading this file stopped twice, most likely for lack of memory. ' +
        'Close other apps, then try again.',
    );
  }
}

export type Session = ReturnType<typeof openSession>;

/** The life of one page: the host's end of the protocol. */
export function openSession(host: EngineHost) {
  let markReady = () => {};
  const ready = new Promise<void>((resolve) => (markReady = resolve));
  let job: { serve: Serve; resolve(result: unknown): void; reject(error: unknown): void } | null;
  let requests = Promise.resolve();
  let unserved = 0;
  let heard = false;
  let closed = false;

  /** The job fails only when the request in hand is over, so that no write follows a clean-up. */
  function close(reason?: unknown): void {
    if (closed) return;
    closed = true;
    page.close();
    markReady();
    void requests.then(() => job?.reject(reason));
  }

  async function handle(message: PageMessage, sent: Piece[]): Promise<void> {
    if (message.type === 'ready') return markReady();
    if (!job) return;
    if (message.type === 'done') return job.resolve(message.result);
    if (message.type === 'failed') throw new (message.forUser ? UserError : Error)(message.message);
    const { size, pieces } = await job.serve(message, sent);
    if (!closed) page.send(pack(host.encoding, { type: 'reply', id: message.id, size }, pieces));
  }

  const page = host.open({
    onGone: () => close(new PageLost()),
    onPacket(packet) {
      unserved++;
      requests = requests
        .then(async () => {
          if (closed) return;
          const { message, pieces } = unpack<PageMessage>(packet);
          await handle(message, pieces);
          unserved--;
          heard = true;
        })
        .catch(close);
    },
  });

  return {
    ready,
    close,
    isClosed: () => closed,
    /** Whether the page has spoken since this was last asked, or is waiting for the host. */
    showedLife(): boolean {
      const alive = heard || unserved > 0;
      heard = false;
      return alive;
    },
    run: (name: JobName, input: unknown, serve: Serve) =>
      new Promise<unknown>((resolve, reject) => {
        job = { serve, resolve, reject };
        const packet = pack(host.encoding, { type: 'run', job: name, input });
        ready.then(() => closed || page.send(packet)).catch(close);
      }).finally(() => (job = null)),
  };
}
