import { arrangeMaps } from './arrange';
import { bestMapAt, frameAt, sheetCovers } from './coverage';

/** A square sheet turned 45°. */
const diamond = (lon, metresPerPixel = 1) => ({
  frameKey: 'main',
  metresPerPixel,
  bbox: [lon - 1, -1, lon + 1 > 180 ? lon - 359 : lon + 1, 1],
  neatline: [
    [lon - 1, 0],
    [lon, -1],
    [lon + 1, 0],
    [lon, 1],
    [lon - 1, 0],
  ],
});
const mapOf = (name, sheet, insets = []) => ({
  name,
  source: 'import',
  tiled: [{ sheet }],
  frames: [{ key: 'main', bbox: sheet.bbox }, ...insets],
});

test('the corner of a turned sheet’s box is not on the sheet', () => {
  expect(sheetCovers(diamond(10), [10.4, 0.4])).toBe(true);
  expect(frameAt(mapOf('a', diamond(10)), [10.9, 0.9])).toBeUndefined();
});

test('a sheet across the antimeridian covers both sides of it', () => {
  expect([179.5, -179.5, 0].map((lon) => sheetCovers(diamond(180), [lon, 0]))).toEqual([
    true,
    true,
    false,
  ]);
});

test('an inset counts before it has tiles, and the most detailed map wins', () => {
  const coarse = mapOf('coarse', diamond(10, 30), [{ key: 'inset', bbox: [20, 0, 21, 1] }]);
  const fine = mapOf('fine', diamond(10, 2));
  expect(frameAt(coarse, [20.5, 0.5])).toBe('inset');
  expect(bestMapAt([coarse, fine], [10, 0])).toBe(fine);
});

test('maps sort by name with numbers in order, or by nearness', () => {
  const maps = [
    mapOf('Block 10', diamond(10)),
    mapOf('Église', diamond(20)),
    mapOf('block 2', diamond(40)),
  ];
  const names = (change) =>
    arrangeMaps(maps, { query: '', source: 'all', order: 'name', here: [21, 0], ...change }).map(
      ({ name }) => name,
    );
  expect(names({})).toEqual(['block 2', 'Block 10', 'Église']);
  expect(names({ order: 'nearest' })).toEqual(['Église', 'Block 10', 'block 2']);
  expect(names({ query: ' EGLISE' })).toEqual(['Église']);
});
