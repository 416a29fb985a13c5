import type { Bytes, InputFile } from '@engine/job';
import { createKernels } from '@engine/kernels/kernels';

import { blockFetcher } from './blocks';
import { codecOf } from './codecs';
import { paintAreas, type Line } from './colour';
import { Cursor } from './cursor';
import { blame } from './errors';
import { bandsInBlock, blocksAcross, blocksDown, type TiffImage } from './image';
import { isPacked, numberReader, viewOf } from './numbers';

export interface Access {
  readRanges: InputFile['readRanges'];
  kernels: WebAssembly.Module;
  /** Promises that only the first row of any block will be read. */
  glance?: boolean;
}

/** The rows that one read wants from one row of blocks. */
interface Wanted {
  blockRow: number;
  /** Within the block, and the place of the first among the rows read. */
  rows: number[];
  place: number;
}

/** Reads chosen bands of up to `mostRows` chosen rows. Going down, it unpacks each block once. */
export async function openSamples(
  image: TiffImage,
  bands: number[],
  mostRows: number,
  access: Access,
) {
  const codec = codecOf(image);
  const { decode, bands: step = bandsInBlock(image) } = await codec.open(image, access.kernels);
  const glance = !!access.glance && codec.reads !== 'whole';
  const blocks = blockFetcher(image, access.readRanges, glance);
  const across = blocksAcross(image);
  const runBytes = Math.ceil((image.blockWidth * step * image.bits) / 8);
  const rowBytes = runBytes * across;

  const planeBands = image.planar ? bands : [0];
  const stride = image.blockWidth * across * step;
  const kernels = await createKernels(access.kernels, {
    bytes: planeBands.length * mostRows * rowBytes,
    spread: isPacked(image) ? planeBands.length * mostRows * stride * 2 : 0,
    ...paintAreas(image.widthPx),
  });
  const toNumbers = numberReader(image, codec.predicted ? image.predictor : 1, step, kernels);
  const planes = planeBands.map((band, index) => {
    const share = (area: Bytes) =>
      area.subarray(
        (index * area.length) / planeBands.length,
        ((index + 1) * area.length) / planeBands.length,
      );
    return { band, bytes: share(kernels.areas.bytes), spread: share(kernels.areas.spread) };
  });
  const columns = planes.flatMap((plane) =>
    Array.from({ length: across }, (_, x) => ({
      plane,
      x,
      blockAt: (blockRow: number) => (plane.band * blocksDown(image) + blockRow) * across + x,
      cursor: new Cursor(runBytes),
    })),
  );
  type Column = (typeof columns)[number];

  // A block that was never written holds no data.
  const emptyRun = new Uint8Array(runBytes);
  viewOf(image, emptyRun)?.fill(image.noData ?? 0);

  function byBlockRow(rows: number[]): Wanted[] {
    const groups: Wanted[] = [];
    rows.forEach((row, place) => {
      const blockRow = Math.floor(row / image.blockRows);
      if (groups.at(-1)?.blockRow !== blockRow) groups.push({ blockRow, rows: [], place });
      groups.at(-1)!.rows.push(row % image.blockRows);
    });
    return groups;
  }

  const needsOpening = ({ cursor, blockAt }: Column, { blockRow, rows }: Wanted) =>
    image.lengths[blockAt(blockRow)]! > 0 && !cursor.canReach(blockAt(blockRow), rows[0]!);

  function fetch(groups: Wanted[]): void {
    blocks.fetch(
      groups.flatMap((wanted) =>
        columns.filter((it) => needsOpening(it, wanted)).map((it) => it.blockAt(wanted.blockRow)),
      ),
    );
  }

  /** Returns the runs of any block that was never written. */
  async function unpack(groups: Wanted[]): Promise<Bytes[]> {
    const empty: Bytes[] = [];
    for (const wanted of groups) {
      const { blockRow, rows, place } = wanted;
      for (const column of columns) {
        const block = column.blockAt(blockRow);
        const into = column.plane.bytes.subarray(place * rowBytes + column.x * runBytes);
        const { cursor } = column;
        if (needsOpening(column, wanted)) cursor.open(block, decode(await blocks.take(block)));
        if (cursor.block !== block) {
          empty.push(
            ...rows.map((_, at) => into.subarray(at * rowBytes, at * rowBytes + runBytes)),
          );
          continue;
        }
        await cursor.copy(rows, into, rowBytes);
        cursor.keepFrom(rows.at(-1)! + 1);
      }
    }
    return empty;
  }

  return {
    /** The samples lie in its memory. */
    kernels,

    /** Gives the bands of the nth of `rows`, until the next read. `ahead` is fetched meanwhile. */
    async read(rows: number[], ahead: number[] = []): Promise<(place: number) => Line[]> {
      const groups = byBlockRow(rows);
      fetch(groups);
      fetch(byBlockRow(ahead));
      const empty = await unpack(groups).catch(blame('picture'));

      for (const run of empty) run.fill(0);
      const length = rows.length * rowBytes;
      const values = planes.map(({ bytes, spread }) =>
        toNumbers(bytes.subarray(0, length), spread),
      );
      for (const run of empty) run.set(emptyRun);
      return (place) =>
        bands.map((band, index) => {
          const [plane, first] = image.planar ? [index, 0] : [0, band];
          return { values: values[plane]!.subarray(place * stride + first), step };
        });
    },
  };
}
