import type { XY } from '@core/crs/crs';

import { mapByTiePoints } from './tiePoints';

const gap = (a: XY, b: XY) => Math.hypot(a[0] - b[0], a[1] - b[1]);

test('points picked by eye along one river do not bend the far corners', () => {
  const pairs = Array.from({ length: 9 }, (_, at) => {
    const from: XY = [at * 250, at * 120 + 300 * Math.sin(at * 1.3)];
    return { from, to: [from[0] + 0.5 * Math.cos(at * 4), -from[1]] as XY };
  });
  expect(gap(mapByTiePoints(pairs).toCrs([2000, 0]), [2000, 0])).toBeLessThan(2);
});

test('a grid over hills is met at every node, and the way back agrees between them', () => {
  const pairs = Array.from({ length: 100 }, (_, at) => {
    const [x, y] = [(at % 10) * 100, Math.floor(at / 10) * 100];
    return {
      from: [x, y] as XY,
      to: [x + 4 * Math.sin(x / 90 + y / 130), (x * x) / 9e3 - y] as XY,
    };
  });
  const { toCrs, toPixel } = mapByTiePoints(pairs);
  for (const { from, to } of pairs) {
    const between: XY = [from[0] + 45, from[1] + 20];
    expect(gap(toCrs(from), to)).toBeLessThan(0.001);
    expect(gap(toPixel(toCrs(between)), between)).toBeLessThan(0.1);
  }
});
