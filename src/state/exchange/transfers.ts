import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { pacer } from '@core/pace';
import type { Device } from '@platform/device';

export interface Transfer {
  title: string;
  fraction: number;
  cancel(): void;
}

export interface TransferControls {
  signal: AbortSignal;
  /** Lets the screen draw, and throws once the user has cancelled. */
  pause(): Promise<void>;
  progress(fraction: number): void;
}

export type Transfers = ReturnType<typeof createTransfers>;

/** Runs imports and exports one at a time, with their progress on show. */
export function createTransfers(device: Device) {
  const store = createStore(() => ({ running: null as Transfer | null }));
  const inTurn = pLimit(1);

  /** Null if the user cancelled. */
  const run = <Result>(title: string, work: (controls: TransferControls) => Promise<Result>) =>
    inTurn(async (): Promise<Result | null> => {
      const [aborter, letSleep] = [new AbortController(), device.keepAwake()];
      const { signal } = aborter;
      const cancel = () => aborter.abort();
      let shown = -1;
      function progress(fraction: number): void {
        if (fraction >= shown + 0.01)
          store.setState({ running: { title, cancel, fraction: Math.min(1, (shown = fraction)) } });
      }
      try {
        progress(0);
        return await work({ signal, pause: pacer(signal), progress });
      } catch (error) {
        if (signal.aborted) return null;
        throw error;
      } finally {
        letSleep();
        store.setState({ running: null });
      }
    });

  return { ...store, run };
}
