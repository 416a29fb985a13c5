import { createHash } from 'node:crypto';

import { PIECE_BYTES } from '@core/model/catalogueItem';

import type { Listing } from './listings';

const TIMEOUT_MS = 30_000;

export const checksumOf = (piece: Uint8Array) =>
  createHash('sha256').update(piece).digest('base64');

/** One piece of a map from where its publisher keeps it. Failures are for the operator's eyes. */
export async function fetchPiece({ fileUrl, sizeBytes, checksums }: Listing, index: number) {
  const first = index * PIECE_BYTES;
  const last = Math.min(sizeBytes, first + PIECE_BYTES) - 1;
  const response = await fetch(fileUrl, {
    headers: { Range: `bytes=${first}-${last}` },
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch((cause: unknown) => {
    throw new Error(`${fileUrl} could not be reached.`, { cause });
  });
  if (response.status !== 206) {
    await response.body?.cancel();
    throw new Error(`${fileUrl} answers ${response.status} to a request for a range, not 206.`);
  }
  const piece = new Uint8Array(await response.arrayBuffer());
  if (checksumOf(piece) !== checksums[index]) throw new Error(`${fileUrl} holds another file.`);
  return piece;
}
