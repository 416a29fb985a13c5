import fc from 'fast-check';

import { crsFromCode } from '@core/crs/resolve';
import { distanceM } from '@core/geo/sphere';
import { PlanError } from '@core/plans';

import { formatCoordinate } from './format';
import { readCoordinate } from './read';

// By PROJ this is 732123.367 4549372.559 in UTM zone 17, 732104.882 4549158.756 in that zone on
// NAD27, and 1834064.801 326773.763 in Pennsylvania North's survey feet.
const SPOT = [-78.2375, 41.0625];
const sheetIn = (code) => ({
  crs: crsFromCode(code, { lonLat: SPOT }),
  bbox: [-78.25, 41, -78.125, 41.125],
});
const [nad27, statePlane] = [sheetIn(26717), sheetIn(2271)];

const read = (text, around = {}) => readCoordinate(text, { plan: 'pro', ...around });
const missesM = (text, around?) => read(text, around).map(({ at }) => distanceM(at, SPOT));
const labels = (text, around?) => read(text, around).map(({ label }) => label);
const ON_THE_SPOT = [expect.closeTo(0, 0)];

test.each([
  '41.0625, -78.2375',
  '(41.0625 −78.2375)',
  '41,0625 -78,2375',
  '41,0625;-78,2375',
  '41,0625,-78,2375',
  '41.0625\t-78.2375\n',
  '41.0625° N, 78.2375° W',
  '41.0625, -78.2375, 350 m',
  '41.0625 78.2375W NAD83',
  'n41.0625w78.2375',
  '78.2375W 41.0625N',
  'Longitude: -78.2375, Latitude: 41.0625',
  '{"lat": 41.0625, "lng": -78.2375}',
  'N 41° 03.750 W 078° 14.250',
  '41 3.75 -78 14.25',
  '41°03′45″N 78°14′15″W',
  '41 03 45 north, 78 14 15 west (WGS-84)',
  '41:03:45 / -78:14:15',
  '41-03-45N 078-14-15W',
  'geo:41.0625,-78.2375;u=5',
  'geo:0,0?q=41.0625,-78.2375(Gate)',
  'https://maps.example/place/Gate/@41.1,-78.3,15z/data=!3d41.0625!4d-78.2375',
  'https://maps.example/?ll=41.0625%2C-78.2375&z=9',
  'POINT (-78.2375 41.0625)',
  '17T 732123.4 4549372.6',
  'utm 17 t 0732123,4mE 4549372,6mN',
  'Zone 17 North, Easting: 732,123.4, Northing: 4,549,372.6',
  '17N N 4549372.6 E 732123.4',
  '732123.4 E 4549372.6 N, zone 17T',
  '17T732 123.4 4 549 372.6',
  '17TQF3212349372',
  '17t qf 32123 49372',
])('%j is read as one place', (text) => expect(missesM(text)).toEqual(ON_THE_SPOT));

test.each([
  '',
  'Frenchville',
  '12 Elm Street',
  'maple-river-stone',
  '16836',
  'ABC 123',
  'SW1A 1AA',
  'N1 9GU',
  '41 03 45 N',
  '1 '.repeat(5000),
])('text that is no coordinate gives no reading (%#)', (text) => expect(read(text)).toEqual([]));

test.each([
  ['95.5, 200.1', 'Latitude runs to 90°'],
  ['61T 732123 4549372', 'Zones run from 1 to 60'],
  ['17T 732123 454937', 'not in zone 17T'],
  ['17T 73212 4549372', 'six digits'],
  ['17T QF 32123 4937', 'as many digits'],
  ['17T AF 32123 49372', 'no square AF'],
  ['41.0625, -78.2375 NAD27', 'open a map that is on it'],
  ['732123 4549372', 'put the zone first'],
])('%s is refused with its mistake', (text, message) => expect(() => read(text)).toThrow(message));

test('a slip that would land near the user is offered beside what was typed', () => {
  const here = [-78, 41];
  expect(missesM('41.0625 78.2375', { here })).toEqual([expect.closeTo(1.06e7, -6), 0]);
  expect(labels('-78.2375, 41.0625', { here })[1]).toBe('Decimal degrees, longitude first');
  expect(read('41.0625N 78.2375E', { here })).toHaveLength(1);
});

test('S is a band or a hemisphere, and only the user’s whereabouts can settle which', () => {
  const latitudes = (text, here?) => read(text, { here }).map(({ at }) => Math.round(at[1]));
  expect(latitudes('11S 384629 3768405')).toEqual([34, -56]);
  expect(latitudes('11S 384629 3768405', [-122, 44])).toEqual([34]);
  expect(latitudes('56S 334900 6252290')).toEqual([-34]);
});

test('a NAD27 sheet names the datum, and asks unless the text names it', () => {
  const { crs } = nad27;
  expect(formatCoordinate(SPOT, { format: 'utm', crs })).toBe('17T 732123 4549373 WGS 84');
  expect(formatCoordinate(SPOT, { format: 'utm', crs, mapDatum: true })).toMatch(
    /^17T 7321\d\d 45491\d\d NAD27$/,
  );
  const around = { sheet: nad27 };
  const printed = '17T 732105 4549159';
  expect(missesM(printed, around)).toEqual([expect.closeTo(0, -1), expect.closeTo(215, -1)]);
  expect(missesM(`${printed} nad 27`, around)).toEqual([expect.closeTo(0, -1)]);
  expect(missesM('41.0625, -78.2375 WGS84', around)).toEqual([0]);
  expect(formatCoordinate(SPOT, { format: 'dd', crs: statePlane.crs })).toBe('41.06250, -78.23750');
});

test('the map’s grid is in its own unit, and reads in either order', () => {
  const around = { sheet: statePlane };
  expect(formatCoordinate(SPOT, { format: 'grid', ...statePlane })).toBe('E 1834065 N 326774 ftUS');
  expect(missesM('1,834,065 326,774', around)).toEqual(ON_THE_SPOT);
  expect(labels('326774, 1834065', around)).toEqual(['Map grid, northing first']);
  expect(missesM('732123.4 4549372.6', { ...around, plan: 'free' })).toEqual(ON_THE_SPOT);
});

test('letters that look like marks or datums are read for what they are', () => {
  expect(labels('52DEG4461250983')).toEqual(['MGRS']);
  const sheet = { crs: crsFromCode(2056), bbox: [7.4, 46.9, 7.5, 47] };
  expect(read('2 600 000 / 1 200 000 CH1903+', { sheet })).toMatchObject([
    { text: 'E 2600000 N 1200000 m CH1903+' },
  ]);
});

test.each(['free', 'plus'])('the %s plan cannot read MGRS or the map’s grid', (plan) => {
  for (const text of ['17TQF3212349372', '1834065 326774'])
    expect(() => read(text, { plan, sheet: statePlane })).toThrow(PlanError);
});

describe('every format reads back', () => {
  const between = (min, max) =>
    fc.oneof(
      fc.double({ min, max, noNaN: true }),
      fc.nat(1e9).map((step) => min + ((max - min) * step) / 1e9),
    );
  const inside = ([west, south, east, north]) =>
    fc.tuple(between(west, east), between(south, north));

  function holds(format, bbox, sheet?) {
    const property = fc.property(inside(bbox), fc.boolean(), fc.boolean(), (at, mapDatum, fine) => {
      const text = formatCoordinate(at, { format, crs: sheet?.crs, mapDatum, fineDigits: fine });
      const readings = read(text, { format, sheet, here: at });
      expect(readings).toHaveLength(1);
      expect(distanceM(readings[0].at, at)).toBeLessThan(fine && format !== 'mgrs' ? 0.02 : 1.4);
    });
    fc.assert(property, { seed: 3, numRuns: 200 });
  }

  const worldwide = ['dd', 'ddm', 'dms', 'utm', 'mgrs'];
  test.each(worldwide)('%s, anywhere', (format) => holds(format, [-180, -90, 180, 90]));
  test.each([...worldwide, 'grid'])('%s, on a sheet', (format) => {
    for (const sheet of [nad27, statePlane]) holds(format, sheet.bbox, sheet);
  });
});
