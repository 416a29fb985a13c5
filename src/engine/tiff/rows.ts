import { wordsOf } from '@engine/kernels/kernels';
import type { OpenRows } from '@engine/raster/source';

import { opaque, type Line } from './colour';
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

const STRIP_BAND_ROWS = 32;
const BAND_BYTES = 48e6;
/** How far ahead to fetch, so that the bridge works while the worker does. */
const AHEAD_ROWS = 256;

function hideWhereZero({ values, step }: Line, out: Int32Array): void {
  for (let x = 0; x < out.length; x++) if (!values[x * step]) out[x] = 0;
}

/** Each pixel of `out` becomes the mean of those that it covers. */
function narrow(row: Int32Array, out: Int32Array): void {
  for (let x = 0, at = 0; x < out.length; x++) {
    const end = Math.round(((x + 1) * row.length) / out.length);
    const covered = end - at;
    let [red, green, blue, shown] = [0, 0, 0, 0];
    for (; at < end; at++) {
      const pixel = row[at]!;
      red += pixel & 255;
      green += (pixel >> 8) & 255;
      blue += (pixel >> 16) & 255;
      shown += pixel >>> 31;
    }
    out[x] = shown * 2 < covered ? 0 : opaque(red / shown, green / shown, blue / shown);
  }
}

export const openTiffRows: OpenRows<TiffRecipe> = async ({ widthPx, recipe }, readRanges) => {
  const { level, look, kernels, glance } = recipe;
  const { image } = level;
  const access = { readRanges, kernels, glance };
  const bands = look.alphaBand === undefined ? look.bands : [...look.bands, look.alphaBand];
  const samples = await openSamples(image, bands, access);
  const maskAccess = { ...access, glance: glance && level.mask?.blockRows === image.blockRows };
  const mask = level.mask && (await openSamples(level.mask, [0], maskAccess));
  const paint = painterFor(look.colouring, recipe.shrink, image.noData);
  const wide = widthPx < image.widthPx ? new Int32Array(image.widthPx) : null;
  const rowsBetween = (top: number, end: number) =>
    recipe.rows?.slice(top, end) ?? Array.from({ length: end - top }, (_, index) => top + index);

  const wanted = !image.tiled ? STRIP_BAND_ROWS : glance ? 2 : Math.min(image.blockRows, 256);
  const bandRows = Math.max(1, Math.min(wanted, Math.floor(BAND_BYTES / samples.rowBytes)));
  return {
    bandRows,
    async read(top, count, into, until) {
      const rows = rowsBetween(top, top + count);
      const ahead = rowsBetween(top + count, Math.min(until, top + count + AHEAD_ROWS));
      const [linesAt, maskAt] = await Promise.all([
        samples.read(rows, ahead),
        mask?.read(rows, ahead),
      ]);
      const pixels = wordsOf(into);
      rows.forEach((row, place) => {
        const out = pixels.subarray(place * widthPx, (place + 1) * widthPx);
        const lines = linesAt(place);
        paint(lines.splice(0, look.bands.length), wide ?? out, row);
        for (const line of [...lines, ...(maskAt?.(place) ?? [])]) hideWhereZero(line, wide ?? out);
        if (wide) narrow(wide, out);
      });
    },
  };
};
