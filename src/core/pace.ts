import { cancelled } from './errors';

const SLICE_MS = 24;

/**
 * For long loops. Awaiting the returned function lets the screen draw when it has waited a while,
 * and throws an AbortError once the signal is aborted.
 */
export function pacer(signal?: AbortSignal): () => Promise<void> {
  let since = Date.now();
  return async () => {
    if (Date.now() - since >= SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      since = Date.now();
    }
    if (signal?.aborted) throw cancelled();
  };
}

const BATCH = 200;

/** Visits every item, pausing between batches: a promise for each would cost more than the work. */
export async function forEachPaced<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void,
  pause = pacer(),
): Promise<void> {
  let count = 0;
  for (const item of items) {
    visit(item);
    if (++count % BATCH === 0) await pause();
  }
}
