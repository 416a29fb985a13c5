import { PlanError } from '@core/plans';

import { placeAt } from '../fixtures/tracks/walks';
import { holdTheClock, launchWalker, settle } from '../support/walker';

holdTheClock();

function addFence(app, name, more = {}) {
  jest.advanceTimersByTime(1);
  const geometry = { type: 'Point', coordinates: placeAt(200) };
  return app.geofences.add({ name, geometry, radiusM: 50, trigger: 'both', scope: 'map', ...more });
}

async function openMap(app, id) {
  jest.advanceTimersByTime(1);
  if (!app.library.getState().maps[id])
    await app.library.add({
      id,
      name: id,
      source: 'online',
      fileType: 'tiles',
      state: 'ready',
      sizeBytes: 0,
      countsTowardQuota: false,
    });
  app.mapView.open(id);
  await settle();
}

async function onMap(plan) {
  const app = await launchWalker({ plan });
  await openMap(app, 'North');
  return app;
}

const watched = (app) => app.geofences.getState().watched.map(({ name }) => name);
const alerts = (app) => app.gps.notifications.map(({ title }) => title);

test('Free has none, Plus five on each map, and only Pro global ones', async () => {
  await expect(addFence(await onMap('free'), 'A')).rejects.toThrow(PlanError);

  const app = await onMap('plus');
  for (const name of 'ABCDE') await addFence(app, name);
  await expect(addFence(app, 'F')).rejects.toThrow('allows 5 geofences on each map');
  await expect(addFence(app, 'F', { scope: 'global' })).rejects.toThrow(PlanError);
  await openMap(app, 'South');
  await expect(addFence(app, 'F', { radiusM: NaN })).rejects.toThrow('from 5 m to 100 km');
  await addFence(app, 'F');
  expect([watched(app), app.toasts()]).toEqual([
    ['F'],
    ['No longer watching 5 geofences on “North”.'],
  ]);
});

test('a fence made from a line takes its name, and alerts within 20 m of it', async () => {
  const app = await onMap('plus');
  const geometry = { type: 'LineString' as const, coordinates: [placeAt(200), placeAt(300)] };
  app.fenceDraft.begin({ name: 'Stream', geometry });
  await app.geofences.add({ ...app.fenceDraft.getState().terms, ...app.fenceDraft.shape() });
  await app.walk(150, 178);
  expect(alerts(app)).toEqual([]);
  await app.walk(179, 184);
  expect(alerts(app)).toEqual(['Entered Stream']);
});

test('alerts once, with no track recording, and not again after a restart', async () => {
  const first = await onMap('plus');
  const { id } = await addFence(first, 'Quarry');
  const approach = first.fixesAlong(100, 200);
  await first.gps.sendBatch(approach);
  expect([alerts(first), first.gps.backgroundPurpose]).toEqual([
    ['Entered Quarry'],
    'Watching 1 geofence',
  ]);
  expect(first.fenceAlerts.getState().unread).toHaveLength(1);

  const app = await launchWalker({ after: first, plan: 'plus', onScreen: false });
  await app.gps.sendBatch(approach);
  await app.walk(200, 269);
  expect(alerts(app)).toEqual([]);
  await app.walk(270, 272);
  expect(alerts(app)).toEqual(['Left Quarry']);

  await app.geofences.update(id, { active: false });
  await app.walk(272, 200);
  expect([alerts(app).length, app.gps.running().fixes]).toEqual([1, false]);
});

test('a blurred or long-kept position raises no alert', async () => {
  const app = await onMap('plus');
  await addFence(app, 'Quarry');
  await app.gps.sendBatch([
    { at: placeAt(200), time: Date.now() - 3_600_000 },
    { at: placeAt(200), accuracyM: 2000 },
  ]);
  expect(alerts(app)).toEqual([]);
});

test('a lapsed plan switches off what it does not cover, says so, and deletes nothing', async () => {
  const app = await onMap('pro');
  await addFence(app, 'Everywhere', { scope: 'global' });
  for (const name of 'ABCDE') await addFence(app, name);
  const sixth = await addFence(app, 'F');
  app.platform.setPlan('plus');
  await settle();
  expect(watched(app)).toEqual([...'ABCDE']);
  expect(app.toasts()).toEqual(['2 geofences switched off. The Plus plan does not cover them.']);
  await expect(app.geofences.update(sixth.id, { active: true })).rejects.toThrow(PlanError);

  const free = await launchWalker({ after: app, plan: 'free' });
  expect([watched(free), Object.keys(free.geofences.getState().byId).length]).toEqual([[], 7]);
});

test('a deleted or absent map leaves its fences switched off, to join another', async () => {
  const app = await onMap('plus');
  const fence = await addFence(app, 'Quarry');
  await app.library.remove('North');
  expect(app.geofences.getState().byId[fence.id]).toMatchObject({ active: false, mapId: null });
  await expect(app.geofences.update(fence.id, { active: true })).rejects.toThrow('Open one first');

  const other = await launchWalker({ plan: 'plus' });
  expect([await other.geofences.restore([fence]), await other.geofences.restore([fence])]).toEqual([
    1, 0,
  ]);
  await openMap(other, 'South');
  expect(watched(other)).toEqual([]);
  await other.geofences.update(fence.id, { active: true });
  expect(watched(other)).toEqual(['Quarry']);
});
