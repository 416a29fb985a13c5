import type { PDF, PDFPage } from '@libpdf/core';

import type { XY } from '@core/crs/crs';
import { centroid } from '@core/georef/fit';

import type { Pen } from './pen';
import type { SheetGrid } from './place';
import type { Terrain } from './terrain';

/** Draws one kind of thing on the sheet. */
export type Layer = (sheet: {
  pdf: PDF;
  page: PDFPage;
  pen: Pen;
  terrain: Terrain;
  grid: SheetGrid;
}) => void;

/** `from`, `from + step` and so on, as far as `to`. */
export const series = (from: number, to: number, step: number): number[] =>
  Array.from({ length: Math.floor((to - from) / step) + 1 }, (_, at) => from + at * step);

/** Rounds off a line's corners and keeps its ends. */
export function smooth(line: XY[], passes: number): XY[] {
  const once = line.map((point, at) =>
    at && line[at + 1] ? centroid(line.slice(at - 1, at + 2)) : point,
  );
  return passes > 1 ? smooth(once, passes - 1) : once;
}
