// The steps that most TIFFs take from unpacked bytes to pixels. Each works on one row.

const OPAQUE = 0xff000000;

/** Undoes the horizontal predictor on bytes with `step` of them to a pixel. */
export function accumulate(row: usize, length: i32, step: i32): void {
  if (step === 3 || step === 4) {
    // A pixel at a time. With three bands, the fourth byte is stored again as it was.
    const own = i32x4.splat(step === 3 ? 0xffffff : -1);
    let sum = v128.load32_zero(row);
    for (const end = row + length; row < end; row += step) {
      const next = v128.load32_zero(row + step);
      v128.store32_lane(row, sum, 0);
      sum = i8x16.add(v128.and(sum, own), next);
    }
    return;
  }
  for (let band = 0; band < step; band++) {
    let sum = 0;
    for (let at = row + band; at < row + length; at += step) store<u8>(at, (sum += load<u8>(at)));
  }
}

/** Spreads samples of fewer than 16 bits, highest bit first, to two bytes each. */
export function unpackBits(row: usize, count: i32, bits: i32, out: usize): void {
  for (let bit = 0; bit < count * bits; bit += bits, out += 2) {
    store<u16>(out, (bswap(load<u32>(row + (bit >> 3))) << (bit & 7)) >> (32 - bits));
  }
}

/** Colours samples that lie `step` bytes apart; `mask` says whether they have one byte or two. */
export function lookUp(
  row: usize,
  step: i32,
  mask: i32,
  colours: usize,
  out: usize,
  count: i32,
): void {
  for (const end = out + (count << 2); out < end; out += 4, row += step) {
    store<i32>(out, load<i32>(colours + ((load<u16>(row) & mask) << 2)));
  }
}

/** Joins three bands of bytes into pixels, and leaves zero for those of the colour `gap`. */
export function interleave(
  red: usize,
  green: usize,
  blue: usize,
  step: i32,
  gap: u32,
  out: usize,
  count: i32,
): void {
  const end = out + (count << 2);
  if (step <= 4 && green === red + 1 && blue === red + 2) {
    const starts = i32x4.mul(i32x4(0, 1, 2, 3), i32x4.splat(step * 0x010101));
    const picks = i32x4.add(starts, i32x4.splat(0x020100));
    for (; out < end; out += 16, red += step << 2) {
      const four = v128.or(i8x16.swizzle(v128.load(red), picks), i32x4.splat(OPAQUE));
      v128.store(out, v128.andnot(four, i32x4.eq(four, i32x4.splat(gap))));
    }
  }
  for (let at = 0; out < end; out += 4, at += step) {
    const colour =
      OPAQUE |
      load<u8>(red + at) |
      (u32(load<u8>(green + at)) << 8) |
      (u32(load<u8>(blue + at)) << 16);
    store<u32>(out, colour === gap ? 0 : colour);
  }
}

/** Shortens a row of pixels in place: each becomes the mean of those that it covers. */
export function narrow(row: usize, from: i32, to: i32): void {
  for (let x = 0, at = 0; x < to; x++) {
    const start = at;
    let sums = i32x4.splat(0);
    for (const end = i32((i64(x + 1) * from) / to); at < end; at++) {
      sums = i32x4.add(sums, i32x4.extend_low_i16x8_u(v128.load8x8_u(row + (at << 2))));
    }
    const shown = i32x4.extract_lane(sums, 3) / 255;
    const mean = i32x4.trunc_sat_f32x4_s(
      f32x4.div(f32x4.convert_i32x4_s(sums), f32x4.splat(f32(shown))),
    );
    const halves = i16x8.narrow_i32x4_u(mean, mean);
    const pixel = i32x4.extract_lane(i8x16.narrow_i16x8_u(halves, halves), 0);
    store<i32>(row + (x << 2), shown * 2 < at - start ? 0 : pixel);
  }
}
