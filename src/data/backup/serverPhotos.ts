import { downloadPhoto, MAX_FILE_BYTES, removePhoto, uploadPhoto } from '@core/api/backup';
import { ApiError } from '@core/api/errors';
import type { PhotoStore } from '@core/backup/photoStore';
import { UserError } from '@core/errors';
import type { Api } from '@data/api/client';
import { type FileStore, SCRATCH } from '@platform/files';

/** A transfer is given up only when it is slower than this. */
const SLOWEST_BYTES_PER_MS = 20;
const patienceFor = (size: number) => 30_000 + Math.round(size / SLOWEST_BYTES_PER_MS);

/** One account's photos behind our functions. A file is a path; `get` gives one in scratch space. */
export function serverPhotos(
  api: Api,
  files: FileStore,
  as: { userId: string; signal: AbortSignal },
): PhotoStore<string> {
  return {
    async put(id, path) {
      const size = await files.size(path);
      if (!size) throw new UserError('A photo’s file is missing from this phone.');
      if (size > MAX_FILE_BYTES)
        throw new UserError(
          `The backup takes up to ${MAX_FILE_BYTES / 1e6} MB for one photo, track or shape.`,
        );
      const bytes = await files.read(path, 0, size);
      await api.call(uploadPhoto, { id }, { ...as, bytes, timeoutMs: patienceFor(size) });
    },
    async get(id) {
      const path = `${SCRATCH}/backup-in/${id}`;
      try {
        await files.write(
          path,
          await api.call(
            downloadPhoto,
            { id },
            { ...as, timeoutMs: patienceFor(MAX_FILE_BYTES / 4) },
          ),
        );
        return path;
      } catch (error) {
        if (error instanceof ApiError && error.kind === 'notFound') return null;
        throw error;
      }
    },
    remove: async (id) => void (await api.call(removePhoto, { id }, as)),
  };
}
