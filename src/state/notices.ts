import { createStore } from 'zustand/vanilla';

import { messageOf } from '@core/errors';
import { PlanError } from '@core/plans';

export interface Notice {
  id: number;
  text: string;
  failure?: boolean;
  /** A higher plan would have allowed it. */
  needsPlan?: boolean;
  action?: { label: string; run: () => unknown };
}

const MOST_SHOWN = 2;

/** Toasts. Stores and screens raise them; the shell shows them and takes them down. */
export function createNotices() {
  const store = createStore(() => ({ shown: [] as Notice[] }));
  let lastId = 0;

  function raise(notice: Omit<Notice, 'id'>): void {
    const others = store.getState().shown.filter(({ text }) => text !== notice.text);
    store.setState({ shown: [...others, { ...notice, id: ++lastId }].slice(-MOST_SHOWN) });
  }

  const fail = (error: unknown) =>
    raise({ text: messageOf(error), failure: true, needsPlan: error instanceof PlanError });

  return {
    ...store,
    fail,
    show: (text: string, action?: Notice['action']) => raise({ text, action }),
    dismiss: (id: number) =>
      store.setState(({ shown }) => ({ shown: shown.filter((notice) => notice.id !== id) })),
    /** Runs an action and shows its failure. True if it went through. */
    async attempt(action: () => unknown): Promise<boolean> {
      try {
        await action();
        return true;
      } catch (error) {
        fail(error);
        return false;
      }
    },
  };
}
