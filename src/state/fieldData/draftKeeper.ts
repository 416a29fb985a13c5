import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { messageOf, UserError } from '@core/errors';
import { type Draft, draftSchema } from '@core/model/draft';
import type { Documents } from '@data/field/vault';

import type { Ledger } from './ledger';

const DRAFT = 'draft';

interface State {
  draft: Draft | null;
  /** It is from before the app last closed, and has not been taken up again. */
  restored: boolean;
  /** Why what was last typed would not survive a kill. */
  unkept: string | null;
}

export type DraftKeeper = Awaited<ReturnType<typeof openDraftKeeper>>;

/** Holds the one draft. Typing shows at once and is stored behind it; all else waits for its write. */
export async function openDraftKeeper(ledger: Ledger) {
  const found = (await ledger.vault.read(DRAFT, draftSchema)) ?? null;
  const store = createStore<State>(() => ({
    draft: found && { ...found, edited: true },
    restored: found !== null,
    unkept: null,
  }));
  const inOrder = pLimit(1);
  let written = found;

  function current(): Draft {
    const { draft } = store.getState();
    if (!draft) throw new UserError('This placemark has been closed.');
    return draft;
  }

  const commit = (documents: Documents) => ledger.inTurn(() => ledger.vault.commit(documents));

  async function write(draft: Draft): Promise<void> {
    await commit(new Map([[DRAFT, draft]]));
    written = draft;
    if (store.getState().unkept) store.setState({ unkept: null });
  }

  /** Calls that pile up behind a write share the next one. */
  const flush = () =>
    inOrder(async () => {
      const { draft } = store.getState();
      if (draft && draft !== written && (draft.isNew || draft.edited))
        await write(draft).catch((error: unknown) => store.setState({ unkept: messageOf(error) }));
    });

  return {
    store,
    current,
    flush,

    show(draft: Draft): void {
      store.setState({ draft, restored: false });
      void flush();
    },

    /** A change that is shown only once it is stored. */
    amend: (change: (draft: Draft) => Partial<Draft>) =>
      inOrder(async () => {
        const part = { ...change(current()), edited: true };
        await write({ ...current(), ...part });
        store.setState({ draft: { ...current(), ...part } });
      }),

    /** Ends the draft. `finish` is to remove its document, along with whatever it saves. */
    end: <Result>(finish: (draft: Draft, removal: Documents) => Promise<Result>) =>
      inOrder(async () => {
        const draft = current();
        const result = await finish(draft, new Map([[DRAFT, null]]));
        if (store.getState().draft?.id === draft.id)
          store.setState({ draft: null, restored: false, unkept: null });
        return result;
      }),
  };
}
