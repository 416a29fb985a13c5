import { deflateSync } from 'node:zlib';

import { init } from '@embedpdf/pdfium';

import { series } from './layer';
import { METRES_PER_POINT, PAGE, type SheetGrid } from './place';

const STRIP_ROWS = 32;
const HEADER_BYTES = 8;
const [THREE_BYTE_PIXELS, RED_FIRST] = [2, 0x10];

type Tag = [code: number, values: Uint16Array | Uint32Array | Float64Array];
const FIELD_TYPES: Record<number, number> = { 2: 3, 4: 4, 8: 12 };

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

function geoTags({ epsg, gridAt }: SheetGrid, metresPerPixel: number): Tag[] {
  return [
    [33_550, Float64Array.of(metresPerPixel, metresPerPixel, 0)],
    [33_922, Float64Array.of(0, 0, 0, ...gridAt([0, 0]), 0)],
    [
      34_735,
      Uint16Array.from(
        [
          [1, 1, 0, 3],
          [1024, 0, 1, 1],
          [1025, 0, 1, 1],
          [3072, 0, 1, epsg],
        ].flat(),
      ),
    ],
  ];
}

/** An image directory that will stand at `offset`, followed by its longer values. */
function directory(tags: Tag[], offset: number): Buffer {
  const entries = Buffer.alloc(2 + tags.length * 12 + 4);
  let long = Buffer.alloc(0);
  entries.writeUInt16LE(tags.length);
  tags.forEach(([code, values], index) => {
    const [at, bytes] = [2 + index * 12, Buffer.from(values.buffer)];
    entries.writeUInt16LE(code, at);
    entries.writeUInt16LE(FIELD_TYPES[values.BYTES_PER_ELEMENT]!, at + 2);
    entries.writeUInt32LE(values.length, at + 4);
    if (bytes.length <= 4) return entries.set(bytes, at + 8);
    entries.writeUInt32LE(offset + entries.length + long.length, at + 8);
    long = Buffer.concat([long, bytes]);
  });
  return Buffer.concat([entries, long]);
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
  let end = HEADER_BYTES;
  const offsets = strips.map(({ length }) => (end += length) - length);
  const padding = Buffer.alloc(end % 2);
  const tags: Tag[] = [
    [256, Uint32Array.of(width)],
    [257, Uint32Array.of(height)],
    [258, Uint16Array.of(8, 8, 8)],
    [259, Uint16Array.of(8)], // deflate
    [262, Uint16Array.of(2)], // RGB
    [273, Uint32Array.from(offsets)],
    [277, Uint16Array.of(3)],
    [278, Uint16Array.of(STRIP_ROWS)],
    [279, Uint32Array.from(strips, ({ length }) => length)],
    ...(grid ? geoTags(grid, (METRES_PER_POINT * 72) / dpi) : []),
  ];
  const header = Buffer.from('II*\0\0\0\0\0');
  header.writeUInt32LE(end + padding.length, 4);
  return Buffer.concat([header, ...strips, padding, directory(tags, end + padding.length)]);
}
