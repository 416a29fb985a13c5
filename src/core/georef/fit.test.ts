import fc from 'fast-check';

import { fitAffine, fitPerspective, fitSimilarity, fitTiePoints } from './fit';
import { applyTransform, invertTransform } from './transform';

const near = (point, digits = 3) => point.map((value) => expect.closeTo(value, digits));
const pairsOf = (points, truth) => points.map((from) => ({ from, to: truth(from) }));
const CORNERS = [
  [0, 0],
  [4000, 3000],
  [4000, 0],
  [0, 3000],
];
const NINE = [0, 1, 2].flatMap((row) => [0, 1, 2].map((column) => [column * 2000, row * 1500]));

test('each fit recovers a mapping of its kind, and inverts it', () => {
  const share = fc.integer({ min: -100, max: 100 }).map((percent) => percent / 100);
  fc.assert(
    fc.property(share, share, share, (turn, p, q) => {
      const [cos, sin] = [2.5 * Math.cos(turn * 3), 2.5 * Math.sin(turn * 3)];
      const turned = ([x, y]) => [6e5 + cos * x + sin * y, 49e5 + sin * x - cos * y];
      const depth = (x, y) => 1 + (p * x + q * y) / 2e4;
      for (const [fit, points, truth] of [
        [fitSimilarity, CORNERS.slice(0, 2), turned],
        [fitAffine, CORNERS.slice(0, 3), ([x, y]) => turned([x + p * y, y * (2 + q)])],
        [fitPerspective, CORNERS, ([x, y]) => turned([x / depth(x, y), y / depth(x, y)])],
        [fitTiePoints, NINE, ([x, y]) => turned([x + (p * x * y) / 1e5, y + (q * x * x) / 1e5])],
      ]) {
        const transform = fit(pairsOf(points, truth));
        expect(applyTransform(transform, [1234, 567])).toEqual(near(truth([1234, 567])));
        expect(invertTransform(transform)(truth([1234, 567]))).toEqual(near([1234, 567]));
      }
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('tie points fall back to what they can decide', () => {
  const upright = ([x, y]) => [10 + x / 1000, 50 - y / 3000];
  for (const points of [CORNERS.slice(0, 2), NINE.slice(0, 6)]) {
    expect(applyTransform(fitTiePoints(pairsOf(points, upright)), [0, 3000])).toEqual(
      near([10, 49], 9),
    );
  }
  expect(fitTiePoints(pairsOf(NINE.slice(0, 3), upright))).toBeNull();
  expect(fitTiePoints(pairsOf(NINE.slice(0, 1), upright))).toBeNull();
});
