import { offerSystems } from './landing';

const codes = (...args) => offerSystems(...args).map(({ system }) => system.code);
const around = (x, y, half = 500) => [x - half, y - half, x + half, y + half];

test.each([
  ['London', [-0.1, 51.5], around(529_500, 181_000), 'EPSG:27700'],
  ['Oregon', [-121.7, 44.3], around(599_600, 4_911_500), 'EPSG:32610'],
  ['Manhattan', [-74, 40.7], around(988_000, 212_000), 'EPSG:6539'],
  ['Bern', [7.4, 46.9], around(2_600_000, 1_200_000), 'EPSG:2056'],
  ['nowhere known', undefined, around(7.4, 46.9, 0.1), 'EPSG:4326'],
])('near %s the likeliest system comes first', (_, near, extent, code) => {
  expect(codes('', extent, near)[0]).toBe(code);
});

test('with no position, projected numbers suggest nothing and a search still answers', () => {
  const extent = around(529_500, 181_000);
  expect(codes('', extent, undefined)).toEqual([]);
  expect(offerSystems('27700', extent, undefined)[0].landing.inArea).toBe(true);
  expect(offerSystems('2056', extent, undefined)[0].landing.inArea).toBe(false);
  expect(offerSystems('4326', extent, undefined)[0].landing).toBeNull();
});
