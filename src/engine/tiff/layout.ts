import { checkSize } from '@engine/raster/limits';

import { codecOf } from './codecs';
import type { Tags } from './directory';
import { cutOff, damaged, unsupported } from './errors';
import {
  blockRowBytes,
  blocksAcross,
  blocksDown,
  COMPRESSION,
  decodedBytes,
  FORMAT,
  PHOTOMETRIC,
  type TiffImage,
} from './image';

/** The picture at one resolution. */
export interface Level {
  image: TiffImage;
  mask?: TiffImage;
}

const KIND = { overview: 1, mask: 4 };
/** What one row of blocks may unpack to, where blocks cannot be read a little at a time. */
const MAX_BLOCK_ROW_MB = 256;

function parseNoData(text: string): number | undefined {
  const value = parseFloat(text.replace(/inf\w*/i, 'Infinity').replace(',', '.'));
  return text.trim() ? value : undefined;
}

/** Uncompressed strips are addressed row by row, so that one huge strip costs nothing more. */
function asSingleRows(image: TiffImage): TiffImage {
  const { heightPx, blockRows } = image;
  const rowBytes = blockRowBytes(image);
  const offsets = new Float64Array(heightPx * (image.planar ? image.bands : 1));
  const lengths = offsets.slice();
  for (let index = 0; index < offsets.length; index++) {
    const row = index % heightPx;
    const strip = Math.floor(index / heightPx) * blocksDown(image) + Math.floor(row / blockRows);
    const start = image.offsets[strip];
    if (start) [offsets[index], lengths[index]] = [start + (row % blockRows) * rowBytes, rowBytes];
  }
  return { ...image, blockRows: 1, offsets, lengths };
}

function checkSamples({ bits, format }: TiffImage, depths: number[]): void {
  if (depths.some((depth) => depth !== bits)) throw unsupported('bands of different depths');
  if (format > FORMAT.float) throw unsupported('complex numbers');
  if (format === FORMAT.float ? ![16, 32, 64].includes(bits) : bits > 16 && bits !== 32) {
    throw unsupported(`${bits}-bit numbers`);
  }
}

function checkBlocks(image: TiffImage, fileSize: number): void {
  const { offsets, lengths } = image;
  if (lengths.length < offsets.length) throw damaged('list of tiles or strips');
  if (offsets.some((offset, index) => offset + lengths[index]! > fileSize)) throw cutOff();
  const blockRow = {
    ...image,
    widthPx: blocksAcross(image) * image.blockWidth,
    heightPx: image.blockRows,
  };
  const gradual = codecOf(image).reads === 'gradually' && !image.tiled;
  if (!gradual && decodedBytes(blockRow) > MAX_BLOCK_ROW_MB * 1e6) {
    throw unsupported(`a strip or row of tiles of more than ${MAX_BLOCK_ROW_MB} MB`);
  }
}

async function readImage(tags: Tags, fileSize: number): Promise<TiffImage> {
  const widthPx = (await tags.number('ImageWidth')) ?? 0;
  const heightPx = (await tags.number('ImageLength')) ?? 0;
  checkSize({ widthPx, heightPx });
  const tileWidth = await tags.number('TileWidth');
  const either = async (...names: Parameters<Tags['numbers']>[0][]) =>
    Float64Array.from(
      (await Promise.all(names.map(tags.numbers))).find((list) => list.length) ?? [],
    );
  const depths = await tags.numbers('BitsPerSample');
  const bands = (await tags.number('SamplesPerPixel')) ?? 1;
  const stored: TiffImage = {
    widthPx,
    heightPx,
    tiled: !!tileWidth,
    blockWidth: tileWidth || widthPx,
    blockRows: tileWidth
      ? ((await tags.number('TileLength')) ?? 0)
      : Math.min((await tags.number('RowsPerStrip')) || heightPx, heightPx),
    offsets: await either('TileOffsets', 'StripOffsets'),
    lengths: await either('TileByteCounts', 'StripByteCounts'),
    bands,
    planar: bands > 1 && (await tags.number('PlanarConfiguration')) === 2,
    bits: depths[0] ?? 1,
    format: (await tags.number('SampleFormat')) ?? FORMAT.unsigned,
    photometric: (await tags.number('PhotometricInterpretation')) ?? PHOTOMETRIC.blackIsZero,
    littleEndian: tags.littleEndian,
    lowBitFirst: (await tags.number('FillOrder')) === 2,
    compression: (await tags.number('Compression')) ?? COMPRESSION.none,
    predictor: (await tags.number('Predictor')) ?? 1,
    faxOptions: (await tags.number('T4Options')) ?? 0,
    jpegTables: Uint8Array.from(await tags.numbers('JPEGTables')),
    lercWrapping: (await tags.numbers('LercParameters'))[1] ?? 0,
    noData: parseNoData(await tags.text('GDAL_NODATA')),
  };
  if (!(decodedBytes(stored) > 0 && stored.blockRows > 0)) throw damaged('size');
  checkSamples(stored, depths);
  const blocks = blocksAcross(stored) * blocksDown(stored) * (stored.planar ? bands : 1);
  if (stored.offsets.length < blocks) throw damaged('list of tiles or strips');
  const plain = stored.compression === COMPRESSION.none && !stored.tiled;
  const image = plain ? asSingleRows(stored) : stored;
  checkBlocks(image, fileSize);
  return image;
}

/** The first picture of the file, then its overviews. */
export async function readLevels(directories: Tags[], fileSize: number): Promise<Level[]> {
  const [images, masks]: [TiffImage[], TiffImage[]] = [[], []];
  for (const tags of directories) {
    const kind = (await tags.number('NewSubfileType')) ?? 0;
    if (images.length && !(kind & (KIND.overview | KIND.mask))) break;
    const reading = readImage(tags, fileSize);
    // Overviews only save time, so one that cannot be read is passed over.
    const image = await (images.length && kind & KIND.overview
      ? reading.catch(() => null)
      : reading);
    if (image) (images.length && kind & KIND.mask ? masks : images).push(image);
  }
  const { bands, bits, format, photometric, noData: stated } = images[0]!;
  // The tag is text, and must be rounded as the samples were.
  const noData = stated && format === FORMAT.float && bits === 32 ? Math.fround(stated) : stated;
  return images
    .filter(
      (it) =>
        it.bands === bands &&
        it.bits === bits &&
        it.format === format &&
        it.photometric === photometric,
    )
    .map((image) => ({
      image: { ...image, noData },
      mask: masks.find(
        (mask) => mask.widthPx === image.widthPx && mask.heightPx === image.heightPx,
      ),
    }));
}
