import { glanceShare } from './blocks';
import { codecOf } from './codecs';
import { blocksDown, type TiffImage } from './image';
import type { Level } from './layout';

const SKETCH_PX = 1024;
/** The share of a sheet's bytes that a sketch may cost. */
const BYTE_SHARE = 1 / 6;
/** Fewer rows say too little of a sheet. */
const LEAST_ROWS = 12;

/** `count` whole numbers below `limit`, each from the middle of an equal part. */
export const spread = (count: number, limit: number): number[] =>
  Array.from({ length: count }, (_, index) => Math.floor(((index + 0.5) * limit) / count));

const longestSide = ({ widthPx, heightPx }: TiffImage) => Math.max(widthPx, heightPx);

/** The smallest level that still shows the sheet well. */
export const sketchLevel = (levels: Level[]): Level =>
  levels.reduce((best, level) => {
    const side = longestSide(level.image);
    return side >= SKETCH_PX / 2 && side < longestSide(best.image) ? level : best;
  });

/** Rows that show the whole sheet for a small share of its bytes. */
export interface Sketch {
  level: Level;
  rows: number[];
  /** Whether each is the first row of its blocks. */
  glance: boolean;
}

/** Null where the file allows none, as when it is one compressed strip. */
export function planSketch(levels: Level[], mostRows = SKETCH_PX): Sketch | null {
  const level = sketchLevel(levels);
  const { image } = level;
  const wanted = Math.min(
    mostRows,
    Math.ceil(image.heightPx * Math.min(1, SKETCH_PX / longestSide(image))),
  );
  const budget = BYTE_SHARE * (levels[0]!.image.widthPx / image.widthPx) ** 2;
  if (budget >= 1) return { level, rows: spread(wanted, image.heightPx), glance: false };

  const cost = codecOf(image).reads === 'whole' ? 1 : glanceShare(image);
  const count = Math.min(wanted, Math.floor(blocksDown(image) * Math.min(1, budget / cost)));
  const rows = spread(count, blocksDown(image)).map((blockRow) => blockRow * image.blockRows);
  return count < LEAST_ROWS ? null : { level, rows, glance: true };
}
