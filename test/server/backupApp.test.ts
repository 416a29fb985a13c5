import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { randomLcg } from 'd3-random';

import { symbolPath } from '@core/model/symbolSet';

import { PHOTO_FOLDER } from '../../dev/backEnd/folderPhotos';
import { FUNCTIONS_URL } from '../../dev/backEnd/project';
import { backupOf } from '../../functions/src/backup/documents';
import { eventually, newBackEnd, newUser, server } from './support';
import {
  launchPhone,
  phoneOf,
  remove,
  setNote,
  storedItems,
  twoPhones,
} from './support/backupPhone';

const storedFiles = async ({ id }) => (await backupOf(server.db, id).files.get()).size;

test('nothing leaves the phone before the user agrees, off Wi-Fi if they say so, or to another account', async () => {
  const [first, second] = [await newUser(), await newUser()];
  const phone = await launchPhone();
  await phone.addPoints(['Culvert'], 1);
  await phone.signIn(first, {});
  await phone.sync();
  await phone.backup.choose({ enabled: true, wifiOnly: true });
  await phone.sync(false);
  expect(await storedItems(first)).toEqual([]);

  await phone.session.signOut();
  await phone.signIn(second);
  await phone.features.add({ name: 'Gate', geometry: { type: 'Point', coordinates: [1, 2] } });
  await phone.sync();
  expect((await storedItems(second)).map(({ record }) => JSON.parse(record).data.name)).toEqual([
    'Placemarks',
    'Gate',
  ]);
  expect(await storedFiles(second)).toBe(0);
});

test('a new phone gets back photos, a large polygon, a paused track and symbols', async () => {
  const { user, one, other } = await twoPhones(['Culvert <1> & “é”'], 2);
  const ring = Array.from({ length: 4000 }, (_, step) => [
    8 + Math.cos(step / 637),
    47 + Math.sin(step / 637),
  ]);
  const stand = await one.features.add({
    name: 'Stand',
    geometry: { type: 'Polygon', coordinates: [[...ring, ring[0]]] },
  });
  const segments = [0, 1].map((part) =>
    ring.slice(part * 10, part * 10 + 9).map(([lon, lat], t) => ({ lon, lat, ele: 400, t })),
  );
  const batch = one.tracks.begin();
  const writer = batch.add({ id: 'walk', name: 'Walk' });
  for (const points of segments) await writer.append(points, { startsSegment: true });
  await batch.commit();
  await one.platform.files.write('tmp/symbol', 'picture');
  const set = {
    id: 'set',
    name: 'Signs',
    ownerId: user.id,
    createdAt: 1,
    updatedAt: 1,
    symbols: [{ id: 'stop', name: 'Stop' }],
  };
  await one.importData((into) => into.addSymbolSet(set, () => 'tmp/symbol'));

  await one.sync();
  await other.sync();
  expect(await other.work()).toEqual(await one.work());
  expect(await other.named('Stand')).toEqual({ ...stand, syncState: 'synced' });
  expect(await other.tracks.segments('walk')).toEqual(segments);
  expect(other.platform.files.stored.get(symbolPath('stop'))?.toString()).toBe('picture');
  expect(Object.values(await one.backup.countWaiting(user.id))).toEqual([0, 0, 0, 0, 0]);

  await one.tracks.rename('walk', 'Morning');
  await other.tracks.rename('walk', 'Boundary');
  for (const phone of [one, other, one]) await phone.sync();
  expect(
    (await one.tracks.list()).map(({ name, pointCount }) => [name, pointCount]).sort(),
  ).toEqual([
    ['Boundary (conflicting copy)', 18],
    ['Morning', 18],
  ]);
  await one.tracks.remove('walk');
  for (const phone of [one, other]) await phone.sync();
  expect(await other.tracks.list()).toHaveLength(1);
});

test('deletions carry over, through a restart too, unless they were undone or the feature was edited elsewhere', async () => {
  const { user, one: before, other } = await twoPhones(['Deleted', 'Undone', 'Edited'], 1);
  const { Undone, Edited } = await before.work();
  await remove(before, 'Deleted');
  await (
    await remove(before, 'Undone')
  )();
  await remove(before, 'Edited');
  await setNote(other, 'Edited', 'Still there');

  const one = await launchPhone(before);
  for (const phone of [one, other, one]) await phone.sync();
  for (const phone of [one, other]) {
    expect(await phone.work()).toEqual({ Undone, Edited: { ...Edited, note: 'Still there' } });
    expect(await phone.platform.files.list('photos')).toHaveLength(2);
  }
  expect(await storedFiles(user)).toBe(2);
});

test('where both phones changed a feature both versions are kept, and a layer with new work outlives its deletion', async () => {
  const { one, other, layerId } = await twoPhones(['Both', 'One'], 1);
  const { Both, One } = await one.work();
  await setNote(one, 'Both', 'Blocked');
  await setNote(one, 'One', 'Rusty');
  await setNote(other, 'Both', 'Cleared');
  for (const phone of [one, other, one]) await phone.sync();
  for (const phone of [one, other]) {
    expect(await phone.work()).toEqual({
      Both: { ...Both, note: 'Blocked' },
      'Both (conflicting copy)': { ...Both, note: 'Cleared' },
      One: { ...One, note: 'Rusty' },
    });
  }

  await one.layers.remove(layerId);
  await other.features.add(
    { name: 'New', geometry: { type: 'Point', coordinates: [1, 2] } },
    layerId,
  );
  for (const phone of [one, other, one]) await phone.sync();
  for (const phone of [one, other]) expect(Object.keys(await phone.work())).toEqual(['New']);
});

test('a bad photo holds up neither the other photos nor its own placemark, which stays local', async () => {
  const { one, other } = await twoPhones([], 0);
  await one.addPoints(['Bad', 'Good'], 2);
  await one.platform.files.write((await one.named('Bad')).photos[0].localPath, Buffer.alloc(21e6));
  const { setbacks } = await one.sync();
  await other.sync();

  expect(setbacks).toMatchObject([{ name: 'Bad', message: expect.stringContaining('20 MB') }]);
  expect([(await one.named('Bad')).syncState, (await one.named('Good')).syncState]).toEqual([
    'local',
    'synced',
  ]);
  const { Bad, Good } = await one.work();
  expect(await other.work()).toEqual({ Good, Bad: { note: '', photos: [Bad.photos[1]] } });
});

test('a placemark saved during a long upload goes ahead of the photos that are left', async () => {
  const user = await newUser();
  const phone = await phoneOf(user);
  await phone.addPoints(['One', 'Two', 'Three'], 1);
  const { read } = phone.platform.files;
  const itemsAtEachPhoto: number[] = [];
  phone.platform.files.read = async (...range) => {
    if (itemsAtEachPhoto.push((await storedItems(user)).length) === 1) {
      await phone.features.add(
        { geometry: { type: 'Point', coordinates: [1, 2] } },
        (await phone.named('One')).layerId,
      );
      void phone.backup.runNow();
    }
    return read(...range);
  };
  phone.connect(true);
  await eventually(() => expect(itemsAtEachPhoto).toHaveLength(3));
  await phone.sync();
  expect(itemsAtEachPhoto).toEqual([4, 5, 5]);
});

test('with a third of requests failing and a restart midway, 200 photos arrive exactly once, byte for byte', async () => {
  const random = randomLcg(0.8);
  const tally = { all: 0, failed: 0 };
  // Half the failures never reach the server; for the rest it does the work and the answer is lost.
  const flaky = createServer(async (request, response) => {
    const [body, luck] = [await buffer(request), random()];
    tally.all++;
    if (luck < 1 / 3) tally.failed++;
    if (luck < 1 / 6) return response.writeHead(503).end();
    const headers = {
      authorization: request.headers.authorization,
      'content-type': request.headers['content-type'],
    };
    const reply = await fetch(FUNCTIONS_URL + request.url, { method: 'POST', headers, body });
    const answer = Buffer.from(await reply.arrayBuffer());
    if (luck < 1 / 3) response.destroy();
    else response.writeHead(reply.status).end(answer);
  }).listen(0, '127.0.0.1');
  await once(flaky, 'listening');

  const user = await newUser();
  const inStoreBefore = (await readdir(PHOTO_FOLDER)).length;
  let phone = await launchPhone(undefined, {
    ...newBackEnd(),
    functionsUrl: `http://127.0.0.1:${flaky.address().port}`,
  });
  await phone.signIn(user);
  await phone.addPoints(
    Array.from({ length: 20 }, (_, index) => `Plot ${index}`),
    10,
  );

  phone.connect(true);
  while ((await storedFiles(user)) < 60)
    await Promise.race([phone.backup.runNow(), once(flaky, 'request')]);
  phone = await launchPhone(phone);
  expect((await phone.backup.countWaiting(user.id)).photo).toBeGreaterThan(50);
  phone.connect(true);
  while ((await phone.backup.countWaiting(user.id)).feature) await phone.backup.runNow();
  phone.connect(false);
  flaky.close();

  const fresh = await phoneOf(user);
  await fresh.sync();
  expect(await fresh.work()).toEqual(await phone.work());
  expect(await fresh.platform.files.list('photos')).toHaveLength(200);
  expect(await storedFiles(user)).toBe(200);
  expect((await readdir(PHOTO_FOLDER)).length - inStoreBefore).toBe(200);
  expect(tally.failed / tally.all).toBeGreaterThan(0.28);
}, 180_000);
