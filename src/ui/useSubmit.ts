import { useRef, useState } from 'react';

import { messageOf } from '@core/errors';

/** Runs a form's action once at a time, and keeps its failure for the form to show. */
export function useSubmit<Args extends unknown[]>(action: (...args: Args) => unknown) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function submit(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(undefined);
    try {
      await action(...args);
    } catch (failure) {
      setError(messageOf(failure));
    }
    running.current = false;
    setBusy(false);
  }

  return { submit, busy, error };
}
