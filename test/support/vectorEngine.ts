import { bytesOf, pack, unpack, type HostMessage, type PageMessage } from '@core/engine/protocol';
import type { JobHandler } from '@engine/job';
import type { Ask } from '@engine/page/bridge';
import { runJob } from '@engine/page/runJob';
import { vectorJobs } from '@engine/vector/index';
import type { EngineHost } from '@platform/engine';

/** The engine's vector jobs in this process, behind the same protocol as on the page. */
export const vectorEngine: EngineHost = {
  View: () => null,
  encoding: 'binary',
  open({ onPacket }) {
    const waiting: ((reply: Awaited<ReturnType<Ask>>) => void)[] = [];
    const tell = (message: PageMessage, bytes?: Uint8Array) =>
      onPacket(pack('binary', message, bytes && [bytes.slice()]));
    const ask: Ask = (request, bytes) =>
      new Promise((resolve) => tell({ ...request, id: waiting.push(resolve) - 1 }, bytes));

    const run = (job: string, input: unknown) =>
      runJob((vectorJobs as Record<string, JobHandler>)[job]!, input, ask);

    tell({ type: 'ready' });
    return {
      close() {},
      send(packet) {
        const { message, pieces } = unpack<HostMessage>(packet);
        if (message.type === 'run') void run(message.job, message.input).then(tell);
        else waiting[message.id]?.({ size: message.size ?? 0, pieces: pieces.map(bytesOf) });
      },
    };
  },
};
