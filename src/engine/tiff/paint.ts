import { rgb } from 'geotiff';

import { wordsOf } from '@engine/kernels/kernels';

import { opaque, type Line, type Paint, type PaintKernels } from './colour';
import type { Colouring } from './look';
import type { Numbers } from './numbers';
import { reliefPainter } from './relief';
import type { Span } from './statistics';

function tablePainter({ run, areas }: PaintKernels, colours: Int32Array, noData: number): Paint {
  wordsOf(areas.colours).set(colours.map((colour, value) => (value === noData ? 0 : colour)));
  return (lines, out) => {
    const { values, step } = lines[0]!;
    const size = values.BYTES_PER_ELEMENT;
    const mask = size === 1 ? 0xff : 0xffff;
    run.lookUp(
      values.byteOffset,
      step * size,
      mask,
      areas.colours.byteOffset,
      out.byteOffset,
      out.length,
    );
  };
}

/** Grey is one band three times over. */
const threeOf = (lines: Line[]) =>
  [0, 1, 2].map((band) => (lines[band] ?? lines[0]!).values) as [Numbers, Numbers, Numbers];

function bytesPainter({ run }: PaintKernels, noData: number): Paint {
  const gap = noData === (noData & 255) ? opaque(noData, noData, noData) : 0;
  return (lines, out) => {
    const starts = lines.map(({ values }) => values.byteOffset);
    run.interleave(...starts, lines[0]!.step, gap, out.byteOffset, out.length);
  };
}

function stretchPainter(spans: Span[], noData: number): Paint {
  const darks = Float64Array.from([0, 1, 2], (band) => (spans[band] ?? spans[0]!)[0]);
  const gains = darks.map((dark, band) => 255 / ((spans[band] ?? spans[0]!)[1] - dark));
  const level = (value: number, band: number) =>
    Math.max(0, Math.min(255, (value - darks[band]!) * gains[band]! + 0.5));
  return (lines, out) => {
    const [reds, greens, blues] = threeOf(lines);
    const { step } = lines[0]!;
    for (let x = 0, at = 0; x < out.length; x++, at += step) {
      const red = reds[at]!;
      const green = greens[at]!;
      const blue = blues[at]!;
      const gap = Number.isNaN(red) || (red === noData && green === noData && blue === noData);
      out[x] = gap ? 0 : opaque(level(red, 0), level(green, 1), level(blue, 2));
    }
  };
}

const FROM_MODEL = { cmyk: rgb.fromCMYK, yCbCr: rgb.fromYCbCr, lab: rgb.fromCIELab };

const modelPainter =
  (model: keyof typeof FROM_MODEL): Paint =>
  (lines, out) => {
    const row = new Uint8Array(out.length * lines.length);
    lines.forEach(({ values, step }, band) => {
      for (let x = 0; x < out.length; x++) row[x * lines.length + band] = values[x * step]!;
    });
    const bytes = FROM_MODEL[model](Object.assign(row, { width: out.length, height: 1 }));
    for (let x = 0; x < out.length; x++)
      out[x] = opaque(bytes[x * 3]!, bytes[x * 3 + 1]!, bytes[x * 3 + 2]!);
  };

/** `shrink` is how many of the sheet's own pixels lie across one of those painted. */
export function painterFor(
  kernels: PaintKernels,
  colouring: Colouring,
  shrink: number,
  noData = NaN,
): Paint {
  switch (colouring.kind) {
    case 'table':
      return tablePainter(kernels, colouring.colours, noData);
    case 'bytes':
      return bytesPainter(kernels, noData);
    case 'stretched':
      return stretchPainter(colouring.spans, noData);
    case 'relief':
      return reliefPainter(colouring.span, colouring.rise * shrink, noData);
    case 'model':
      return modelPainter(colouring.model);
  }
}
