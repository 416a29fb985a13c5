import { UserError } from '@core/errors';
import { type Circumstances, readExif } from '@core/features/exif';
import { MAX_PHOTOS, type Photo } from '@core/model/photo';
import type { PhotoFiles } from '@data/field/photoFiles';
import { writePhoto } from '@data/field/pictures';
import { SCRATCH } from '@platform/files';
import type { Picture } from '@platform/media';
import type { Base } from '@state/base';

export type Photos = ReturnType<typeof createPhotos>;

export function requireRoomForPhoto(held: readonly Photo[]): void {
  if (held.length >= MAX_PHOTOS)
    throw new UserError(`There is room for ${MAX_PHOTOS} photos. Remove one to add another.`);
}

export function createPhotos({ platform }: Base, photoFiles: PhotoFiles) {
  /** Stores a picture as a photo, and removes it again if `record` cannot note it. */
  async function adopt(
    picture: Picture,
    known: Partial<Circumstances>,
    record: (photo: Photo) => Promise<unknown>,
  ) {
    const path = `${SCRATCH}/${platform.device.newId()}.jpg`;
    const taken = { takenAt: Date.now(), ...readExif(picture.exif ?? {}), ...known };
    const { photo } = await photoFiles.place(
      path,
      await writePhoto(platform, picture.uri, path, taken),
    );
    try {
      await record(photo);
    } catch (error) {
      await photoFiles.remove([photo]);
      throw error;
    }
    platform.pictures.release(picture.uri);
  }

  return { adopt };
}
