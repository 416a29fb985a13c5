import { distanceM } from '@core/geo/sphere';
import { mapInk } from '@ui/tokens';

import { styleErrors } from '../../../test/support/style';
import { positionLook, positionSource } from './positionOverlay';
import { sheetOverlay } from './sheetOverlay';

const fix = { at: [179.9999, -17], accuracyM: 40 };

test.each([false, true])('a sheet under the position dot is a valid style (stale: %s)', (stale) => {
  const sheet = sheetOverlay(
    { tilesPath: 'maps/a/b.pmtiles', pyramid: { tileSize: 384 } },
    'file:///b.pmtiles',
  );
  const dot = { ...positionLook(mapInk, { source: 1 }, stale), source: positionSource(fix, 0) };
  expect(sheet.source.url).toBe('pmtiles://file:///b.pmtiles');
  expect(styleErrors(sheet, dot)).toEqual([]);
});

test('the accuracy circle has the fix’s radius and stays in one piece at the antimeridian', () => {
  const [ring] = positionSource(fix, null).data.features[1].geometry.coordinates;
  for (const point of ring) {
    expect(distanceM(fix.at, point)).toBeCloseTo(40, 3);
    expect(point[0]).toBeCloseTo(180, 2);
  }
});
