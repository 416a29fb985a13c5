import type { Bytes } from '@engine/job';
import type { Picture, Rows } from '@engine/raster/source';

/** The largest texture that every phone draws, and within iOS's limit for a canvas. */
const MAX_SIDE_PX = 4096;
const PAPER = 255;

/** The whole picture as one JPEG, averaged down as far as a phone's screen needs. Runs in a worker. */
export async function shrinkToJpeg({ widthPx, heightPx }: Picture, rows: Rows): Promise<Bytes> {
  const step = Math.ceil(Math.max(widthPx, heightPx) / MAX_SIDE_PX);
  const small = new ImageData(Math.ceil(widthPx / step), Math.ceil(heightPx / step));
  const { width, height, data } = small;
  const rowOf = (y: number) => Math.floor(((y + 0.5) * height) / heightPx);
  const targets = Uint32Array.from(
    { length: widthPx },
    (_, x) => Math.floor(((x + 0.5) * width) / widthPx) * 4,
  );
  const band = new Uint8Array(Math.min(rows.bandRows, heightPx) * widthPx * 4);
  const sums = new Uint32Array(width * 4);

  for (let y = 0; y < heightPx; y++) {
    const inBand = y % rows.bandRows;
    if (!inBand) {
      const count = Math.min(rows.bandRows, heightPx - y);
      await rows.read(y, count, band.subarray(0, count * widthPx * 4), heightPx);
    }
    for (let x = 0, from = inBand * widthPx * 4; x < widthPx; x++, from += 4) {
      const to = targets[x]!;
      const clear = PAPER - band[from + 3]!;
      sums[to]! += band[from]! + clear;
      sums[to + 1]! += band[from + 1]! + clear;
      sums[to + 2]! += band[from + 2]! + clear;
      sums[to + 3]! += PAPER;
    }
    if (rowOf(y + 1) === rowOf(y)) continue;
    const start = rowOf(y) * width * 4;
    for (let at = 0; at < sums.length; at++) data[start + at] = (sums[at]! * PAPER) / sums[at | 3]!;
    sums.fill(0);
  }

  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d', { willReadFrequently: true })!.putImageData(small, 0, 0);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
  return new Uint8Array(await jpeg.arrayBuffer());
}
