import decode, { init } from '@jsquash/jpeg/decode';

import { joinBytes } from '@engine/bytes';
import type { Bytes } from '@engine/job';

import { bandsInBlock, PHOTOMETRIC } from '../image';
import { pictureDecoder } from './browser';
import { allOf, type OpenDecoder } from './codec';

const START_OF_IMAGE = [0xff, 0xd8];
/** Adobe's segment, whose last byte says whether three bands are YCbCr or plain RGB. */
const ADOBE = [0xff, 0xee, 0, 14, ...new TextEncoder().encode('Adobe'), 0, 100, 0, 0, 0, 0];
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];

/** The browser is slow to start on each block, but needs half the memory for a huge one. */
const BROWSER_PIXELS = 4e6;

async function mozjpegDecoder(module: WebAssembly.Module) {
  await init({ module });
  return async function* (file: Bytes): AsyncGenerator<Uint8Array> {
    yield new Uint8Array((await decode(file.buffer)).data.buffer);
  };
}

/** Makes a JPEG claim to be one row high, so that its first bytes are enough. */
function shortenToOneRow(jpeg: Bytes): Bytes {
  for (let at = 2; jpeg[at] === 0xff; at += 2 + jpeg[at + 2]! * 256 + jpeg[at + 3]!) {
    if (!FRAME_MARKERS.includes(jpeg[at + 1]!)) continue;
    jpeg.set([0, 1], at + 5);
    break;
  }
  return jpeg;
}

export const openJpeg: OpenDecoder = async (image, modules) => {
  const decodePicture =
    image.blockWidth * image.blockRows > BROWSER_PIXELS
      ? pictureDecoder(image)
      : await mozjpegDecoder(modules.jpeg);
  const inColour = bandsInBlock(image) === 3;
  const opening = Uint8Array.from([
    ...START_OF_IMAGE,
    ...(inColour ? [...ADOBE, Number(image.photometric === PHOTOMETRIC.yCbCr)] : []),
    ...image.jpegTables.subarray(2, -2),
  ]);
  const closing = Uint8Array.of(0xff, 0xd9);
  return {
    bands: 4,
    async *decode(block) {
      const jpeg = block.glance ? shortenToOneRow(block.head) : await allOf(block);
      yield* decodePicture(joinBytes([opening, jpeg.subarray(2), closing]));
    },
  };
};
