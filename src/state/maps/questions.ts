import { createStore } from 'zustand/vanilla';

import type { Refusal } from '@core/engine/job';
import { UserError } from '@core/errors';
import type { MapDoc } from '@core/model/mapDoc';

/** The file itself is at fault, so trying it again would not help. */
export class FileRefused extends UserError {
  constructor(readonly refusal: Refusal) {
    super(refusal.message);
  }
}

/** A password or a coordinate system that only the user can give. */
export interface Question {
  id: number;
  mapName: string;
  refusal: Refusal;
  /** Null declines. */
  answer: (text: string | null) => void;
}

interface Answers {
  password?: string;
  crs?: string;
}

export type Questions = ReturnType<typeof createQuestions>;

const isRefusal = (result: object): result is Refusal => 'message' in result;

export function createQuestions() {
  const store = createStore(() => ({ open: [] as Question[] }));
  // Held by map for a file's other pages, and never stored.
  const passwords = new Map<string, string>();
  let lastId = 0;

  const ask = (mapName: string, refusal: Refusal, signal: AbortSignal) =>
    new Promise<string | null>((resolve) => {
      const id = ++lastId;
      const answer = (text: string | null) => {
        store.setState(({ open }) => ({ open: open.filter((each) => each.id !== id) }));
        resolve(text);
      };
      if (signal.aborted) return resolve(null);
      signal.addEventListener('abort', () => answer(null));
      store.setState(({ open }) => ({ open: [...open, { id, mapName, refusal, answer }] }));
    });

  return {
    ...store,

    /** Runs an engine job on a map's file, again after each answer, until it succeeds or is refused. */
    async settle<Result extends object>(
      { id, name }: MapDoc,
      signal: AbortSignal,
      job: (answers: Answers) => Promise<Result | Refusal>,
    ): Promise<{ result: Result; crs?: string }> {
      let crs: string | undefined;
      for (;;) {
        const result = await job({ crs, password: passwords.get(id) });
        if (!isRefusal(result)) return { result, crs };
        const answerable = result.outcome === 'password' || result.outcome === 'needs-crs';
        const answer = answerable ? await ask(name, result, signal) : null;
        if (answer === null) throw new FileRefused(result);
        if (result.outcome === 'password') passwords.set(id, answer);
        else crs = answer;
      }
    },
  };
}
