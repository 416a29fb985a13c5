import type { Crs, XY } from '@core/crs/crs';
import type { TiledMap, TileMapInput } from '@core/engine/mapJobs';
import type { Frame } from '@core/model/sheet';
import type { InputFile } from '@engine/job';

/** A place in an image, in pixels from its top-left corner; the first pixel's centre is at 0.5. */
export type Pixel = [x: number, y: number];

/** An image that workers can read. */
export interface Picture<Recipe = unknown> {
  widthPx: number;
  heightPx: number;
  /** All that the format's `OpenRows` needs. It is posted to workers, so it holds no functions. */
  recipe: Recipe;
  /** The most workers that gain from reading it at once, each its own part. */
  maxReaders: number;
}

/** A sheet as the page opens it: pixels, and where on the ground they lie. */
export interface Raster<Recipe = unknown> {
  fileType: TiledMap['fileType'];
  picture: Picture<Recipe>;
  /** The same extent in about a thousand pixels a side; null where that is not much quicker. */
  preview: Picture<Recipe> | null;
  crs: Crs;
  /** From the pixels of `picture` to `crs`. Any smooth mapping serves; NaN where there is none. */
  toCrs(pixel: Pixel): XY;
  toPixel(point: XY): Pixel;
  /** The corners of the mapped area, where that is not the whole picture. It clips nothing. */
  neatline?: Pixel[];
  /** Where a fraction of the file's whole page falls, if `picture` is only a part of that page. */
  pixelAt?(fraction: [u: number, v: number]): Pixel;
  /** For a file that can hold several: which frame this is, and all of them. */
  framing?: { frameKey: string; frames: Frame[] };
}

/** A format's half on the page. It throws `Refused`, or a `UserError` that names the cause. */
export type OpenRaster<Recipe = unknown> = (
  file: InputFile,
  input: TileMapInput,
) => Promise<Raster<Recipe>>;

/** A picture's rows, in a worker. */
export interface Rows {
  /** How many rows are best read at once. */
  bandRows: number;
  /**
   * Fills `into` with `count` whole rows of RGBA; a pixel is opaque, or zero in all four bytes.
   * `top` is a multiple of `bandRows`. Calls run one at a time, downwards as far as row `until`,
   * which tells how far reading ahead is of use; then another run may start anywhere.
   */
  read(top: number, count: number, into: Uint8Array, until: number): Promise<void>;
}

/** A format's half in a worker. One worker may open the preview and then the full picture. */
export type OpenRows<Recipe = unknown> = (
  picture: Picture<Recipe>,
  readRanges: InputFile['readRanges'],
) => Promise<Rows>;
