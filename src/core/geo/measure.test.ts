import { crossesItself } from './crossing';
import { geometryAreaM2, geometryLengthM, ringAreaM2 } from './measure';
import { greatCirclePath } from './path';

const ring = (...figures) => figures.flatMap((lon, at) => (at % 2 ? [] : [[lon, figures[at + 1]]]));
const square = (from, to) => ring(from, from, to, from, to, to, from, to, from, from);

test('holes take from an area and add to its perimeter', () => {
  const [outer, hole] = [square(0, 0.003), square(0.001, 0.002)];
  const stands = { type: 'MultiPolygon', coordinates: [[outer, hole], [square(0.004, 0.006)]] };
  expect(geometryAreaM2(stands) / ringAreaM2(hole)).toBeCloseTo(9 - 1 + 4, 4);
  expect(geometryLengthM(stands)).toBeCloseTo(24 * 111.195, 1);
});

test('a bow tie crosses itself; a concave ring and one over the antimeridian do not', () => {
  expect(crossesItself(ring(0, 0, 1, 1, 1, 0, 0, 1))).toBe(true);
  expect(crossesItself(ring(0, 0, 2, 0, 2, 2, 1, 0.5, 0, 2, 0, 2, 0, 0))).toBe(false);
  expect(crossesItself(ring(179, 0, -179, 0, -179, 3, 179.5, 3, 179.5, 1, 179, 4))).toBe(false);
});

test('a long leg is drawn along its great circle, the short way round', () => {
  const path = greatCirclePath(ring(140, 35, -122, 37));
  expect(path.at(-1)).toEqual([238, 37]);
  expect(Math.max(...path.map(([, lat]) => lat))).toBeCloseTo(47.9, 0);
});
