import { UserError } from '@core/errors';
import { type Offset, planeAt } from '@core/geo/plane';

import type { Fix, Reading } from './fix';

export const AVERAGE_OF = { least: 5, usual: 30, most: 300 };

export function requireFixCount(count: number): number {
  const { least, most } = AVERAGE_OF;
  if (Number.isInteger(count) && count >= least && count <= most) return count;
  throw new UserError(`Give a whole number from ${least} to ${most}.`);
}

export interface Average {
  /** Its accuracy is the horizontal standard deviation. */
  reading: Reading & { accuracyM: number; averagedFixes: number };
  /** The median accuracy that the source itself stated. */
  statedAccuracyM: number | null;
  /** Every fix, as seen from the mean. */
  scatter: (Offset & { used: boolean })[];
}

/** GGA qualities from the least precise up. An average claims only the least of its fixes. */
const QUALITY_ORDER = [1, 3, 9, 2, 5, 4];

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const mean = (values: number[]) => sum(values) / values.length;
const known = (values: (number | null)[]) => values.filter((value) => value !== null);
const toMillimetre = (metres: number) => Math.round(metres * 1000) / 1000;

function medianAccuracy(fixes: readonly Fix[]): number | null {
  const sorted = known(fixes.map((fix) => fix.accuracyM)).sort((a, b) => a - b);
  const { length } = sorted;
  return length ? mean(sorted.slice((length - 1) >> 1, (length >> 1) + 1)) : null;
}

/** The mean of up to `most` fixes, leaving out those worse than twice the median accuracy. */
export function averageFixes(fixes: readonly Fix[], most: number): Average | null {
  const limitM = 2 * (medianAccuracy(fixes) ?? Infinity);
  const used = fixes.filter(({ accuracyM }) => (accuracyM ?? Infinity) <= limitM).slice(0, most);
  const [first] = used;
  if (!first) return null;

  const { toOffset, toLonLat } = planeAt(first.at);
  const offsets = used.map(({ at }) => toOffset(at));
  const at = toLonLat({ x: mean(offsets.map(({ x }) => x)), y: mean(offsets.map(({ y }) => y)) });
  const [fromMean, inMean] = [planeAt(at).toOffset, new Set(used)];
  const scatter = fixes.map((fix) => ({ ...fromMean(fix.at), used: inMean.has(fix) }));
  const squares = scatter.filter((each) => each.used).map(({ x, y }) => x * x + y * y);
  const heights = known(used.map((fix) => fix.heightM));
  return {
    reading: {
      at,
      heightM: heights.length ? toMillimetre(mean(heights)) : null,
      accuracyM: toMillimetre(Math.sqrt(sum(squares) / Math.max(1, used.length - 1))),
      source: first.source,
      fixQuality: QUALITY_ORDER.find((each) => used.some((fix) => fix.quality === each)) ?? null,
      averagedFixes: used.length,
    },
    statedAccuracyM: medianAccuracy(used),
    scatter,
  };
}
