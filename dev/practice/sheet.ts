import { PDF, PdfArray, PdfDict, PdfName, PdfNumber, PdfString } from '@libpdf/core';

import type { LonLat } from '@core/geo/types';

import { collar, gridLines, NEATLINE } from './collar';
import { landmarks } from './culture';
import { penOn } from './pen';
import { FRAME, PAGE, sheetGrid, type SheetGrid } from './place';
import { makeTerrain } from './terrain';
import { THEMES } from './themes';
import { toTiff } from './tiff';

export interface SheetOptions {
  format: 'tif' | 'pdf';
  /** A whole number, which shapes the hills. */
  seed: number;
  title: string;
  centre: LonLat;
  theme: keyof typeof THEMES;
  georeferenced: boolean;
  /** Of the TIFF. The sheet measures 8 × 10 inches. */
  dpi: number;
}

function viewport({ epsg, lonLatAt }: SheetGrid) {
  const numbers = (values: number[]) => new PdfArray(values.map((value) => PdfNumber.of(value)));
  const top = PAGE.height - FRAME.top;
  const corners = numbers([0, 1, 1, 1, 1, 0, 0, 0]);
  return PdfDict.of({
    Type: PdfName.of('Viewport'),
    Name: PdfString.fromString('Map'),
    BBox: numbers([FRAME.left, top - FRAME.height, FRAME.left + FRAME.width, top]),
    Measure: PdfDict.of({
      Type: PdfName.of('Measure'),
      Subtype: PdfName.of('GEO'),
      Bounds: corners,
      LPTS: corners,
      GPTS: numbers(NEATLINE.slice(0, 4).flatMap((corner) => lonLatAt(corner).reverse())),
      GCS: PdfDict.of({ Type: PdfName.of('PROJCS'), EPSG: PdfNumber.of(epsg) }),
    }),
  });
}

export async function drawSheet(options: SheetOptions): Promise<Uint8Array> {
  const { format, seed, title, centre, theme, georeferenced, dpi } = options;
  const pdf = PDF.create();
  const page = pdf.addPage(PAGE);
  const grid = sheetGrid(centre);
  const sheet = { pdf, page, grid, pen: penOn(page), terrain: makeTerrain(seed) };
  const { kind, layers } = THEMES[theme];
  const marks = theme === 'nautical' ? [] : [landmarks];
  for (const layer of [...layers, gridLines, ...marks, collar(title, kind)]) layer(sheet);
  if (georeferenced) page.dict.set('VP', PdfArray.of(viewport(grid)));
  const bytes = await pdf.save();
  return format === 'pdf' ? bytes : toTiff(bytes, dpi, georeferenced ? grid : null);
}
