import { AsyncLocalStorage } from 'node:async_hooks';

import { Firestore, Query, Transaction } from 'firebase-admin/firestore';

const tallies = new AsyncLocalStorage<{ reads: number }>();

/** As Firestore bills it: a query that finds nothing still costs one read. */
const readsIn = (result: unknown[] | { size?: number }) =>
  Array.isArray(result) ? result.length : result.size || 1;

function tap(prototype: object, method: string): void {
  const read = Reflect.get(prototype, method);
  Reflect.set(prototype, method, async function (this: unknown, ...args: unknown[]) {
    const tally = tallies.getStore();
    const result = await read.apply(this, args);
    if (tally) tally.reads += readsIn(result);
    return result;
  });
}

// A single document is read through `Firestore.getAll`.
tap(Firestore.prototype, 'getAll');
tap(Query.prototype, 'get');
tap(Transaction.prototype, 'get');
tap(Transaction.prototype, 'getAll');

/** Runs `work`, and keeps count in `tally` of the documents that it reads. */
export const countReads = <Result>(tally: { reads: number }, work: () => Result): Result =>
  tallies.run(tally, work);
