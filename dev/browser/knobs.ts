import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

const all: Record<string, unknown> = {};
Object.assign(globalThis, { knobs: all });

/**
 * A part of the simulated phone's state. The panel's page and the app's share it, it survives a
 * reload, and browser tests turn it through `window.knobs`.
 */
export function createKnobs<State extends object>(name: string, initial: State): StoreApi<State> {
  const key = `knobs/${name}`;
  const store = createStore<State>()(persist(() => initial, { name: key }));
  addEventListener('storage', (event) => event.key === key && void store.persist.rehydrate());
  all[name] = store;
  return store;
}
