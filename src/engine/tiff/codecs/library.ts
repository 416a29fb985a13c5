import { getDecoder } from 'geotiff';

import type { TiffImage } from '../image';
import { allOf, type OpenDecoder } from './codec';

/** One of the rarer codecs, from geotiff.js. */
export function libraryDecoder(image: TiffImage, compression: number) {
  const parameters = {
    tileWidth: image.blockWidth,
    tileHeight: image.blockRows,
    planarConfiguration: image.planar ? 2 : 1,
    bitsPerSample: image.bits,
    predictor: 1,
    JPEGTables: image.jpegTables.length ? image.jpegTables : undefined,
  };
  return getDecoder(compression, parameters);
}

export const openFromLibrary: OpenDecoder = async (image) => {
  const decoder = await libraryDecoder(image, image.compression);
  return {
    async *decode(block) {
      yield new Uint8Array(await decoder.decode((await allOf(block)).buffer));
    },
  };
};
