import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { PhotoStore } from '@core/backup/photoStore';

import { portOf } from '../ports';
import type { Stop } from './listen';

// The Functions emulator has a temporary folder of its own, so it is handed this one.
export const PHOTO_FOLDER = (process.env.BACKSIGHT_PHOTOS ??= path.join(
  tmpdir(),
  `backsight-photos-${portOf('app')}`,
));

const fileOf = (id: string) => path.join(PHOTO_FOLDER, id);

export const folderPhotos: PhotoStore<Buffer> = {
  async put(id, bytes) {
    const unfinished = fileOf(randomUUID());
    await writeFile(unfinished, bytes);
    await rename(unfinished, fileOf(id));
  },
  get: (id) => readFile(fileOf(id)).catch(() => null),
  remove: (id) => rm(fileOf(id), { force: true }),
};

/** The folder lasts as long as the emulators' data does. */
export async function startPhotoFolder(): Promise<Stop> {
  await mkdir(PHOTO_FOLDER, { recursive: true });
  return () => rm(PHOTO_FOLDER, { recursive: true, force: true });
}
