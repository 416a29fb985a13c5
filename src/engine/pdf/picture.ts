import type { Picture } from '@engine/raster/source';

import type { Box, Page } from './page';
import type { PdfRecipe, PdfSource } from './recipe';

const PIXELS_PER_POINT = 300 / 72;
/** A sheet of 48 × 72 inches. Larger pages are rasters declared at 72 dpi, and are drawn coarser. */
const MAX_PIXELS = 312e6;
const MAX_SIDE_PX = 40_000;
const PREVIEW_SIDE_PX = 1024;

/** Each worker that draws a page holds all of it, parsed, so a larger file gets fewer. */
const readersFor = ({ size }: Blob) => (size > 60e6 ? 1 : size > 20e6 ? 2 : 3);

/** The part of a page within `window`, which is in fractions of it, at 300 dpi and as a preview. */
export function picturesOf(source: PdfSource, page: Page, [left, top, right, bottom]: Box) {
  const [widthPt, heightPt] = [(right - left) * page.widthPt, (bottom - top) * page.heightPt];
  const longSidePt = Math.max(widthPt, heightPt);
  const at = (scale: number): Picture<PdfRecipe> => {
    const pixels = (points: number) => Math.max(1, Math.round(points * scale));
    const [pageWidthPx, pageHeightPx] = [pixels(page.widthPt), pixels(page.heightPt)];
    const [leftPx, topPx] = [Math.round(left * pageWidthPx), Math.round(top * pageHeightPx)];
    return {
      widthPx: pixels(widthPt),
      heightPx: pixels(heightPt),
      recipe: { ...source, pageIndex: page.index, pageWidthPx, pageHeightPx, leftPx, topPx },
      maxReaders: readersFor(source.file),
    };
  };
  const scale = Math.min(
    PIXELS_PER_POINT,
    Math.sqrt(MAX_PIXELS / (widthPt * heightPt)),
    MAX_SIDE_PX / longSidePt,
  );
  const previewScale = PREVIEW_SIDE_PX / longSidePt;
  return { picture: at(scale), preview: previewScale < scale / 2 ? at(previewScale) : null };
}
