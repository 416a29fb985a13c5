import { encode } from 'fast-png';

import type { Bytes } from '@engine/job';
import { createKernels, wordsOf } from '@engine/kernels/kernels';

import { jpegAreas, jpegEncoder } from './jpeg';
import { MAX_MESH_BYTES, type Mesh } from './mesh';
import { toPalette } from './palette';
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

export type TileMaker = Awaited<ReturnType<typeof createTileMaker>>;

/** Makes tiles of one size. Without a source it can make only parents. */
export async function createTileMaker(
  module: WebAssembly.Module,
  size: number,
  source?: TileSource,
) {
  const kernels = await createKernels(module, {
    ...jpegAreas(size * size),
    quarter: size * size,
    mesh: MAX_MESH_BYTES,
    ...(source ? windowAreas(source) : { window: 0, addresses: 0 }),
  });
  const { run, areas } = kernels;
  const tile = areas.pixels.byteOffset;
  const toJpeg = jpegEncoder(kernels, size, size);
  const loadRows = source && rowWindow(source, areas);

  // With a palette, an edge tile takes a third of the time and bytes that full colour would.
  const toPng = () =>
    encode(
      { width: size, height: size, channels: 1, ...toPalette(wordsOf(areas.pixels)) },
      { zlib: { level: 1 } },
    ) as Bytes;

  function finish(): MadeTile | null {
    const covered = run.coverage(tile, size);
    if (!covered) return null;
    run.halve(tile, size, areas.quarter.byteOffset);
    return { image: covered === size * size ? toJpeg() : toPng(), quarter: areas.quarter.slice() };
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

    merge(quarters: Quarters): MadeTile | null {
      const [half, rowBytes] = [size / 2, size * 2];
      areas.pixels.fill(0);
      quarters.forEach((quarter, place) => {
        const corner = ((place >> 1) * size + (place & 1)) * rowBytes;
        for (let row = 0; quarter && row < half; row++) {
          const line = quarter.subarray(row * rowBytes, (row + 1) * rowBytes);
          areas.pixels.set(line, corner + row * 2 * rowBytes);
        }
      });
      return finish();
    },
  };
}
