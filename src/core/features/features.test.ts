import fc from 'fast-check';

import { boxesOverlap, joinBoxes } from '@core/geo/bbox';
import { distanceM } from '@core/geo/sphere';

import { attributeOf, readAttribute } from './attributes';
import { RUN_LENGTH, settle, withEdit } from './contents';
import { readExif } from './exif';
import { bboxOf } from './geometry';
import { nextName } from './naming';
import { nearby } from './nearby';

const feature = (id, type, coordinates) =>
  ({ id: String(id), geometry: { type, coordinates } }) as any;

describe('attributes', () => {
  const date = (text) => readAttribute({ key: 'When', type: 'date' }, text);

  it.each([
    '2026-03-31',
    ' 2026/3/31 ',
    '20260331',
    '31.03.2026',
    '3/31/2026',
    '31st March 2026',
    'MAR 31, 2026',
  ])('reads %s as a date', (text) => expect(date(text)).toBe('2026-03-31'));

  it('names the trouble with a date that reads two ways or none', () => {
    expect(() => date('03/04/2026')).toThrow('could be 3 April or 4 March');
    expect(date('4/4/2026')).toBe('2026-04-04');
    for (const text of ['2026-02-30', '31/3/26', 'soon'])
      expect(() => date(text)).toThrow('is not a date');
  });

  it('matches a choice in any case, and takes blank as not set', () => {
    const field = { key: 'Species', type: 'choice' as const, options: ['Épinette'] };
    expect(['epinette', ' '].map((text) => readAttribute(field, text))).toEqual([
      'Épinette',
      undefined,
    ]);
    expect(() => readAttribute(field, 'Oak')).toThrow('not one of the choices');
    expect(attributeOf({ attributes: {} }, 'constructor')).toBeUndefined();
  });
});

test('names count on from the last one, or start from the layer’s', () => {
  expect(nextName('Control', { count: 2, lastNumbered: 'CP-099' })).toBe('CP-100');
  expect(
    ['Culverts', 'Boundaries', 'Ditches', 'Moss', 'Status'].map((name) => nextName(name)),
  ).toEqual(['Culvert 1', 'Boundary 1', 'Ditch 1', 'Moss 1', 'Status 1']);
});

test('a picture’s blank time and withheld place are not believed', () => {
  expect(
    readExif({ DateTimeOriginal: '0000:00:00 00:00:00', GPSLatitude: 0, GPSLongitude: 0 }),
  ).toEqual({});
  expect(readExif({})).toEqual({});
});

test('boxes and distances have no seam at the antimeridian', () => {
  const line = feature(0, 'LineString', [
    [179, -17],
    [-179, -17],
  ]);
  expect(bboxOf(line.geometry)).toEqual([179, -17, -179, -17]);
  expect(joinBoxes([178, 0, 179, 1], [-179, 2, -178, 3])).toEqual([178, 0, -178, 3]);
  expect(boxesOverlap([179, 0, -179, 1], [-179.5, 0, -170, 1])).toBe(true);
  expect(boxesOverlap([179, 0, -179, 1], [0, 0, 10, 1])).toBe(false);
  const others = Array.from({ length: 20 }, (_, id) => feature(id + 1, 'Point', [id, 0]));
  expect(nearby(settle([line, ...others]), [-179.5, -17.001], 200)).toMatchObject([
    { distanceM: expect.closeTo(111.2, 1) },
  ]);
});

test('the index finds exactly the points that a full scan does', () => {
  const degrees = (most) =>
    fc.integer({ min: -most * 100, max: most * 100 }).map((value) => value / 100);
  const place = fc.tuple(degrees(180), degrees(90));
  fc.assert(
    fc.property(
      fc.array(place, { minLength: 40, maxLength: 80 }),
      place,
      fc.nat(6e6),
      (points, at, withinM) => {
        const all = points.map((each, id) => feature(id, 'Point', each));
        const found = nearby(settle(all), at, withinM).map((each) => each.feature.id);
        const scanned = all.filter(
          ({ geometry }) => distanceM(at, geometry.coordinates) <= withinM,
        );
        expect(found.sort()).toEqual(scanned.map(({ id }) => id).sort());
      },
    ),
    { seed: 5 },
  );
});

test('an edit replaces one short array of a layer’s contents, and never the settled one', () => {
  const all = Array.from({ length: 250 }, (_, id) => feature(id, 'Point', [0, 0]));
  let contents = settle(all);
  for (const before of [...all, ...all.slice(0, 5)]) {
    const next = withEdit(contents, { before, after: { ...before } });
    const replaced = next.recent.filter((run) => !contents.recent.includes(run));
    expect([next.settled === all, replaced.length, replaced[0].length <= RUN_LENGTH]).toEqual([
      true,
      1,
      true,
    ]);
    contents = next;
  }
  expect([contents.outdated.length, contents.recent.flat().length]).toEqual([250, 250]);
});
