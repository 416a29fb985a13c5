const upTo = (count: number) => Array.from({ length: count }, (_, index) => index);

/** Where the kernels keep each coefficient of JPEG's zigzag; their blocks are transposed. */
export const ZIGZAG = upTo(15).flatMap((diagonal) => {
  const places = upTo(64).filter((place) => (place >> 3) + (place & 7) === diagonal);
  return diagonal % 2 ? places.reverse() : places;
});

const scaleOf = (wave: number) => (wave ? Math.SQRT2 * Math.cos((wave * Math.PI) / 16) : 1);

/** The factor that the fast transform leaves on each coefficient, in zigzag order. */
export const SCALES = ZIGZAG.map((place) => scaleOf(place >> 3) * scaleOf(place & 7));
