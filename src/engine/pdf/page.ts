import type { XY } from '@core/crs/crs';
import { wrap360 } from '@core/geo/angles';
import { extentOf } from '@engine/raster/outline';

import type { Entries } from './entries';

/** Least x, least y, greatest x and greatest y. */
export type Box = [number, number, number, number];

/** A page as a viewer shows it: cropped, turned, and at its true size. */
export interface Page {
  index: number;
  entries: Entries;
  /** What is shown, in the page's own coordinates. */
  box: Box;
  widthPt: number;
  heightPt: number;
  /** From the page's own coordinates to fractions of what is shown, from its top-left corner. */
  toFraction(point: XY): XY;
}

/** In fractions of a page. */
export const WHOLE_PAGE: Box = [0, 0, 1, 1];

const US_LETTER: Box = [0, 0, 612, 792];
const MAX_TREE_DEPTH = 64;

export const pointsOf = (numbers: number[]): XY[] =>
  Array.from({ length: numbers.length >> 1 }, (_, at) => [numbers[at * 2]!, numbers[at * 2 + 1]!]);

export const boxCorners = ([left, low, right, high]: Box): XY[] =>
  pointsOf([left, low, right, low, right, high, left, high]);

const hasArea = ([left, low, right, high]: Box) => right > left && high > low;

function inherited(page: Entries, key: string): number[] {
  let node: Entries | undefined = page;
  for (let depth = 0; node && depth < MAX_TREE_DEPTH; depth++, node = node.dict('Parent')) {
    const numbers = node.numbers(key);
    if (numbers.length) return numbers;
  }
  return [];
}

/** The crop box within the media box, as PDFium takes them. */
function visibleBox(entries: Entries): Box {
  const boxOf = (key: string) => [extentOf(pointsOf(inherited(entries, key)))].find(hasArea);
  const media = boxOf('MediaBox') ?? US_LETTER;
  const crop = boxOf('CropBox') ?? media;
  const shared = crop.map((side, at) => (at < 2 ? Math.max : Math.min)(side, media[at]!)) as Box;
  return hasArea(shared) ? shared : media;
}

export function readPage(entries: Entries, index: number): Page {
  const [left, low, right, high] = visibleBox(entries);
  const quarterTurns = Math.trunc(wrap360(inherited(entries, 'Rotate')[0] ?? 0) / 90);
  const unit = Math.abs(entries.number('UserUnit') ?? 1) || 1;
  const [across, up] = [right - left, high - low];
  return {
    index,
    entries,
    box: [left, low, right, high],
    widthPt: (quarterTurns % 2 ? up : across) * unit,
    heightPt: (quarterTurns % 2 ? across : up) * unit,
    toFraction([x, y]) {
      let [u, v] = [(x - left) / across, (high - y) / up];
      for (let turn = 0; turn < quarterTurns; turn++) [u, v] = [1 - v, u];
      return [u, v];
    },
  };
}
