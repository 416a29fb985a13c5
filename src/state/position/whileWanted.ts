import type { Unsubscribe } from '@platform/device';

/** A switch for something that runs. Setting it as it already stands does nothing. */
export function whileWanted(start: () => Unsubscribe): (wanted: boolean) => void {
  let on = false;
  let stop: Unsubscribe | undefined;
  return (wanted) => {
    if (wanted === on) return;
    on = wanted;
    if (wanted) stop = start();
    else stop?.();
  };
}
