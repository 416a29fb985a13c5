import { FieldPath, type Firestore } from 'firebase-admin/firestore';

import { type CatalogueFilter, PAGE_SIZE } from '@core/api/catalogue';
import { bboxContains } from '@core/geo/bbox';
import { type CatalogueItem, catalogueItemSchema } from '@core/model/catalogueItem';
import { sortBy } from '@core/sortBy';
import { naturalKey } from '@core/text/search';

import { cellKeysAt, keysToFind, withKeys } from '../keyIndex';
import { wordsOf } from '../textWords';
import {
  categoryKey,
  COVER_LEVELS,
  LISTED_KEY,
  listingsIn,
  regionCountsIn,
  regionKey,
  searchedWords,
} from './listings';

/** Keys find a few maps that do not match, so a page may take more than one query. */
const READS_BY_ROUND = [PAGE_SIZE + 1, 50, 120];

export async function browse(db: Firestore, filter: CatalogueFilter, after?: string | null) {
  const { text = '', category, region, covering } = filter;
  const typed = wordsOf(text);
  const keys = [
    ...keysToFind(typed),
    ...(category ? [categoryKey(category)] : []),
    ...(region ? [regionKey(region)] : []),
  ];
  const cells = covering && cellKeysAt(covering, COVER_LEVELS);
  const query = withKeys(listingsIn(db), keys.length || cells ? keys : [LISTED_KEY], cells)
    .select(...Object.keys(catalogueItemSchema.shape))
    .orderBy(FieldPath.documentId());

  function matches(item: CatalogueItem): boolean {
    const words = searchedWords(item);
    return (
      typed.every((start) => words.some((word) => word.startsWith(start))) &&
      (!covering || bboxContains(item.bbox, covering))
    );
  }

  const found: CatalogueItem[] = [];
  let next = after ?? null;
  for (const reads of READS_BY_ROUND) {
    const { docs } = await (next ? query.startAfter(next) : query).limit(reads).get();
    found.push(...docs.map((doc) => doc.data() as CatalogueItem).filter(matches));
    next = docs[reads - 1]?.id ?? null;
    if (!next || found.length > PAGE_SIZE) break;
  }
  const items = found.slice(0, PAGE_SIZE);
  return { items, next: found.length > PAGE_SIZE ? items[PAGE_SIZE - 1]!.id : next };
}

export async function regionsWithMaps(db: Firestore) {
  const counts: Record<string, number> = (await regionCountsIn(db).get()).data() ?? {};
  const regions = Object.entries(counts).flatMap(([name, maps]) => (maps ? [{ name, maps }] : []));
  // Each country comes with its parts after it.
  return sortBy(regions, ({ name }) => naturalKey(name.split(', ').reverse().join('\n')));
}
