import { release } from '@engine/bytes';
import type { Bytes } from '@engine/job';
import { createKernels } from '@engine/kernels/kernels';

import { jpegAreas, jpegEncoder } from './jpeg';
import { MAX_MESH_BYTES, type Mesh } from './mesh';
import { encodePng, pngAreas } from './png';
import { rowWindow, windowAreas, type TileSource } from './rowWindow';

/** A tile with something in it. */
export interface MadeTile {
  /** A JPEG, or a PNG where part of the tile is empty. */
  image: Bytes;
  /** The same at half the size, as pixels, for its parent. */
  quarter: Bytes;
}

/** A parent's four children, row by row. */
export type Quarters = (Bytes | undefined)[];

const MOST_SPARE = 64;

export type TileMaker = Awaited<ReturnType<typeof createTileMaker>>;

/** Makes tiles of one size. Without a source it can make only parents. */
export async function createTileMaker(
  module: WebAssembly.Module,
  size: number,
  source?: TileSource,
) {
  const kernels = await createKernels(module, {
    ...jpegAreas(size * size),
    ...pngAreas(size),
    quarter: size * size,
    mesh: MAX_MESH_BYTES,
    ...(source ? windowAreas(source) : { window: 0, addresses: 0 }),
  });
  const { run, areas } = kernels;
  const tile = areas.pixels.byteOffset;
  const toJpeg = jpegEncoder(kernels, size, size);
  const loadRows = source && rowWindow(source, areas);

  /** Merged quarters are used again, which spares the collector a third of the sheet's pixels. */
  const spare: Bytes[] = [];

  async function finish(): Promise<MadeTile | null> {
    const covered = run.coverage(tile, size);
    if (!covered) return null;
    run.halve(tile, size, areas.quarter.byteOffset);
    const quarter = spare.pop() ?? new Uint8Array(areas.quarter.length);
    quarter.set(areas.quarter);
    return { image: covered === size * size ? toJpeg() : await encodePng(kernels, size), quarter };
  }

  return {
    async draw({ corners, cells, top, bottom }: Mesh, until: number): Promise<MadeTile | null> {
      if (!loadRows) throw new Error('This worker has no picture to draw from');
      await loadRows(top, bottom, until);
      areas.mesh.set(new Uint8Array(corners.buffer));
      const { widthPx, heightPx } = source.picture;
      run.warp(
        tile,
        size,
        areas.mesh.byteOffset,
        cells,
        areas.addresses.byteOffset,
        widthPx,
        heightPx,
      );
      return finish();
    },

    merge(quarters: Quarters): Promise<MadeTile | null> {
      for (let place = 0; place < 4; place++) {
        const quarter = quarters[place];
        if (quarter) areas.quarter.set(quarter);
        else areas.quarter.fill(0);
        run.placeQuarter(areas.quarter.byteOffset, place, tile, size);
        if (quarter) spare.push(quarter);
      }
      spare.splice(MOST_SPARE).forEach(release);
      return finish();
    },
  };
}
