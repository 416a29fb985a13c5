import { bytesOf, type Encoding, type Piece, type Request } from '@core/engine/protocol';
import { UserError } from '@core/errors';
import type { FileStore } from '@platform/files';

export type Serve = (
  request: Request,
  sent: Piece[],
) => Promise<{ size?: number; pieces?: Piece[] }>;

/** Answers one job's requests. The page reaches the files in `paths` and no others. */
export function serveJob(
  files: FileStore,
  encoding: Encoding,
  paths: Record<string, string>,
  onEvent: (event: unknown) => void | Promise<void>,
): Serve {
  function pathOf(file: string): string {
    const [, name = '', number = ''] = /^(\w+)(\/\d+)?$/.exec(file) ?? [];
    const path = paths[name];
    if (typeof path !== 'string') throw new Error(`The job has no file called ${file}`);
    return path + number;
  }

  return async (request, [piece = '']) => {
    if (request.type === 'event') {
      await onEvent(request.event);
      return {};
    }
    const path = pathOf(request.file);
    switch (request.type) {
      case 'size': {
        const size = await files.size(path);
        if (size === null) throw new UserError('The file is no longer on this phone.');
        return { size };
      }
      case 'read': {
        const reads = request.ranges.map((range) =>
          encoding === 'string' ? files.readBase64(path, ...range) : files.read(path, ...range),
        );
        return { pieces: await Promise.all(reads) };
      }
      case 'create':
        await files.write(path, '');
        return {};
      case 'append':
        await (typeof piece === 'string'
          ? files.appendBase64(path, piece)
          : files.append(path, piece));
        return {};
      case 'patch':
        await files.patch(path, request.offset, bytesOf(piece));
        return {};
    }
  };
}
