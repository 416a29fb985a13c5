import { filesOf, type Item, MAX_FILES_IN_PUSH, MAX_ITEMS } from '@core/api/backup';

/** Small enough to get through a weak connection before the call times out. */
const MOST_CHARS = 200_000;

/** Whether one push can carry another item. */
export function hasRoom(batch: readonly Item[], next: Item): boolean {
  const all = [...batch, next];
  const total = (size: (item: Item) => number) => all.reduce((sum, item) => sum + size(item), 0);
  return (
    all.length <= MAX_ITEMS &&
    total((item) => filesOf(item).length) <= MAX_FILES_IN_PUSH &&
    total(({ record }) => record?.length ?? 0) <= MOST_CHARS
  );
}
