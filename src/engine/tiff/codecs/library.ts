import { getDecoder } from 'geotiff';

import { allOf, type OpenDecoder } from './codec';

/** The rarer codecs, from geotiff.js. */
export const openFromLibrary: OpenDecoder = async (image) => {
  const parameters = {
    tileWidth: image.blockWidth,
    tileHeight: image.blockRows,
    planarConfiguration: image.planar ? 2 : 1,
    bitsPerSample: image.bits,
    predictor: 1,
    JPEGTables: image.jpegTables.length ? image.jpegTables : undefined,
    LercParameters: image.lercParameters,
  };
  const decoder = await getDecoder(image.compression, parameters);
  return {
    async *decode(block) {
      yield new Uint8Array(await decoder.decode((await allOf(block)).buffer));
    },
  };
};
