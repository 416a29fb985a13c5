import { filesOf, type Item, pullBackup } from '@core/api/backup';

import type { Link } from './link';
import { receiveItems } from './receiveItems';
import { sendDeletions } from './send';
import { isOnPhone } from './unsent';

const MOST_PAGES_AT_ONCE = 32;
/** Records wait for their files, so few pages are gathered where there are many. */
const ENOUGH_FILES = 100;

const latestOfEach = (items: Item[]) => [
  ...new Map(items.map((item) => [`${item.kind}.${item.id}`, item])).values(),
];

async function pullPages(link: Link, after: number, except: string | null, count: number) {
  const pull = (from: number) => link.api.call(pullBackup, { after: from, except }, link.as);
  const pages = [await pull(after)];
  const items = () => pages.flatMap((page) => page.items);
  const last = () => pages.at(-1)!;
  while (
    pages.length < count &&
    last().revision < last().latest &&
    items().flatMap(filesOf).length < ENOUGH_FILES
  )
    pages.push(await pull(last().revision));
  return {
    ...last(),
    items: latestOfEach(items()),
    layers: latestOfEach(pages.flatMap((page) => page.layers)),
  };
}
type Pulled = Awaited<ReturnType<typeof pullPages>>;

/** Storing many features redraws their whole layer, so each helping is twice the last. */
async function pullAll(
  link: Link,
  { after, except }: { after: number; except: string | null },
  take: (pulled: Pulled) => Promise<void>,
): Promise<Pulled> {
  for (let [from, count] = [after, 1]; ; count = Math.min(2 * count, MOST_PAGES_AT_ONCE)) {
    const pulled = await pullPages(link, from, except, count);
    await take(pulled);
    if (pulled.revision >= pulled.latest) return pulled;
    from = pulled.revision;
  }
}

async function store(link: Link, items: Item[], layers: Item[]): Promise<void> {
  if (!items.length) return;
  link.progressed('restoring');
  if (await receiveItems(link, items, layers)) {
    link.notices.show(
      'Some work was also changed on another phone. Both are kept: look for “conflicting copy”.',
    );
  }
}

/** Takes in what other phones have sent, and gives some of the files that no item names any longer. */
export async function restore(link: Link): Promise<string[]> {
  const { revision: after, openPushId: except } = link.standing();
  const { dropped } = await pullAll(
    link,
    { after, except },
    async ({ items, layers, revision }) => {
      await store(link, items, layers);
      if (revision !== after) await link.saveStanding({ revision });
    },
  );
  return dropped;
}

/** Where the phone may have lost something, brings back all that only the backup holds. */
export async function fillGaps(link: Link): Promise<void> {
  const unreadable = await link.records.countUnreadable();
  if (!link.standing().hasGaps && link.standing().unreadable === unreadable) return;
  await sendDeletions(link);
  await pullAll(link, { after: 0, except: null }, async ({ items, layers }) => {
    const absent: Item[] = [];
    for (const item of items)
      if (item.record !== null && !(await isOnPhone(link, item))) absent.push(item);
    await store(link, absent, layers);
  });
  await link.saveStanding({ hasGaps: false, unreadable });
}
