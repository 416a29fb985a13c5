const CLEAR = 256;
const END = 257;
const FIRST_STRING = 258;
/** Some writers run a little past the table's end before they clear it. */
const SLOTS = 5120;

const LITERALS = memory.data(256 + 16);
/**
 * Where each code's bytes start. A new code stands for one emitted string and the byte after it,
 * so the table only points into the output, and the next entry gives the length.
 */
const STARTS = memory.data((SLOTS + 1) << 2);

/**
 * Decodes TIFF's LZW from `bit` of the input until `wanted` bytes are out, the input runs out or
 * the data ends. It may read 4 bytes past the input and write 6 KB past what is wanted. `result`
 * gets four i32: the bytes written; the bit after the last clear code and the bytes written by
 * then, from which another call can go on; and whether the data ended or stopped making sense.
 */
export function decodeLzw(
  input: usize,
  length: i32,
  bit: i32,
  output: usize,
  wanted: i32,
  result: usize,
): void {
  for (let code = 0; code <= CLEAR; code++) {
    store<u8>(LITERALS + code, code);
    store<usize>(STARTS + (code << 2), LITERALS + code);
  }
  const endBit = length << 3;
  const limit = output + wanted;
  let out = output;
  let slot = FIRST_STRING;
  store<i32>(result, bit, 4);
  store<i64>(result, 0, 8);

  while (out < limit) {
    const width = min(32 - clz(slot), 12);
    if (bit + width > endBit) break;
    const code = ((bswap(load<u32>(input + (bit >> 3))) << (bit & 7)) >> (32 - width)) as i32;
    bit += width;
    if (code === CLEAR) {
      slot = FIRST_STRING;
      store<i32>(result, bit, 4);
      store<usize>(result, out - output, 8);
      continue;
    }
    if (code === END || code >= slot || slot === SLOTS) {
      store<i32>(result, 1, 12);
      break;
    }
    store<usize>(STARTS + (slot++ << 2), out);
    const from = load<usize>(STARTS + (code << 2));
    const to = load<usize>(STARTS + (code << 2), 4);
    v128.store(out, v128.load(from));
    for (let done: usize = 16; from + done < to; done += 16) {
      v128.store(out + done, v128.load(from + done));
    }
    out += to - from;
    store<u8>(out, load<u8>(to));
    out += usize(code > CLEAR);
  }
  store<usize>(result, out - output);
}
