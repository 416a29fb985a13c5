// Colours are counted in cells of 6 bits a channel, and each cell in use is given a number.

const CELLS = 1 << 18;
const COLOURS = 255;

/** Zero between tiles, as are the sums. */
const NUMBER_OF_CELL = memory.data(CELLS << 2);
const CELL_OF_NUMBER = memory.data((CELLS + 1) << 2);
/** For each number: the sums of red, green and blue, and the count of pixels. */
const SUMS = memory.data((CELLS + 1) << 4, 16);
/** The numbers, ordered so that each group is one run. */
const ORDER = memory.data(CELLS << 2);
const ENTRY_OF_NUMBER = memory.data(CELLS + 1);

/** For each group: its mean, its error in each channel, and where its run starts and ends. */
const GROUPS = memory.data(COLOURS * 48, 16);
const ERRORS = 16;
const START = 32;
const END = 36;

function sumsAt(place: usize): v128 {
  return f32x4.convert_i32x4_s(v128.load(SUMS + (load<usize>(place) << 4)));
}

function meanOf(sums: v128): v128 {
  return f32x4.div(sums, f32x4.shuffle(sums, sums, 3, 3, 3, 3));
}

function setGroup(group: usize, start: usize, end: usize): void {
  let total = f32x4.splat(0);
  for (let place = start; place < end; place += 4) total = f32x4.add(total, sumsAt(place));
  const mean = meanOf(total);
  let errors = f32x4.splat(0);
  for (let place = start; place < end; place += 4) {
    const sums = sumsAt(place);
    const off = f32x4.sub(meanOf(sums), mean);
    errors = f32x4.add(
      errors,
      f32x4.mul(f32x4.mul(off, off), f32x4.shuffle(sums, sums, 3, 3, 3, 3)),
    );
  }
  v128.store(group, mean);
  v128.store(group, errors, ERRORS);
  store<usize>(group, start, START);
  store<usize>(group, end, END);
}

/** Cuts the most varied group at its mean, with the upper part as `added`. False if none varies. */
function splitWorst(added: usize): bool {
  let group = GROUPS;
  let channel: usize = 0;
  let worst: f32 = 0;
  for (let other = GROUPS; other < added; other += 48) {
    for (let lane: usize = 0; lane < 12; lane += 4) {
      if (load<f32>(other + lane, ERRORS) <= worst) continue;
      worst = load<f32>(other + lane, ERRORS);
      group = other;
      channel = lane;
    }
  }
  if (worst < 1) return false;

  const middle = load<f32>(group + channel);
  const start = load<usize>(group, START);
  const end = load<usize>(group, END);
  let cut = start;
  for (let place = start; place < end; place += 4) {
    const number = load<usize>(place);
    const sums = SUMS + (number << 4);
    if (f32(load<i32>(sums + channel)) > middle * f32(load<i32>(sums, 12))) continue;
    store<usize>(place, load<usize>(cut));
    store<usize>(cut, number);
    cut += 4;
  }
  setGroup(group, start, cut);
  setGroup(added, cut, end);
  return true;
}

/** Replaces each pixel by its cell's number, or by zero if mostly empty. Returns the last number. */
function countColours(tile: usize, pixels: i32): usize {
  let count: usize = 0;
  for (const end = tile + (pixels << 2); tile < end; tile += 4) {
    const alpha = load<u8>(tile, 3);
    if (alpha < 128) {
      store<usize>(tile, 0);
      continue;
    }
    for (let at = tile; alpha < 255 && at < tile + 3; at++) {
      store<u8>(at, min(255, (u32(load<u8>(at)) * 255) / u32(alpha)));
    }
    const pixel = load<u32>(tile) & 0xffffff;
    const cell =
      NUMBER_OF_CELL + ((pixel & 0xfc) | ((pixel >> 2) & 0x3f00) | ((pixel >> 4) & 0xfc000));
    let number = load<usize>(cell);
    if (!number) {
      number = ++count;
      store<usize>(cell, number);
      store<usize>(CELL_OF_NUMBER + (number << 2), cell);
      store<usize>(ORDER + ((number - 1) << 2), number);
    }
    const counted = i16x8.extend_low_i8x16_u(i32x4.splat(pixel | (1 << 24)));
    const sums = SUMS + (number << 4);
    v128.store(sums, i32x4.add(v128.load(sums), i32x4.extend_low_i16x8_u(counted)));
    store<usize>(tile, number);
  }
  return count;
}

/**
 * Reduces a tile, which it overwrites, to a palette of RGB whose entry 0 means "empty", and returns
 * the number of entries. Each of the `lines` gets a zero and then its pixels, as PNG stores them.
 */
export function toPalette(tile: usize, size: i32, lines: usize, palette: usize): i32 {
  const count = countColours(tile, size * size);
  setGroup(GROUPS, ORDER, ORDER + (count << 2));
  let groups = 1;
  while (groups < COLOURS && splitWorst(GROUPS + groups * 48)) groups++;

  for (let entry = 1, group = GROUPS; entry <= groups; entry++, group += 48) {
    for (let lane = 0; lane < 3; lane++) {
      store<u8>(palette + entry * 3 + lane, i32(load<f32>(group + (lane << 2)) + 0.5));
    }
    for (let place = load<usize>(group, START); place < load<usize>(group, END); place += 4) {
      const number = load<usize>(place);
      store<u8>(ENTRY_OF_NUMBER + number, entry);
      store<usize>(load<usize>(CELL_OF_NUMBER + (number << 2)), 0);
    }
  }
  memory.fill(SUMS, 0, (count + 1) << 4);

  for (let line = 0; line < size; line++) {
    store<u8>(lines++, 0);
    for (let x = 0; x < size; x++, tile += 4) {
      store<u8>(lines++, load<u8>(ENTRY_OF_NUMBER + load<usize>(tile)));
    }
  }
  return groups + 1;
}
