import type { Bytes } from '@engine/job';

import { FORMAT, type TiffImage } from './image';

export type Numbers =
  | Uint8Array
  | Int8Array
  | Uint16Array
  | Int16Array
  | Uint32Array
  | Int32Array
  | Float32Array
  | Float64Array;

type View = new (buffer: ArrayBuffer, offset: number, length: number) => Numbers;

const UNSIGNED: Record<number, View> = { 8: Uint8Array, 16: Uint16Array, 32: Uint32Array };
const VIEWS: Record<number, Record<number, View>> = {
  [FORMAT.unsigned]: UNSIGNED,
  [FORMAT.signed]: { 8: Int8Array, 16: Int16Array, 32: Int32Array },
  [FORMAT.float]: { 32: Float32Array, 64: Float64Array },
};

const PREDICTOR = { differences: 2, floatBytes: 3 };

/** The bytes as numbers, where the image's are of a kind that has a typed array. */
export function viewOf(
  { format, bits }: Pick<TiffImage, 'format' | 'bits'>,
  bytes: Bytes,
): Numbers | undefined {
  const Kind = VIEWS[format]?.[bits];
  return Kind && new Kind(bytes.buffer, bytes.byteOffset, bytes.length / (bits / 8));
}

function accumulate(values: Numbers, run: number, step: number): void {
  for (let start = 0; start < values.length; start += run) {
    for (let band = 0; band < step; band++) {
      for (let at = start + band, sum = 0; at < start + run; at += step) {
        values[at] = sum = (sum + values[at]!) | 0;
      }
    }
  }
}

function swapBytes(bytes: Bytes, size: number): void {
  for (let start = 0; start < bytes.length; start += size) {
    for (let low = start, high = start + size - 1; low < high; low++, high--) {
      const kept = bytes[low]!;
      bytes[low] = bytes[high]!;
      bytes[high] = kept;
    }
  }
}

/** This predictor stores each row's highest bytes first, then its next highest, and so on. */
function regroupFloatBytes(bytes: Bytes, runBytes: number, size: number): void {
  const count = runBytes / size;
  const run = new Uint8Array(runBytes);
  for (let start = 0; start < bytes.length; start += runBytes) {
    run.set(bytes.subarray(start, start + runBytes));
    for (let byte = 0; byte < size; byte++) {
      const from = (size - 1 - byte) * count;
      for (let index = 0; index < count; index++)
        bytes[start + index * size + byte] = run[from + index]!;
    }
  }
}

/** Samples that do not fill whole bytes, highest bit first; each run starts on a byte. */
function unpackBits(bytes: Bytes, runBytes: number, run: number, bits: number): Numbers {
  const values = new (bits < 8 ? Uint8Array : Uint32Array)((bytes.length / runBytes) * run);
  for (let start = 0, out = 0; start < bytes.length; start += runBytes) {
    for (let index = 0, bit = start * 8; index < run; index++) {
      let value = 0;
      for (const end = bit + bits; bit < end; bit++) {
        value = (value << 1) | ((bytes[bit >> 3]! >> (~bit & 7)) & 1);
      }
      values[out++] = value;
    }
  }
  return values;
}

function fromHalfFloat(half: number): number {
  const [exponent, fraction] = [(half >> 10) & 31, (half & 1023) / 1024];
  const size = exponent ? (1 + fraction) * 2 ** (exponent - 15) : fraction * 2 ** -14;
  return exponent === 31 ? NaN : half >> 15 ? -size : size;
}

/**
 * Turns unpacked bytes into samples, in place where it can. They come as runs, each one row of
 * one block, with `step` samples to a pixel.
 */
export function toNumbers(
  image: TiffImage,
  predictor: number,
  bytes: Bytes,
  step: number,
): Numbers {
  const { bits } = image;
  const run = image.blockWidth * step;
  const runBytes = Math.ceil((run * bits) / 8);
  if (![8, 16, 32, 64].includes(bits)) return unpackBits(bytes, runBytes, run, bits);

  const unsigned = viewOf({ format: FORMAT.unsigned, bits }, bytes);
  if (predictor === PREDICTOR.floatBytes) {
    accumulate(bytes, runBytes, step);
    regroupFloatBytes(bytes, runBytes, bits / 8);
  } else if (!image.littleEndian && bits > 8) {
    swapBytes(bytes, bits / 8);
  }
  if (predictor === PREDICTOR.differences) {
    if (unsigned) accumulate(unsigned, run, step);
    else {
      const words = new BigUint64Array(bytes.buffer, bytes.byteOffset, bytes.length / 8);
      for (let at = 0; at < words.length; at++)
        if (at % run >= step) words[at]! += words[at - step]!;
    }
  }
  return viewOf(image, bytes) ?? Float32Array.from(unsigned!, fromHalfFloat);
}
