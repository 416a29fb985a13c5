import { joinBytes } from '@engine/bytes';
import { ZIGZAG } from '@engine/kernels/coefficients';
import { createKernels, wordsOf } from '@engine/kernels/kernels';

import { PHOTOMETRIC } from '../image';
import { pictureDecoder } from './browser';
import { allOf, type OpenDecoder } from './codec';
import { readHeaders, startOf, STATE_BYTES, unescaped } from './jpegScan';

const UNIT_PX = 16;
const PIECE_ROWS = 64;
/** Four samples of 26 bits each. */
const WORST_BYTES_A_PIXEL = 13;

/** A baseline JPEG goes through the kernel, a few rows at a time; any other goes to the browser. */
export const openJpeg: OpenDecoder = async (image, kernels) => {
  const { blockWidth, jpegTables } = image;
  const piecePixels = (blockWidth + UNIT_PX) * PIECE_ROWS;
  const { run, areas } = await createKernels(kernels, {
    input: piecePixels * WORST_BYTES_A_PIXEL,
    state: STATE_BYTES,
    zigzag: ZIGZAG.length,
    output: piecePixels * 4,
  });
  const { input, state, zigzag, output } = areas;
  const shared = readHeaders(jpegTables);
  const rowBytes = blockWidth * 4;
  let inBrowser: ReturnType<typeof pictureDecoder> | undefined;
  zigzag.set(ZIGZAG);

  /** Decodes `rows` into the output, and returns how many bytes that used up; null if it fails. */
  function decodeRows(
    scan: NonNullable<ReturnType<typeof startOf>>,
    data: Uint8Array,
    rows: number,
  ) {
    const units = Math.ceil(blockWidth / scan.unitWidth);
    const stride = units * scan.unitWidth * 4;
    const given = data.subarray(0, input.length);
    input.set(given);
    state.set(scan.state);
    run.startScan(state.byteOffset);
    for (let top = 0; top < rows; top += scan.unitRows) {
      const out = output.byteOffset + top * stride;
      if (
        !run.decodeUnits(
          input.byteOffset,
          given.length,
          state.byteOffset,
          zigzag.byteOffset,
          out,
          units,
        )
      )
        return null;
    }
    for (let row = 1; row < rows && stride > rowBytes; row++) {
      output.copyWithin(row * rowBytes, row * stride, row * stride + rowBytes);
    }
    const [bit = 0] = wordsOf(state);
    wordsOf(state)[0] = bit & 7;
    scan.state.set(state.subarray(0, scan.state.length));
    return bit >> 3;
  }

  return {
    bands: 4,
    async *decode(block) {
      const jpeg = block.glance || block.complete ? block.head : await allOf(block);
      const headers = readHeaders(jpeg, shared);
      const scan = startOf(headers, image.photometric === PHOTOMETRIC.yCbCr);
      if (!scan) {
        const whole = block.glance ? await allOf(block) : jpeg;
        inBrowser ??= pictureDecoder(image);
        return yield* inBrowser(
          joinBytes([whole.subarray(0, 2), jpegTables.subarray(2, -2), whole.subarray(2)]),
        );
      }
      let data = unescaped(headers.data);
      for (let top = 0; top < block.rows; top += PIECE_ROWS) {
        const rows = block.glance ? 1 : Math.min(PIECE_ROWS, block.rows - top);
        const used = decodeRows(scan, data, rows);
        // Where a glance runs out of bytes, the neighbouring block's pixels fill the rest.
        if (used === null && !block.glance) return;
        data = data.subarray(used ?? 0);
        yield output.subarray(0, rows * rowBytes);
      }
    },
  };
};
