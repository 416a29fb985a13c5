import { randomBytes, randomUUID } from 'node:crypto';

import { pullBackup } from '@core/api/backup';
import { openApp } from '@state/app';

import { testPlatform } from '../../support/platform';
import { newBackEnd, newUser } from '.';

/** The whole app on the emulators, offline except while `sync` runs. */
export async function launchPhone(before?, backEnd = before?.platform.backEnd ?? newBackEnd()) {
  const platform = { ...testPlatform(), backEnd };
  for (const store of ['files', 'keyValue'])
    before?.platform[store].stored.forEach((value, key) => platform[store].stored.set(key, value));
  const connect = (online, wifi = online) =>
    platform.phone.setState({ connection: { online, wifi } });
  before?.connect(false);
  connect(false);
  const app = await openApp(platform);

  return {
    ...app,
    platform,
    connect,
    async signIn({ email, password }, choice: object = { enabled: true }) {
      connect(true);
      await app.session.signInWithPassword(email, password);
      connect(false);
      await app.backup.choose(choice);
    },
    async sync(wifi = true) {
      connect(true, wifi);
      await app.backup.runNow();
      const outcome = app.backup.getState();
      connect(false);
      expect(outcome.failure).toBeNull();
      return outcome;
    },
    /** Adds a layer of points, each with photos of random bytes. */
    addPoints: (names: string[], photosEach = 0) =>
      app.importData(async (batch) => {
        const layer = batch.addLayer({ name: 'Culverts', geometryType: 'point' });
        for (const name of names) {
          const photos = [];
          while (photos.length < photosEach) {
            await platform.files.write('tmp/photo', randomBytes(2000));
            photos.push(
              await batch.addPhoto('tmp/photo', { format: 'jpg', width: 4, height: 3, takenAt: 1 }),
            );
          }
          batch.addFeatures(layer.id, [
            { id: randomUUID(), name, photos, geometry: { type: 'Point', coordinates: [8, 47] } },
          ]);
        }
      }),
    named: async (name) =>
      (await app.features.search(name, 99)).find((each) => each.name === name)!,
    /** Each feature's note and the bytes of its photos, by name. */
    async work() {
      const features = await Promise.all(
        Object.keys(app.layers.getState().layers).map(app.features.load),
      );
      const bytes = ({ localPath }) => platform.files.stored.get(localPath)?.toString('base64');
      return Object.fromEntries(
        features
          .flat()
          .map(({ name, note, photos }) => [name, { note, photos: photos.map(bytes) }]),
      );
    },
  };
}

export async function phoneOf(user, choice?) {
  const phone = await launchPhone();
  await phone.signIn(user, choice);
  return phone;
}

export const storedItems = async (user) =>
  (await user.call(pullBackup, { after: 0, except: null })).items;
export const setNote = async (phone, name, note) =>
  phone.features.update((await phone.named(name)).id, (feature) => ({ ...feature, note }));
export const remove = async (phone, name) => {
  const { id } = await phone.named(name);
  return phone.features.change(() => ({ remove: [id] }));
};

export async function twoPhones(names, photosEach) {
  const user = await newUser();
  const [one, other] = [await phoneOf(user), await phoneOf(user)];
  const { layers } = await one.addPoints(names, photosEach);
  await one.sync();
  await other.sync();
  return { user, one, other, layerId: layers[0].id };
}
