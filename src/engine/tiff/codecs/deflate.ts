import { Unzlib, unzlibSync } from 'fflate';

import { blockRowBytes } from '../image';
import { PIECE_BYTES, piecesOf, type OpenDecoder } from './codec';

/** Deflate can grow a thousandfold, so the stream is fed in sips. */
const SIP_BYTES = 16384;

export const openDeflate: OpenDecoder = async (image) => ({
  async *decode(block) {
    const wholeBytes = image.blockRows * blockRowBytes(image);
    if (block.complete && wholeBytes <= 4 * PIECE_BYTES) {
      return yield unzlibSync(block.head, { out: new Uint8Array(wholeBytes) });
    }
    const unpacked: Uint8Array[] = [];
    const stream = new Unzlib((piece) => unpacked.push(piece));
    for await (const piece of piecesOf(block)) {
      for (let at = 0; at < piece.length; at += SIP_BYTES) {
        stream.push(piece.subarray(at, at + SIP_BYTES));
        yield* unpacked.splice(0);
      }
    }
  },
});
