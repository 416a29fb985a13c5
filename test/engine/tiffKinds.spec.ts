import { readFileSync } from 'node:fs';
import path from 'node:path';

import { distanceM } from '@core/geo/sphere';

import expected from '../fixtures/tiff/expected.json';
import { colourGap } from './support/archive';
import { ENCODINGS, expect, test } from './support/engine';
import { CENTRES, SQUARES } from './support/pattern';

const CORNERS: [number, number][] = [
  [0, 0],
  [1, 0],
  [1, 1],
];

Object.entries(expected).forEach(([name, { look, corners }], index) => {
  const encoding = ENCODINGS[index % 2];

  test(`${name} lies where GDAL puts it and shows its squares (${encoding})`, async ({ rigs }) => {
    const file = readFileSync(path.join(__dirname, `../fixtures/tiff/${name}.tif`));
    const result = await rigs[encoding].tileMap(file, { at: [...CORNERS, ...CENTRES] });
    expect(result).toMatchObject({ outcome: 'map', fileType: 'geotiff' });

    const offM = CORNERS.map((_, at) =>
      distanceM(result.at[at], [corners[at * 2], corners[at * 2 + 1]]),
    );
    expect(Math.max(...offM)).toBeLessThan(0.05);

    const { colourAt } = await rigs[encoding].archive();
    const shown = await Promise.all<any>(result.at.slice(3).map((place) => colourAt(place)));
    const [kind, hole] = look.split(' ');
    expect(shown.map((colour) => !colour)).toEqual(SQUARES.map((square) => !!hole && square.hole));
    if (kind === 'relief') {
      const [[red, green], summit] = [shown[0], shown[29]];
      expect(green - red, 'the valley is green').toBeGreaterThan(25);
      expect(Math.min(...summit), 'the summit is pale').toBeGreaterThan(165);
    } else {
      const gaps = shown.map((colour, at) => colourGap(colour, colour && SQUARES[at][kind]));
      expect(Math.max(...gaps)).toBeLessThan(8);
    }
  });
});
