import piexif from 'piexifjs';

import { PlanError } from '@core/plans';
import { toGround } from '@core/scene/camera';

import { importCulverts } from '../fixtures/field/culverts';
import { addPhoto, everything, launch, photoFiles, point, putAway } from '../support/fieldData';

async function onMap() {
  const app = await launch();
  app.position.hold();
  await jest.advanceTimersByTimeAsync(0);
  app.platform.sendFix({ at: [7, 46], accuracyM: 4 });
  app.mapView.resize({ width: 400, height: 600 });
  return app;
}

async function walk(app, fix) {
  await jest.advanceTimersByTimeAsync(1000);
  app.platform.sendFix(fix);
}

beforeEach(() => void jest.useFakeTimers({ doNotFake: ['setImmediate', 'queueMicrotask'] }));
afterEach(() => void jest.useRealTimers());

test('a placemark is where the user stood at the first tap, or at the crosshair once they pan', async () => {
  const app = await onMap();
  app.drafts.start();
  await walk(app, { at: [7.0001, 46] });
  expect(await app.drafts.save()).toMatchObject({
    ...point(),
    name: 'Placemark 1',
    accuracyM: 4,
    positionSource: 'Internal GPS',
  });

  app.mapView.cameraMoved(
    { centre: [8, 47], zoom: 15, bearingDeg: 0 },
    { byUser: true, settled: true },
  );
  app.drafts.start();
  const second = await app.drafts.save();
  expect(second).toMatchObject({ ...point(8, 47), name: 'Placemark 2' });
  expect(second?.accuracyM).toBeUndefined();
});

test('a coarse or stale fix is saved only once it is confirmed or taken again', async () => {
  const app = await onMap();
  await walk(app, { at: [7, 46], accuracyM: 80 });
  app.drafts.start();
  await expect(app.drafts.save()).rejects.toThrow('±80 m');
  app.drafts.confirmPosition();
  expect((await app.drafts.save())?.accuracyM).toBe(80);

  await walk(app, { at: [7, 46] });
  await jest.advanceTimersByTimeAsync(120_000);
  app.drafts.start();
  await expect(app.drafts.save()).rejects.toThrow(/no signal.+min earlier/);
  await walk(app, { at: [7.001, 46] });
  app.drafts.placeAtMe();
  expect(await app.drafts.save()).toMatchObject(point(7.001));
});

test('photos are upright JPEGs with their time and place, ten at most', async () => {
  const app = await onMap();
  const exif = {
    DateTimeOriginal: '2026:05:14 09:30:00',
    OffsetTimeOriginal: '-03:00',
    GPSLatitude: 33.5,
    GPSLatitudeRef: 'S',
    GPSLongitude: -70.25,
    GPSLongitudeRef: 'W',
  };
  app.drafts.start();
  await app.drafts.addTakenPhoto({ uri: 'x'.repeat(50_000) });
  await expect(app.drafts.addTakenPhoto({ uri: 'broken' })).rejects.toThrow('could not be read');
  app.platform.album.picked = 'denied';
  expect(await app.drafts.pickPhotos()).toBe(false);
  app.platform.album.picked = Array.from({ length: 10 }, () => ({ uri: 'old', exif }));
  await expect(app.drafts.pickPhotos()).rejects.toThrow('room for 10 photos');

  const { photos } = (await app.drafts.save())!;
  expect(photoFiles(app)).toHaveLength(10);
  expect(photos[0]).toMatchObject({
    width: 2560,
    height: 1920,
    lon: 7,
    lat: 46,
    takenAt: Date.now(),
  });
  expect(photos[1]).toMatchObject({
    lon: -70.25,
    lat: -33.5,
    takenAt: Date.parse('2026-05-14T12:30Z'),
  });
  const [taken, picked] = photos.map(({ localPath }) =>
    app.platform.files.stored.get(localPath)!.toString('latin1'),
  );
  expect(taken.match(/x{100,}/)?.[0]).toHaveLength(50_000);
  const gps = piexif.load(picked).GPS!;
  expect([1, 3].map((ref) => piexif.GPSHelper.dmsRationalToDeg(gps[ref + 1], gps[ref]))).toEqual([
    -33.5, -70.25,
  ]);
});

test('a save waits for photos that are still being added', async () => {
  const app = await launch();
  app.drafts.start({ at: [7, 46] });
  app.platform.album.picked = [{ uri: 'one' }, { uri: 'two' }];
  const [, saved] = await Promise.all([app.drafts.pickPhotos(), app.drafts.save()]);
  expect(saved?.photos).toHaveLength(2);
});

test('unsaved work is never replaced by another draft, and can be discarded on a full disk', async () => {
  const app = await launch();
  app.drafts.start({ at: [7, 46] });
  await app.drafts.addTakenPhoto({ uri: 'view' });
  const reopened = await launch(app);
  expect(reopened.drafts.start({ at: [8, 47] })).toBe(false);
  reopened.platform.keyValue.beforeWrite = (_key, value) => {
    if (value !== null) throw new Error('database or disk is full');
  };
  await reopened.drafts.discard();
  expect([reopened.drafts.getState().draft, photoFiles(app)]).toEqual([null, []]);
});

test('attributes are checked as they are saved, and none is lost by a change of layer', async () => {
  const app = await launch();
  const [feature] = await app.features.load((await importCulverts(app, 1)).id);
  const other = await app.layers.create({
    name: 'Pipes',
    geometryType: 'point',
    schema: [{ key: 'Diameter (mm)', type: 'text' }],
  });
  app.drafts.edit(feature);
  app.drafts.type('Diameter (mm)', 'wide');
  await expect(app.drafts.save()).rejects.toThrow('Diameter (mm): Type a number');
  app.drafts.type('Diameter (mm)', '450,5');
  app.drafts.type('Inspected', '');
  const edited = (await app.drafts.save())!;
  expect(edited.attributes).toEqual({ 'Diameter (mm)': 450.5, Condition: 'Good' });

  app.drafts.edit(edited);
  app.drafts.set({ layerId: other.id });
  const moved = (await app.drafts.save())!;
  expect([moved.attributes, moved.note]).toEqual([
    { 'Diameter (mm)': '450.5' },
    `${feature.note}\nCondition: Good`,
  ]);
});

test('undo brings back a feature with its photos, but never overwrites later work', async () => {
  const app = await launch();
  const { id, layerId } = await app.features.add(point());
  await addPhoto(app, id, 'view');
  const undelete = await app.features.change(() => ({ remove: [id] }));
  expect(photoFiles(app)).toEqual([]);
  await undelete();
  expect(photoFiles(app)).toEqual([app.features.get(id)?.photos[0].localPath]);

  const unrename = await app.features.update(id, (feature) => ({ ...feature, name: 'Oak' }));
  await app.features.update(id, (feature) => ({ ...feature, note: 'Hollow' }));
  await expect(unrename()).rejects.toThrow('changes since');

  await app.features.load(layerId);
  const unschema = await app.features.change(() => ({
    schemas: { [layerId]: [{ key: 'Age', type: 'number' }] },
  }));
  await app.features.add({ ...point(), attributes: { Age: 4 } });
  await expect(unschema()).rejects.toThrow('changes since');

  const tooLate = await app.features.change(() => ({ remove: [id] }));
  await putAway(app);
  await expect(tooLate()).rejects.toThrow('too late');
  expect(app.platform.files.stored.size).toBe(0);
});

test('a drawn feature goes to the layer of its type that was last used, which is then shown', async () => {
  const app = await launch();
  const line = {
    geometry: {
      type: 'LineString',
      coordinates: [
        [7, 46],
        [8, 46],
      ],
    },
  } as any;
  const imported = await importCulverts(app, 2);
  await app.features.add(point());
  await app.features.add(line);
  const ditches = await app.layers.create({
    name: 'Ditches',
    geometryType: 'line',
    visible: false,
  });
  await app.features.add(line);
  await expect(app.features.add(line, imported.id)).rejects.toThrow(
    '“Culverts” holds only points.',
  );
  expect((await everything(app)).map(({ features }) => features.at(-1).name)).toEqual([
    'Culvert 2',
    'Ditch 1',
    'Line 1',
    'Placemark 1',
  ]);
  expect(app.layers.get(ditches.id).visible).toBe(true);
});

test('deleting a map keeps its features, unlinked', async () => {
  const first = await launch();
  await first.library.add({
    id: 'sheet',
    source: 'import',
    name: 'Sheet',
    fileType: 'geotiff',
    state: 'ready',
  });
  first.mapView.open('sheet');
  const { id, mapId } = await first.features.add(point());
  expect(mapId).toBe('sheet');
  const app = await launch(first);
  await app.library.remove('sheet');
  expect(await (await launch(app)).features.find(id)).toMatchObject({ mapId: null });
});

test('a tap takes the nearest shown feature, and steps through those on one spot', async () => {
  const app = await onMap();
  const add = async (lon) => (await app.features.add(point(lon))).id;
  const [one, two, apart] = [await add(7), await add(7), await add(7.0004)];
  const [{ id: layerId }] = await everything(app);
  const tapped = (lon) =>
    app.selection.tap([lon, 46], 'point') && app.selection.getState().featureId;
  expect([7, 7, 7, 7.0003, 7.002].map(tapped)).toEqual([one, two, one, apart, false]);
  await app.features.change(() => ({ remove: [apart] }));
  expect(app.mapView.getState().tool).toBeNull();
  await app.layers.restyle(layerId, { visible: false });
  expect(tapped(7)).toBe(false);
});

test('the map moves only if the card would cover what was tapped', async () => {
  const app = await onMap();
  const moveAfterTap = async (y) => {
    app.mapView.resize({ width: 400, height: 600 });
    const at = toGround(app.mapView.getState().viewport!, [200, y]);
    await app.features.load((await app.features.add(point(...at))).layerId);
    app.selection.tap(at, 'point');
    app.mapView.resize({ width: 400, height: 350 });
    return app.mapView.getState().move?.centre[1] === at[1];
  };
  expect([await moveAfterTap(350), await moveAfterTap(550)]).toEqual([false, true]);
});

test.each(['free', 'plus'])(
  'custom symbols and schemas are refused on %s, and what was made stays',
  async (plan) => {
    const pro = await launch();
    const set = await pro.symbolSets.create('Signs');
    pro.platform.files.outside.set('stop', Buffer.from('PNG'));
    const images = [
      { uri: 'huge', name: 'Huge.png', sizeBytes: 9e7 },
      { uri: 'stop', name: 'Stop.png', sizeBytes: 3 },
    ];
    await expect(pro.symbolSets.addImages(set.id, images)).rejects.toThrow(
      '“Huge.png” was not added.',
    );
    const [{ id: shape, name }] = pro.symbolSets.getState().sets[0].symbols;
    expect(name).toBe('Stop');
    const [styled, plain] = [await importCulverts(pro, 1), await importCulverts(pro, 1)];
    await pro.layers.restyle(styled.id, { symbol: { shape } });

    const app = await launch(pro, plan);
    await expect(app.symbolSets.create('More')).rejects.toThrow(PlanError);
    await expect(app.symbolSets.addImages(set.id, images)).rejects.toThrow(PlanError);
    await expect(app.layers.restyle(plain.id, { symbol: { shape } })).rejects.toThrow(PlanError);
    await expect(app.features.change(() => ({ schemas: { [plain.id]: [] } }))).rejects.toThrow(
      PlanError,
    );
    app.drafts.start({ at: [7, 46] });
    expect(() => app.drafts.setSymbol({ shape })).toThrow(PlanError);
    await app.layers.restyle(styled.id, { symbol: { size: 26 } });
    expect(app.layers.get(styled.id).symbol).toMatchObject({ shape, size: 26 });
    await app.symbolSets.remove(set.id);
    expect(await app.platform.files.list('symbols')).toEqual([]);
  },
);
