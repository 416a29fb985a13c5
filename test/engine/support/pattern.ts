import { deflateSync } from 'node:zlib';

import { geoTags, rgbStripTags, tiffFile, type TiffTags } from '../../../scripts/engine/tiffFile';

/** The test sheets show 6 × 5 squares, numbered row by row. Some have no data in one of them. */
export const SQUARES = Array.from({ length: 30 }, (_, number) => {
  const [column, row] = [number % 6, Math.floor(number / 6)];
  const odd = (column + row) % 2;
  return {
    centre: [(column + 0.5) / 6, (row + 0.5) / 5] as [number, number],
    hole: number === 14,
    colour: [30 + column * 40, 30 + row * 45, 40 + odd * 180],
    grey: Array(3).fill(20 + number * 7),
    stretched: Array(3).fill((number * 255) / 29),
    chequered: Array(3).fill(odd * 255),
  };
});

export const CENTRES = SQUARES.map(({ centre }) => centre);

/** The coloured squares, each of `side` pixels, in deflated strips in UTM zone 33. */
export function patternTiff({
  side = 16,
  stripRows = 1,
  metresPerPixel = 2,
  tags = {} as TiffTags,
} = {}) {
  const rows = [0, 6, 12, 18, 24].map((first) =>
    Buffer.concat(
      SQUARES.slice(first, first + 6).map(({ colour }) =>
        Buffer.alloc(side * 3, Buffer.from(colour)),
      ),
    ),
  );
  const strips = Array.from({ length: (side * 5) / stripRows }, (_, strip) => {
    const lines = Array.from(
      { length: stripRows },
      (__, row) => rows[Math.floor((strip * stripRows + row) / side)],
    );
    return deflateSync(Buffer.concat(lines), { level: 1 });
  });
  const place = geoTags(32633, [380_000, 5_330_000], metresPerPixel);
  return tiffFile({ ...rgbStripTags(side * 6, side * 5, stripRows), ...place, ...tags }, strips);
}
