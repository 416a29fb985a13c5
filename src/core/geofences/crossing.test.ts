import { geofenceSchema } from '@core/model/geofence';
import { createJumpGate } from '@core/position/jumps';

import { noisyWalk, placeAt, START } from '../../../test/fixtures/tracks/walks';
import { checkFence } from './crossing';

const fenceOf = (given) =>
  geofenceSchema.parse({
    ...{ id: 'a', name: 'A', scope: 'global', trigger: 'both', createdAt: 0, updatedAt: 0 },
    ...{ geometry: { type: 'Point', coordinates: START }, radiusM: 100, ...given },
  });

/** Each alert, as its kind and the index of the fix that raised it. */
function alertsOf(given, fixes) {
  let fence = fenceOf(given);
  return fixes.flatMap((fix, index) => {
    const change = checkFence(fence, fix);
    fence = { ...fence, ...change?.state };
    return change?.alert ? `${change.alert} ${index}` : [];
  });
}

const eastOfCentre = (metres, everyS = 60) =>
  metres.map((x, step) => ({ at: placeAt(x), time: step * everyS * 1000 }));

test('entering is told at the edge, and leaving 20 m beyond it', () => {
  const walk = eastOfCentre([500, 101, 99, 119, 90, 121, 110, 99]);
  expect(alertsOf({}, walk)).toEqual(['enter 2', 'exit 5', 'enter 7']);
  expect(alertsOf({ trigger: 'enter' }, walk)).toEqual(['enter 2', 'enter 7']);
});

test('on an exit-only fence the band lies inside, and narrows with the fence', () => {
  expect(alertsOf({ trigger: 'exit' }, eastOfCentre([95, 101, 85, 101, 79, 101]))).toEqual([
    'exit 1',
    'exit 5',
  ]);
  expect(alertsOf({ trigger: 'exit', radiusM: 10 }, eastOfCentre([50, 6, 11, 4, 11]))).toEqual([
    'exit 4',
  ]);
});

test('starting inside counts as entering', () => {
  expect(alertsOf({}, eastOfCentre([0, 0]))).toEqual(['enter 0']);
});

test('for 30 s after an alert a fence is quiet, and then tells only a state that differs', () => {
  expect(alertsOf({}, eastOfCentre([0, 200, 200, 200, 200], 10))).toEqual(['enter 0', 'exit 3']);
  expect(alertsOf({}, eastOfCentre([0, 200, 0, 0, 0], 10))).toEqual(['enter 0']);
});

test('a hole is outside, a corridor follows its line, and the antimeridian is no edge', () => {
  const square = (half) =>
    [
      [-1, -1],
      [1, -1],
      [1, 1],
      [-1, 1],
      [-1, -1],
    ].map(([x, y]) => placeAt(x * half, y * half));
  const holed = {
    geometry: { type: 'Polygon', coordinates: [square(200), square(50)] },
    radiusM: 0,
  };
  expect(alertsOf(holed, eastOfCentre([0, 51, 35, 25]))).toEqual(['enter 1', 'exit 3']);

  const line = { type: 'LineString', coordinates: [placeAt(0, -500), placeAt(0, 500)] };
  expect(alertsOf({ geometry: line, radiusM: 15 }, eastOfCentre([16, 14, -34, -36]))).toEqual([
    'enter 1',
    'exit 3',
  ]);

  const fiji = [
    [
      [179.99, -17],
      [-179.99, -17],
      [-179.99, -16.9],
      [179.99, -16.9],
      [179.99, -17],
    ],
  ];
  const fixes = [0, 179.98, 179.995, -179.995, -179.98].map((lon, step) => ({
    at: [lon, -16.95],
    time: step * 60_000,
  }));
  expect(alertsOf({ geometry: { type: 'Polygon', coordinates: fiji }, radiusM: 0 }, fixes)).toEqual(
    ['enter 2', 'exit 4'],
  );
});

test.each(['both', 'exit'])(
  'loitering on the edge with a noisy phone alerts once (%s)',
  (trigger) => {
    const fence = { trigger, geometry: { type: 'Point', coordinates: placeAt(-100) } };
    const from = trigger === 'exit' && { lastState: 'inside', reportedState: 'inside' };
    for (let seed = 1; seed <= 20; seed++) {
      const fixes = noisyWalk({ seed, seconds: 900, speedMps: 0, withSpeed: true });
      expect(alertsOf({ ...fence, ...from }, fixes.flatMap(createJumpGate()))).toHaveLength(1);
    }
  },
);
