import fc from 'fast-check';

import { wrap180 } from './angles';
import { bboxCentre, bboxContains, gapToBboxM } from './bbox';
import { bearingDeg, distanceM, travel } from './sphere';

const between = (min, max) => fc.double({ min, max, noNaN: true });

test('a degree of a great circle is 111,195.08 m, across the antimeridian too', () => {
  expect(distanceM([10, 45], [10, 46])).toBeCloseTo(111_195.08, 2);
  expect(distanceM([179.5, 0], [-179.5, 0])).toBeCloseTo(111_195.08, 2);
  expect(bearingDeg([179.5, 0], [-179.5, 0])).toBeCloseTo(90);
});

test('travel ends at the distance and bearing that were asked for', () => {
  fc.assert(
    fc.property(
      fc.tuple(between(-180, 180), between(-85, 85)),
      between(0, 360),
      between(1, 1e5),
      (from, toward, length) => {
        const to = travel(from, toward, length);
        expect(distanceM(from, to)).toBeCloseTo(length, 3);
        expect(wrap180(bearingDeg(from, to) - toward)).toBeCloseTo(0, 3);
      },
    ),
    { seed: 1 },
  );
});

test('a box across the antimeridian holds both of its sides and not the rest of the world', () => {
  const fiji = [177, -19, -178, -16];
  expect([179, -179, 0, 176, -177].map((lon) => bboxContains(fiji, [lon, -17]))).toEqual([
    true,
    true,
    false,
    false,
    false,
  ]);
  expect(bboxCentre(fiji)).toEqual([179.5, -17.5]);
  expect(gapToBboxM(fiji, [-179, -15])).toBeCloseTo(111_195.08, 2);
});
