import type { Numbers } from './numbers';

/** One band of one row: the sample at x is at `x * step`. */
export interface Line {
  values: Numbers;
  step: number;
}

/** Colours one row, and leaves zero where it has no data. `row` is its number in the image. */
export type Paint = (lines: Line[], out: Int32Array, row: number) => void;

export const opaque = (red: number, green: number, blue: number): number =>
  red | (green << 8) | (blue << 16) | (255 << 24);
