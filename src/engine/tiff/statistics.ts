import { decodedBytes } from './image';
import type { Level } from './layout';
import { openSamples, type Access } from './samples';
import { planSketch, sketchLevel, spread } from './sampling';

/** The values shown darkest and lightest. */
export type Span = [dark: number, light: number];

const SAMPLES_ACROSS = 512;
const SAMPLES_DOWN = 64;
/** An image this small is quick to read whole, which gives better rows than a sketch's. */
const SMALL_BYTES = 32e6;
/** So that a few wild values do not flatten the rest. */
const CLIPPED_SHARE = 0.01;
/** Writers mark gaps with the largest numbers there are, and do not always say so. */
export const WILD = 1e30;

const quantile = (sorted: Float64Array, share: number) =>
  sorted[Math.round(share * (sorted.length - 1))] ?? 0;

/** A least value that stands far from the rest fills a margin, though the file does not say so. */
function withoutFill(sorted: Float64Array): Float64Array {
  const rest = sorted.subarray(sorted.lastIndexOf(sorted[0]!) + 1);
  const [low, high] = [quantile(rest, CLIPPED_SHARE), quantile(rest, 1 - CLIPPED_SHARE)];
  return low < high && low - sorted[0]! > (high - low) / 2 ? rest : sorted;
}

function spanOf(values: number[]): Span {
  const sorted = withoutFill(Float64Array.from(values).sort());
  const at = (share: number) => quantile(sorted, share);
  const spans: Span[] = [
    [at(CLIPPED_SHARE), at(1 - CLIPPED_SHARE)],
    [at(0), at(1)],
  ];
  return spans.find(([low, high]) => low < high) ?? [at(0) - 1, at(0)];
}

/** Samples the bands for their spans, and for the usual difference between neighbouring pixels. */
export async function measure(levels: Level[], bands: number[], access: Access) {
  const { image } = sketchLevel(levels);
  const sketch = decodedBytes(image) > SMALL_BYTES ? planSketch(levels, SAMPLES_DOWN) : null;
  const rows = sketch?.rows ?? spread(Math.min(SAMPLES_DOWN, image.heightPx), image.heightPx);
  const columns = spread(Math.min(SAMPLES_ACROSS, image.widthPx), image.widthPx);
  const samples = await openSamples(image, bands, 1, { ...access, glance: sketch?.glance });
  const isData = (value: number) => value !== image.noData && Math.abs(value) < WILD;

  const found = bands.map((): number[] => []);
  const rises: number[] = [];
  for (const [index, row] of rows.entries()) {
    const linesAt = await samples.read([row], rows.slice(index + 1, index + 2));
    linesAt(0).forEach(({ values, step }, band) => {
      for (const x of columns) {
        const [value, before] = [values[x * step]!, values[(x - 1) * step] ?? NaN];
        if (!isData(value)) continue;
        found[band]!.push(value);
        if (isData(before) && value !== before) rises.push(Math.abs(value - before));
      }
    });
  }
  const shrink = levels[0]!.image.widthPx / image.widthPx;
  return {
    spans: found.map(spanOf),
    rise: quantile(Float64Array.from(rises).sort(), 0.7) / shrink || 1,
  };
}
