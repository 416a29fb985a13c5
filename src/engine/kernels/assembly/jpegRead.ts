import { restore, times } from './dct';

// The state of a scan, which tiff/codecs/jpegScan.ts sets up: first these i32, then the components.
const BIT = 0;
const RESTART_EVERY = 4;
const UNITS_DONE = 8;
const COMPONENT_COUNT = 12;
const IS_YCBCR = 16;
const COMPONENTS = 20;

// A component: its blocks across and down a unit, its last DC value, 64 multipliers, and two
// Huffman tables. Each table is as the file has it, followed by a look-up of its short codes.
const DOWN = 4;
const LAST_DC = 8;
const MULTIPLIERS = 12;
const QUICK_BITS = 9;
const QUICK = 272;
const TABLE_BYTES = QUICK + (2 << QUICK_BITS);
const DC_TABLE = MULTIPLIERS + 256;
const AC_TABLE = DC_TABLE + TABLE_BYTES;
const COMPONENT_BYTES = AC_TABLE + TABLE_BYTES;

/** One unit: up to four blocks for each of up to four components, as 32 times the samples. */
const BLOCKS = memory.data(4 * 512, 16);
const FAILED = -1;

function indexCodes(table: usize): void {
  let out = table + QUICK;
  for (let length = 1, symbol = table + 16; length <= QUICK_BITS; length++) {
    for (let left = load<u8>(table + length - 1); left; left--, symbol++) {
      const end = min(out + (2 << (QUICK_BITS - length)), table + TABLE_BYTES);
      for (; out < end; out += 2) store<u16>(out, (i32(load<u8>(symbol)) << 5) | length);
    }
  }
}

export function startScan(state: usize): void {
  for (let index = 0; index < load<i32>(state, COMPONENT_COUNT); index++) {
    indexCodes(state + COMPONENTS + index * COMPONENT_BYTES + DC_TABLE);
    indexCodes(state + COMPONENTS + index * COMPONENT_BYTES + AC_TABLE);
  }
}

/** The symbol << 5 | its length, or zero if no code starts so. */
function findCode(table: usize, bits: u64): i32 {
  const quick = load<u16>(table + (usize(bits >> (64 - QUICK_BITS)) << 1), QUICK);
  if (quick) return quick;
  for (let length = 1, first = 0, index = 0; length <= 16; length++) {
    const count = i32(load<u8>(table + length - 1));
    const place = i32(bits >> (64 - length)) - first;
    if (place < count) return (i32(load<u8>(table + ((index + place) & 255), 16)) << 5) | length;
    first = (first + count) << 1;
    index += count;
  }
  return 0;
}

/** Returns the bit after the block. */
function readBlock(input: usize, bit: i32, component: usize, zigzag: usize, block: usize): i32 {
  for (let at = 0; at < 128; at += 16) v128.store(block + at, i16x8.splat(0));
  for (let place = 0, table = component + DC_TABLE; place < 64; place++) {
    const bits = bswap(load<u64>(input + (bit >> 3))) << (bit & 7);
    const entry = inline.always(findCode(table, bits));
    if (!entry) return FAILED;
    const size = (entry >> 5) & 15;
    bit += (entry & 31) + size;
    if (entry < 32 && place) break;

    const digits = i32((bits << (entry & 31)) >> 48);
    let value = (digits >> (16 - size)) - (((digits >> 15) - 1) & ((1 << size) - 1));
    if (!place) store<i32>(component, (value += load<i32>(component, LAST_DC)), LAST_DC);
    place += entry >> 9;
    if (place > 63) return FAILED;
    const scaled = (value * load<i32>(component + (place << 2), MULTIPLIERS) + 512) >> 10;
    store<i16>(block + (usize(load<u8>(zigzag + place)) << 1), scaled);
    table = component + AC_TABLE;
  }
  restore(block);
  return bit;
}

/** Eight samples of a component, around zero, from column `x` of row `y` of the unit. */
function samplesAt(first: usize, index: i32, x: i32, y: i32): v128 {
  const component = first + index * COMPONENT_BYTES;
  const halfWide = load<i32>(component) < load<i32>(first);
  y >>= load<i32>(first, DOWN) - load<i32>(component, DOWN);
  const row = BLOCKS + (index << 9) + (((y >> 3) * load<i32>(component)) << 7) + ((y & 7) << 4);
  const eight = v128.load(row + (halfWide ? x : x << 4));
  return halfWide ? i16x8.shuffle(eight, eight, 0, 0, 1, 1, 2, 2, 3, 3) : eight;
}

/** Two bands of eight pixels as bytes, in pairs. */
function pairUp(first: v128, second: v128): v128 {
  const middle = i16x8.splat(128 * 32 + 16);
  const both = i8x16.narrow_i16x8_u(
    i16x8.shr_s(i16x8.add(first, middle), 5),
    i16x8.shr_s(i16x8.add(second, middle), 5),
  );
  return i8x16.shuffle(both, both, 0, 8, 1, 9, 2, 10, 3, 11, 4, 12, 5, 13, 6, 14, 7, 15);
}

function writeUnit(state: usize, out: usize, stride: i32): void {
  const first = state + COMPONENTS;
  const last = load<i32>(state, COMPONENT_COUNT) - 1;
  for (let y = 0; y < load<i32>(first, DOWN) << 3; y++, out += stride) {
    for (let x = 0; x < load<i32>(first) << 3; x += 8) {
      let red = inline.always(samplesAt(first, 0, x, y));
      let green = inline.always(samplesAt(first, min(1, last), x, y));
      let blue = inline.always(samplesAt(first, min(2, last), x, y));
      if (load<i32>(state, IS_YCBCR)) {
        const luma = i16x8.max_s(i16x8.min_s(red, i16x8.splat(127 * 32)), i16x8.splat(-128 * 32));
        const tint = inline.always(i16x8.add(times(green, 0.34414), times(blue, 0.71414)));
        red = i16x8.add(i16x8.add(luma, blue), inline.always(times(blue, 0.402)));
        blue = i16x8.add(i16x8.add(luma, green), inline.always(times(green, 0.772)));
        green = i16x8.sub(luma, tint);
      }
      const low = inline.always(pairUp(red, green));
      const high = inline.always(pairUp(blue, last === 3 ? samplesAt(first, 3, x, y) : blue));
      v128.store(out + (x << 2), i16x8.shuffle(low, high, 0, 8, 1, 9, 2, 10, 3, 11));
      v128.store(out + (x << 2), i16x8.shuffle(low, high, 4, 12, 5, 13, 6, 14, 7, 15), 16);
    }
  }
}

/**
 * Decodes one row of `units` of a baseline scan, whose escapes and markers have been taken out,
 * into four bytes a pixel. It may read 256 bytes past the input. False if the data runs out or
 * makes no sense.
 */
export function decodeUnits(
  input: usize,
  length: i32,
  state: usize,
  zigzag: usize,
  out: usize,
  units: i32,
): bool {
  const unitBytes = load<i32>(state, COMPONENTS) << 5;
  const restartEvery = load<i32>(state, RESTART_EVERY);
  let bit = load<i32>(state, BIT);
  for (let unit = 0; unit < units; unit++) {
    const restarts = restartEvery > 0 && (load<i32>(state, UNITS_DONE) + unit) % restartEvery === 0;
    if (restarts) bit = (bit + 7) & ~7;
    for (let index = 0; index < load<i32>(state, COMPONENT_COUNT); index++) {
      const component = state + COMPONENTS + index * COMPONENT_BYTES;
      if (restarts) store<i32>(component, 0, LAST_DC);
      for (let block = 0; block < load<i32>(component) * load<i32>(component, DOWN); block++) {
        bit = readBlock(input, bit, component, zigzag, BLOCKS + (index << 9) + (block << 7));
        if (bit === FAILED || bit > length << 3) return false;
      }
    }
    writeUnit(state, out + unit * unitBytes, units * unitBytes);
  }
  store<i32>(state, bit, BIT);
  store<i32>(state, load<i32>(state, UNITS_DONE) + units, UNITS_DONE);
  return true;
}
