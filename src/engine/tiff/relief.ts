import { opaque, type Paint } from './colour';
import { WILD, type Span } from './statistics';

/** From valley green through tan to summit white. */
const TINTS = [
  [112, 156, 112],
  [176, 196, 140],
  [224, 212, 160],
  [200, 168, 132],
  [240, 236, 230],
];
const STEPS = 256;

const RAMP = new Float32Array(STEPS * 3).map((_, index) => {
  const along = (Math.floor(index / 3) / STEPS) * (TINTS.length - 1);
  const [from, to] = [0, 1].map((next) => TINTS[Math.floor(along) + next]![index % 3]!);
  return from! + (to! - from!) * (along % 1);
});

/**
 * Tints heights and lights them from the top left. Slopes count against the sheet's usual `rise`,
 * so plains show their shape as well as mountains do, in whatever unit.
 */
export function reliefPainter([low, high]: Span, rise: number, noData: number): Paint {
  let above = new Float64Array();
  let rowAbove = NaN;
  return (lines, out, row) => {
    const { values, step } = lines[0]!;
    if (!(row > rowAbove)) above = new Float64Array(out.length).fill(NaN);
    const perRow = 1 / (row - rowAbove);
    for (let x = 0, before = NaN; x < out.length; x++) {
      const value = values[x * step]!;
      const height = value !== noData && Math.abs(value) < WILD ? value : NaN;
      const facing = ((height - before || 0) + ((height - above[x]!) * perRow || 0)) / (3 * rise);
      above[x] = before = height;
      const light = 0.76 + (0.3 * facing) / Math.sqrt(1 + facing * facing);
      const tint =
        (Math.max(0, Math.min(STEPS - 1, ((height - low) / (high - low)) * STEPS)) | 0) * 3;
      out[x] = Number.isNaN(height)
        ? 0
        : opaque(RAMP[tint]! * light, RAMP[tint + 1]! * light, RAMP[tint + 2]! * light);
    }
    rowAbove = row;
  };
}
