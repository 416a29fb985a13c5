import { MESSAGE_BYTES, type ByteRange } from '@core/engine/protocol';
import type { Bytes, InputFile, OutputFile } from '@engine/job';

import type { Ask } from './bridge';

const MESSAGE_RANGES = 256;
/** Enough to keep the bridge busy while the host works on one. */
const MESSAGES_UNDER_WAY = 4;

interface Cut {
  offset: number;
  into: Uint8Array;
}

/** Groups and splits the wanted ranges so that each group fits one message. */
function* batches(wanted: Cut[]): Generator<Cut[]> {
  let batch: Cut[] = [];
  let room = MESSAGE_BYTES;
  for (const { offset, into } of wanted) {
    for (let done = 0; done < into.length;) {
      const part = into.subarray(done, done + room);
      batch.push({ offset: offset + done, into: part });
      done += part.length;
      room -= part.length;
      if (room > 0 && batch.length < MESSAGE_RANGES) continue;
      yield batch;
      [batch, room] = [[], MESSAGE_BYTES];
    }
  }
  if (batch.length) yield batch;
}

export async function openInput(ask: Ask, file: string): Promise<InputFile> {
  const { size } = await ask({ type: 'size', file });

  async function fill(batch: Cut[]): Promise<void> {
    const ranges = batch.map(({ offset, into }): ByteRange => [offset, into.length]);
    const { pieces } = await ask({ type: 'read', file, ranges });
    pieces.forEach((piece, index) => batch[index]?.into.set(piece));
  }

  async function readRanges(ranges: ByteRange[]): Promise<Bytes[]> {
    const wanted = ranges.map(([offset, length]) => ({
      offset,
      into: new Uint8Array(Math.max(0, Math.min(length, size - offset))),
    }));
    const underWay: Promise<void>[] = [];
    for (const batch of batches(wanted)) {
      if (underWay.push(fill(batch)) >= MESSAGES_UNDER_WAY) await underWay.shift();
    }
    await Promise.all(underWay);
    return wanted.map(({ into }) => into);
  }

  return { size, readRanges, read: async (...range) => (await readRanges([range]))[0]! };
}

export async function createOutput(ask: Ask, file: string): Promise<OutputFile> {
  await ask({ type: 'create', file });
  const underWay: Promise<unknown>[] = [];
  const buffer = new Uint8Array(MESSAGE_BYTES);
  let filled = 0;

  function flush(): void {
    // Posting a view would copy the whole buffer behind it.
    const bytes = filled === buffer.length ? buffer : buffer.slice(0, filled);
    if (underWay.push(ask({ type: 'append', file }, bytes)) > MESSAGES_UNDER_WAY) underWay.shift();
    filled = 0;
  }

  return {
    async append(bytes) {
      for (let done = 0; done < bytes.length;) {
        const part = bytes.subarray(done, done + buffer.length - filled);
        buffer.set(part, filled);
        done += part.length;
        filled += part.length;
        if (filled === buffer.length) flush();
      }
      await underWay.at(-MESSAGES_UNDER_WAY);
    },
    async close(header) {
      if (filled) flush();
      await (header ? ask({ type: 'patch', file, offset: 0 }, header) : underWay.at(-1));
    },
  };
}
