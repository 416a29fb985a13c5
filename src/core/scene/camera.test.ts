import fc from 'fast-check';

import { bboxContains } from '@core/geo/bbox';

import { fitCamera, metresPerPoint, toGround, toScreen, visibleBbox } from './camera';
import { scaleRule } from './scaleRule';

const PHONE = { width: 390, height: 700 };
const between = (min, max) => fc.double({ min, max, noNaN: true });

test('a point on screen goes to the ground and back, and lies in the visible box', () => {
  const cameras = fc.record({
    centre: fc.tuple(between(-180, 180), between(-75, 75)),
    zoom: between(5, 22),
    bearingDeg: between(0, 360),
  });
  fc.assert(
    fc.property(cameras, fc.tuple(between(1, 389), between(1, 699)), (camera, point) => {
      const view = { ...camera, ...PHONE };
      expect(toScreen(view, toGround(view, point))).toEqual(
        point.map((value) => expect.closeTo(value, 3)),
      );
      expect(bboxContains(visibleBbox(view), toGround(view, point))).toBe(true);
    }),
    { seed: 1 },
  );
});

test('facing east, what lies east is straight ahead', () => {
  const view = { centre: [0, 0], zoom: 0, bearingDeg: 90, ...PHONE };
  expect(toScreen(view, [90, 0])).toEqual([expect.closeTo(195), expect.closeTo(350 - 128)]);
});

test('a sheet across the antimeridian is fitted whole, the short way round', () => {
  const view = { ...fitCamera([179, -1, -179, 1], PHONE), ...PHONE };
  expect(toScreen(view, [179, 0])[0]).toBeCloseTo(0.075 * 390);
  expect(toScreen(view, [-179, 0])[0]).toBeCloseTo(0.925 * 390);
});

test('the scale is that of Web Mercator with 512-point tiles', () => {
  expect(metresPerPoint({ centre: [0, 60], zoom: 0 })).toBeCloseTo(78_271.517 / 2, 2);
});

test.each([
  [2, 'metric', '200 m', 100],
  [50, 'metric', '5 km', 100],
  [0.004, 'metric', '0.5 m', 125],
  [3.048, 'imperial', '1000 ft', 100],
  [16.09344, 'imperial', '1 mi', 100],
  [37.04, 'nautical', '2 NM', 100],
])('at %d m a point the %s rule is %s', (metres, units, label, widthPt) => {
  expect(scaleRule(metres, 140, units)).toEqual({ label, widthPt });
});
