import { pathLengthM } from '@core/geo/measure';
import { placeOf } from '@core/model/track';

import { noisyWalk, PATHS, placeAt } from '../fixtures/tracks/walks';
import { holdTheClock, launchWalker, settle } from '../support/walker';

holdTheClock();

async function recording() {
  const app = await launchWalker({ plan: 'free' });
  await app.recorder.start();
  return app;
}

async function finished(app) {
  const track = await app.recorder.finish();
  const reopened = await launchWalker({ after: app });
  expect(await reopened.tracks.list()).toEqual([track]);
  expect(reopened.recorder.getState().track).toBeNull();
  const segments = await reopened.tracks.segments(track.id);
  return { ...track, segments, lengths: segments.map(({ length }) => length) };
}

test('nothing bridges a pause, and location stops when nothing needs it', async () => {
  const app = await recording();
  await app.walk(0, 100);
  expect(app.gps.backgroundPurpose).toBe('Recording a track');
  await app.recorder.pause();
  await app.walk(101, 499);
  expect([app.gps.backgroundPurpose, app.gps.running().fixes]).toEqual([null, false]);
  jest.advanceTimersByTime(10_000);
  await app.recorder.resume();
  await app.walk(500, 550);
  expect(await finished(app)).toMatchObject({
    state: 'done',
    distanceM: 150,
    durationS: 152,
    lengths: [101, 51],
  });
  expect(app.gps.backgroundPurpose).toBeNull();
});

test('a batch that arrives after the pause still counts, and an old fix does not', async () => {
  const app = await recording();
  app.platform.sendFix({ at: placeAt(-5000), time: Date.now() - 600_000 });
  await app.walk(0, 20);
  const late = app.fixesAlong(21, 60);
  await app.recorder.pause();
  await app.gps.sendBatch(late.reverse());
  expect(await finished(app)).toMatchObject({ distanceM: 60, lengths: [61] });
});

test('after a kill the track waits, paused, with every point, and resumes in a new segment', async () => {
  const killed = await recording();
  await killed.walk(0, 300);
  jest.advanceTimersByTime(3_600_000);

  const app = await launchWalker({ after: killed });
  expect(app.recorder.getState()).toMatchObject({
    interrupted: true,
    track: { state: 'paused', pointCount: 301 },
  });
  await app.walk(900, 910);
  await app.recorder.loadTrail();
  expect(app.recorder.getState().trail?.fresh.at(-1)?.[0]).toBeCloseTo(placeAt(300)[0], 7);
  await app.recorder.resume();
  await app.walk(911, 930);
  expect(await finished(app)).toMatchObject({ distanceM: 320, durationS: 321, lengths: [301, 21] });
});

test('relaunched unseen by the system, it carries on the same segment', async () => {
  const killed = await recording();
  const first = killed.fixesAlong(0, 50);
  await killed.gps.sendBatch(first);
  const app = await launchWalker({ after: killed, onScreen: false });
  await app.gps.sendBatch([...first, ...app.fixesAlong(51, 80)]);
  expect(await finished(app)).toMatchObject({
    distanceM: expect.closeTo(80, 1),
    segments: [expect.any(Array)],
  });
});

test('on a full disk it says so once, and writes what it held when there is room', async () => {
  const app = await recording();
  const { keyValue } = app.platform;
  keyValue.beforeWrite = () => {
    throw new Error('database or disk is full');
  };
  await app.walk(0, 200);
  const [told] = app.notices.getState().shown;
  await app.walk(201, 400);
  expect(told.text).toContain('storage is full');
  expect([app.notices.getState().shown, app.recorder.getState().unsaved]).toEqual([[told], true]);
  await expect(app.recorder.finish()).rejects.toThrow('full');
  keyValue.beforeWrite = () => {};
  expect(await finished(app)).toMatchObject({ lengths: [401] });
});

test('it goes on, in a new segment, when the clock is set back', async () => {
  const app = await recording();
  await app.walk(0, 50);
  jest.setSystemTime(Date.now() - 3_600_000);
  for (let metres = 51; metres <= 100; metres++) {
    app.platform.sendFix(app.fixesAlong(metres, metres)[0]);
    await settle();
  }
  expect(await finished(app)).toMatchObject({ distanceM: 99, lengths: [51, 50] });
});

test.each([1.4, 0.8])(
  'the points of a noisy walk at %s m/s add up to the distance shown',
  async (speedMps) => {
    for (const [seed, path] of Object.values(PATHS).entries()) {
      const app = await recording();
      const walk = noisyWalk({ seed: seed + 1, seconds: 600, speedMps, withSpeed: true, path });
      const fixes = walk.map((fix, second) => ({ ...fix, time: Date.now() + 1000 * second }));
      jest.advanceTimersByTime(600_000);
      await app.gps.sendBatch(fixes);
      const { distanceM, segments } = await finished(app);
      expect(Math.abs(pathLengthM(segments[0].map(placeOf)) / distanceM - 1)).toBeLessThan(0.05);
    }
  },
);

test('a followed line outlasts a kill, on the same leg of an out and back, until it is stopped', async () => {
  const killed = await launchWalker();
  await killed.walk(0, 0);
  killed.following.start('Spur', [placeAt(0), placeAt(300), placeAt(0)]);
  for (const metres of [100, 200, 300, 250, 200]) await killed.walk(metres, metres);
  await settle();

  const app = await launchWalker({ after: killed });
  await app.walk(190, 190);
  expect(app.following.getState()).toMatchObject({
    name: 'Spur',
    progress: { remainingM: expect.closeTo(190, 0) },
  });
  app.following.stop();
  await settle();
  expect((await launchWalker({ after: app })).following.getState().route).toBeNull();
  expect(await app.records.keys('following')).toEqual([]);
});

test('a track with no points is not kept', async () => {
  const app = await recording();
  expect([await app.recorder.finish(), await app.tracks.list()]).toEqual([null, []]);
});

test('24 hours at 1 Hz record with small writes, and reopen whole', async () => {
  const app = await recording();
  const sizes: number[] = [];
  app.platform.keyValue.beforeWrite = (_key, value) => void sizes.push(value?.length ?? 0);
  for (let metres = 0; metres < 86_000; metres += 500) await app.walk(metres, metres + 499);
  const writesBefore = sizes.length;
  for (let metres = 86_000; metres < 86_400; metres++) await app.walk(metres, metres);

  expect(sizes.length - writesBefore).toBeGreaterThanOrEqual(400);
  expect(sizes.length - writesBefore).toBeLessThanOrEqual(404);
  expect(Math.max(...sizes)).toBeLessThan(8000);
  const { lengths, durationS, segments } = await finished(app);
  expect([lengths, durationS]).toEqual([[86_400], 86_400]);
  expect(segments[0].every(({ t }, index) => t === segments[0][0].t + 1000 * index)).toBe(true);
});
