import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { hashOf } from '../hash';

export const DAY_MS = 86_400_000;

/**
 * Counts one use of `key` and says which it was, from 1. A transaction would make concurrent
 * callers abort each other; a blind increment, read back at its own commit time, is as exact.
 */
export async function countUse(db: Firestore, key: string[], forgetAt: number): Promise<number> {
  const counter = db.collection('counters').doc(hashOf(...key, forgetAt));
  const { writeTime } = await counter.set(
    { uses: FieldValue.increment(1), deleteAt: new Date(forgetAt) },
    { merge: true },
  );
  const counted = await db.runTransaction((snapshot) => snapshot.get(counter), {
    readOnly: true,
    readTime: writeTime,
  });
  return counted.get('uses');
}

/** Counts one use, and says whether it is within `most` for the present window of the clock. */
export async function withinRate(
  db: Firestore,
  key: string[],
  { most, windowMs }: { most: number; windowMs: number },
): Promise<boolean> {
  const windowEnd = (Math.floor(Date.now() / windowMs) + 1) * windowMs;
  return (await countUse(db, key, windowEnd)) <= most;
}
