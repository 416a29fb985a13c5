import { distanceM } from '@core/geo/sphere';
import { cameraOn } from '@core/scene/framing';

import { frameAround } from './resultFrame';

test.each([
  [[145.77, -38.04], 500_000],
  [[179.99, 65], 2500],
])('%j stays in the middle of a view that reaches %d m', (at, reachM) => {
  const frame = frameAround(at, reachM);
  expect(distanceM(cameraOn(frame, { width: 390, height: 600 }).centre, at)).toBeLessThan(0.01);
  expect(distanceM(at, [frame[2], at[1]]) / reachM).toBeCloseTo(1, 2);
});
