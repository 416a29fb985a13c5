import prettyBytes from 'pretty-bytes';

import { UserError } from '@core/errors';
import type { FileStore } from '@platform/files';

/** A file needs room for itself and for what is made from it. */
export async function requireRoomFor(files: FileStore, sizeBytes: number): Promise<void> {
  const [needed, free] = [2 * sizeBytes, await files.freeBytes()];
  if (free >= needed) return;
  throw new UserError(
    `Not enough storage: this file needs ${prettyBytes(needed)} free and the phone has ` +
      `${prettyBytes(free)}. Free some space, then try again.`,
  );
}
