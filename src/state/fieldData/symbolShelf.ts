import { createStore } from 'zustand/vanilla';

import { symbolPath, type SymbolSet, symbolSetSchema } from '@core/model/symbolSet';
import { sortBy } from '@core/sortBy';
import type { Documents } from '@data/field/vault';
import type { FileStore } from '@platform/files';

import type { Ledger } from './ledger';

const SET = 'symbols/';

export type SymbolShelf = Awaited<ReturnType<typeof openSymbolShelf>>;

const inOrder = (sets: SymbolSet[]) => sortBy(sets, ({ createdAt }) => createdAt);
const symbolIds = (sets: readonly SymbolSet[]) =>
  sets.flatMap(({ symbols }) => symbols.map(({ id }) => id));

/** The stored symbol sets, with no regard to the plan. */
export async function openSymbolShelf({ vault, feed }: Ledger, files: FileStore) {
  const read = await Promise.all(vault.names(SET).map((name) => vault.read(name, symbolSetSchema)));
  const store = createStore(() => ({ sets: inOrder(read.filter((set) => set !== undefined)) }));

  const documentsOf = (sets: readonly SymbolSet[], removed: readonly string[] = []): Documents =>
    new Map([
      ...sets.map((set) => [SET + set.id, set] as const),
      ...removed.map((id) => [SET + id, null] as const),
    ]);

  async function removeFiles(ids: readonly string[]): Promise<void> {
    await Promise.allSettled(ids.map((id) => files.remove(symbolPath(id))));
  }

  /** Shows sets whose documents have been committed, and removes the files that they dropped. */
  async function stored(sets: readonly SymbolSet[], removed: readonly string[] = []) {
    const before = store.getState().sets;
    const ids = [...sets.map(({ id }) => id), ...removed];
    if (!ids.length) return;
    store.setState({ sets: inOrder([...before.filter(({ id }) => !ids.includes(id)), ...sets]) });
    const edited = (id: string) =>
      sets.find((set) => set.id === id)?.updatedAt !==
      before.find((set) => set.id === id)?.updatedAt;
    feed.tell(() =>
      ids.filter(edited).map((id) => ({ kind: 'symbolSet', id, removed: removed.includes(id) })),
    );
    const kept = new Set(symbolIds(store.getState().sets));
    await removeFiles(symbolIds(before).filter((id) => !kept.has(id)));
  }

  return {
    store,
    documentsOf,
    stored,
    removeFiles,
    find: (id: string) => store.getState().sets.find((set) => set.id === id),
    /** Call it inside the ledger's turn. */
    async write(sets: readonly SymbolSet[], removed: readonly string[] = []): Promise<void> {
      await vault.commit(documentsOf(sets, removed));
      await stored(sets, removed);
    },
  };
}
