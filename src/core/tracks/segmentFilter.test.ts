import fc from 'fast-check';

import { phoneFix } from '@core/position/fix';

import { noisyWalk, PATHS, placeAt } from '../../../test/fixtures/tracks/walks';
import { createSegmentFilter } from './segmentFilter';

function record(batches) {
  const filter = createSegmentFilter();
  const advances = [...batches.map((batch) => filter.push(batch)), filter.flush()];
  return {
    points: advances.flatMap(({ points }) => points),
    distanceM: advances.reduce((total, { distanceM }) => total + distanceM, 0),
  };
}

const measure = (fixes) => record(fixes.map((fix) => [fix])).distanceM;
const SEEDS = Array.from({ length: 100 }, (_, index) => index + 1);

const exact = (count, stepM, known = {}, stepMs = 1000) =>
  Array.from({ length: count + 1 }, (_, step) =>
    phoneFix({ at: placeAt(step * stepM), time: step * stepMs, accuracyM: 5, ...known }),
  );

describe.each(Object.keys(PATHS))('a noisy 200 m walk, %s', (shape) => {
  test.each([
    { speedMps: 1.4, withSpeed: true, within: 0.05 },
    { speedMps: 0.8, withSpeed: true, within: 0.05 },
    { speedMps: 1.4, withSpeed: false, within: 0.1 },
  ])('at $speedMps m/s, speed known: $withSpeed', ({ within, ...walk }) => {
    const seconds = Math.round(200 / walk.speedMps);
    const good = SEEDS.filter((seed) => {
      const distanceM = measure(noisyWalk({ ...walk, seed, seconds, path: PATHS[shape] }));
      return Math.abs(distanceM / 200 - 1) <= within;
    });
    expect(good.length).toBeGreaterThanOrEqual(95);
  });
});

test.each([true, false])('ten minutes of standing add under 10 m, speed known: %s', (withSpeed) => {
  const still = SEEDS.filter(
    (seed) => measure(noisyWalk({ seed, seconds: 600, speedMps: 0, withSpeed })) < 10,
  );
  expect(still.length).toBeGreaterThanOrEqual(99);
});

test.each([
  ['a drive with no speeds', exact(60, 30), 1800],
  ['a walk whose speeds all read zero', exact(200, 1.4, { speedMps: 0 }), 280],
  ['a crawl below the speed of noise', exact(2000, 0.3, { speedMps: 0.3 }), 600],
  ['a fix every half minute', exact(20, 40, { speedMps: 1.3 }, 30_000), 800],
  ['a receiver at 10 Hz', exact(1000, 0.1, { speedMps: 1, accuracyM: 0.02 }, 100), 100],
])('measures %s', (_name, fixes, trueM) => {
  expect(Math.abs(measure(fixes) / trueM - 1)).toBeLessThan(0.04);
});

test('takes about one point a second from a fast receiver, and none from a blurred position', () => {
  expect(record([exact(1000, 0.1, { speedMps: 1 }, 100)]).points.length).toBeLessThan(130);
  expect(record([exact(50, 1.4, { accuracyM: 2000 })]).points).toEqual([]);
});

test('repeats, shuffled batches and a batch overtaken by live fixes change nothing', () => {
  const fixes = noisyWalk({ seed: 7, seconds: 90, speedMps: 1.4, withSpeed: true });
  const pocket = fixes.slice(20, 70);
  fc.assert(
    fc.property(fc.shuffledSubarray(pocket, { minLength: pocket.length }), (late) => {
      const batches = [
        fixes.slice(0, 25),
        fixes.slice(10, 22),
        [fixes[70]],
        [fixes[71]],
        late,
        fixes.slice(65),
      ];
      const { points, distanceM } = record([fixes]);
      expect(record(batches)).toEqual({ points, distanceM: expect.closeTo(distanceM, 6) });
    }),
    { seed: 1, numRuns: 10 },
  );
});
