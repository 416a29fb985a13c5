import { adler32 } from './adler';

// Deflate, as RFC 1951 defines it, for a block of a TIFF that is in memory whole.

const LONGEST_CODE = 15;
/** Codes up to this long are found in one step; the rare longer ones, bit by bit. */
const QUICK_BITS = 10;
const END_OF_BLOCK: u32 = 256;
const INVALID = 0xfff;

// A Huffman table: the count of codes of each length, the symbols in the order of their codes,
// and for any next QUICK_BITS bits the symbol << 4 | its length, or zero.
const SYMBOLS = 32;
const QUICK = SYMBOLS + 288 * 2;
const LITERALS = memory.data(QUICK + (2 << QUICK_BITS));
const DISTANCES = memory.data(QUICK + (2 << QUICK_BITS));

const LENGTHS = memory.data(320 + 138);
const NEXT = memory.data(32);
const LENGTH_ORDER = memory.data<u8>([
  16, 17, 18, 0, 8, 7, 9, 6, 10, 5, 11, 4, 12, 3, 13, 2, 14, 1, 15,
]);

/** The address of the next bit of input. */
let bit: u64 = 0;

/** At least 57 bits. */
function bitsAt(at: u64): u64 {
  return load<u64>(usize(at >> 3)) >> (at & 7);
}

function take(count: i32): i32 {
  const value = i32(bitsAt(bit)) & ((1 << count) - 1);
  bit += count;
  return value;
}

function buildTable(table: usize, lengths: usize, symbols: i32): void {
  memory.fill(table, 0, SYMBOLS);
  for (let symbol = 0; symbol < symbols; symbol++) {
    const count = table + (usize(load<u8>(lengths + symbol)) << 1);
    store<u16>(count, load<u16>(count) + 1);
  }
  for (let length = 1, first = 0; length <= LONGEST_CODE; length++) {
    store<u16>(NEXT + (length << 1), first);
    first += load<u16>(table + (length << 1));
  }
  for (let symbol = 0; symbol < symbols; symbol++) {
    const next = NEXT + (usize(load<u8>(lengths + symbol)) << 1);
    if (next === NEXT) continue;
    store<u16>(table + (usize(load<u16>(next)) << 1), symbol, SYMBOLS);
    store<u16>(next, load<u16>(next) + 1);
  }

  // Codes arrive lowest bit first, so they are counted mirrored. The table doubles at each length.
  store<u16>(table, 0, QUICK);
  for (let length = 1, code = 0, symbol = table; length <= QUICK_BITS; length++) {
    memory.copy(table + QUICK + (1 << length), table + QUICK, 1 << length);
    for (let left = load<u16>(table + (length << 1)); left; left--, symbol += 2) {
      store<u16>(table + (code << 1), (load<u16>(symbol, SYMBOLS) << 4) | length, QUICK);
      const carry = (1 << (32 - clz(code ^ ((1 << length) - 1)))) >> 1;
      code = carry ? (code & (carry - 1)) | carry : 0;
    }
  }
}

function findLongCode(table: usize, bits: u32): u32 {
  for (let length = 1, code = 0, index = 0; length <= LONGEST_CODE; length++, bits >>= 1) {
    const count = i32(load<u16>(table + (length << 1)));
    code = (code << 1) | (bits & 1);
    if (code < count) return (u32(load<u16>(table + ((index + code) << 1), SYMBOLS)) << 4) | length;
    code -= count;
    index += count;
  }
  return INVALID << 4;
}

/** The symbol << 4 | its length. */
function findCode(table: usize, bits: u64): u32 {
  const entry = load<u16>(table + ((u32(bits) & ((1 << QUICK_BITS) - 1)) << 1), QUICK);
  return entry ? u32(entry) : findLongCode(table, u32(bits));
}

function setFixedTables(): void {
  memory.fill(LENGTHS, 8, 288);
  memory.fill(LENGTHS + 144, 9, 112);
  memory.fill(LENGTHS + 256, 7, 24);
  buildTable(LITERALS, LENGTHS, 288);
  memory.fill(LENGTHS, 5, 32);
  buildTable(DISTANCES, LENGTHS, 32);
}

function readTables(): bool {
  const literals = take(5) + 257;
  const distances = take(5) + 1;
  const stated = take(4) + 4;
  for (let index = 0; index < 19; index++) {
    store<u8>(LENGTHS + load<u8>(LENGTH_ORDER + index), index < stated ? take(3) : 0);
  }
  buildTable(LITERALS, LENGTHS, 19);
  for (let done = 0; done < literals + distances;) {
    const entry = inline.always(findCode(LITERALS, bitsAt(bit)));
    const symbol = entry >> 4;
    bit += entry & 15;
    if (symbol > 18 || (symbol === 16 && !done)) return false;
    const length = symbol < 16 ? symbol : symbol === 16 ? load<u8>(LENGTHS + done - 1) : 0;
    let times = symbol < 16 ? 1 : symbol === 18 ? 11 + take(7) : 3 + take(symbol - 14);
    while (times--) store<u8>(LENGTHS + done++, length);
  }
  buildTable(LITERALS, LENGTHS, literals);
  buildTable(DISTANCES, LENGTHS + literals, distances);
  return true;
}

/** Returns where the output then stands, or zero if the data makes no sense. */
function expand(start: usize, out: usize, end: usize, endBit: u64): usize {
  let at = bit;
  while (out < end) {
    if (at > endBit) return 0;
    let bits = inline.always(bitsAt(at));
    let entry = inline.always(findCode(LITERALS, bits));
    if (entry < END_OF_BLOCK << 4) {
      store<u8>(out++, entry >> 4);
      at += entry & 15;
      entry = inline.always(findCode(LITERALS, bits >> (entry & 15)));
      if (entry < END_OF_BLOCK << 4) {
        store<u8>(out++, entry >> 4);
        at += entry & 15;
        continue;
      }
      bits = inline.always(bitsAt(at));
    }
    let used = entry & 15;
    const lengthCode = (entry >> 4) - 257;
    if (lengthCode > 28) {
      bit = at + used;
      return entry >> 4 === END_OF_BLOCK ? out : 0;
    }
    // Both kinds of code give a number's top bits and how many more follow.
    const lengthBits = lengthCode < 8 || lengthCode === 28 ? 0 : (lengthCode >> 2) - 1;
    const lengthTop = lengthCode === 28 ? 255 : lengthCode - (lengthBits << 2);
    const length = 3 + ((lengthTop << lengthBits) | (u32(bits >> used) & ((1 << lengthBits) - 1)));
    used += lengthBits;
    entry = inline.always(findCode(DISTANCES, bits >> used));
    used += entry & 15;
    const backBits = max<u32>(entry >> 5, 1) - 1;
    const backTop = (entry >> 4) - (backBits << 1);
    const back: u32 = 1 + ((backTop << backBits) | (u32(bits >> used) & ((1 << backBits) - 1)));
    if (entry >> 4 > 29 || back > out - start) return 0;
    at += used + backBits;

    // Where the copy overlaps itself, what is known to repeat doubles at each step.
    const stop = out + length;
    for (let reach = back; out < stop; reach <<= u32(reach < 16)) {
      v128.store(out, v128.load(out - reach));
      out += min<u32>(reach, 16);
    }
    out = stop;
  }
  return out;
}

/**
 * Unpacks a zlib stream into at most `room` bytes, and returns how many, or zero if the data makes
 * no sense. It may read up to 1 KB past the input and write up to 1 KB past the room.
 */
export function inflate(input: usize, length: usize, output: usize, room: usize): usize {
  const endBit = u64(input + length) << 3;
  const end = output + room + 1; // so that a stream which just fits is read to its end
  let out = output;
  bit = u64(input + 2) << 3;
  for (let last = 0; !last && out < end;) {
    last = take(1);
    const kind = take(2);
    if (kind === 0) {
      const from = usize((bit + 7) >> 3) + 4;
      const count = min<usize>(load<u16>(from - 4), end - out);
      bit = u64(from + count) << 3;
      if (bit > endBit || (load<u16>(from - 4) ^ load<u16>(from - 2)) !== 0xffff) return 0;
      memory.copy(out, from, count);
      out += count;
      continue;
    }
    if (kind === 1) setFixedTables();
    else if (kind === 3 || !readTables()) return 0;
    out = expand(output, out, end, endBit);
    if (!out) return 0;
  }
  const sum = usize((bit + 7) >> 3);
  const checked = out < end && sum + 4 <= input + length;
  if (checked && bswap(load<u32>(sum)) !== adler32(output, out)) return 0;
  return min(out - output, room);
}
