import { transform } from './dct';

// The layout of the tables that tiles/jpegTables.ts writes: for brightness and then for colour,
// 64 quantiser reciprocals, 16 DC codes and 256 AC codes; last, the zigzag order.
const DC_CODES = 128;
const AC_CODES = 192;
const TABLE_BYTES = 1216;
const END_OF_BLOCK = 0x00;
const SIXTEEN_ZEROS = 0xf0;

/** One 16 × 16 unit as 16-bit samples: four blocks of brightness, one of blue and one of red. */
const BLOCKS = memory.data(6 * 128, 16);
const LAST_DC = memory.data(3 * 4);

let written: usize = 0;
let pending: u64 = 0;
let pendingBits: u32 = 0;

function channel(first: v128, second: v128, shift: i32): v128 {
  const low = i32x4.splat(255);
  return i16x8.narrow_i32x4_u(
    v128.and(i32x4.shr_u(first, shift), low),
    v128.and(i32x4.shr_u(second, shift), low),
  );
}

/** Stores eight pixels' brightness; returns their blue and then red excess, summed in pairs. */
function splitEight(pixels: usize, out: usize): v128 {
  const first = v128.load(pixels);
  const second = v128.load(pixels, 16);
  const red = inline.always(channel(first, second, 0));
  const green = inline.always(channel(first, second, 8));
  const blue = inline.always(channel(first, second, 16));
  const weighted = i16x8.add(
    i16x8.add(i16x8.mul(red, i16x8.splat(77)), i16x8.mul(green, i16x8.splat(150))),
    i16x8.add(i16x8.mul(blue, i16x8.splat(29)), i16x8.splat(128)),
  );
  const luma = i16x8.shr_u(weighted, 8);
  v128.store(out, i16x8.sub(luma, i16x8.splat(128)));
  return i16x8.narrow_i32x4_s(
    i32x4.extadd_pairwise_i16x8_s(i16x8.sub(blue, luma)),
    i32x4.extadd_pairwise_i16x8_s(i16x8.sub(red, luma)),
  );
}

function splitTwoRows(pixels: usize, stride: usize, out: usize): v128 {
  return inline.always(i16x8.add(splitEight(pixels, out), splitEight(pixels + stride, out + 16)));
}

function splitUnit(pixels: usize, stride: usize): void {
  for (let pair = 0; pair < 8; pair++, pixels += stride << 1) {
    const luma = BLOCKS + ((pair >> 2) << 8) + ((pair & 3) << 5);
    const left = inline.always(splitTwoRows(pixels, stride, luma));
    const right = inline.always(splitTwoRows(pixels + 32, stride, luma + 128));
    // 0.564 and 0.713 of the mean of four, as 15-bit fractions.
    const blue = i16x8.q15mulr_sat_s(i64x2.shuffle(left, right, 0, 2), i16x8.splat(4623));
    const red = i16x8.q15mulr_sat_s(i64x2.shuffle(left, right, 1, 3), i16x8.splat(5843));
    v128.store(BLOCKS + (pair << 4), blue, 4 * 128);
    v128.store(BLOCKS + (pair << 4), red, 5 * 128);
  }
}

/** Quantises sixteen coefficients in place, and returns them narrowed to bytes. */
function quantise(at: usize, reciprocals: usize): v128 {
  const first = i16x8.q15mulr_sat_s(v128.load(at), v128.load(reciprocals));
  const second = i16x8.q15mulr_sat_s(v128.load(at, 16), v128.load(reciprocals, 16));
  v128.store(at, first);
  v128.store(at, second, 16);
  return i8x16.narrow_i16x8_s(first, second);
}

/** Quantises a block; returns a bit for each coefficient that is left, in zigzag order. */
function quantiseBlock(block: usize, table: usize, zigzag: usize): u64 {
  const part0 = inline.always(quantise(block, table));
  const part1 = inline.always(quantise(block + 32, table + 32));
  const part2 = inline.always(quantise(block + 64, table + 64));
  const part3 = inline.always(quantise(block + 96, table + 96));
  let zeros: u64 = 0;
  for (let done = 0; done < 64; done += 16) {
    const places = v128.load(zigzag + done);
    const ordered = v128.or(
      v128.or(
        i8x16.swizzle(part0, places),
        i8x16.swizzle(part1, i8x16.sub(places, i8x16.splat(16))),
      ),
      v128.or(
        i8x16.swizzle(part2, i8x16.sub(places, i8x16.splat(32))),
        i8x16.swizzle(part3, i8x16.sub(places, i8x16.splat(48))),
      ),
    );
    zeros |= (i8x16.bitmask(i8x16.eq(ordered, i8x16.splat(0))) as u64) << done;
  }
  return ~zeros;
}

/** The code of a run and a value's size, followed by the value: its bits << 5 | their count. */
function symbol(codes: usize, run: u32, value: i32): u32 {
  const size = 32 - clz(abs(value));
  const digits = (value + (value >> 31)) & ((1 << size) - 1);
  return load<u32>(codes + (run << 6) + (size << 2)) | (digits << 5);
}

function put(code: u32): void {
  pending = (pending << (code & 31)) | (code >> 5);
  pendingBits += code & 31;
  store<u64>(written, bswap(pending << (64 - pendingBits)));
  written += pendingBits >> 3;
  pendingBits &= 7;
}

function encodeBlock(block: usize, table: usize, zigzag: usize, lastDc: usize): void {
  transform(block);
  let left = quantiseBlock(block, table, zigzag) & ~1;
  const dc = load<i16>(block) as i32;
  inline.always(put(symbol(table + DC_CODES, 0, dc - load<i32>(lastDc))));
  store<i32>(lastDc, dc);

  const codes = table + AC_CODES;
  let next: u32 = 1;
  for (; left; left &= left - 1) {
    const place = ctz(left) as u32;
    let run = place - next;
    for (; run > 15; run -= 16) inline.always(put(load<u32>(codes, SIXTEEN_ZEROS << 2)));
    const value = load<i16>(block + ((load<u8>(zigzag + place) as usize) << 1)) as i32;
    inline.always(put(symbol(codes, run, value)));
    next = place + 1;
  }
  if (next < 64) inline.always(put(load<u32>(codes, END_OF_BLOCK << 2)));
}

/** Copies the bytes, with a zero after each 0xff so that none reads as a marker. */
function escape(from: usize, end: usize, start: usize): usize {
  let out = start;
  while (from < end) {
    const bytes = v128.load(from);
    v128.store(out, bytes);
    const marks = i8x16.bitmask(i8x16.eq(bytes, i8x16.splat(-1)));
    const count = min<usize>(ctz(marks | 0x8000) + 1, end - from);
    from += count;
    out += count;
    if (load<u8>(from - 1) === 0xff) store<u8>(out++, 0);
  }
  return out - start;
}

/**
 * Writes the scan of a baseline 4:2:0 JPEG and returns its length. Both sides are multiples of 16.
 * At the very worst, `work` takes 5 bytes a pixel and `out` takes 10.
 */
export function encodeScan(
  pixels: usize,
  width: i32,
  height: i32,
  tables: usize,
  work: usize,
  out: usize,
): usize {
  const zigzag = tables + 2 * TABLE_BYTES;
  written = work;
  pendingBits = 0;
  memory.fill(LAST_DC, 0, 12);
  for (let top = 0; top < height; top += 16) {
    for (let left = 0; left < width; left += 16) {
      splitUnit(pixels + ((top * width + left) << 2), width << 2);
      for (let block = 0; block < 6; block++) {
        const component = max(block - 3, 0);
        const table = component ? tables + TABLE_BYTES : tables;
        encodeBlock(BLOCKS + (block << 7), table, zigzag, LAST_DC + (component << 2));
      }
    }
  }
  put((0x7f << 5) | 7); // fills the last byte with ones
  return escape(work, written, out);
}
