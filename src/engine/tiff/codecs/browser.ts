import type { Bytes } from '@engine/job';

import { bandsInBlock, PHOTOMETRIC, type TiffImage } from '../image';
import { allOf, PIECE_BYTES, type OpenDecoder } from './codec';

const START_OF_IMAGE = [0xff, 0xd8];
/** Adobe's segment, whose last byte says whether three bands are YCbCr or plain RGB. */
const ADOBE = [0xff, 0xee, 0, 14, ...new TextEncoder().encode('Adobe'), 0, 100, 0, 0, 0, 0];
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];

/** Has the browser decode a picture, and yields its rows as RGBA. */
function pictureDecoder({ blockWidth, blockRows }: TiffImage) {
  const step = Math.min(blockRows, Math.ceil(PIECE_BYTES / blockWidth));
  const context = new OffscreenCanvas(blockWidth, step).getContext('2d', {
    willReadFrequently: true,
  })!;
  context.globalCompositeOperation = 'copy';

  return async function* (parts: Bytes[]): AsyncGenerator<Uint8Array> {
    const bitmap = await createImageBitmap(new Blob(parts), { colorSpaceConversion: 'none' });
    const { height } = bitmap;
    for (let top = 0; top < height; top += step) {
      context.drawImage(bitmap, 0, -top);
      const { data } = context.getImageData(0, 0, blockWidth, Math.min(step, height - top));
      if (top + step >= height) bitmap.close();
      yield new Uint8Array(data.buffer);
    }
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

export const openBrowserJpeg: OpenDecoder = async (image) => {
  const decodePicture = pictureDecoder(image);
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
      yield* decodePicture([opening, jpeg.subarray(2), closing]);
    },
  };
};

export const openWebp: OpenDecoder = async (image) => {
  const decodePicture = pictureDecoder(image);
  return {
    bands: 4,
    async *decode(block) {
      yield* decodePicture([await allOf(block)]);
    },
  };
};
