import type { Bytes } from '@engine/job';
import type { Kernels } from '@engine/kernels/kernels';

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

function accumulateWords(words: Numbers | BigUint64Array, run: number, step: number): void {
  const values = words as Numbers; // adding works alike for either kind
  for (let start = 0; start < values.length; start += run) {
    for (let at = start + step; at < start + run; at++) values[at]! += values[at - step]!;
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

function fromHalfFloat(half: number): number {
  const [exponent, fraction] = [(half >> 10) & 31, (half & 1023) / 1024];
  const size = exponent ? (1 + fraction) * 2 ** (exponent - 15) : fraction * 2 ** -14;
  return exponent === 31 ? NaN : half >> 15 ? -size : size;
}

export const isPacked = ({ bits }: TiffImage): boolean => bits % 8 > 0;

/**
 * Gives a function that turns unpacked bytes into samples: in place or, for packed ones, in `spread`.
 * The bytes come as runs, each one row of one block, with `step` samples to a pixel.
 */
export function numberReader(
  image: TiffImage,
  predictor: number,
  step: number,
  kernels: Kernels<never>,
) {
  const { bits } = image;
  const run = image.blockWidth * step;
  const runBytes = Math.ceil((run * bits) / 8);
  const bytewise =
    predictor === PREDICTOR.floatBytes || (predictor === PREDICTOR.differences && bits === 8);

  return (bytes: Bytes, spread: Bytes): Numbers => {
    const { buffer, byteOffset, length } = bytes;
    for (let index = 0; index < length / runBytes && (bytewise || isPacked(image)); index++) {
      const at = byteOffset + index * runBytes;
      if (bytewise) kernels.run.accumulate(at, runBytes, step);
      else kernels.run.unpackBits(at, run, bits, spread.byteOffset + index * run * 2);
    }
    if (isPacked(image)) return new Uint16Array(buffer, spread.byteOffset, spread.length / 2);
    if (bits === 8) return viewOf(image, bytes)!;

    if (predictor === PREDICTOR.floatBytes) regroupFloatBytes(bytes, runBytes, bits / 8);
    else if (!image.littleEndian) swapBytes(bytes, bits / 8);
    const words = viewOf({ format: FORMAT.unsigned, bits }, bytes);
    if (predictor === PREDICTOR.differences) {
      accumulateWords(words ?? new BigUint64Array(buffer, byteOffset, length / 8), run, step);
    }
    return viewOf(image, bytes) ?? Float32Array.from(words!, fromHalfFloat);
  };
}
