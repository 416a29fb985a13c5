import { decodedBytes, FORMAT } from './image';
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

function spanOf(values: number[]): Span {
  const sorted = Float64Array.from(values).sort();
  const at = (share: number) => sorted[Math.round(share * (sorted.length - 1))] ?? 0;
  const spans: Span[] = [
    [at(CLIPPED_SHARE), at(1 - CLIPPED_SHARE)],
    [at(0), at(1)],
  ];
  return spans.find(([low, high]) => low < high) ?? [at(0) - 1, at(0)];
}

/** Samples the bands for their spans, and for the mean difference between neighbouring pixels. */
export async function measure(levels: Level[], bands: number[], access: Access) {
  const { image } = sketchLevel(levels);
  const sketch = decodedBytes(image) > SMALL_BYTES ? planSketch(levels, SAMPLES_DOWN) : null;
  const rows = sketch?.rows ?? spread(Math.min(SAMPLES_DOWN, image.heightPx), image.heightPx);
  const columns = spread(Math.min(SAMPLES_ACROSS, image.widthPx), image.widthPx);
  const samples = await openSamples(image, bands, { ...access, glance: sketch?.glance });
  // A satellite scene's margin is zero, whether or not the file says so.
  const margin = image.format === FORMAT.unsigned ? 0 : -32768;
  const isData = (value: number) =>
    value !== image.noData && value !== margin && Math.abs(value) < WILD;

  const found = bands.map((): number[] => []);
  let [rises, steps] = [0, 0];
  for (const [index, row] of rows.entries()) {
    const linesAt = await samples.read([row], rows.slice(index + 1, index + 2));
    linesAt(0).forEach(({ values, step }, band) => {
      for (const x of columns) {
        const [value, before] = [values[x * step]!, values[(x - 1) * step] ?? NaN];
        if (!isData(value)) continue;
        found[band]!.push(value);
        if (isData(before)) [rises, steps] = [rises + Math.abs(value - before), steps + 1];
      }
    });
  }
  const shrink = levels[0]!.image.widthPx / image.widthPx;
  return { spans: found.map(spanOf), rise: rises / steps / shrink || 1 };
}
