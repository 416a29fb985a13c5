import { wordsOf } from '@engine/kernels/kernels';

import type { Grid } from './grid';
import type { Plan, TileAt } from './plan';

const LONGEST_PX = 640;

/** Pastes the quarters of one level into a small picture of the whole sheet, on white. */
export function startThumbnail({ extent: [left, top, right, bottom] }: Grid, { pyramid }: Plan) {
  const side = pyramid.tileSize / 2;
  const fits = Math.floor(Math.log2(LONGEST_PX / side / Math.max(right - left, bottom - top)));
  const zoom = Math.max(pyramid.minZoom, Math.min(pyramid.maxZoom, fits));
  const worldPx = side * 2 ** zoom;
  const wholeUnits = (share: number) => Math.max(1, Math.floor((share * worldPx) / 16)) * 16;
  const [widthPx, heightPx] = [wholeUnits(right - left), wholeUnits(bottom - top)];
  const originX = Math.round(((left + right) * worldPx - widthPx) / 2);
  const originY = Math.round(((top + bottom) * worldPx - heightPx) / 2);
  const pixels = new Uint8Array(widthPx * heightPx * 4).fill(255);

  function paste(tile: TileAt, quarter: Uint8Array): void {
    if (tile.zoom !== zoom) return;
    const [from, to] = [wordsOf(quarter), wordsOf(pixels)];
    const [atX, atY] = [tile.x * side - originX, tile.y * side - originY];
    for (let y = Math.max(0, atY); y < Math.min(heightPx, atY + side); y++) {
      for (let x = Math.max(0, atX); x < Math.min(widthPx, atX + side); x++) {
        const pixel = from[(y - atY) * side + x - atX]!;
        if (pixel >>> 24 === 255) to[y * widthPx + x] = pixel;
      }
    }
  }

  return { pixels, widthPx, heightPx, paste };
}
