import { UserError } from '@core/errors';
import type { OpenRows } from '@engine/raster/source';

import { loadPage, type LoadedPage } from './pdfium';
import type { PdfRecipe } from './recipe';

const OPAQUE_FOUR_BYTES = 3;
const DRAW_ANNOTATIONS = 0x01;
const RED_FIRST = 0x10;
const LIMIT_IMAGE_CACHE = 0x200;
const FLAGS = DRAW_ANNOTATIONS | RED_FIRST | LIMIT_IMAGE_CACHE;

/** Each band strokes anew every path that touches it, so PDFium draws far more rows than one read takes. */
const DRAWN_BYTES = 20 << 20;
const READ_ROWS = 64;

/** A worker serves one job, so the page that it parsed for the preview is the one to draw in full. */
let loaded: Promise<LoadedPage> | undefined;

export const openPdfRows: OpenRows<PdfRecipe> = async ({ widthPx, heightPx, recipe }) => {
  const { library, page, heap } = await (loaded ??= loadPage(recipe));
  const { leftPx, topPx, pageWidthPx, pageHeightPx } = recipe;
  const stride = widthPx * 4;
  const mostRows = Math.min(heightPx, Math.ceil(DRAWN_BYTES / stride / READ_ROWS) * READ_ROWS);
  const pixels = library.pdfium.wasmExports.malloc(mostRows * stride);
  if (!pixels) throw new UserError('This PDF is too complex to draw in this phone’s memory.');
  let drawn = { top: 0, bottom: 0 };

  function draw(top: number, rows: number) {
    heap().fill(255, pixels, pixels + rows * stride);
    const bitmap = library.FPDFBitmap_CreateEx(widthPx, rows, OPAQUE_FOUR_BYTES, pixels, stride);
    library.FPDF_RenderPageBitmap(
      bitmap,
      page,
      -leftPx,
      -topPx - top,
      pageWidthPx,
      pageHeightPx,
      0,
      FLAGS,
    );
    library.FPDFBitmap_Destroy(bitmap);
    drawn = { top, bottom: top + rows };
  }

  return {
    bandRows: READ_ROWS,
    async read(top, count, into, until) {
      if (top < drawn.top || top + count > drawn.bottom) {
        const wanted = Math.ceil(Math.max(count, until - top) / READ_ROWS) * READ_ROWS;
        draw(top, Math.min(mostRows, wanted, heightPx - top));
      }
      const from = pixels + (top - drawn.top) * stride;
      into.set(heap().subarray(from, from + count * stride));
    },
  };
};
