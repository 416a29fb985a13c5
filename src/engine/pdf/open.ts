import type { XY } from '@core/crs/crs';
import { NO_LOCATION } from '@core/engine/job';
import { UserError } from '@core/errors';
import { applyTransform, invertTransform } from '@core/georef/transform';
import type { Frame } from '@core/model/sheet';
import { Refused } from '@engine/job';
import { wasmPart } from '@engine/page/parts';
import { extentOf, outline } from '@engine/raster/outline';
import type { OpenRaster, Pixel } from '@engine/raster/source';

import { readPdf } from './document';
import { readFrames, type PdfFrame } from './frames';
import { labelFrames } from './labels';
import { WHOLE_PAGE } from './page';
import { picturesOf } from './picture';
import type { PdfRecipe } from './recipe';

function describeFrames(frames: PdfFrame[]): Frame[] {
  const labels = labelFrames(frames);
  return frames.flatMap(({ key, neatline, placed }, at) => {
    if (!placed) return [];
    const toCrs = (fraction: XY) => applyTransform(placed.toCrs, fraction);
    return { key, label: labels[at]!, bbox: outline({ crs: placed.crs, toCrs }, neatline).bbox };
  });
}

export const openPdf: OpenRaster<PdfRecipe> = async (file, { password = '', crs, frameKey }) => {
  const [pdfium, { bytes, pages }] = await Promise.all([
    wasmPart('pdfium'),
    readPdf(file, password),
  ]);
  const frames = pages.flatMap((page) => readFrames(page, crs));
  if (!frames.length) throw new Refused({ outcome: 'no-location', message: NO_LOCATION });
  const frame = frames.find(({ key }) => !frameKey || key === frameKey);
  if (!frame) throw new UserError('This PDF has no such page or inset.');
  const { placed, extent } = frame;
  if (!placed) {
    const message =
      'This PDF’s coordinate system is missing or unknown. Choose the one it was made in.';
    throw new Refused({ outcome: 'needs-crs', message, extent });
  }

  // A main map keeps its collar and legend. Around an inset lies a map of somewhere else.
  const window = frame.isInset ? extentOf(frame.neatline) : WHOLE_PAGE;
  const pictures = picturesOf({ pdfium, file: new Blob([bytes]), password }, frame.page, window);
  const { pageWidthPx, pageHeightPx, leftPx, topPx } = pictures.picture.recipe;
  const pixelAt = ([u, v]: XY): Pixel => [u * pageWidthPx - leftPx, v * pageHeightPx - topPx];
  const toFraction = invertTransform(placed.toCrs);
  return {
    fileType: 'geopdf',
    ...pictures,
    crs: placed.crs,
    toCrs: ([x, y]) =>
      applyTransform(placed.toCrs, [(x + leftPx) / pageWidthPx, (y + topPx) / pageHeightPx]),
    toPixel: (point) => pixelAt(toFraction(point)),
    neatline: frame.neatline.map(pixelAt),
    pixelAt,
    framing: { frameKey: frame.key, frames: describeFrames(frames) },
  };
};
