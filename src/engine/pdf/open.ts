import type { XY } from '@core/crs/crs';
import { NO_LOCATION } from '@core/engine/job';
import { UserError } from '@core/errors';
import { applyTransform, invertTransform } from '@core/georef/transform';
import type { Frame } from '@core/model/sheet';
import { Refused, type InputFile } from '@engine/job';
import { extentOf, outline } from '@engine/raster/outline';
import type { OpenRaster, Pixel } from '@engine/raster/source';

import { readPdf } from './document';
import { readFrames, type PdfFrame } from './frames';
import { labelFrames } from './labels';
import { WHOLE_PAGE } from './page';
import { picturesOf } from './picture';
import type { PdfRecipe } from './recipe';

const MAX_FRAMES = 2000;
const NO_SUCH_FRAME = 'This PDF has no such page or inset.';

function describeFrames(frames: PdfFrame[]): Frame[] {
  const labels = labelFrames(frames);
  return frames.flatMap(({ key, neatline, placed }, at) => {
    if (!placed) return [];
    const toCrs = (fraction: XY) => applyTransform(placed.toCrs, fraction);
    return { key, label: labels[at]!, bbox: outline({ crs: placed.crs, toCrs }, neatline).bbox };
  });
}

/** One whole page, for the user to place. */
export async function openPdfPage(file: InputFile, pageIndex: number, password?: string) {
  const { pages, sourceFor } = await readPdf(file, password);
  const page = pages[pageIndex];
  if (!page) throw new UserError(NO_SUCH_FRAME);
  return { ...picturesOf(await sourceFor(page), page, WHOLE_PAGE), pageCount: pages.length };
}

export const openPdf: OpenRaster<PdfRecipe> = async (file, { password, crs, frameKey }) => {
  const { pages, sourceFor } = await readPdf(file, password);
  const frames = pages.flatMap((page) => readFrames(page, crs));
  if (!frames.length) throw new Refused({ outcome: 'no-location', message: NO_LOCATION });
  if (frames.length > MAX_FRAMES)
    throw new UserError('This PDF has more than 2,000 pages and insets. Export it in parts.');
  const frame = frames.find(({ key }) => !frameKey || key === frameKey);
  if (!frame) throw new UserError(NO_SUCH_FRAME);
  const { placed, extent } = frame;
  if (!placed) {
    const message =
      'This PDF’s coordinate system is missing or unknown. Choose the one it was made in.';
    throw new Refused({ outcome: 'needs-crs', message, extent });
  }

  // A main map keeps its collar and legend. Around an inset lies a map of somewhere else.
  const window = frame.isInset ? extentOf(frame.neatline) : WHOLE_PAGE;
  const pictures = picturesOf(await sourceFor(frame.page), frame.page, window);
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
