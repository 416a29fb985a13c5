import { wordsOf } from '@engine/kernels/kernels';
import type { Picture, Rows } from '@engine/raster/source';

export interface TileSource {
  picture: Picture;
  rows: Rows;
  /** The most rows that one tile draws from. */
  spanRows: number;
}

function bandsHeld({ picture, rows, spanRows }: TileSource): number {
  const bandsIn = (count: number) => Math.ceil(count / rows.bandRows);
  return Math.min(bandsIn(spanRows - 1) + 1, bandsIn(picture.heightPx));
}

export const windowAreas = (source: TileSource) => ({
  window: bandsHeld(source) * source.rows.bandRows * source.picture.widthPx * 4,
  addresses: (source.picture.heightPx + 1) * 4,
});

/**
 * Keeps the last few bands of a picture in a ring, with each row's address in a table. The
 * function that it returns brings in the rows from `top` up to `bottom`.
 */
export function rowWindow(source: TileSource, areas: Record<'window' | 'addresses', Uint8Array>) {
  const { picture, rows } = source;
  const { bandRows } = rows;
  const rowBytes = picture.widthPx * 4;
  const addresses = wordsOf(areas.addresses);
  const held = new Array<number>(bandsHeld(source)).fill(-1);

  return async (top: number, bottom: number, until: number): Promise<void> => {
    for (let band = Math.floor(top / bandRows); band * bandRows < bottom; band++) {
      const slot = band % held.length;
      if (held[slot] === band) continue;
      held[slot] = band;
      const first = band * bandRows;
      const count = Math.min(bandRows, picture.heightPx - first);
      const into = areas.window.subarray(slot * bandRows * rowBytes).subarray(0, count * rowBytes);
      await rows.read(first, count, into, until);
      for (let row = 0; row < count; row++)
        addresses[first + row] = into.byteOffset + row * rowBytes;
    }
  };
}
