export const COMPRESSION = {
  none: 1,
  faxRuns: 2,
  fax3: 3,
  fax4: 4,
  lzw: 5,
  jpeg: 7,
  deflate: 8,
  packBits: 32773,
  oldDeflate: 32946,
  lerc: 34887,
  zstandard: 50000,
  webp: 50001,
} as const;

export const PHOTOMETRIC = {
  whiteIsZero: 0,
  blackIsZero: 1,
  rgb: 2,
  palette: 3,
  cmyk: 5,
  yCbCr: 6,
  lab: 8,
} as const;

export const FORMAT = { unsigned: 1, signed: 2, float: 3 } as const;

/** How one image of a TIFF is stored. A block is a tile or a strip. */
export interface TiffImage {
  widthPx: number;
  heightPx: number;
  blockWidth: number;
  blockRows: number;
  tiled: boolean;
  /** Where each block lies: plane by plane, then row by row. */
  offsets: Float64Array;
  lengths: Float64Array;
  bands: number;
  /** Whether each band has blocks of its own. */
  planar: boolean;
  bits: number;
  format: number;
  photometric: number;
  littleEndian: boolean;
  lowBitFirst: boolean;
  compression: number;
  predictor: number;
  faxOptions: number;
  jpegTables: Uint8Array;
  lercWrapping: number;
  noData?: number;
}

export const blocksAcross = (image: TiffImage): number =>
  Math.ceil(image.widthPx / image.blockWidth);
export const blocksDown = (image: TiffImage): number => Math.ceil(image.heightPx / image.blockRows);
export const bandsInBlock = (image: TiffImage): number => (image.planar ? 1 : image.bands);
export const blockRowBytes = (image: TiffImage): number =>
  Math.ceil((image.blockWidth * bandsInBlock(image) * image.bits) / 8);
export const decodedBytes = (image: TiffImage): number =>
  (image.widthPx * image.heightPx * image.bands * image.bits) / 8;
