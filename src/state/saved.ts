import pLimit from 'p-limit';
import type { ZodType } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Records } from '@data/storage/records';

/** A small store kept in one record. It changes only once the write has returned. */
export async function openSaved<State extends object>(
  records: Records,
  key: string,
  schema: ZodType<State>,
  initial: NoInfer<State>,
) {
  const stored = await records.read(key, schema);
  const store = createStore<State>(() => stored ?? initial);
  const inTurn = pLimit(1);
  return {
    ...store,
    save: (change: Partial<State> | ((state: State) => Partial<State>)) =>
      inTurn(async () => {
        const state = store.getState();
        const next = { ...state, ...(typeof change === 'function' ? change(state) : change) };
        await records.write(key, next);
        store.setState(next, true);
      }),
  };
}
