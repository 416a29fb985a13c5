import { blockRowBytes } from '../image';
import { PIECE_BYTES, piecesOf, type OpenDecoder } from './codec';

const LONGEST_RUN = 128;

/** Where unpacking stands. `owed` is bytes to copy if positive, and repeats if negative. */
interface Progress {
  at: number;
  owed: number;
}

function unpack(packed: Uint8Array, progress: Progress, room: number): Uint8Array {
  const out = new Uint8Array(room + LONGEST_RUN);
  let { at, owed } = progress;
  let filled = 0;
  while (at < packed.length && filled < room) {
    const byte = packed[at++]!;
    if (owed > 0) {
      out[filled++] = byte;
      owed--;
    } else if (owed < 0) {
      for (; owed < 0; owed++) out[filled++] = byte;
    } else if (byte !== 128) {
      owed = byte < 128 ? byte + 1 : byte - 257;
    }
  }
  Object.assign(progress, { at, owed });
  return out.subarray(0, filled);
}

export const openPackBits: OpenDecoder = async (image) => ({
  async *decode(block) {
    const room = Math.min(PIECE_BYTES, block.rows * blockRowBytes(image));
    const progress = { at: 0, owed: 0 };
    for await (const piece of piecesOf(block)) {
      for (progress.at = 0; progress.at < piece.length;) yield unpack(piece, progress, room);
    }
  },
});
