import { wordsOf } from '@engine/kernels/kernels';
import type { OpenRows } from '@engine/raster/source';

import type { Line } from './colour';
import { decodedBytes } from './image';
import type { Level } from './layout';
import type { Look } from './look';
import { painterFor } from './paint';
import { openSamples } from './samples';

export interface TiffRecipe {
  level: Level;
  look: Look;
  kernels: WebAssembly.Module;
  /** How many of the sheet's own pixels lie across one of this level's. */
  shrink: number;
  /** For a preview, the level's row behind each of its rows. */
  rows?: number[];
  glance?: boolean;
}

const BAND_ROWS = 64;
const BAND_BYTES = 48e6;
/** How far ahead to fetch, so that the bridge works while the worker does. */
const AHEAD_ROWS = 256;

function hideWhereZero({ values, step }: Line, out: Int32Array): void {
  for (let x = 0; x < out.length; x++) if (!values[x * step]) out[x] = 0;
}

export const openTiffRows: OpenRows<TiffRecipe> = async ({ widthPx, recipe }, readRanges) => {
  const { level, look, glance } = recipe;
  const { image } = level;
  // Each row of a glance at tiles is much work, and there are few to share out.
  const wanted = image.tiled && glance ? 2 : BAND_ROWS;
  const bandRows = Math.min(wanted, Math.ceil((BAND_BYTES * image.heightPx) / decodedBytes(image)));

  const access = { readRanges, kernels: recipe.kernels, glance };
  const bands = look.alphaBand === undefined ? look.bands : [...look.bands, look.alphaBand];
  const samples = await openSamples(image, bands, bandRows, access);
  const maskAccess = { ...access, glance: glance && level.mask?.blockRows === image.blockRows };
  const mask = level.mask && (await openSamples(level.mask, [0], bandRows, maskAccess));
  const { kernels } = samples;
  const paint = painterFor(kernels, look.colouring, recipe.shrink, image.noData);
  const painted = wordsOf(kernels.areas.pixels);
  const finished = kernels.areas.pixels.subarray(0, widthPx * 4);
  const rowsBetween = (top: number, end: number) =>
    recipe.rows?.slice(top, end) ?? Array.from({ length: end - top }, (_, index) => top + index);

  return {
    bandRows,
    async read(top, count, into, until) {
      const rows = rowsBetween(top, top + count);
      const ahead = rowsBetween(top + count, Math.min(until, top + count + AHEAD_ROWS));
      const [linesAt, maskAt] = await Promise.all([
        samples.read(rows, ahead),
        mask?.read(rows, ahead),
      ]);
      rows.forEach((row, place) => {
        const lines = linesAt(place);
        paint(lines.splice(0, look.bands.length), painted, row);
        for (const line of [...lines, ...(maskAt?.(place) ?? [])]) hideWhereZero(line, painted);
        if (widthPx < image.widthPx) kernels.run.narrow(painted.byteOffset, image.widthPx, widthPx);
        into.set(finished, place * finished.length);
      });
    },
  };
};
