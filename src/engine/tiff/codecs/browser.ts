import type { Bytes } from '@engine/job';

import type { TiffImage } from '../image';
import { allOf, PIECE_BYTES, type OpenDecoder } from './codec';

/** Has the browser decode a picture, and yields its rows as RGBA. */
export function pictureDecoder({ blockWidth, blockRows }: TiffImage) {
  const step = Math.min(blockRows, Math.ceil(PIECE_BYTES / blockWidth));
  const context = new OffscreenCanvas(blockWidth, step).getContext('2d', {
    willReadFrequently: true,
  })!;
  context.globalCompositeOperation = 'copy';

  return async function* (file: Bytes): AsyncGenerator<Uint8Array> {
    const bitmap = await createImageBitmap(new Blob([file]), { colorSpaceConversion: 'none' });
    const { height } = bitmap;
    for (let top = 0; top < height; top += step) {
      context.drawImage(bitmap, 0, -top);
      const { data } = context.getImageData(0, 0, blockWidth, Math.min(step, height - top));
      if (top + step >= height) bitmap.close();
      yield new Uint8Array(data.buffer);
    }
  };
}

export const openWebp: OpenDecoder = async (image) => {
  const decodePicture = pictureDecoder(image);
  return {
    bands: 4,
    async *decode(block) {
      yield* decodePicture(await allOf(block));
    },
  };
};
