import type { MapFormat } from '@core/files/sniff';
import type { InputFile } from '@engine/job';
import { openPhotoRows } from '@engine/picture/rows';

import type { OpenRows, Picture, Rows } from './source';

/** A picture and the format whose recipe it holds. For `pixels`, the recipe is the RGBA itself. */
export interface Readable {
  format: MapFormat | 'pixels';
  picture: Picture;
}

const openPixelRows: OpenRows<Uint8Array> = async ({ heightPx, recipe }) => ({
  bandRows: heightPx,
  read: async (_top, _count, into) => into.set(recipe),
});

/** Each format's half in a worker, evaluated when it is first needed. */
const READERS: Record<Readable['format'], () => Promise<OpenRows<never>>> = {
  pixels: async () => openPixelRows,
  tiff: async () => (await import('@engine/tiff/rows')).openTiffRows,
  pdf: async () => (await import('@engine/pdf/rows')).openPdfRows,
  jpeg: async () => openPhotoRows,
  png: async () => openPhotoRows,
};

export async function openRows(
  { format, picture }: Readable,
  readRanges: InputFile['readRanges'],
): Promise<Rows> {
  const open = await READERS[format]();
  return open(picture as Picture<never>, readRanges);
}
