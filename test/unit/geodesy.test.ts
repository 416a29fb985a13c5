import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { formatMgrs } from '@core/coordinates/mgrs';
import { readCoordinate } from '@core/coordinates/read';
import { fromUtm, toUtm } from '@core/coordinates/utm';
import { declinationDeg } from '@core/geo/declination';
import { pathLengthM, ringAreaM2 } from '@core/geo/measure';
import { distanceM } from '@core/geo/sphere';

const YEAR_MS = 365 * 86_400_000;

// The second file is part of the corpus, which may be kept beside the repository.
const files = ['../fixtures/geodesy/answers.json', '../../../shared/corpus/geodesy.json'].filter(
  (file) => existsSync(path.join(__dirname, file)),
);

describe.each(files)('against %s', (file) => {
  const { points, polygons, declination } = JSON.parse(
    readFileSync(path.join(__dirname, file), 'utf8'),
  );

  test('UTM and UPS agree to a centimetre, both ways', () => {
    for (const { lon, lat, zone, hemisphere, easting, northing } of points) {
      const xy = [expect.closeTo(easting, 2), expect.closeTo(northing, 2)];
      expect(toUtm([lon, lat])).toEqual({ zone, hemisphere, xy });
      const back = fromUtm({ zone, hemisphere }, [easting, northing]);
      expect(distanceM(back, [lon, lat])).toBeLessThan(0.01);
    }
  });

  test('MGRS agrees exactly, and reads back inside its metre square', () => {
    for (const { lon, lat, mgrs } of points) {
      expect(formatMgrs([lon, lat]).replaceAll(' ', '')).toBe(mgrs);
      const [{ at }] = readCoordinate(mgrs, { plan: 'pro' });
      expect(distanceM(at, [lon, lat])).toBeLessThan(0.72);
    }
  });

  test('areas agree to 0.01%, and haversine perimeters to a millimetre', () => {
    for (const { ring, areaM2, haversinePerimeterM } of polygons) {
      expect(ringAreaM2(ring) / areaM2).toBeCloseTo(1, 4);
      if (haversinePerimeterM)
        expect(pathLengthM([...ring, ring[0]])).toBeCloseTo(haversinePerimeterM, 3);
    }
  });

  if (!declination) return;
  test('declination agrees to 0.01°', () => {
    for (const { lon, lat, year, heightKm, declinationDeg: expected } of declination.values) {
      const time = Date.UTC(Math.floor(year), 0) + (year % 1) * YEAR_MS;
      const error = declinationDeg([lon, lat], time, heightKm * 1000) - expected;
      expect(Math.abs(error)).toBeLessThan(0.01);
    }
  });
});
