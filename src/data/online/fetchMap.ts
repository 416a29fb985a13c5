import { fromByteArray } from 'base64-js';

import { beginDownload, downloadPiece } from '@core/api/catalogue';
import { ApiError } from '@core/api/errors';
import { UserError } from '@core/errors';
import { PIECE_BYTES } from '@core/model/catalogueItem';
import type { Api } from '@data/api/client';
import { requireRoomFor } from '@data/storage/freeSpace';
import type { Platform } from '@platform/platform';

const PIECES_AT_ONCE = 3;
const TRIES = 3;
const PIECE_TIMEOUT_MS = 180_000;

interface Download {
  itemId: string;
  path: string;
  signal: AbortSignal;
  /** Hears the size of the present edition before any of it is written. */
  onSize(sizeBytes: number): Promise<void>;
  onProgress(fraction: number): void;
}

/**
 * Brings a catalogue map onto the phone. Pieces are checked before they are written, and written
 * in order, so the file alone says where a later try goes on from.
 */
export async function fetchMap(
  api: Pick<Api, 'call'>,
  { files, sha256 }: Pick<Platform, 'files' | 'sha256'>,
  { itemId: id, path, signal, onSize, onProgress }: Download,
): Promise<void> {
  const { sizeBytes, checksums } = await api.call(beginDownload, { id }, { signal });
  const isPiece = async (index: number, bytes: Uint8Array) =>
    fromByteArray(new Uint8Array(await sha256(bytes as Uint8Array<ArrayBuffer>))) ===
    checksums[index];

  /** What a full disk left of a piece is written over. Another edition's pieces are of no use. */
  async function piecesHeld(): Promise<number> {
    const heldBytes = (await files.size(path)) ?? 0;
    const whole = heldBytes > sizeBytes ? 0 : Math.floor(heldBytes / PIECE_BYTES);
    for (let index = 0; index < whole; index++)
      if (!(await isPiece(index, await files.read(path, index * PIECE_BYTES, PIECE_BYTES))))
        return 0;
    return whole;
  }

  async function fetchPiece(index: number, triesLeft = TRIES): Promise<Uint8Array> {
    try {
      const options = { signal, timeoutMs: PIECE_TIMEOUT_MS };
      const piece = await api.call(downloadPiece, { id, index }, options);
      if (!(await isPiece(index, piece))) throw new UserError('The file arrived damaged.');
      return piece;
    } catch (error) {
      const refused = error instanceof ApiError && error.status < 500;
      if (refused || signal.aborted || triesLeft === 1) throw error;
      return fetchPiece(index, triesLeft - 1);
    }
  }

  const first = await piecesHeld();
  if (!first) await files.write(path, '');
  await onSize(sizeBytes);
  await requireRoomFor(files, sizeBytes - (first * PIECE_BYTES) / 2);

  const coming: Promise<Uint8Array>[] = [];
  for (let index = first; index < checksums.length; index++) {
    onProgress(index / checksums.length);
    while (coming.length < Math.min(PIECES_AT_ONCE, checksums.length - index)) {
      const piece = fetchPiece(index + coming.length);
      // Its failure is met when its turn comes, if that does.
      piece.catch(() => {});
      coming.push(piece);
    }
    const piece = await coming.shift()!;
    const begun = ((await files.size(path)) ?? 0) - index * PIECE_BYTES;
    if (begun) await files.patch(path, index * PIECE_BYTES, piece.slice(0, begun));
    await files.append(path, begun ? piece.slice(begun) : piece);
  }
}
