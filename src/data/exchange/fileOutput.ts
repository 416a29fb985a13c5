import { strToU8 } from 'fflate';

import type { Output } from '@core/exchange/write/bundle';
import type { FileStore } from '@platform/files';

import { type Push, zipWriter } from './zipWriter';

const FLUSH_SIZE = 128_000;
/** Deflating more at once would hold up the screen. */
const PACK_BYTES = 32_768;
const ITEMS_BETWEEN_PAUSES = 100;

interface Options {
  zipped: boolean;
  pause(): Promise<void>;
  /** With the features and track points that have been written since the last call. */
  onWritten(amount: number): void;
  warn(sentence: string): void;
}

export type FileOutput = ReturnType<typeof fileOutput>;

function joinBytes(pieces: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(pieces.reduce((sum, { length }) => sum + length, 0));
  let at = 0;
  for (const piece of pieces) bytes.set(piece, (at += piece.length) - piece.length);
  return bytes;
}

/** Streams an export to `path`, as one file or as a zip, holding only a small piece at a time. */
export function fileOutput(files: FileStore, path: string, options: Options) {
  const { zipped, pause, onWritten, warn } = options;
  let text = '';
  let raw: Uint8Array[] = [];
  let waiting = 0;
  const ready: Uint8Array[] = [];
  const zip = zipWriter((bytes) => ready.push(bytes));
  let entry: Push | undefined;

  function encodeText(): void {
    if (text) raw.push(strToU8(text));
    text = '';
  }

  async function store(): Promise<void> {
    if (ready.length) await files.append(path, joinBytes(ready.splice(0)));
    await pause();
  }

  async function pack(bytes: Uint8Array, endsFile: boolean): Promise<void> {
    for (let at = 0; at === 0 || at < bytes.length; at += PACK_BYTES) {
      entry?.(bytes.subarray(at, at + PACK_BYTES), endsFile && at + PACK_BYTES >= bytes.length);
      await pause();
    }
  }

  async function flush(endsFile: boolean): Promise<void> {
    encodeText();
    if (zipped) await pack(joinBytes(raw), endsFile);
    else ready.push(...raw);
    if (endsFile) entry = undefined;
    [raw, waiting] = [[], 0];
    await store();
  }

  const output: Output = {
    warn,
    async file(name, { compress = true } = {}) {
      await flush(true);
      if (zipped) entry = zip.add(name, compress);
    },
    write(piece) {
      waiting += piece.length;
      if (typeof piece === 'string') text += piece;
      else {
        encodeText();
        raw.push(piece);
      }
    },
    async each(items, visit, share = 1) {
      for (let index = 0; index < items.length;) {
        const [start, end] = [index, Math.min(items.length, index + ITEMS_BETWEEN_PAUSES)];
        for (; index < end && waiting < FLUSH_SIZE; index++) visit(items[index]!, index);
        onWritten((index - start) * share);
        await (waiting < FLUSH_SIZE ? pause() : flush(false));
      }
    },
  };

  return {
    ...output,
    /** Adds one of the phone's pictures to the zip. False if its file is gone. */
    async picture(name: string, from: string): Promise<boolean> {
      const size = await files.size(from);
      if (size === null) return false;
      await flush(true);
      entry = zip.add(name, false);
      raw.push(await files.read(from, 0, size));
      await flush(true);
      return true;
    },
    async close(): Promise<void> {
      await flush(true);
      if (zipped) zip.end();
      await store();
    },
  };
}
