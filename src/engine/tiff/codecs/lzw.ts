import { joinBytes } from '@engine/bytes';
import { createKernels, wordsOf } from '@engine/kernels/kernels';

import { blockRowBytes } from '../image';
import { PIECE_BYTES, type OpenDecoder } from './codec';

const INPUT_BYTES = 256 * 1024;
/** The most that the codes between two clear codes can stand for, and a last string. */
const RUN_BYTES = 12 << 20;

export const openLzw: OpenDecoder = async (image, kernels) => {
  const { run, areas } = await createKernels(kernels, {
    input: INPUT_BYTES,
    output: RUN_BYTES + PIECE_BYTES,
    result: 16,
  });
  const { input, output } = areas;
  const result = wordsOf(areas.result);

  return {
    // The kernel keeps nothing between calls, so that several blocks can be under way at once.
    // Each call starts at the last clear code, and what it repeats is dropped.
    async *decode(block) {
      let [rest, bit, repeated] = [block.head, 0, 0];
      const fresh = block.glance ? Math.min(PIECE_BYTES, blockRowBytes(image)) : PIECE_BYTES;
      for (;;) {
        const given = rest.subarray(0, INPUT_BYTES);
        const wanted = repeated + fresh;
        input.set(given);
        run.decodeLzw(
          input.byteOffset,
          given.length,
          bit,
          output.byteOffset,
          wanted,
          result.byteOffset,
        );
        const [written = 0, clearBit = 0, beforeClear = 0, ended] = result;
        const starved = written < wanted && given.length === rest.length;
        yield output.subarray(repeated, written);
        if (ended) return;
        [rest, bit, repeated] = [rest.subarray(clearBit >> 3), clearBit & 7, written - beforeClear];
        if (!starved) continue;
        const next = await block.more();
        if (!next) return;
        rest = joinBytes([rest, next]);
      }
    },
  };
};
