import { randomBytes, randomUUID } from 'node:crypto';

import {
  downloadPhoto,
  MAX_ACCOUNT_BYTES,
  MAX_FILE_BYTES,
  pullBackup,
  pushBackup,
  removePhoto,
  uploadPhoto,
} from '@core/api/backup';

import { backupOf } from '../../functions/src/backup/documents';
import { firestorePhotos } from '../../functions/src/backup/firestorePhotos';
import sample from '../fixtures/stored/v1/backup.json';
import { expectGuarded, newUser, server } from './support';
import { launchPhone } from './support/backupPhone';

const PHOTO = new Uint8Array(randomBytes(100));
const photo = { id: '__photo__' };
const everything = { after: 0, except: null };
const pushOf = (record, after = 0) => ({
  after,
  pushId: randomUUID(),
  items: [{ kind: 'feature' as const, id: 'culvert', record, pictures: record ? [photo.id] : [] }],
});

test('every endpoint needs a live token', async () => {
  await expectGuarded(pullBackup, everything);
  await expectGuarded(pushBackup, pushOf('mine'));
  await expectGuarded(uploadPhoto, photo, PHOTO);
  await expectGuarded(downloadPhoto, photo);
  await expectGuarded(removePhoto, photo);
});

test('a user who knows another’s ids can neither read nor change their backup', async () => {
  const [owner, stranger] = [await newUser(), await newUser()];
  await owner.call(uploadPhoto, photo, PHOTO);
  await owner.call(pushBackup, pushOf('mine'));

  expect((await stranger.call(pullBackup, everything)).items).toEqual([]);
  await expect(stranger.call(downloadPhoto, photo)).rejects.toMatchObject({ kind: 'notFound' });
  await stranger.call(uploadPhoto, photo, randomBytes(100));
  await stranger.call(pushBackup, pushOf(null));
  await stranger.call(removePhoto, photo);

  expect((await owner.call(pullBackup, everything)).items).toMatchObject([{ record: 'mine' }]);
  expect(await owner.call(downloadPhoto, photo)).toEqual(PHOTO);
});

test('a phone that has not seen the latest revision cannot push, nor remove a photo in use', async () => {
  const user = await newUser();
  await user.call(uploadPhoto, photo, PHOTO);
  await user.call(pushBackup, pushOf('first'));
  await expect(user.call(pushBackup, pushOf('second'))).rejects.toMatchObject({ kind: 'conflict' });
  await user.call(removePhoto, photo);
  expect(await user.call(downloadPhoto, photo)).toEqual(PHOTO);
});

test('a photo and an account have their limits, and a full account can still delete', async () => {
  const user = await newUser();
  await expect(
    user.call(uploadPhoto, photo, new Uint8Array(MAX_FILE_BYTES + 1)),
  ).rejects.toMatchObject({ kind: 'tooLarge' });
  await user.call(pushBackup, pushOf('mine'));
  await backupOf(server.db, user.id).head.update({ bytes: MAX_ACCOUNT_BYTES - 99 });
  await expect(user.call(uploadPhoto, photo, PHOTO)).rejects.toThrow('Your backup is full');
  expect(await user.call(pushBackup, pushOf(null, 1))).toEqual({ revision: 2, missing: [] });
});

test('the production store keeps a photo larger than a document, and removes all of it', async () => {
  const [store, id, bytes] = [firestorePhotos(server.db), randomUUID(), randomBytes(2_000_000)];
  await store.put(id, bytes);
  expect(bytes.equals(await store.get(id))).toBe(true);
  await store.remove(id);
  expect(await store.get(id)).toBeNull();
  expect((await server.db.collectionGroup('photoPieces').get()).size).toBe(0);
});

test('a backup and a phone’s queue in format 1 open', async () => {
  const user = await newUser();
  for (const [id, text] of Object.entries(sample.files))
    await user.call(uploadPhoto, { id }, Buffer.from(text));
  await user.call(pushBackup, { after: 0, pushId: 'sample', items: sample.items });
  const blank = await launchPhone();
  await blank.signIn(user, {});
  for (const [key, text] of Object.entries(sample.records))
    blank.platform.keyValue.stored.set(key.replace('USER', user.id), text.replace('USER', user.id));

  const phone = await launchPhone(blank);
  await phone.sync();
  expect(await phone.work()).toEqual({
    'Culvert 1': { note: 'Half blocked', photos: [btoa('photo')] },
  });
  expect(await phone.tracks.segments('walk')).toEqual([
    [{ lon: 8, lat: 47, ele: 400, t: 1000, acc: 5 }],
    [{ lon: 8.1, lat: 47.1 }],
  ]);
  expect((await user.call(pullBackup, everything)).items.at(-1)).toMatchObject({
    id: 'old',
    record: null,
  });
});
