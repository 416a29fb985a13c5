import { messageOf } from '@core/errors';
import { createEpochMerger, type Epoch } from '@core/nmea/epochs';
import { createNmeaReader } from '@core/nmea/stream';
import type { Unsubscribe } from '@platform/device';
import type { Bluetooth } from '@platform/positioning';

const RETRY_MS = 3000;

interface Listener {
  onEpoch(epoch: Epoch): void;
  onLink(link: { connected: boolean; problem: string | null }): void;
}

/** Keeps a receiver connected, calling it again whenever it drops, until it is closed. */
export function openReceiverLink(bluetooth: Bluetooth, id: string, { onEpoch, onLink }: Listener) {
  /** Stands for the call under way, so that an earlier one's last words are ignored. */
  let call: { hangUp?: Unsubscribe } | null = null;
  let retry: { dueAt: number; timer: ReturnType<typeof setTimeout> } | null = null;

  function close(): void {
    const ended = call;
    clearTimeout(retry?.timer);
    call = retry = null;
    ended?.hangUp?.();
  }

  function dial(): void {
    close();
    const mine: NonNullable<typeof call> = (call = {});
    const [read, merge] = [createNmeaReader(), createEpochMerger(onEpoch)];
    function drop(problem: string | null): void {
      if (call !== mine) return;
      close();
      retry = { dueAt: Date.now() + RETRY_MS, timer: setTimeout(dial, RETRY_MS) };
      onLink({ connected: false, problem });
    }
    bluetooth
      .connect(id, {
        onBytes: (bytes) => call === mine && read(bytes).forEach(merge),
        onLost: () => drop(null),
      })
      .then(
        (hangUp) => {
          if (call !== mine) return hangUp();
          mine.hangUp = hangUp;
          onLink({ connected: true, problem: null });
        },
        (error: unknown) => drop(messageOf(error)),
      );
  }

  dial();
  return {
    id,
    close,
    /** Android's timers sleep in the background, so each of the phone's fixes stands in for them. */
    nudge: () => void (retry && Date.now() >= retry.dueAt && dial()),
  };
}
