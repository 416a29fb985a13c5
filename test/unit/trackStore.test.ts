import sample from '../fixtures/stored/v1/tracks.json';
import { testPlatform } from '../support/platform';
import { holdTheClock, launchWalker } from '../support/walker';

holdTheClock();

const line = (count, lat = 50) =>
  Array.from({ length: count }, (_, step) => ({ lon: step * 1.23456789e-5, lat }));

async function stage(app, track, ...segments) {
  const batch = app.tracks.begin();
  const writer = batch.add(track);
  for (const points of segments) await writer.append(points, { startsSegment: true });
  return batch;
}

const add = async (app, track, ...segments) => (await stage(app, track, ...segments)).commit();
const trackKeys = (app) =>
  [...app.platform.keyValue.stored.keys()].filter((key) => key.startsWith('track'));

test('imported points are kept exactly, and the figures leave out the gaps', async () => {
  const app = await launchWalker();
  const timed = [
    { lon: 179.9995, lat: 0, ele: -3.25, t: 1000, acc: 2 },
    { lon: -179.9995, lat: 0, ele: 0, t: 61_000 },
  ];
  const segments = [timed, [{ lon: -179, lat: 1, t: 900_000 }]];
  await add(app, { id: 'a', name: 'A' }, ...segments);
  await add(app, { id: 'b', name: 'B' }, line(4000), line(4500, 51));

  const { tracks } = await launchWalker({ after: app });
  expect(await tracks.segments('a')).toEqual(segments);
  expect(await tracks.segments('b')).toEqual([line(4000), line(4500, 51)]);
  expect(await tracks.get('a')).toMatchObject({
    distanceM: expect.closeTo(111.2, 1),
    durationS: 60,
    startedAt: 1000,
    bbox: [179.9995, 0, -179, 1],
  });
});

test('a restore makes no duplicates, and replaces a track only with a newer one', async () => {
  const app = await launchWalker();
  const changes = [];
  app.tracks.onChange((each) => changes.push(...each));
  const version = (updatedAt) =>
    add(app, { id: 'a', name: `v${updatedAt}`, updatedAt }, line(updatedAt));
  expect(await version(5)).toMatchObject({ added: 1 });
  expect(await version(5)).toMatchObject({ added: 0, kept: 1 });
  expect(await version(7)).toMatchObject({ replaced: 1 });
  expect(await version(6)).toMatchObject({ kept: 1 });
  expect([await app.tracks.segments('a'), trackKeys(app).length]).toEqual([[line(7)], 2]);

  await app.tracks.mark({ id: 'a', ifUpdatedAt: 7, syncState: 'synced', ownerId: 'me' });
  await app.tracks.rename('a', ' Ridge ');
  expect(await app.tracks.get('a')).toMatchObject({
    name: 'Ridge',
    syncState: 'local',
    ownerId: 'me',
  });
  await app.tracks.remove('a');
  expect(changes.map(({ removed }) => removed)).toEqual([false, false, false, true]);
  expect(trackKeys(app)).toEqual([]);
});

test('tracks fall with what they were to be stored together with', async () => {
  const app = await launchWalker();
  const batch = await stage(app, { name: 'A' }, line(5000));
  await expect(batch.commit(() => Promise.reject(new Error('no layers')))).rejects.toThrow(
    'no layers',
  );
  expect([await app.tracks.list(), trackKeys(app)]).toEqual([[], []]);
});

test('a kill at any write of a replacement or a deletion leaves one whole version or none', async () => {
  const outcomes = new Set();
  for (let allowed = 0; allowed < 16; allowed++) {
    const app = await launchWalker();
    await add(app, { id: 'a', name: 'old', updatedAt: 1 }, line(3));
    let left = allowed;
    app.platform.keyValue.beforeWrite = () => {
      if (left-- <= 0) throw new Error('killed');
    };
    await add(app, { id: 'a', name: 'new' }, line(4001))
      .then(() => app.tracks.remove('a'))
      .catch(() => {});
    app.platform.keyValue.beforeWrite = () => {};

    const { tracks } = await launchWalker({ after: app });
    const found = await Promise.all(
      (await tracks.list()).map(
        async ({ id, name }) => `${name} ${(await tracks.segments(id)).flat().length}`,
      ),
    );
    outcomes.add(`${found} in ${trackKeys(app).length} keys`);
  }
  expect([...outcomes]).toEqual(['old 3 in 2 keys', 'new 4001 in 3 keys', ' in 0 keys']);
});

test('a track whose head is lost is rebuilt from its pages, with a gap for a damaged one', async () => {
  const app = await launchWalker();
  await add(app, { name: 'A' }, line(9000));
  const { stored } = app.platform.keyValue;
  stored.delete(trackKeys(app).find((key) => key.startsWith('track/')));
  stored.set(
    trackKeys(app).find((key) => key.endsWith('/1')),
    '{',
  );

  const { tracks } = await launchWalker({ after: app });
  const [{ id, name }] = await tracks.list();
  expect([name, (await tracks.segments(id)).map(({ length }) => length)]).toEqual([
    'Recovered track',
    [4000, 1000],
  ]);
});

test('opens what version 1 stored', async () => {
  const platform = testPlatform();
  for (const [key, value] of Object.entries(sample))
    platform.keyValue.stored.set(key, JSON.stringify(value));
  const app = await launchWalker({ after: { platform } });

  expect(await app.tracks.list()).toMatchObject([
    { id: 'ridge', name: 'Ridge walk', distanceM: 64.6 },
  ]);
  expect(await app.tracks.segments('ridge')).toEqual([
    [
      { lon: -3.2, lat: 54.5, ele: 412.5, t: 1798790400000, acc: 4 },
      { lon: -3.199, lat: 54.5, ele: 415, t: 1798790450000, acc: 5 },
    ],
    [{ lon: -3.19, lat: 54.51 }],
  ]);
  expect(app.recorder.getState().track).toMatchObject({ state: 'paused', pointCount: 1 });
  expect(app.geofences.getState().watched).toMatchObject([
    { name: 'Quarry', radiusM: 80, lastState: 'inside' },
  ]);
  expect(app.gpsSettings.getState()).toMatchObject({
    antennaHeightM: 1.8,
    receiver: { name: 'Rover' },
  });
  expect(app.following.getState()).toMatchObject({
    name: 'Ridge walk',
    route: { line: sample['following/0'].data },
  });
  expect(app.toasts()).toEqual([]);
});
