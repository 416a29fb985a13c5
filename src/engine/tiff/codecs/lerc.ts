import Lerc from 'lerc';

import { bandsInBlock, blockRowBytes, COMPRESSION } from '../image';
import { viewOf } from '../numbers';
import { allOf, type OpenDecoder } from './codec';
import { libraryDecoder } from './library';

const WRAPPINGS = [COMPRESSION.none, COMPRESSION.deflate, COMPRESSION.zstandard];

/** LERC keeps gaps, and an alpha band that is only on or off, in a mask that geotiff.js drops. */
export const openLerc: OpenDecoder = async (image) => {
  const wrapping = await libraryDecoder(image, WRAPPINGS[image.lercWrapping] ?? COMPRESSION.none);
  const bands = bandsInBlock(image);
  return {
    async *decode(block) {
      const packed = await wrapping.decode((await allOf(block)).buffer);
      const { width, height, pixels, mask } = Lerc.decode(packed, {
        returnPixelInterleavedDims: true,
      });
      const stored = pixels[0].length / (width * height);
      const bytes = new Uint8Array(height * blockRowBytes(image));
      const samples = viewOf(image, bytes)!;
      for (let pixel = 0, out = 0; pixel < width * height; pixel++) {
        for (let band = 0; band < bands; band++) {
          const value = band < stored ? pixels[0][pixel * stored + band]! : 255;
          samples[out++] = mask && !mask[pixel] ? NaN : value;
        }
      }
      yield bytes;
    },
  };
};
