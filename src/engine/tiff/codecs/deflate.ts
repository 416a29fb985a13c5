import { Unzlib } from 'fflate';

import { createKernels } from '@engine/kernels/kernels';

import { blockRowBytes } from '../image';
import { PIECE_BYTES, piecesOf, type Block, type OpenDecoder } from './codec';

const KERNEL_BYTES = 4 * PIECE_BYTES;
const OVERRUN_BYTES = 1024;
/** Deflate can grow a thousandfold, so the stream is fed in sips. */
const SIP_BYTES = 16384;

async function* inflateGradually(block: Block): AsyncGenerator<Uint8Array> {
  const unpacked: Uint8Array[] = [];
  const stream = new Unzlib((piece) => unpacked.push(piece));
  for await (const piece of piecesOf(block)) {
    for (let at = 0; at < piece.length; at += SIP_BYTES) {
      stream.push(piece.subarray(at, at + SIP_BYTES));
      yield* unpacked.splice(0);
    }
  }
}

export const openDeflate: OpenDecoder = async (image, kernels) => {
  const room = image.blockRows * blockRowBytes(image);
  const areaBytes = KERNEL_BYTES + OVERRUN_BYTES;
  const { run, areas } = await createKernels(kernels, { input: areaBytes, output: areaBytes });
  const { input, output } = areas;
  return {
    async *decode(block) {
      if (!block.complete || room > KERNEL_BYTES) return yield* inflateGradually(block);
      input.set(block.head);
      yield output.subarray(
        0,
        run.inflate(input.byteOffset, block.head.length, output.byteOffset, room),
      );
    },
  };
};
