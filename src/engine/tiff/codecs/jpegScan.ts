import { SCALES } from '@engine/kernels/coefficients';
import { wordsOf } from '@engine/kernels/kernels';

const MARKER = {
  baseline: 0xc0,
  extended: 0xc1,
  codes: 0xc4,
  scan: 0xda,
  quantisers: 0xdb,
  restarts: 0xdd,
};

// The layout that kernels/assembly/jpegRead.ts describes.
const [HEAD_BYTES, TABLES_AT, TABLE_BYTES] = [20, 268, 1296];
const COMPONENT_BYTES = TABLES_AT + 2 * TABLE_BYTES;
export const STATE_BYTES = HEAD_BYTES + 4 * COMPONENT_BYTES;

interface Headers {
  frame?: Uint8Array;
  scan?: Uint8Array;
  /** What follows the scan's header. */
  data: Uint8Array;
  restartEvery: number;
  /** By their numbers in the file. */
  multipliers: number[][];
  codes: Uint8Array[];
}

const twoBytesAt = (bytes: Uint8Array, at: number) => bytes[at]! * 256 + bytes[at + 1]!;

/** Reads up to the first scan. A TIFF may keep the tables that its blocks share apart from them. */
export function readHeaders(jpeg: Uint8Array, shared?: Headers): Headers {
  const headers: Headers = {
    data: jpeg.subarray(2),
    restartEvery: 0,
    multipliers: shared?.multipliers.slice() ?? [],
    codes: shared?.codes.slice() ?? [],
  };
  while (!headers.scan && headers.data[0] === 0xff && headers.data.length > 4) {
    const [marker, end] = [headers.data[1], 2 + twoBytesAt(headers.data, 2)];
    const body = headers.data.subarray(4, end);
    headers.data = headers.data.subarray(end);
    if (marker === MARKER.baseline || marker === MARKER.extended) headers.frame = body;
    if (marker === MARKER.scan) headers.scan = body;
    if (marker === MARKER.restarts) headers.restartEvery = twoBytesAt(body, 0);
    for (let at = 0; marker === MARKER.quantisers && at < body.length;) {
      const [wide, values] = [body[at]! > 15, body.subarray(at + 1)];
      headers.multipliers[body[at]! & 15] = SCALES.map(
        (scale, place) => 4096 * scale * (wide ? twoBytesAt(values, place * 2) : values[place]!),
      );
      at += wide ? 129 : 65;
    }
    for (let at = 0; marker === MARKER.codes && at < body.length;) {
      const symbols = body.subarray(at + 1, at + 17).reduce((sum, count) => sum + count, 0);
      headers.codes[body[at]!] = body.subarray(at + 1, (at += 17 + Math.min(256, symbols)));
    }
  }
  return headers;
}

/** The kernel's state at the start of the scan and a unit's size; null for a JPEG beyond it. */
export function startOf(
  { frame, scan, restartEvery, multipliers, codes }: Headers,
  isYCbCr: boolean,
) {
  const count = frame?.[5];
  if (!count || count > 4 || scan?.[0] !== count) return null;
  const samplingOf = (index: number) => (count === 1 ? 0x11 : frame[7 + index * 3]!);
  const [mostAcross, mostDown] = [samplingOf(0) >> 4, samplingOf(0) & 15];
  if (mostAcross > 2 || mostDown > 2) return null;

  const state = new Uint8Array(HEAD_BYTES + count * COMPONENT_BYTES);
  const words = wordsOf(state);
  words.set([0, restartEvery, 0, count, Number(isYCbCr && count >= 3)]);
  for (let index = 0, at = HEAD_BYTES; index < count; index++, at += COMPONENT_BYTES) {
    const [across, down] = [samplingOf(index) >> 4, samplingOf(index) & 15];
    if (!across || !down || across > mostAcross || down > mostDown) return null;
    const tables = scan[2 + index * 2]!;
    words.set([across, down], at / 4);
    words.set(multipliers[frame[8 + index * 3]!]!, at / 4 + 3);
    state.set(codes[tables >> 4]!, at + TABLES_AT);
    state.set(codes[0x10 | (tables & 15)]!, at + TABLES_AT + TABLE_BYTES);
  }
  return { state, unitWidth: mostAcross * 8, unitRows: mostDown * 8 };
}

/** Takes the escapes and markers out of a scan, in place. */
export function unescaped(data: Uint8Array): Uint8Array {
  let [from, to] = [0, 0];
  for (let mark; (mark = data.indexOf(0xff, from)) >= 0;) {
    const next = data[mark + 1];
    data.copyWithin(to, from, mark + 1);
    to += mark - from + Number(next === 0);
    from = mark + (next === 0xff ? 1 : 2);
  }
  data.copyWithin(to, from);
  return data.subarray(0, to + Math.max(0, data.length - from));
}
