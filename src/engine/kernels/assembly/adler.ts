const MODULUS = 65521;

function sumOf(lanes: v128): u64 {
  const pairs = i32x4.add(lanes, i32x4.shuffle(lanes, lanes, 2, 3, 0, 1));
  return u32(i32x4.extract_lane(pairs, 0) + i32x4.extract_lane(pairs, 1));
}

/** zlib's checksum: the sum of the bytes, and the sum of that sum after each byte. */
export function adler32(at: usize, end: usize): u32 {
  let low: u64 = 1;
  let high: u64 = 0;
  for (; at + 128 <= end; at += 128) {
    let plain = i16x8.splat(0);
    let weighted = i32x4.splat(0);
    let weights = i16x8(128, 127, 126, 125, 124, 123, 122, 121);
    for (let done = 0; done < 128; done += 8) {
      const bytes = v128.load8x8_u(at + done);
      plain = i16x8.add(plain, bytes);
      weighted = i32x4.add(weighted, i32x4.dot_i16x8_s(bytes, weights));
      weights = i16x8.sub(weights, i16x8.splat(8));
    }
    high += low * 128 + sumOf(weighted);
    low += sumOf(i32x4.extadd_pairwise_i16x8_u(plain));
  }
  for (; at < end; at++) high += low += load<u8>(at);
  return (u32(high % MODULUS) << 16) | u32(low % MODULUS);
}
