import { declinationDeg } from './declination';

// WMM2025 on 1 January 2028, by the magvar package: a separate implementation of the model.
test.each([
  [-78.2375, 41.0625, -10.34],
  [-121.75, 44.35, 13.94],
  [172.6, -43.5, 24.79],
  [15.6, 78.2, 13.4],
  [18.4, -34, -27.15],
])('at %d, %d the needle points %d° from true north', (lon, lat, expected) => {
  expect(declinationDeg([lon, lat], Date.UTC(2028, 0))).toBeCloseTo(expected, 1);
});
