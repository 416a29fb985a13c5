// Pixels are RGBA with the colour multiplied by alpha, so that blending at an edge is linear.

/** Source positions are fixed-point numbers with 32 bits of fraction. */
const ONE: f64 = 4294967296;
const HALF: i64 = 2147483648;

/** The fraction of a position in every lane, as 15 bits. */
function weightOf(position: i64): v128 {
  return i16x8.splat(((position as u32) >> 17) as i16);
}

function blend(from: v128, to: v128, weight: v128): v128 {
  return i16x8.add(from, i16x8.q15mulr_sat_s(i16x8.sub(to, from), weight));
}

/** Two neighbouring columns, each blended between the rows above and below. */
function columns(rows: usize, x: i64, y: i64): v128 {
  const entry = rows + (((y >> 32) as usize) << 2);
  const across = ((x >> 32) as usize) << 2;
  const above = v128.load8x8_u(load<usize>(entry) + across);
  const below = v128.load8x8_u(load<usize>(entry, 4) + across);
  return inline.always(blend(above, below, inline.always(weightOf(y))));
}

/** Two bilinear samples, in the low eight bytes. */
function samplePair(rows: usize, x0: i64, y0: i64, x1: i64, y1: i64): v128 {
  const first = inline.always(columns(rows, x0, y0));
  const second = inline.always(columns(rows, x1, y1));
  const weights = i64x2.shuffle(inline.always(weightOf(x0)), inline.always(weightOf(x1)), 0, 2);
  const left = i64x2.shuffle(first, second, 0, 2);
  const right = i64x2.shuffle(first, second, 1, 3);
  const both = inline.always(blend(left, right, weights));
  return i8x16.narrow_i16x8_u(both, both);
}

/** Fills an even `count` of pixels from a straight line through the source. */
function span(
  out: usize,
  count: i32,
  rows: usize,
  start: v128,
  step: v128,
  lastX: i64,
  lastY: i64,
): void {
  let x = ((f64x2.extract_lane(start, 0) * ONE) as i64) - HALF;
  let y = ((f64x2.extract_lane(start, 1) * ONE) as i64) - HALF;
  const dx = (f64x2.extract_lane(step, 0) * ONE) as i64;
  const dy = (f64x2.extract_lane(step, 1) * ONE) as i64;
  const end = out + (count << 2);
  // As unsigned numbers, negative positions are also too great.
  if (max<u64>(x, x + dx * count) < u64(lastX) && max<u64>(y, y + dy * count) < u64(lastY)) {
    for (; out < end; out += 8, x += dx << 1, y += dy << 1) {
      v128.store64_lane(out, inline.always(samplePair(rows, x, y, x + dx, y + dy)), 0);
    }
  }
  for (; out < end; out += 4, x += dx, y += dy) {
    store<i32>(out, inline.always(sampleEdge(rows, x, y, lastX, lastY)));
  }
}

/** The outer half of an outer pixel has that pixel's colour; beyond it is nothing. */
function sampleEdge(rows: usize, x: i64, y: i64, lastX: i64, lastY: i64): i32 {
  if (x < -HALF || y < -HALF || x > lastX + HALF || y > lastY + HALF) return 0;
  x = min(max(x, 0), lastX);
  y = min(max(y, 0), lastY);
  return i32x4.extract_lane(samplePair(rows, x, y, x, y), 0);
}

function between(from: v128, to: v128, share: f64): v128 {
  return f64x2.add(from, f64x2.mul(f64x2.sub(to, from), f64x2.splat(share)));
}

/**
 * Draws a tile of `size` pixels a side. `mesh` holds the source position, as two f64, of each
 * corner of `cells` × `cells` squares; `rows` holds the address of each source row, and one more.
 */
export function warp(
  tile: usize,
  size: i32,
  mesh: usize,
  cells: i32,
  rows: usize,
  width: i32,
  height: i32,
): void {
  const side = size / cells;
  const perPixel = 1 / (side as f64);
  for (let line = 0; line < size; line++) {
    const down = (((line % side) as f64) + 0.5) * perPixel;
    for (let cell = 0; cell < cells; cell++) {
      const above = mesh + (((line / side) * (cells + 1) + cell) << 4);
      const below = above + ((cells + 1) << 4);
      const left = between(v128.load(above), v128.load(below), down);
      const right = between(v128.load(above, 16), v128.load(below, 16), down);
      const step = f64x2.mul(f64x2.sub(right, left), f64x2.splat(perPixel));
      const out = tile + ((line * size + cell * side) << 2);
      if (v128.any_true(f64x2.ne(step, step))) {
        memory.fill(out, 0, side << 2);
      } else {
        const start = between(left, right, perPixel / 2);
        span(out, side, rows, start, step, ((width - 1) as i64) << 32, ((height - 1) as i64) << 32);
      }
    }
  }
}

/** The means of two squares of four pixels, as 16-bit lanes. */
function meanOfFours(at: usize, stride: usize): v128 {
  const upper = v128.load(at);
  const lower = v128.load(at + stride);
  const left = i16x8.add(i16x8.extend_low_i8x16_u(upper), i16x8.extend_low_i8x16_u(lower));
  const right = i16x8.add(i16x8.extend_high_i8x16_u(upper), i16x8.extend_high_i8x16_u(lower));
  const sums = i16x8.add(i64x2.shuffle(left, right, 0, 2), i64x2.shuffle(left, right, 1, 3));
  return i16x8.shr_u(i16x8.add(sums, i16x8.splat(2)), 2);
}

/** Shrinks a tile to the quarter of its parent that it fills. */
export function halve(tile: usize, size: i32, out: usize): void {
  const stride = (size << 2) as usize;
  for (let line = 0; line < size; line += 2) {
    for (let at = tile + stride * line, end = at + stride; at < end; at += 32, out += 16) {
      const first = inline.always(meanOfFours(at, stride));
      const second = inline.always(meanOfFours(at + 16, stride));
      v128.store(out, i8x16.narrow_i16x8_u(first, second));
    }
  }
}

/** Copies a quarter to its `place` in the parent, counted row by row. */
export function placeQuarter(quarter: usize, place: i32, tile: usize, size: i32): void {
  const bytes = size << 1;
  const corner = tile + ((place >> 1) * size + (place & 1)) * bytes;
  for (let line = 0; line < size >> 1; line++) {
    memory.copy(corner + 2 * line * bytes, quarter + line * bytes, bytes);
  }
}

/** How many of a tile's pixels are at least half opaque. */
export function coverage(tile: usize, size: i32): i32 {
  let count = 0;
  for (const end = tile + ((size * size) << 2); tile < end; tile += 16) {
    count += popcnt(i32x4.bitmask(v128.load(tile)));
  }
  return count;
}
