import { filesOf, type Item, MAX_FILES_IN_PUSH, MAX_ITEMS } from '@core/api/backup';

/** Small enough to get through a weak connection before the call times out. */
const MOST_CHARS = 200_000;

/** What one push carries. */
interface Load {
  items: number;
  files: number;
  chars: number;
}

export const NO_LOAD: Load = { items: 0, files: 0, chars: 0 };

export const loadWith = ({ items, files, chars }: Load, item: Item): Load => ({
  items: items + 1,
  files: files + filesOf(item).length,
  chars: chars + (item.record?.length ?? 0),
});

export const fitsOnePush = ({ items, files, chars }: Load): boolean =>
  items <= MAX_ITEMS && files <= MAX_FILES_IN_PUSH && chars <= MOST_CHARS;
