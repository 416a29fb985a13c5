import { geometryAreaM2 } from '@core/geo/measure';
import { fenceLayers, fenceSource } from '@core/scene/fenceOverlay';
import { guideLayers, guideSource, trackLayers, trackSource } from '@core/scene/trackOverlay';

import { noisyWalk, placeAt } from '../../../test/fixtures/tracks/walks';
import { styleErrors } from '../../../test/support/style';
import { areaWithin } from './boundary';
import { createProfiler } from './profile';
import { createRoute } from './route';
import { createSegmentFilter } from './segmentFilter';
import { EMPTY_TRAIL, extendTrail } from './trail';

const pointAt = (x, y = 0, more = {}) => ({
  lon: placeAt(x, y)[0],
  lat: placeAt(x, y)[1],
  ...more,
});
const steps = (count) => Array.from({ length: count + 1 }, (_, step) => step);

describe('a walked boundary', () => {
  test('gives its area, though the walk is noisy and overshoots its start', () => {
    const path = (metres) => ({ x: 80 * Math.cos(metres / 80), y: 80 * Math.sin(metres / 80) });
    for (let seed = 1; seed <= 20; seed++) {
      const fixes = noisyWalk({ seed, path, seconds: 385, speedMps: 1.4, withSpeed: true });
      const area = areaWithin(createSegmentFilter().push(fixes).points);
      expect(Math.abs(geometryAreaM2(area) / (Math.PI * 80 ** 2) - 1)).toBeLessThan(0.12);
    }
  });

  test('is closed across its open side', () => {
    const corners = [pointAt(0), pointAt(100), pointAt(100, 100), pointAt(0, 100)];
    expect(geometryAreaM2(areaWithin(corners))).toBeCloseTo(10_000, -2.3);
  });

  test('is refused if it is a line or a figure of eight', () => {
    expect(() => areaWithin(steps(20).map((x) => pointAt(10 * x)))).toThrow('encloses no area');
    expect(() => areaWithin([])).toThrow('encloses no area');
    expect(() =>
      areaWithin([pointAt(0), pointAt(100, 100), pointAt(100), pointAt(0, 100)]),
    ).toThrow('crosses itself');
  });
});

describe('a route', () => {
  test('measures what remains along the line, and how far off it the user is', () => {
    const route = createRoute([placeAt(0), placeAt(300), placeAt(300, 400)]);
    expect(route.locate(placeAt(100, -25))).toMatchObject({
      remainingM: expect.closeTo(600, 0),
      offM: expect.closeTo(25, 1),
    });
  });

  test('that goes out and back by one path counts down all the way', () => {
    const out = steps(50).map((step) => placeAt(10 * step));
    const route = createRoute([...out, ...steps(50).map((step) => placeAt(500 - 10 * step, 2))]);
    let reachedM = 0;
    for (const walkedM of steps(200).map((step) => 5 * step)) {
      const progress = route.locate(
        placeAt(500 - Math.abs(500 - walkedM), walkedM % 2 ? 3 : -1),
        reachedM,
      );
      reachedM = progress.reachedM;
      expect(Math.abs(progress.remainingM - (1000 - walkedM))).toBeLessThan(25);
    }
  });
});

test('a profile counts hills and not noise, nor the step between segments', () => {
  const hill = steps(2000).map((x) =>
    pointAt(x, 0, { ele: 200 - Math.abs(x - 1000) / 10 + (x % 2 ? 2 : -2) }),
  );
  const profiler = createProfiler(2003);
  profiler.add(hill, true);
  profiler.add([pointAt(9000, 0, { ele: 900 }), pointAt(9010, 0, { ele: 900 })], true);
  expect(profiler.profile()).toMatchObject({
    climbM: expect.closeTo(100, -1),
    descentM: expect.closeTo(100, -1),
    highestM: 900,
  });
  expect(profiler.profile()!.runs.flat().length).toBeLessThanOrEqual(300);
});

test('a trail stays whole, and no fix changes more than a bounded part of it', () => {
  let trail = EMPTY_TRAIL;
  let mostChanged = 0;
  for (const x of steps(12_000)) {
    const next = extendTrail(trail, [pointAt(x, 3 * (x % 2))], x === 0);
    const changed = [
      [next.fresh],
      ...[next.recent, ...next.settled].filter(
        (part) => part !== trail.recent && !trail.settled.includes(part),
      ),
    ];
    mostChanged = Math.max(mostChanged, changed.flat(2).length);
    trail = next;
  }
  expect(mostChanged).toBeLessThan(4200);
  expect(new Set([...trail.settled, trail.recent, [trail.fresh]].flat(2)).size).toBe(12_001);
});

test('tracks, guides and every shape of fence make a valid style', () => {
  const line = [placeAt(0), placeAt(50), placeAt(50, 50), placeAt(0)];
  const ink = { on: '#000000', off: '#888888', halo: '#ffffff', position: '#0000ff' };
  const shapes: any[] = [
    { type: 'Point', coordinates: line[0] },
    { type: 'LineString', coordinates: line },
    { type: 'MultiPolygon', coordinates: [[line]] },
  ];
  expect(
    styleErrors(
      {
        id: 't',
        layers: trackLayers('t', ink.halo),
        source: trackSource([{ lines: [line], colour: ink.on }]),
      },
      { id: 'g', layers: guideLayers(ink), source: guideSource(line[2], line.slice(0, 2)) },
      {
        id: 'f',
        layers: fenceLayers('f', ink),
        source: fenceSource(shapes.map((geometry) => ({ geometry, radiusM: 9, watched: true }))),
      },
    ),
  ).toEqual([]);
});
