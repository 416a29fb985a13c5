import type { Picture, Pixel } from '@engine/raster/source';

/** Where a tile draws from: the source position of each corner of its `cells` × `cells` squares. */
export interface Mesh {
  cells: number;
  corners: Float64Array<ArrayBuffer>;
  /** The source rows that it needs, from `top` up to `bottom`. */
  top: number;
  bottom: number;
}

const MAX_CELLS = 16;
export const MAX_MESH_BYTES = (MAX_CELLS + 1) ** 2 * 16;
const TOLERANCE_PX = 0.05;

/** The source position at fractions of the tile. */
type Locate = (across: number, down: number) => Pixel;

function cornersFor(locate: Locate, cells: number): Mesh['corners'] {
  const corners = new Float64Array((cells + 1) ** 2 * 2);
  for (let row = 0, at = 0; row <= cells; row++) {
    for (let column = 0; column <= cells; column++, at += 2) {
      corners.set(locate(column / cells, row / cells), at);
    }
  }
  return corners;
}

/** How far the middles of a 2 × 2 mesh's lines lie from where one square would put them. */
function bendOf(corners: Float64Array): number {
  const bend = (at: number, step: number) =>
    Math.abs(corners[at]! - (corners[at - step]! + corners[at + step]!) / 2);
  let worst = 0;
  for (let line = 0; line < 3; line++) {
    for (let axis = 0; axis < 2; axis++) {
      worst = Math.max(worst, bend(line * 6 + 2 + axis, 2), bend(line * 2 + 6 + axis, 6));
    }
  }
  return worst;
}

/** Cuts a tile finely enough that each square maps as good as straight. Null off the picture. */
export function meshFor(locate: Locate, tileSize: number, picture: Picture): Mesh | null {
  let cells = 2;
  let corners = cornersFor(locate, cells);
  // The error falls with the square of the cell. A bend that is NaN gets the finest mesh.
  const bend = bendOf(corners);
  const canHalve = () => cells < MAX_CELLS && tileSize % (cells * 4) === 0;
  while (!(bend <= TOLERANCE_PX * cells ** 2) && canHalve()) cells *= 2;
  if (cells > 2) corners = cornersFor(locate, cells);

  let [top, bottom] = [Infinity, -Infinity];
  for (let cell = 0; cell < cells ** 2; cell++) {
    const above = (cell + Math.floor(cell / cells)) * 2;
    const around = [above, above + 2, above + cells * 2 + 2, above + cells * 2 + 4];
    const xs = around.map((at) => corners[at]!);
    const ys = around.map((at) => corners[at + 1]!);
    const [low, high] = [Math.min(...ys), Math.max(...ys)];
    const across = Math.max(...xs) > 0 && Math.min(...xs) < picture.widthPx;
    if (across && high > 0 && low < picture.heightPx) {
      [top, bottom] = [Math.min(top, low), Math.max(bottom, high)];
    }
  }
  if (top > bottom) return null;
  return {
    cells,
    corners,
    top: Math.max(0, Math.floor(top - 0.5)),
    bottom: Math.min(picture.heightPx, Math.ceil(bottom + 0.5)),
  };
}
