import { UserError } from '@core/errors';
import {
  type NewPhoto,
  type Photo,
  photoPath,
  PHOTOS_FOLDER,
  photoSchema,
} from '@core/model/photo';
import { type FileStore, SCRATCH } from '@platform/files';

const BIN = `${SCRATCH}/deleted`;
const binned = ({ localPath }: Photo): string => `${BIN}/${localPath}`;

export type PhotoFiles = ReturnType<typeof createPhotoFiles>;

/**
 * A photo's file is in place before any record names it, and leaves only after the last one that
 * did. So a kill can leave a file with no record, which `sweep` finds, but never the reverse.
 */
export function createPhotoFiles(files: FileStore, newId: () => string) {
  /** Placed since launch, so perhaps still waiting for its record. */
  const fresh = new Set<string>();

  /** A file that cannot be cleared away now is left for the sweep. */
  async function clear(photos: readonly Photo[], step: (photo: Photo) => Promise<void>) {
    for (const photo of photos) await step(photo).catch(() => {});
  }

  return {
    /** Moves a file in. `isNew` is false where the phone already has this photo. */
    async place(path: string, { id = newId(), format, ...facts }: NewPhoto) {
      const photo = photoSchema.parse({ ...facts, id, localPath: photoPath(id, format) });
      fresh.add(photo.localPath);
      const isNew = (await files.size(photo.localPath)) === null;
      if (isNew) await files.move(path, photo.localPath);
      return { photo, isNew };
    },

    remove: (photos: readonly Photo[]) => clear(photos, ({ localPath }) => files.remove(localPath)),

    /** Removes them in a way that `unbin` can take back until the bin is emptied. */
    bin: (photos: readonly Photo[]) =>
      clear(photos, async (photo) => {
        await files.remove(binned(photo));
        await files.move(photo.localPath, binned(photo));
      }),

    async unbin(photos: readonly Photo[]): Promise<void> {
      for (const photo of photos) {
        fresh.add(photo.localPath);
        if ((await files.size(photo.localPath)) !== null) continue;
        if ((await files.size(binned(photo))) === null)
          throw new UserError('It is too late to undo this: its photos have been removed.');
        await files.move(binned(photo), photo.localPath);
      }
    },

    emptyBin: () => files.remove(BIN),

    /** Removes the files that no record names. Nothing is read unless there are more than expected. */
    async sweep(expected: number, named: () => Promise<Photo[] | null>): Promise<void> {
      const names = await files.list(PHOTOS_FOLDER);
      const photos = names.length > expected && (await named());
      if (!photos) return;
      const kept = new Set(photos.map(({ localPath }) => localPath));
      for (const path of names.map((name) => `${PHOTOS_FOLDER}/${name}`))
        if (!kept.has(path) && !fresh.has(path)) await files.remove(path);
    },
  };
}
