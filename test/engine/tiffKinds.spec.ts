import { readFileSync } from 'node:fs';
import path from 'node:path';

import { distanceM } from '@core/geo/sphere';

import { geoTags, rgbStripTags, tiffFile } from '../../scripts/engine/tiffFile';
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

test('a progressive JPEG strip opens, though the file points on to an image that is not there', async ({
  rigs,
}) => {
  const strip = readFileSync(path.join(__dirname, '../fixtures/tiff/progressive.jpg'));
  const asJpeg = { 259: Uint16Array.of(7), 262: Uint16Array.of(6) };
  const file = tiffFile(
    { ...rgbStripTags(96, 80, 80), ...geoTags(32633, [4e5, 5e6], 2), ...asJpeg },
    [strip],
  );
  const directory = file.readUInt32LE(4);
  file.writeUInt32LE(999_999, directory + 2 + 12 * file.readUInt16LE(directory));

  const { at } = await rigs.string.tileMap(file, { at: CENTRES });
  const { colourAt } = await rigs.string.archive();
  expect(colourGap(await colourAt(at[20]), SQUARES[20].colour)).toBeLessThan(8);
});
