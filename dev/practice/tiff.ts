import { deflateSync } from 'node:zlib';

import { init } from '@embedpdf/pdfium';

import { geoTags, rgbStripTags, tiffFile } from '../../scripts/engine/tiffFile';
import { series } from './layer';
import { METRES_PER_POINT, PAGE, type SheetGrid } from './place';

const STRIP_ROWS = 32;
const [THREE_BYTE_PIXELS, RED_FIRST] = [2, 0x10];

async function renderRgb(pdf: Uint8Array, width: number, height: number): Promise<Uint8Array> {
  const library = await init({});
  const { pdfium } = library;
  library.PDFiumExt_Init();
  const size = width * height * 3;
  const [file, pixels] = [pdfium.wasmExports.malloc(pdf.length), pdfium.wasmExports.malloc(size)];
  pdfium.HEAPU8.fill(255, pixels, pixels + size).set(pdf, file);
  const page = library.FPDF_LoadPage(library.FPDF_LoadMemDocument(file, pdf.length, ''), 0);
  const bitmap = library.FPDFBitmap_CreateEx(width, height, THREE_BYTE_PIXELS, pixels, width * 3);
  library.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, RED_FIRST);
  return pdfium.HEAPU8.subarray(pixels, pixels + size);
}

/** The sheet as RGB in deflated strips, georeferenced if it has a grid. */
export async function toTiff(
  pdf: Uint8Array,
  dpi: number,
  grid: SheetGrid | null,
): Promise<Buffer> {
  const [width, height] = [(PAGE.width / 72) * dpi, (PAGE.height / 72) * dpi];
  const rgb = await renderRgb(pdf, width, height);
  const strips = series(0, height - 1, STRIP_ROWS).map((row) =>
    deflateSync(rgb.subarray(row * width * 3, (row + STRIP_ROWS) * width * 3), { level: 3 }),
  );
  const place = grid && geoTags(grid.epsg, grid.gridAt([0, 0]), (METRES_PER_POINT * 72) / dpi);
  return tiffFile({ ...rgbStripTags(width, height, STRIP_ROWS), ...place }, strips);
}
