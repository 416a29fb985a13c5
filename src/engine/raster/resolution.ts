import type { Grid } from '@engine/tiles/grid';

import type { Picture } from './source';

/** A small sheet is enlarged, up to twice, towards this size: JPEG then costs it no detail. */
const ENLARGED_PIXELS = 4e6;
/** Rotation alone can double a sheet's box. Far beyond that, the projection is the cause. */
const MAX_GROWTH = 16;
/** About 3 mm at the equator: the deepest level that map views draw. */
const FINEST_SIDE = 2 ** -33.5;
const PREVIEW_PX = 1024;

const boxOf = ({ extent: [left, top, right, bottom] }: Grid) =>
  [right - left, bottom - top] as const;

/** The side of a tile's pixel at the deepest level: that of the sheet's own, where it can be. */
export function fullPixelSide(grid: Grid, { widthPx, heightPx }: Picture): number {
  const [width, height] = boxOf(grid);
  const enlargement = Math.max(1, Math.min(2, Math.sqrt(ENLARGED_PIXELS / (widthPx * heightPx))));
  const mostPixels = MAX_GROWTH * Math.max(widthPx, heightPx, PREVIEW_PX) ** 2;
  const affordable = Math.sqrt((width * height) / mostPixels);
  return Math.max(grid.pixelSide / enlargement, affordable, FINEST_SIDE);
}

export const previewPixelSide = (grid: Grid): number =>
  Math.max(Math.max(...boxOf(grid)) / PREVIEW_PX, FINEST_SIDE);
