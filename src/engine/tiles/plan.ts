import type { Pyramid } from '@core/model/sheet';
import type { Picture } from '@engine/raster/source';

import type { Grid } from './grid';
import { meshFor, type Mesh } from './mesh';

/** Columns are counted on past the antimeridian, so that a sheet's tiles stay side by side. */
export interface TileAt {
  zoom: number;
  x: number;
  y: number;
}

export interface Plan {
  pyramid: Pyramid;
  /** The deepest level, in the order in which the picture's rows come. */
  tiles: (TileAt & { mesh: Mesh })[];
  /** The most rows that one tile draws from. */
  spanRows: number;
}

const MIN_TILE_PX = 192;
/** JPEG works in squares of this size. */
const TILE_STEP_PX = 16;
/** The shallowest level shows the whole sheet in about so many pixels. */
const SMALLEST_PX = 64;

/** Fixed tile sizes would cost up to four times the pixels, so the size follows the sheet. */
function pyramidFor({ extent: [left, top, right, bottom] }: Grid, pixelSide: number): Pyramid {
  const worldPx = 0.99 / pixelSide;
  const maxZoom = Math.max(1, Math.floor(Math.log2(worldPx / MIN_TILE_PX)));
  const steps = Math.ceil(Math.max(MIN_TILE_PX, worldPx / 2 ** maxZoom) / TILE_STEP_PX);
  const sheetPx = Math.max(right - left, bottom - top) * worldPx;
  const levels = Math.max(0, Math.ceil(Math.log2(sheetPx / SMALLEST_PX)));
  return { minZoom: Math.max(0, maxZoom - levels), maxZoom, tileSize: steps * TILE_STEP_PX };
}

/** Lays tiles with pixels of `pixelSide` over `picture`, which shows the same ground as `full`. */
export function layOutTiles(grid: Grid, pixelSide: number, full: Picture, picture = full): Plan {
  const pyramid = pyramidFor(grid, pixelSide);
  const zoom = pyramid.maxZoom;
  const count = 2 ** zoom;
  const [left, top, right, bottom] = grid.extent;
  const [scaleX, scaleY] = [picture.widthPx / full.widthPx, picture.heightPx / full.heightPx];

  const firstX = Math.floor(left * count);
  const tiles: Plan['tiles'] = [];
  for (let y = Math.max(0, Math.floor(top * count)); y < Math.min(1, bottom) * count; y++) {
    for (let x = firstX; x < Math.min(right * count, firstX + count); x++) {
      const mesh = meshFor(
        (across, down) => {
          const [column, row] = grid.toPixel([(x + across) / count, (y + down) / count]);
          return [column * scaleX, row * scaleY];
        },
        pyramid.tileSize,
        picture,
      );
      if (mesh) tiles.push({ zoom, x, y, mesh });
    }
  }
  tiles.sort((a, b) => a.mesh.top - b.mesh.top);
  const spanRows = tiles.reduce((most, { mesh }) => Math.max(most, mesh.bottom - mesh.top), 1);
  return { pyramid, tiles, spanRows };
}
