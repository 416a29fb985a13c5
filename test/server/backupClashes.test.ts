import { putAway } from '../support/fieldData';
import { newUser, server } from './support';
import { launchPhone, phoneOf, remove, setNote, twoPhones } from './support/backupPhone';

async function freshWork(user) {
  const phone = await phoneOf(user);
  await phone.sync();
  return phone.work();
}

/** One run, which may stop short. */
async function attempt(phone) {
  phone.connect(true);
  await phone.backup.runNow();
  phone.connect(false);
}

test('a change or a deletion that arrives under the open editor loses neither side', async () => {
  const { user, one, other } = await twoPhones(['Changed', 'Deleted'], 0);
  for (const [name, elsewhere] of [
    ['Changed', () => setNote(one, 'Changed', 'Blocked')],
    ['Deleted', () => remove(one, 'Deleted')],
  ] as const) {
    other.drafts.edit(await other.named(name));
    other.drafts.set({ note: 'Typed' });
    await elsewhere();
    await one.sync();
    await attempt(other);
    await other.drafts.save();
    await other.sync();
  }
  expect(await freshWork(user)).toMatchObject({
    Changed: { note: 'Blocked' },
    'Changed (conflicting copy)': { note: 'Typed' },
    Deleted: { note: 'Typed' },
  });
});

test('what someone else deletes on a shared phone stays in the backup, and comes back with its owner', async () => {
  const { user, one, layerId } = await twoPhones(['Culvert'], 1);
  await one.addPoints(['Edited', 'Deleted']);
  await one.sync();
  await setNote(one, 'Edited', 'Unsent');
  await remove(one, 'Deleted');
  const work = await one.work();
  await one.session.signOut();
  await one.signIn(await newUser());
  await one.layers.remove(layerId);
  await one.session.signOut();
  await one.signIn(user);
  await one.sync();
  expect(await freshWork(user)).toEqual(work);
  expect(await one.work()).toEqual(work);
});

test('no feature passes into the layer of another account', async () => {
  const { one, layerId } = await twoPhones(['Culvert'], 0);
  await one.session.signOut();
  await one.signIn(await newUser());
  const theirs = await one.named('Culvert');
  const mine = await one.features.add({ geometry: theirs.geometry });
  const move = (feature, to) => one.features.update(feature.id, (now) => ({ ...now, layerId: to }));
  await expect(one.features.add({ geometry: theirs.geometry }, layerId)).rejects.toThrow(
    'another account',
  );
  await expect(move(mine, layerId)).rejects.toThrow('another account');
  await expect(move(theirs, mine.layerId)).rejects.toThrow('another account');

  const { ownerId, ...archived } = one.layers.get(layerId);
  await one.importData((batch) => batch.addLayer({ ...archived, updatedAt: Date.now() }));
  expect(one.layers.get(layerId).ownerId).toBe(ownerId);
});

test('the work of an account that was deleted elsewhere goes to a new one with its address', async () => {
  const { user, other } = await twoPhones(['Culvert'], 1);
  const { email, password } = user;
  await server.auth.deleteUser(user.id);
  await server.auth.createUser({ email, password, emailVerified: true });
  await other.session.signOut();
  await other.signIn(user);
  await other.sync();
  expect(await freshWork(user)).toEqual(await other.work());
});

test('a feature whose deletion a kill swallowed does not block a restore once its layer is gone', async () => {
  const { user, one: killed, layerId } = await twoPhones(['Stray'], 0);
  await remove(killed, 'Stray');
  await killed.addPoints(['Kept']);
  await killed.records.remove(await killed.records.keys('backup-deleted/'));
  const one = await launchPhone(killed);
  await one.layers.remove(layerId);
  await one.sync();
  expect(Object.keys(await freshWork(user))).toEqual(['Kept']);
});

test.each(['layer', 'page'])(
  'a %s that the phone can no longer read comes back from the backup',
  async (kind) => {
    const { one: before, layerId } = await twoPhones(['Culvert'], 1);
    const [work, { stored }] = [await before.work(), before.platform.keyValue];
    for (const key of stored.keys()) if (key.startsWith(`field/${kind}/`)) stored.set(key, '{');
    const one = await launchPhone(before);
    await one.work();
    await one.sync();
    expect([one.layers.get(layerId).name, await one.work()]).toEqual(['Culverts', work]);
  },
);

test('photos that a killed restore left are not swept from under the next one', async () => {
  const { user, one } = await twoPhones(['Culvert'], 2);
  const [left] = (await one.named('Culvert')).photos;
  const phone = await phoneOf(user);
  const { files } = phone.platform;
  await files.write(left.localPath, one.platform.files.stored.get(left.localPath));
  const { move } = files;
  files.move = (from, to) => putAway(phone).then(() => move(from, to));
  await phone.sync();
  expect(await phone.work()).toEqual(await one.work());
});

test('a feature is linked only to a map of its own phone, and keeps that link through an edit elsewhere', async () => {
  const { one, other } = await twoPhones(['Culvert'], 0);
  await one.features.update((await one.named('Culvert')).id, (now) => ({ ...now, mapId: 'sheet' }));
  for (const phone of [one, other]) await phone.sync();
  expect((await other.named('Culvert')).mapId).toBeNull();
  await setNote(other, 'Culvert', 'Rusty');
  for (const phone of [other, one]) await phone.sync();
  expect(await one.named('Culvert')).toMatchObject({ mapId: 'sheet', note: 'Rusty' });
});
