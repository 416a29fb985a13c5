import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { backoffMs } from '@core/backoff';
import { messageOf } from '@core/errors';

import type { Link, Setback } from './link';
import { adoptOwnerless } from './ownership';
import { fillGaps, restore } from './restore';
import { send } from './send';

interface State {
  doing: 'checking' | 'restoring' | 'sending' | null;
  /** Why the last run stopped short. */
  failure: string | null;
  setbacks: Setback[];
}

type Connect = (
  run: Pick<Link, 'setbacks' | 'progressed' | 'overtaken'>,
  signal: AbortSignal,
) => Link | null;

async function synchronise(link: Link): Promise<void> {
  await adoptOwnerless(link, link.as.userId);
  let dropped = await restore(link);
  const { revision } = link.standing();
  await fillGaps(link);
  await send(link);
  if (link.standing().revision !== revision) dropped = await restore(link);
  while (dropped.length) {
    for (const id of dropped) await link.photoStore.remove(id);
    dropped = await restore(link);
  }
}

/** Runs the backup, one run at a time, and again with backoff until nothing is left. */
export function createRunner(connect: Connect) {
  const store = createStore<State>(() => ({ doing: null, failure: null, setbacks: [] }));
  const setbacks = new Map<string, Setback>();
  const inTurn = pLimit(1);
  let stop = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAt = Infinity;
  let failedRuns = 0;

  function callOff(): void {
    clearTimeout(timer);
    dueAt = Infinity;
  }

  /** Of two times that are asked for, the sooner holds. */
  function runIn(delayMs: number): void {
    if (Date.now() + delayMs >= dueAt) return;
    callOff();
    dueAt = Date.now() + delayMs;
    timer = setTimeout(() => {
      callOff();
      if (!inTurn.pendingCount) void inTurn(run);
    }, delayMs);
  }

  const progressed: Link['progressed'] = (doing) => {
    if (doing === 'sending') failedRuns = 0;
    store.setState({ doing });
  };

  async function run(): Promise<void> {
    const { signal } = (stop = new AbortController());
    const link = connect(
      { setbacks, progressed, overtaken: () => inTurn.pendingCount > 0 },
      signal,
    );
    if (!link) return;
    let failure: string | null = null;
    store.setState({ doing: 'checking' });
    try {
      await synchronise(link);
      failedRuns = 0;
      const soonest = [...setbacks.values()].reduce(
        (time, { notBefore }) => Math.min(time, notBefore),
        Infinity,
      );
      if (setbacks.size) runIn(soonest - Date.now());
    } catch (error) {
      if (signal.aborted) return;
      failure = messageOf(error);
      runIn(backoffMs(++failedRuns));
    } finally {
      store.setState({ doing: null, failure, setbacks: [...setbacks.values()] });
    }
  }

  return {
    ...store,
    /** After a change. While the server is failing, the backoff decides instead. */
    runSoon: (delayMs: number) => void (failedRuns || runIn(delayMs)),
    /** Tries everything at once, whatever has failed before. */
    runNow(): Promise<void> {
      callOff();
      failedRuns = 0;
      for (const setback of setbacks.values()) setback.notBefore = 0;
      return inTurn(run);
    },
    halt(): void {
      callOff();
      stop.abort();
      setbacks.clear();
      store.setState({ failure: null, setbacks: [] });
    },
  };
}
