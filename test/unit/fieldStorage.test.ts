import fc from 'fast-check';

import { ringAround } from '@core/geo/circle';

import { culverts, importCulverts } from '../fixtures/field/culverts';
import sample from '../fixtures/stored/v1/field-data.json';
import {
  addPhoto,
  everything,
  launch,
  near,
  photoFiles,
  point,
  putAway,
} from '../support/fieldData';
import { testPlatform } from '../support/platform';

const fieldKeys = ({ platform }, part = 'field') =>
  [...platform.keyValue.stored.keys()].filter((key) => key.includes(part));

test('saving a placemark writes and reads as little with 50,000 features as with 5,000', async () => {
  async function cost(count) {
    const first = await launch();
    const { id } = await importCulverts(first, count);
    const get = jest.spyOn(first.platform.keyValue, 'get');
    const pagesRead = () => get.mock.calls.filter(([key]) => key.includes('/page/')).length;
    const app = await launch(first);
    expect(pagesRead()).toBe(0);
    let bytes = 0;
    app.platform.keyValue.beforeWrite = (key, value) =>
      void (bytes += key.length + (value?.length ?? 0));
    app.drafts.start({ at: [7, 46] });
    app.drafts.set({ layerId: id });
    expect((await app.drafts.save())?.name).toBe(`Culvert ${count + 1}`);
    expect(pagesRead()).toBe(1);
    return bytes;
  }
  const [usual, large] = [await cost(5000), await cost(50_000)];
  expect(usual).toBeLessThan(8000);
  expect(Math.abs(large - usual)).toBeLessThan(16);
});

test('placemarks saved one by one never rewrite more than a light page', async () => {
  const app = await launch();
  let most = 0;
  app.platform.keyValue.beforeWrite = (_key, value) =>
    void (most = Math.max(most, value?.length ?? 0));
  for (const feature of culverts(160)) await app.features.add(feature);
  expect(most).toBeLessThan(25_000);
  expect(fieldKeys(app, '/page/')).toHaveLength(4);
});

test('a polygon beyond Android’s 2 MB, with a hole and heights, comes back exactly', async () => {
  const app = await launch();
  const outer = Array.from({ length: 60_000 }, (_, step) => [
    7 + Math.cos(step / 9550),
    46 + Math.sin(step / 9550),
    step,
  ]);
  const geometry = {
    type: 'MultiPolygon',
    coordinates: [[[...outer, outer[0]], ringAround([7, 46], 50)]],
  };
  // Long enough that a surrogate pair must lie across a cut, whichever way the text is aligned.
  const note = `${'🌲'.repeat(160_000)}"${'🌲'.repeat(160_000)}`;
  const { id } = await app.features.add({ geometry, note } as any);
  const reopened = await launch(app);
  const found = await reopened.features.find(id);
  expect(JSON.stringify([found?.geometry, found?.note]) === JSON.stringify([geometry, note])).toBe(
    true,
  );
  expect(await near(reopened, [7, 46], 10)).toEqual([]);
  expect(await near(reopened, [7.1, 46], 10)).toMatchObject([{ distanceM: 0 }]);
  await reopened.features.change(() => ({ remove: [id] }));
  expect(fieldKeys(app, '/page/')).toEqual([]);
});

test('any run of changes leaves memory, the map’s contents and the disk in agreement', async () => {
  const action = fc.tuple(
    fc.constantFrom('add', 'rename', 'move', 'remove', 'undo', 'relaunch'),
    fc.nat(),
    fc.constantFrom(1, 3, 140),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(action, { minLength: 6, maxLength: 14 }), async (actions) => {
      let app = await launch();
      const ids = [
        (await importCulverts(app, 270)).id,
        (await app.layers.create({ name: 'Other', geometryType: 'point' })).id,
      ];
      const line = ({ id, layerId, name }) => `${id} ${layerId} ${name}`;
      const stored = async () => (await everything(app)).flatMap(({ features }) => features);
      let model = await stored();
      let undos: any[] = [];
      for (const [kind, from, count] of actions) {
        const chosen = model.slice(from % (model.length || 1)).slice(0, count);
        const rest = model.filter((each) => !chosen.includes(each));
        if (kind === 'relaunch') [app, undos] = [await launch(app), []];
        else if (kind === 'add')
          [model, undos] = [[...model, await app.features.add(point(), ids[from % 2])], []];
        else if (kind === 'undo') model = (await undos.pop()?.()) ?? model;
        else {
          const change = kind === 'move' ? { layerId: ids[from % 2] } : { name: `Renamed ${from}` };
          const update = kind === 'remove' ? [] : chosen.map((each) => ({ ...each, ...change }));
          const undo = await app.features.change(() => ({
            update,
            remove: kind === 'remove' ? chosen.map(({ id }) => id) : [],
          }));
          const before = model;
          undos.push(() => undo().then(() => before));
          model = [...rest, ...update];
        }
        const lines = model.map(line).sort().join();
        const { tallies } = app.layers.getState();
        expect(tallies[ids[0]].count + tallies[ids[1]].count).toBe(model.length);
        expect((await stored()).map(line).sort().join()).toBe(lines);
        expect(
          (await near(app, [7, 46], Infinity))
            .map(({ feature }) => line(feature))
            .sort()
            .join(),
        ).toBe(lines);
      }
      expect(JSON.stringify(await everything(await launch(app)))).toBe(
        JSON.stringify(await everything(app)),
      );
    }),
    { seed: 3, numRuns: 15 },
  );
});

describe('an import', () => {
  const restore = (app, feature, schema: any[] = []) =>
    app.importData(async (batch) => {
      batch.addLayer({ id: 'plots', name: 'Plots', geometryType: 'point', schema, createdAt: 1 });
      await app.platform.files.write('tmp/a', 'JPEG');
      const photo = await batch.addPhoto('tmp/a', {
        id: 'a',
        format: 'jpg',
        width: 1,
        height: 1,
        takenAt: 1,
      });
      batch.addFeatures('plots', [
        { ...point(), id: 'one', createdAt: 1, photos: [photo], ...feature },
      ]);
    });

  it('keeps ids and times, makes no duplicates, and never overwrites a newer edit', async () => {
    const first = await launch();
    expect(await restore(first, { name: 'Old', updatedAt: 5 })).toMatchObject({
      added: 1,
      kept: 0,
    });
    const app = await launch(first);
    expect(await restore(app, { name: 'Old', updatedAt: 5 })).toMatchObject({ added: 0, kept: 1 });
    const newer = { name: 'Newer', updatedAt: 6, attributes: { Age: 40 } };
    expect(await restore(app, newer, [{ key: 'Age', type: 'number' }])).toMatchObject({
      replaced: 1,
    });
    await restore(app, { name: 'Old', updatedAt: 5 });
    expect(await everything(app)).toMatchObject([
      { schema: [{ key: 'Age' }], features: [{ ...newer, createdAt: 1 }] },
    ]);
    expect(photoFiles(app)).toEqual(['photos/a.jpg']);
  });

  it('leaves nothing when it is cancelled or holds a feature that could not be read back', async () => {
    const app = await launch();
    await expect(restore(app, { name: 'Bad', ...point(NaN) })).rejects.toThrow(
      'Bad cannot be saved: its geometry',
    );
    await expect(restore(app, { id: '../one' })).rejects.toThrow('its id is not valid');
    const stop = new AbortController();
    const cancelled = app.importData(
      (batch) =>
        batch.addFeatures(batch.addLayer({ name: 'A', geometryType: 'point' }).id, culverts(600)),
      { signal: stop.signal, onProgress: () => stop.abort() },
    );
    await expect(cancelled).rejects.toMatchObject({ name: 'AbortError' });
    expect([await everything(app), fieldKeys(app, 'field/'), photoFiles(app)]).toEqual([
      [],
      [],
      [],
    ]);
  });
});

describe('damage', () => {
  it('loses nothing when iOS loses its small values, and from then on sweeps no photo', async () => {
    const app = await launch();
    await importCulverts(app, 300, { photos: 1 });
    await app.features.add(point());
    const before = await everything(app);
    const { stored } = app.platform.keyValue;
    for (const [key, value] of stored) if (value.length <= 1024) stored.delete(key);
    expect(stored.has('field-head')).toBe(false);
    await app.platform.files.write('photos/unknown.jpg', 'JPEG');

    const rebuilt = await launch(app);
    expect(await everything(rebuilt)).toEqual(before);
    await rebuilt.features.add(point());
    const later = await launch(app);
    await everything(later);
    await putAway(later);
    expect(photoFiles(app)).toHaveLength(2);
  });

  it('sets unreadable records aside, keeps their photos, and rebuilds a layer from its pages', async () => {
    const app = await launch();
    await importCulverts(app, 300, { photos: 1 });
    for (const part of ['/layer/', '/1@'])
      app.platform.keyValue.stored.set(fieldKeys(app, part)[0], '{"format":1,"da');
    const reopened = await launch(app);
    const [layer] = await everything(reopened);
    expect(layer).toMatchObject({
      name: 'Recovered layer',
      schema: [{ type: 'number' }, { type: 'text' }, { type: 'text' }],
    });
    expect(layer.features).toHaveLength(50);
    expect(reopened.notices.getState().shown[0].text).toMatch(/set aside/);
    await putAway(reopened);
    expect([fieldKeys(app, 'unreadable/').length, photoFiles(app).length]).toEqual([2, 1]);
  });
});

test('a backup hears of each change, and its marks are no change', async () => {
  const app = await launch();
  const heard: string[] = [];
  app.fieldSync.onChange((changes) =>
    heard.push(...changes.map(({ kind, removed }) => (removed ? '-' : '+') + kind)),
  );
  const { id, layerId, updatedAt: outdated } = await app.features.add(point());
  await addPhoto(app, id, 'view');
  const { updatedAt, photos } = app.features.get(id)!;

  await app.fieldSync.mark({ features: [{ id, ifUpdatedAt: outdated, syncState: 'synced' }] });
  expect(app.layers.getState().tallies[layerId].unsynced).toBe(1);
  await app.fieldSync.mark({
    layers: [{ id: layerId, ownerId: 'user' }],
    features: [
      { id, ifUpdatedAt: updatedAt, syncState: 'synced', remoteKeys: { [photos[0].id]: 'key' } },
    ],
  });
  expect(app.layers.getState().tallies[layerId].unsynced).toBe(0);
  expect(await everything(await launch(app))).toMatchObject([
    {
      ownerId: 'user',
      features: [{ updatedAt, syncState: 'synced', photos: [{ remoteKey: 'key' }] }],
    },
  ]);
  await app.layers.remove(layerId);
  expect(heard).toEqual([
    '+layer',
    '+feature',
    '+feature',
    '+photo',
    '-feature',
    '-photo',
    '-layer',
  ]);
  expect([fieldKeys(app, 'field/'), photoFiles(app)]).toEqual([[], []]);
});

test('field data stored in format 1 opens whole', async () => {
  const platform = testPlatform();
  for (const [key, value] of Object.entries(sample))
    platform.keyValue.stored.set(key, JSON.stringify(value));
  const app = await launch({ platform });
  expect(await everything(app)).toMatchObject([
    {
      name: 'Culverts',
      labelKey: 'Condition',
      schema: [{ key: 'Condition', options: ['Good', 'Poor'] }],
      features: [
        {
          name: 'Culvert 13',
          geometry: { coordinates: [7.5, 46.5, 812.4] },
          attributes: { Condition: 'Poor' },
          averagedFixes: 30,
          fixQuality: 4,
          symbol: { shape: 'stop' },
          photos: [{ localPath: 'photos/inlet.jpg', lat: 46.5 }],
        },
      ],
    },
    { name: 'Trails', features: [{ name: 'In two pieces', geometry: { type: 'LineString' } }] },
  ]);
  expect(app.symbolSets.getState().sets).toMatchObject([
    { name: 'Signs', symbols: [{ name: 'Stop' }] },
  ]);
  expect(await app.drafts.save()).toMatchObject({
    name: 'Culvert 14',
    note: 'Half typed',
    attributes: { Condition: 'Good' },
  });
  expect(app.notices.getState().shown).toEqual([]);
});
