// The 8 × 8 cosine transform of Arai, Agui and Nakajima, on eight 16-bit columns at once.

export function times(value: v128, factor: f64): v128 {
  return i16x8.q15mulr_sat_s(value, i16x8.splat((factor * 32768) as i16));
}

function transformColumns(block: usize): void {
  const sum0 = i16x8.add(v128.load(block, 0), v128.load(block, 112));
  const sum1 = i16x8.add(v128.load(block, 16), v128.load(block, 96));
  const sum2 = i16x8.add(v128.load(block, 32), v128.load(block, 80));
  const sum3 = i16x8.add(v128.load(block, 48), v128.load(block, 64));
  const gap0 = i16x8.sub(v128.load(block, 0), v128.load(block, 112));
  const gap1 = i16x8.sub(v128.load(block, 16), v128.load(block, 96));
  const gap2 = i16x8.sub(v128.load(block, 32), v128.load(block, 80));
  const gap3 = i16x8.sub(v128.load(block, 48), v128.load(block, 64));

  const outer = i16x8.add(sum0, sum3);
  const inner = i16x8.add(sum1, sum2);
  const outerGap = i16x8.sub(sum0, sum3);
  const turned = inline.always(times(i16x8.add(i16x8.sub(sum1, sum2), outerGap), 0.707106781));
  v128.store(block, i16x8.add(outer, inner), 0);
  v128.store(block, i16x8.add(outerGap, turned), 32);
  v128.store(block, i16x8.sub(outer, inner), 64);
  v128.store(block, i16x8.sub(outerGap, turned), 96);

  const low = i16x8.add(gap3, gap2);
  const high = i16x8.add(gap1, gap0);
  const shared = inline.always(times(i16x8.sub(low, high), 0.382683433));
  const lowTurn = i16x8.add(inline.always(times(low, 0.5411961)), shared);
  const highTurn = i16x8.add(i16x8.add(high, inline.always(times(high, 0.306562965))), shared);
  const middle = inline.always(times(i16x8.add(gap2, gap1), 0.707106781));
  const plus = i16x8.add(gap0, middle);
  const minus = i16x8.sub(gap0, middle);
  v128.store(block, i16x8.add(plus, highTurn), 16);
  v128.store(block, i16x8.sub(minus, lowTurn), 48);
  v128.store(block, i16x8.add(minus, lowTurn), 80);
  v128.store(block, i16x8.sub(plus, highTurn), 112);
}

/** Stores four columns, given each pair of rows with its lanes interleaved. */
function storeColumns(at: usize, rows01: v128, rows23: v128, rows45: v128, rows67: v128): void {
  const upperLeft = i32x4.shuffle(rows01, rows23, 0, 4, 1, 5);
  const upperRight = i32x4.shuffle(rows01, rows23, 2, 6, 3, 7);
  const lowerLeft = i32x4.shuffle(rows45, rows67, 0, 4, 1, 5);
  const lowerRight = i32x4.shuffle(rows45, rows67, 2, 6, 3, 7);
  v128.store(at, i64x2.shuffle(upperLeft, lowerLeft, 0, 2), 0);
  v128.store(at, i64x2.shuffle(upperLeft, lowerLeft, 1, 3), 16);
  v128.store(at, i64x2.shuffle(upperRight, lowerRight, 0, 2), 32);
  v128.store(at, i64x2.shuffle(upperRight, lowerRight, 1, 3), 48);
}

function leftHalves(rows: usize): v128 {
  return i16x8.shuffle(v128.load(rows), v128.load(rows, 16), 0, 8, 1, 9, 2, 10, 3, 11);
}

function rightHalves(rows: usize): v128 {
  return i16x8.shuffle(v128.load(rows), v128.load(rows, 16), 4, 12, 5, 13, 6, 14, 7, 15);
}

function transpose(block: usize): void {
  const rows01 = inline.always(rightHalves(block));
  const rows23 = inline.always(rightHalves(block + 32));
  const rows45 = inline.always(rightHalves(block + 64));
  const rows67 = inline.always(rightHalves(block + 96));
  inline.always(
    storeColumns(
      block,
      leftHalves(block),
      leftHalves(block + 32),
      leftHalves(block + 64),
      leftHalves(block + 96),
    ),
  );
  inline.always(storeColumns(block + 64, rows01, rows23, rows45, rows67));
}

/** In place. The result is transposed and scaled, both of which the tables allow for. */
export function transform(block: usize): void {
  transformColumns(block);
  transpose(block);
  transformColumns(block);
}

function timesRoot2(value: v128): v128 {
  return i16x8.add(value, inline.always(times(value, 0.414213562)));
}

function restoreColumns(block: usize): void {
  const flatSum = i16x8.add(v128.load(block, 0), v128.load(block, 64));
  const flatGap = i16x8.sub(v128.load(block, 0), v128.load(block, 64));
  const waveSum = i16x8.add(v128.load(block, 32), v128.load(block, 96));
  const waveGap = i16x8.sub(v128.load(block, 32), v128.load(block, 96));
  const turned = i16x8.sub(inline.always(timesRoot2(waveGap)), waveSum);
  const even0 = i16x8.add(flatSum, waveSum);
  const even1 = i16x8.add(flatGap, turned);
  const even2 = i16x8.sub(flatGap, turned);
  const even3 = i16x8.sub(flatSum, waveSum);

  const innerSum = i16x8.add(v128.load(block, 80), v128.load(block, 48));
  const innerGap = i16x8.sub(v128.load(block, 80), v128.load(block, 48));
  const outerSum = i16x8.add(v128.load(block, 16), v128.load(block, 112));
  const outerGap = i16x8.sub(v128.load(block, 16), v128.load(block, 112));
  const outerWide = i16x8.add(outerGap, inline.always(times(outerGap, 0.847759065)));
  const innerWide = i16x8.add(innerGap, inline.always(times(innerGap, 0.847759065)));
  const odd0 = i16x8.add(outerSum, innerSum);
  const odd1 = i16x8.sub(i16x8.sub(outerWide, inline.always(times(innerGap, 0.765366865))), odd0);
  const odd2 = i16x8.sub(inline.always(timesRoot2(i16x8.sub(outerSum, innerSum))), odd1);
  const odd3 = i16x8.sub(i16x8.add(innerWide, inline.always(times(outerGap, 0.765366865))), odd2);

  v128.store(block, i16x8.add(even0, odd0), 0);
  v128.store(block, i16x8.add(even1, odd1), 16);
  v128.store(block, i16x8.add(even2, odd2), 32);
  v128.store(block, i16x8.add(even3, odd3), 48);
  v128.store(block, i16x8.sub(even3, odd3), 64);
  v128.store(block, i16x8.sub(even2, odd2), 80);
  v128.store(block, i16x8.sub(even1, odd1), 96);
  v128.store(block, i16x8.sub(even0, odd0), 112);
}

/** The way back, from coefficients that are transposed and scaled, to eight times the samples. */
export function restore(block: usize): void {
  restoreColumns(block);
  transpose(block);
  restoreColumns(block);
}
