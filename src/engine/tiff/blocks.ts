import type { ByteRange } from '@core/engine/protocol';
import type { Bytes, InputFile } from '@engine/job';

import type { Block } from './codecs/codec';
import { blocksAcross, blocksDown, COMPRESSION, type TiffImage } from './image';

const FETCH_BYTES = 1 << 20;
/** Blocks this close together are fetched as one range. */
const GAP_BYTES = 64;
/** A codec's tables come before its first row. */
const PREAMBLE_BYTES = 640;

const BITS_REVERSED = Uint8Array.from({ length: 256 }, (_, byte) =>
  parseInt([...byte.toString(2).padStart(8, '0')].reverse().join(''), 2),
);

/** The share of a block's bytes that its first row is likely to lie in. */
export function glanceShare({ compression, blockRows }: TiffImage): number {
  const unitRows = compression === COMPRESSION.jpeg ? 16 : 2;
  return Math.min(1, (2 * unitRows) / blockRows);
}

/** Fetches an image's blocks: whole, or at a `glance` just enough for their first rows. */
export function blockFetcher(
  image: TiffImage,
  readRanges: InputFile['readRanges'],
  glance: boolean,
) {
  const { offsets, lengths } = image;
  const heads = new Map<number, Promise<Bytes>>();
  const share = glance ? glanceShare(image) : 1;
  const headBytes = (index: number) =>
    Math.min(lengths[index]!, FETCH_BYTES, Math.ceil(lengths[index]! * share) + PREAMBLE_BYTES);
  const reversed = image.lowBitFirst && image.compression !== COMPRESSION.jpeg;
  const inOrder = (bytes: Bytes) => (reversed ? bytes.map((byte) => BITS_REVERSED[byte]!) : bytes);

  return {
    /** Asks for all of these in one go. */
    fetch(indexes: number[]): void {
      const ranges: ByteRange[] = [];
      const places = indexes
        .filter((index) => !heads.has(index))
        .map((index) => {
          const offset = offsets[index]!;
          let range = ranges.at(-1);
          const gap = range ? offset - range[0] - range[1] : -1;
          if (!range || gap < 0 || gap > GAP_BYTES) ranges.push((range = [offset, 0]));
          range[1] = offset - range[0] + headBytes(index);
          return { index, piece: ranges.length - 1, start: offset - range[0], end: range[1] };
        });
      if (!ranges.length) return;
      const reading = readRanges(ranges);
      for (const { index, piece, start, end } of places) {
        heads.set(
          index,
          reading.then((pieces) => pieces[piece]!.subarray(start, end)),
        );
      }
    },

    /** Hands over a block that was fetched. */
    async take(index: number): Promise<Block> {
      const head = inOrder(await heads.get(index)!);
      heads.delete(index);
      const top = (Math.floor(index / blocksAcross(image)) % blocksDown(image)) * image.blockRows;
      let fetched = head.length;
      return {
        head,
        glance,
        complete: fetched === lengths[index],
        rows: Math.min(image.blockRows, image.heightPx - top),
        async more() {
          const length = Math.min(lengths[index]! - fetched, fetched, FETCH_BYTES);
          if (!length) return null;
          const [piece] = await readRanges([[offsets[index]! + fetched, length]]);
          fetched += length;
          return inOrder(piece!);
        },
      };
    },
  };
}
