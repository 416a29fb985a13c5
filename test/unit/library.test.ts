import { WGS84 } from '@core/crs/crs';
import { openApp } from '@state/app';

import sample from '../fixtures/stored/v1/maps.json';
import { testPlatform } from '../support/platform';

const POINTS = [
  { spot: [0.1, 0.2], at: [10, 50.01], origin: 'Gate' },
  { spot: [0.9, 0.8], at: [10.02, 50], origin: 'Bridge' },
];

/** An engine that does what the words in the source file say. */
const scriptedEngine =
  (files) =>
  async (job, input, { paths, signal, onEvent }) => {
    const words = String(files.stored.get(paths.source));
    if (job === 'showPicture')
      return { outcome: 'picture', widthPx: 800, heightPx: 600, pageCount: 1 };
    if (words.includes('plain') && !input.placement)
      return { outcome: 'no-location', message: 'None' };
    if (words.includes('locked') && input.password !== 'sesame')
      return { outcome: 'password', message: 'Locked' };
    await files.write(paths.tiles, `tiles of ${words}`);
    await onEvent({ type: 'progress', fraction: 0.5 });
    if (words.includes('slow'))
      await new Promise((_, reject) => signal.addEventListener('abort', reject));
    await files.write(paths.thumbnail, 'jpeg');
    const bbox = words.includes('elsewhere') ? [20, 40, 20.02, 40.01] : [10, 50, 10.02, 50.01];
    return {
      outcome: 'map',
      fileType: 'geotiff',
      sheet: {
        frameKey: 'main',
        crs: WGS84,
        bbox,
        neatline: [],
        metresPerPixel: 1,
        widthPx: 8,
        heightPx: 6,
      },
      frames: [{ key: 'main', label: 'Map', bbox }],
      pyramid: { minZoom: 10, maxZoom: 12, tileSize: 256 },
    };
  };

async function launch(before?) {
  const platform = testPlatform(before?.platform);
  const { files, phone } = platform;
  const app = await openApp(platform);
  app.engine.run = scriptedEngine(files);
  app.engine.warmUp = async () => {};
  const outside = (words, sizeBytes = null) => {
    files.outside.set(words, Buffer.from(`II*\0${words}`));
    return { uri: words, name: `${words}.tif`, sizeBytes };
  };
  return {
    ...app,
    files,
    outside,
    bring: (...all) => app.imports.importFiles(all.map((words) => outside(words))),
    swap(id, words) {
      phone.setState({ picked: [outside(words)] });
      return app.imports.pickEdition(id);
    },
    maps: () => Object.values(app.library.getState().maps),
    problems: () => app.imports.getState().problems,
    paths: () => [...files.stored.keys()].sort(),
  };
}

const when = (store, holds) =>
  new Promise<void>((resolve) => store.subscribe((state) => holds(state) && setImmediate(resolve)));
const halfway = (app) => when(app.library, ({ progress }) => Object.values(progress)[0]?.fraction);

test('an import cut short by a kill is failed at the next launch, and a retry finishes it', async () => {
  const killed = await launch();
  void killed.bring('slow');
  await halfway(killed);

  const app = await launch(killed);
  const [{ id, state, error, localPath }] = app.maps();
  expect([state, error]).toEqual(['failed', 'The app closed before the import finished.']);
  expect(app.paths()).toEqual([localPath]);
  await app.files.write(localPath, 'quick');
  await app.imports.retry(id);
  expect(app.maps()).toMatchObject([{ id, state: 'ready', error: null }]);
});

test('a cancelled import leaves nothing and reports nothing', async () => {
  const app = await launch();
  const importing = app.bring('slow');
  await halfway(app);
  await app.library.remove(app.maps()[0].id);
  await importing;
  expect([app.problems(), app.paths(), (await launch(app)).maps()]).toEqual([[], [], []]);
});

test.each([10, null])('a file needs twice its size free (declared size %s)', async (declared) => {
  const app = await launch();
  const usedBytes = () =>
    [...app.files.stored.values()].reduce((sum, { length }) => sum + length, 0);
  for (const [room, imported] of [
    [19, 0],
    [20, 1],
  ]) {
    app.files.freeBytes = async () => room - usedBytes();
    await app.imports.importFiles([app.outside('sheets', declared)]);
    expect(app.maps()).toHaveLength(imported);
  }
  expect(app.problems()).toMatchObject([{ message: expect.stringMatching(/Not enough storage/) }]);
});

test('imports that race for the last slots do not pass the quota, nor does placing', async () => {
  const app = await launch();
  await app.bring('plain');
  const [{ fileName, placeable }] = app.problems();
  await Promise.all([app.bring('a', 'b'), app.bring('c', 'd'), app.bring('e')]);
  expect(app.problems().filter(({ needsPlan }) => needsPlan)).toHaveLength(2);
  await expect(app.imports.adopt(fileName, placeable)).rejects.toThrow(/3 imported maps/);
  expect(app.maps()).toHaveLength(3);
  await app.imports.clearProblems();
  expect(await app.files.list('tmp')).toEqual([]);
});

test('a map whose record was lost comes back from its file', async () => {
  const before = await launch();
  await before.bring('sheet');
  before.platform.keyValue.stored.clear();
  const app = await launch(before);
  expect(app.maps()).toMatchObject([{ name: 'Recovered map', state: 'failed' }]);
  await app.imports.retry(app.maps()[0].id);
  expect(app.maps()[0].state).toBe('ready');
  expect(app.paths()).toHaveLength(3);
});

test('a password is asked for until it is right, and is never stored', async () => {
  const app = await launch();
  const answers = ['wrong', 'sesame'];
  app.mapQuestions.subscribe(({ open }) => open[0]?.answer(answers.shift()));
  await app.bring('locked');
  expect([answers, app.maps()[0].state]).toEqual([[], 'ready']);
  expect([...app.platform.keyValue.stored.values()].join()).not.toContain('sesame');
});

describe('a new edition', () => {
  test('keeps the map, its features and its slot, and drops the old files', async () => {
    const app = await launch();
    await app.bring('monday', 'b', 'c');
    const { id } = app.maps()[0];
    const feature = await app.features.add({
      mapId: id,
      geometry: { type: 'Point', coordinates: [10, 50] },
    });
    await app.swap(id, 'tuesday');

    const again = await launch(app);
    const { name, edition, localPath, tiled } = again.library.get(id);
    expect([name, edition.fileName]).toEqual(['monday', 'tuesday.tif']);
    for (const path of [localPath, tiled[0].tilesPath])
      expect(String(app.files.stored.get(path))).toContain('tuesday');
    expect(await app.files.list(`maps/${id}`)).toHaveLength(3);
    expect((await again.features.find(feature.id)).mapId).toBe(id);
  });

  test.each([
    ['has no location', (app, id) => app.swap(id, 'plain')],
    ['shows another place', (app, id) => app.swap(id, 'elsewhere')],
    ['is cut short by a kill', (app, id) => Promise.race([app.swap(id, 'slow'), halfway(app)])],
    [
      'is cancelled',
      (app, id) =>
        Promise.all([app.swap(id, 'slow'), halfway(app).then(() => app.library.stopWork(id))]),
    ],
    [
      'cannot be recorded',
      (app, id) => {
        app.platform.keyValue.beforeWrite = jest.fn().mockImplementationOnce(() => {
          throw new Error('disk is full');
        });
        return app.swap(id, 'tuesday');
      },
    ],
  ])('that %s leaves the old map whole', async (_, attempt) => {
    const app = await launch();
    await app.bring('monday');
    const [maps, stored] = [app.maps(), new Map(app.files.stored)];
    await attempt(app, maps[0].id);
    expect((await launch(app)).maps()).toEqual(maps);
    expect(app.files.stored).toEqual(stored);
  });
});

describe('placing by hand', () => {
  async function begin() {
    const app = await launch();
    await app.bring('plain');
    expect(app.maps()).toEqual([]);
    const id = await app.imports.adopt('plain.tif', app.problems()[0].placeable);
    await app.placing.open(id);
    return { app, id };
  }

  test('points survive a kill, and a dropped correction changes nothing', async () => {
    const { app: killed, id } = await begin();
    await killed.placing.setPoint(0, POINTS[0]);
    const app = await launch(killed);
    expect(app.library.get(id).state).toBe('unplaced');
    await app.placing.open(id);
    await app.placing.setPoint(1, POINTS[1]);
    await app.placing.finish();
    const placed = app.library.get(id);
    expect(placed).toMatchObject({
      state: 'ready',
      countsTowardQuota: true,
      placement: { points: POINTS },
    });

    await app.placing.open(id);
    await app.placing.removePoint(0);
    await app.placing.leave();
    expect(app.library.get(id)).toEqual(placed);
  });

  test('leaving with no points leaves no map', async () => {
    const { app } = await begin();
    await app.placing.leave();
    expect([app.maps(), app.paths()]).toEqual([[], []]);
  });
});

test('a library stored in version 1 opens whole', async () => {
  const platform = testPlatform();
  for (const [key, record] of Object.entries(sample))
    await platform.keyValue.set(key, JSON.stringify(record));
  const app = await launch({ platform });
  const { 'library-view': view, ...maps } = sample;
  expect(app.maps()).toMatchObject(Object.values(maps).map(({ data }) => data));
  expect(app.library.view.getState()).toEqual(view.data);
});
