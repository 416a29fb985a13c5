import type { Kernels } from '@engine/kernels/kernels';

import type { Numbers } from './numbers';

/** One band of one row: the sample at x is at `x * step`. */
export interface Line {
  values: Numbers;
  step: number;
}

export const paintAreas = (widthPx: number) => ({ pixels: widthPx * 4, colours: 65536 * 4 });
export type PaintKernels = Kernels<keyof ReturnType<typeof paintAreas>>;

/**
 * Colours one row into the kernels' `pixels`, of which `out` is a view, and leaves zero where it
 * has no data. `row` is its number in the image.
 */
export type Paint = (lines: Line[], out: Int32Array, row: number) => void;

export const opaque = (red: number, green: number, blue: number): number =>
  red | (green << 8) | (blue << 16) | (255 << 24);
