export type TiffTags = Record<number, Uint16Array | Uint32Array | Float64Array | undefined>;

const HEADER_BYTES = 8;
const FIELD_TYPES: Record<number, number> = { 2: 3, 4: 4, 8: 12 };
const TILE_WIDTH = 322;

/** The tags that put a north-up picture's top-left corner at `origin` in a projected system. */
export const geoTags = (
  epsg: number,
  origin: [number, number],
  unitsPerPixel: number,
): TiffTags => ({
  33550: Float64Array.of(unitsPerPixel, unitsPerPixel, 0),
  33922: Float64Array.of(0, 0, 0, ...origin, 0),
  34735: Uint16Array.of(1, 1, 0, 3, 1024, 0, 1, 1, 1025, 0, 1, 1, 3072, 0, 1, epsg),
});

/** The tags of RGB in deflated strips. */
export const rgbStripTags = (widthPx: number, heightPx: number, stripRows: number): TiffTags => ({
  256: Uint32Array.of(widthPx),
  257: Uint32Array.of(heightPx),
  258: Uint16Array.of(8, 8, 8),
  259: Uint16Array.of(8),
  262: Uint16Array.of(2),
  277: Uint16Array.of(3),
  278: Uint32Array.of(stripRows),
});

/** A little-endian TIFF of one image: its strips or tiles, already compressed, then its tags. */
export function tiffFile(tags: TiffTags, blocks: Uint8Array[]): Buffer {
  let end = HEADER_BYTES;
  const [offsetsTag, lengthsTag] = tags[TILE_WIDTH] ? [324, 325] : [273, 279];
  const fields = Object.entries({
    ...tags,
    [offsetsTag]: Uint32Array.from(blocks, ({ length }) => (end += length) - length),
    [lengthsTag]: Uint32Array.from(blocks, ({ length }) => length),
  }).flatMap(([code, values]) => (values ? { code: Number(code), values } : []));

  const padding = Buffer.alloc(end % 2);
  const header = Buffer.from('II*\0\0\0\0\0');
  header.writeUInt32LE((end += padding.length), 4);
  const directory = Buffer.alloc(2 + fields.length * 12 + 4);
  directory.writeUInt16LE(fields.length);
  end += directory.length;
  const longValues = fields.flatMap(({ code, values }, index) => {
    const [at, bytes] = [2 + index * 12, Buffer.from(values.buffer)];
    directory.writeUInt16LE(code, at);
    directory.writeUInt16LE(FIELD_TYPES[values.BYTES_PER_ELEMENT]!, at + 2);
    directory.writeUInt32LE(values.length, at + 4);
    if (bytes.length <= 4) directory.set(bytes, at + 8);
    else directory.writeUInt32LE((end += bytes.length) - bytes.length, at + 8);
    return bytes.length <= 4 ? [] : [bytes];
  });
  return Buffer.concat([header, ...blocks, padding, directory, ...longValues]);
}
