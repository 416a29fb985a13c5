import { Geodesic } from 'geographiclib-geodesic';

import { crsFromCode } from '@core/crs/resolve';
import { travel } from '@core/geo/sphere';
import { PlanError } from '@core/plans';
import { openApp } from '@state/app';
import { storageUse } from '@state/storageUse';

import { PRACTICE_CENTRE as HOME } from '../../dev/practice/place';
import { addCulverts } from '../fixtures/attributes/culverts';
import maps from '../fixtures/stored/v1/maps.json';
import sample from '../fixtures/stored/v1/settings.json';
import { testPlatform } from '../support/platform';

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

async function launch(plan = 'pro', platform = testPlatform()) {
  platform.setPlan(plan);
  const app = await openApp(platform);
  app.position.hold();
  return app;
}
const relaunch = ({ platform }, plan?) => launch(plan, testPlatform(platform));

function stand({ platform }, at, accuracyM = 0.02) {
  jest.advanceTimersByTime(1000);
  platform.sendFix({ at, accuracyM });
}

const CULVERT_1 = sample.goTo.data.target;
const square = (west, side) => [
  [west, 0, 12],
  [west + side, 0, 13],
  [west + side, side, 14],
  [west, side, 15],
  [west, 0, 12],
];

test('what version 1 stored opens whole', async () => {
  const platform = testPlatform();
  for (const [key, record] of Object.entries(sample))
    platform.keyValue.stored.set(key, JSON.stringify(record));
  const app = await launch('pro', platform);
  await addCulverts(app, 2);
  expect(app.settings.getState()).toEqual(sample.settings.data);
  expect(app.goTo.getState()).toEqual(sample.goTo.data);
  expect(app.measure.sketch.getState()).toMatchObject(sample.measure.data);
  expect(await app.stakeout.loadVisits('culverts')).toEqual(['c2']);
});

test('units start from the phone’s region', async () => {
  const platform = testPlatform();
  platform.device.locale = () => ({ measurementSystem: 'us' });
  expect((await openApp(platform)).settings.getState().units).toBe('imperial');
});

test('the estimate of field data is near what is stored', async () => {
  const app = await launch();
  await addCulverts(app, 300);
  const { recordBytes, features } = await storageUse(app);
  const stored = [...app.platform.keyValue.stored.values()].join('').length;
  expect(features).toBe(300);
  expect(recordBytes / stored).toBeCloseTo(1, 0);
});

test.each(['free', 'plus'])('the %s plan is refused MGRS, map grids and stakeout', async (plan) => {
  const pro = await launch();
  await addCulverts(pro, 2);
  await pro.coordinates.setFormat('mgrs');
  await pro.goTo.start(CULVERT_1);
  expect(pro.coordinates.format(HOME)).toMatch(/^10T EQ /);

  const app = await relaunch(pro, plan);
  stand(app, HOME);
  expect(app.coordinates.format(HOME)).toMatch(/^10T \d{6} \d{7}$/);
  await expect(app.coordinates.setFormat('mgrs')).rejects.toThrow(PlanError);
  await expect(app.coordinates.setFormat('grid')).rejects.toThrow(PlanError);
  expect(() => app.coordinates.read('10TEQ9911')).toThrow(PlanError);
  expect(app.stakeout.getState().approach).toBeNull();
  await expect(app.stakeout.step('skipped')).rejects.toThrow(PlanError);
});

test('coordinates take up the datum of the map that is opened', async () => {
  const { library, mapView, settings, coordinates } = await launch('free');
  const [frame] = maps['map/a'].data.tiled;
  const sheet = { ...frame.sheet, crs: crsFromCode(26710, { lonLat: HOME }) };
  await library.add({ ...maps['map/a'].data, tiled: [{ ...frame, sheet }] });
  expect(coordinates.format(HOME)).toBe('44.35000, -121.75000');
  mapView.open('a');
  expect(coordinates.format(HOME)).toBe('44.35000, -121.75000 WGS 84');
  expect(coordinates.read('44.35, -121.75')).toHaveLength(2);
  await settings.save({ mapDatum: true });
  expect(coordinates.format(HOME)).toMatch(/^44.350\d\d, -121.748\d\d NAD27$/);
});

describe('measuring', () => {
  test('a shape outlasts a kill and a full disk, and is saved only once its sides do not cross', async () => {
    const first = await launch('free');
    const [a, b, c, d] = square(0, 1).map(([lon, lat]) => [lon, lat]);
    [a, b, d, d, c].forEach((at) => first.measure.sketch.add(at));
    first.measure.sketch.setClosed(true);
    await jest.advanceTimersByTimeAsync(1);

    const { measure, platform } = await relaunch(first, 'free');
    await expect(measure.save('Stand')).rejects.toThrow('The sides cross');
    measure.sketch.remove(3);
    measure.sketch.add(c);
    platform.keyValue.beforeWrite = () => {
      throw new Error('disk is full');
    };
    await expect(measure.save('Stand')).rejects.toThrow('full');
    platform.keyValue.beforeWrite = () => {};
    const { geometry } = await measure.save('Stand');
    expect(geometry).toEqual({ type: 'Polygon', coordinates: [[a, b, c, d, a]] });
    expect(measure.sketch.getState().vertices).toEqual([]);
  });

  test('editing one part of a saved area keeps the others, and the heights of what stayed', async () => {
    const { features, reshape } = await launch('free');
    const geometry = { type: 'MultiPolygon', coordinates: [[square(0, 1)], [square(5, 1)]] };
    const { id } = await features.add({ geometry, note: 'Thinned' });
    reshape.start(await features.find(id));
    reshape.nextPart();
    reshape.sketch.remove(1);
    reshape.sketch.remove(1);
    await expect(reshape.save()).rejects.toThrow('at least 3 points');
    reshape.sketch.undo();
    reshape.sketch.move(0, [4, 0]);
    const undo = await reshape.save();

    expect(features.get(id).note).toBe('Thinned');
    expect(features.get(id).geometry.coordinates).toEqual([
      [square(0, 1)],
      [[[4, 0], ...square(5, 1).slice(2, 4), [4, 0]]],
    ]);
    await undo();
    expect(features.get(id).geometry).toEqual(geometry);
  });

  test('an area that was redrawn under the editor is kept beside the edit', async () => {
    const { features, reshape } = await launch('free');
    const area = (west) => ({ type: 'Polygon', coordinates: [square(west, 1)] });
    const stand = await features.add({ name: 'Stand', geometry: area(0) });
    reshape.start(stand);
    reshape.sketch.remove(1);
    await features.update(stand.id, (now) => ({ ...now, geometry: area(5) }));
    await reshape.save();
    expect(await features.load(stand.layerId)).toMatchObject([
      { name: 'Stand', geometry: area(5) },
      { name: 'Stand (conflicting copy)' },
    ]);
  });
});

describe('stakeout', () => {
  const off = (azimuth, metres) => {
    const { lon2, lat2 } = Geodesic.WGS84.Direct(HOME[1], HOME[0], azimuth, metres);
    return [lon2, lat2];
  };

  test('begins at 10 m, ends past 12 m or with the signal, and is no finer than the fix', async () => {
    const app = await launch();
    await app.goTo.start(CULVERT_1);
    const from = (...fix) => {
      stand(app, ...fix);
      return app.stakeout.getState().approach;
    };
    expect(from(off(90, 10.1))).toBeNull();
    expect(from(off(90, 9.9))).toMatchObject({
      northM: expect.closeTo(0, 3),
      eastM: expect.closeTo(-9.9, 3),
      decimals: 2,
    });
    expect(from(off(180, 11.9), 0.4)).toMatchObject({ northM: expect.closeTo(11.9), decimals: 1 });
    expect(from(off(0, 12.1))).toBeNull();
    expect(from(off(0, 0.03))).toMatchObject({ onPoint: false });
    expect(from(off(0, 3), 4)).toMatchObject({ onPoint: true, decimals: 0 });
    jest.advanceTimersByTime(20_000);
    expect(app.stakeout.getState().approach).toBeNull();
  });

  test('steps to the nearest unvisited point, leaves skipped ones to the end, and outlasts a kill', async () => {
    const first = await launch();
    await addCulverts(first, 4);
    await first.goTo.start(CULVERT_1);
    stand(first, travel(HOME, 90, 75));
    expect((await first.stakeout.step('visited')).next.name).toBe('Culvert 3');

    const app = await relaunch(first);
    stand(app, travel(HOME, 90, 75));
    const step = async (how) => (await app.stakeout.step(how)).next.featureId;
    expect([await step('skipped'), await step('visited'), await step('visited')].join()).toBe(
      'c2,c4,c3',
    );
    const last = await app.stakeout.step('visited');
    expect(last).toMatchObject({ next: null, count: 4 });
    await last.undo();
    expect(app.goTo.getState().target.featureId).toBe('c3');

    await app.layers.remove('culverts');
    expect(await app.records.keys('stakeout/')).toEqual([]);
  });

  test('the target moves with its point, and ends when that is deleted', async () => {
    const app = await launch();
    await addCulverts(app, 2);
    await app.goTo.start(CULVERT_1);
    const geometry = { type: 'Point', coordinates: [10, 50, 300] };
    await app.features.update('c1', (feature) => ({ ...feature, geometry }));
    await jest.advanceTimersByTimeAsync(1);
    expect(app.goTo.getState().target.at).toEqual([10, 50]);
    await app.features.change(() => ({ remove: ['c1'] }));
    await jest.advanceTimersByTimeAsync(1);
    expect(app.goTo.getState().target).toBeNull();
  });
});
