import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { type ItemName, MAX_ACCOUNT_BYTES } from '@core/api/backup';
import { ApiError } from '@core/api/errors';

export interface FileEntry {
  /** Its id in the PhotoStore. It is random, so it names no user and is never used twice. */
  key: string;
  size: number;
  /** A file is `loose` until an item names it, and `dropped` once that item no longer does. */
  state: 'arriving' | 'loose' | 'named' | 'dropped' | 'leaving';
}

export const entryIn = (snapshot: DocumentSnapshot) => snapshot.data() as FileEntry | undefined;

export const isWhole = (entry: FileEntry | undefined): boolean =>
  entry !== undefined && entry.state !== 'arriving' && entry.state !== 'leaving';

/** Everything of one user's backup lies under their own id, so no request can reach another's. */
export function backupOf(db: Firestore, userId: string) {
  const head = db.collection('backups').doc(userId);
  const items = head.collection('backupItems');
  const files = head.collection('backupFiles');
  return {
    head,
    items,
    files,
    // The prefixes keep an id such as __x__, which Firestore reserves, from being a document's.
    item: ({ kind, id }: ItemName) => items.doc(`${kind}.${id}`),
    file: (id: string) => files.doc(`file.${id}`),
  };
}

export const fileIdOf = ({ id }: DocumentSnapshot): string => id.slice('file.'.length);

export function headIn(snapshot: DocumentSnapshot): { revision: number; bytes: number } {
  return { revision: 0, bytes: 0, ...snapshot.data() };
}

/** The account's size after a change. One that frees space always goes through. */
export function grownBy(bytes: number, growth: number): number {
  if (growth <= 0 || bytes + growth <= MAX_ACCOUNT_BYTES) return bytes + growth;
  throw new ApiError(
    'tooLarge',
    `Your backup is full: it holds ${MAX_ACCOUNT_BYTES / 1e9} GB. Export and delete old work to make room.`,
  );
}
