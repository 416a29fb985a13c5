import { GeoTIFF, type GeoTIFFImage } from 'geotiff';

import type { InputFile } from '@engine/job';

import { cutOff } from './errors';

/** The tags of one image. */
export interface Tags {
  littleEndian: boolean;
  numbers(tag: Tag): Promise<number[]>;
  number(tag: Tag): Promise<number | undefined>;
  text(tag: Tag): Promise<string>;
  geoKeys(): object | null;
}
type Tag = Parameters<GeoTIFFImage['fileDirectory']['loadValue']>[0];

/** An image, its overviews and their masks are far fewer; a damaged chain may have no end. */
const MAX_IMAGES = 64;
/** The library reads this far ahead, so a shorter read past the file's end proves nothing. */
const LOOK_AHEAD_BYTES = 4096;

function tagsOf(image: GeoTIFFImage): Tags {
  const value = (tag: Tag): Promise<unknown> => image.fileDirectory.loadValue(tag);
  async function numbers(tag: Tag): Promise<number[]> {
    const found = (await value(tag)) ?? [];
    return typeof found === 'number' ? [found] : Array.from(found as ArrayLike<number>, Number);
  }
  return {
    littleEndian: image.littleEndian,
    numbers,
    number: async (tag) => (await numbers(tag))[0],
    text: async (tag) => String((await value(tag)) ?? '').replaceAll('\0', ''),
    geoKeys: () => image.getGeoKeys(),
  };
}

/** The tags of each image in the file, in order. */
export async function readDirectories(file: InputFile): Promise<Tags[]> {
  let reachedEnd = false;
  async function slice({ offset, length }: { offset: number; length: number }) {
    if (offset >= file.size || offset + length > file.size + LOOK_AHEAD_BYTES) throw cutOff();
    reachedEnd = offset + length > file.size;
    return (await file.read(offset, length)).buffer;
  }
  const source = {
    fetch: (slices: Parameters<typeof slice>[0][]) => Promise.all(slices.map(slice)),
  };

  try {
    const tiff = await GeoTIFF.fromSource(source as Parameters<typeof GeoTIFF.fromSource>[0]);
    // When it loads an array later, the library takes it for little-endian whatever the file says.
    tiff.parser.eager = !tiff.littleEndian;
    const images = [await tiff.getImage()];
    while (images.at(-1)?.fileDirectory.nextIFDByteOffset && images.length < MAX_IMAGES) {
      // Some writers leave a stray pointer after a sound first image.
      const next = await tiff.getImage(images.length).catch(() => null);
      if (!next) break;
      images.push(next);
    }
    return images.map(tagsOf);
  } catch (error) {
    throw reachedEnd && error instanceof RangeError && /bounds/i.test(error.message)
      ? cutOff()
      : error;
  }
}
