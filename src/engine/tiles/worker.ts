import { expose, transfer } from 'comlink';
import pLimit from 'p-limit';

import type { Bytes, InputFile } from '@engine/job';
import { createKernels } from '@engine/kernels/kernels';
import { shrinkToJpeg } from '@engine/picture/shrink';
import { openRows, type Readable } from '@engine/raster/openRows';

import { jpegAreas, jpegEncoder } from './jpeg';
import type { Mesh } from './mesh';
import { createTileMaker, type MadeTile, type Quarters, type TileMaker } from './tileMaker';

let kernels: WebAssembly.Module;
let readRanges: InputFile['readRanges'];
let maker: TileMaker;

/** The page sends the next piece of work before the last is back, so that no worker waits. */
const inTurn = pLimit(1);

const makeEach = <Order>(orders: Order[], make: (order: Order) => Promise<MadeTile | null>) =>
  inTurn(async () => {
    const tiles = [];
    for (const order of orders) tiles.push(await make(order));
    const buffers = tiles.flatMap((tile) => (tile ? [tile.image.buffer, tile.quarter.buffer] : []));
    return transfer(tiles, buffers);
  });

const work = {
  start(module: WebAssembly.Module, read: InputFile['readRanges']): void {
    [kernels, readRanges] = [module, read];
  },

  /** One of `shares` equal parts of a small picture, as pixels. */
  async readShare(readable: Readable, share: number, shares: number): Promise<Bytes> {
    const { widthPx, heightPx } = readable.picture;
    const { bandRows, read } = await openRows(readable, readRanges);
    const bands = Math.ceil(heightPx / bandRows);
    const edge = (at: number) => Math.min(heightPx, Math.ceil((bands * at) / shares) * bandRows);
    const [first, end] = [edge(share), edge(share + 1)];
    const pixels = new Uint8Array((end - first) * widthPx * 4);
    for (let top = first; top < end; top += bandRows) {
      const count = Math.min(bandRows, end - top);
      const into = pixels.subarray((top - first) * widthPx * 4).subarray(0, count * widthPx * 4);
      await read(top, count, into, end);
    }
    return transfer(pixels, [pixels.buffer]);
  },

  async prepare(tileSize: number, spanRows: number, readable?: Readable): Promise<void> {
    const source = readable && {
      ...readable,
      spanRows,
      rows: await openRows(readable, readRanges),
    };
    maker = await createTileMaker(kernels, tileSize, source);
  },

  draw: (meshes: Mesh[], until: number) => makeEach(meshes, (mesh) => maker.draw(mesh, until)),

  merge: (families: Quarters[]) => makeEach(families, maker.merge),

  shrink: async (readable: Readable) =>
    shrinkToJpeg(readable.picture, await openRows(readable, readRanges)),

  async toJpeg(pixels: Uint8Array, widthPx: number, heightPx: number): Promise<Bytes> {
    const own = await createKernels(kernels, jpegAreas(widthPx * heightPx));
    own.areas.pixels.set(pixels);
    return jpegEncoder(own, widthPx, heightPx)();
  },
};

export type Work = typeof work;

expose(work);
