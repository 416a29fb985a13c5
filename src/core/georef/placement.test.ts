import { createProjection } from '@core/crs/projection';
import { distanceM } from '@core/geo/sphere';

import { LANDMARKS, PAGE, PRACTICE_CENTRE, sheetGrid } from '../../../dev/practice/place';
import { fitPlacement } from './placement';
import { applyTransform, invertTransform } from './transform';

const { lonLatAt } = sheetGrid(PRACTICE_CENTRE);
const SCAN = { widthPx: 1600, heightPx: 2000 };
const SPREAD = [
  [60, 90],
  [520, 120],
  [500, 640],
  [80, 600],
];
const flat = ([x, y]) => [x / PAGE.width, y / PAGE.height];

const pointsAt = (places, spotOf = flat, groundOf = lonLatAt) =>
  places.map((place) => ({ spot: spotOf(place), at: groundOf(place), origin: '' }));
const fit = (points, photograph = false, size = SCAN) =>
  fitPlacement({ pageIndex: 0, photograph, points }, size);

test('four points place a tilted photograph to within two of its pixels', () => {
  const photo = { widthPx: 3000, heightPx: 4000 };
  /** A pinhole camera 900 points away, tipped by 35° and rolled by 8°. */
  function pixelOf([x, y]) {
    const [across, down] = [x - PAGE.width / 2, y - PAGE.height / 2];
    const [right, below] = [across * 0.99 - down * 0.139, across * 0.139 + down * 0.99];
    const depth = 900 - below * 0.574;
    return [1500 + (3000 * right) / depth, 2000 + (3000 * below * 0.819) / depth];
  }
  const tapped = (place) => pixelOf(place).map((px, axis) => Math.round(px) / [3000, 4000][axis]);
  const { kind, crs, transform, residualsM } = fit(pointsAt(SPREAD, tapped), true, photo);

  expect([kind, residualsM]).toEqual(['perspective', null]);
  for (const { point, position } of Object.values(LANDMARKS)) {
    const [x, y] = invertTransform(transform)(createProjection(crs).fromLonLat(position));
    const [trueX, trueY] = pixelOf(point);
    expect(Math.hypot(x - trueX, y - trueY)).toBeLessThan(2);
  }
});

test.each([[PRACTICE_CENTRE], [[179.999, -16.8]]])('two points place a scan at %j', (centre) => {
  const ground = sheetGrid(centre).lonLatAt;
  const { kind, crs, transform } = fit(pointsAt(SPREAD.slice(0, 2), flat, ground));
  expect(kind).toBe('similarity');
  const corner = createProjection(crs).toLonLat(applyTransform(transform, [0, 2000]));
  expect(distanceM(corner, ground([0, PAGE.height]))).toBeLessThan(0.5);
});

test('a spare point shows the residuals, with the wrong point’s the largest', () => {
  const points = pointsAt([...SPREAD, [290, 360]]);
  points[4].at = lonLatAt([295, 360]); // 35 m east
  expect(fit(points.slice(0, 3)).residualsM).toBeNull();
  const { kind, residualsM } = fit(points);
  expect(kind).toBe('affine');
  expect(residualsM.map(Math.round)).toEqual([7, 7, 7, 7, 28]);
});

test('three points along a road and one beside it are too few for a perspective', () => {
  expect(
    fit(
      pointsAt([
        [50, 50],
        [200, 200],
        [400, 401],
        [500, 100],
      ]),
      true,
    ).kind,
  ).toBe('affine');
});

const swapped = (points, a, b) =>
  points.map((point, at) => ({ ...point, at: points[at === a ? b : at === b ? a : at].at }));

test.each([
  [/at least two/, pointsAt([[60, 90]])],
  [
    /close together on the picture/,
    pointsAt([
      [60, 90],
      [62, 91],
    ]),
  ],
  [/one place on the ground/, pointsAt(SPREAD, flat, () => PRACTICE_CENTRE)],
  [/1,000 km/, pointsAt(SPREAD, flat, ([x]) => [x / 10, 40])],
  [
    /in a line/,
    pointsAt([
      [50, 50],
      [200, 203],
      [400, 400],
    ]),
  ],
  [/mirror/, swapped(pointsAt(SPREAD.slice(0, 3)), 0, 1)],
  [/mirror|out of shape/, swapped(pointsAt(SPREAD), 0, 1)],
])('refuses with %s', (reason, points) => expect(fit(points, true).problem).toMatch(reason));
