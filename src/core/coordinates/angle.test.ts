import { formatAngle, readAngle } from './angle';

test.each([
  ['-78.2375', -78.2375],
  ['−78,2375', -78.2375],
  ['78.2375 w', -78.2375],
  ['-78.2375° W', -78.2375],
  ['W 78° 14.25', -78.2375],
  ['78°14′15″ West', -78.2375],
  ["078º 14' 15'' E", 78.2375],
  ['78d14m15s', 78.2375],
  ['78 deg 14 min 15 sec W', -78.2375],
  ['78:14:15', 78.2375],
  ['78-14-15W', -78.2375],
  ['-0 30', -0.5],
  ...['', '181', '78 N', '78 60', '78.5 30', '-78 E', 'W 78 E', '78 m'].map((text) => [text, null]),
])('the longitude "%s" reads as %p', (text, degrees) => {
  expect(readAngle(text, 'lon')).toEqual(degrees === null ? null : expect.closeTo(degrees, 9));
});

test('rounding carries, and zero has no southern side', () => {
  expect(formatAngle(41.9999999, 'lat', 3, 2)).toBe(`42°00'00.00"N`);
  expect(formatAngle(-78.0501, 'lon', 2, 3)).toBe(`78°03.006'W`);
  expect(formatAngle(-1e-9, 'lat', 2, 3)).toBe(`0°00.000'N`);
});
