import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { UserError } from '@core/errors';
import { unwrapBbox } from '@core/geo/bbox';
import type { CatalogueItem } from '@core/model/catalogueItem';

import { cellKeysOver, cellWidthDeg, keysField, prefixKeys } from '../keyIndex';
import { wordsOf } from '../textWords';

/** An item with what only the server may see. */
export interface Listing extends CatalogueItem {
  fileUrl: string;
  checksums: string[];
  withdrawn: boolean;
}

export const listingsIn = (db: Firestore) => db.collection('catalogue');
export const picturesIn = (db: Firestore) => db.collection('cataloguePictures');
/** How many maps each region has, by its name. */
export const regionCountsIn = (db: Firestore) => db.collection('catalogueFacets').doc('regions');

export const COVER_LEVELS = [1, 2, 3, 4, 5, 6, 7, 8];

export const LISTED_KEY = 'is:listed';
export const categoryKey = (category: string) => `category:${category}`;
export const regionKey = (region: string) => `region:${wordsOf(region).join(':')}`;

export const searchedWords = ({ title, publisher, region }: CatalogueItem) =>
  wordsOf(`${title} ${publisher} ${region}`);

/** A map of "Oregon, United States" is also one of "United States". */
const regionsOf = ({ region }: CatalogueItem) =>
  region.split(/\s*,\s*/).map((_, first, parts) => parts.slice(first).join(', '));

function keysOf(item: CatalogueItem): string[] {
  const [west, south, east, north] = unwrapBbox(item.bbox);
  const spanDeg = Math.max(east - west, north - south);
  // The largest cells that are no wider than the map: it lies in 25 of them at most.
  const level = COVER_LEVELS.find((each) => cellWidthDeg(each) <= spanDeg) ?? COVER_LEVELS.length;
  return [
    LISTED_KEY,
    categoryKey(item.category),
    ...regionsOf(item).map(regionKey),
    ...searchedWords(item).flatMap(prefixKeys),
    ...cellKeysOver(item.bbox, level),
  ];
}

/** A withdrawn map has no keys, so no search finds it. */
export const listingDocument = (listing: Listing) => ({
  ...listing,
  keys: keysField(listing.withdrawn ? [] : keysOf(listing)),
});

function replace(db: Firestore, turn: Transaction, before: Listing | undefined, after: Listing) {
  const [left = [], entered = []] = [before, after].map((listing) =>
    listing && !listing.withdrawn ? regionsOf(listing) : [],
  );
  const changes = [...left, ...entered].map((name) => [
    name,
    FieldValue.increment(Number(entered.includes(name)) - Number(left.includes(name))),
  ]);
  turn.set(listingsIn(db).doc(after.id), listingDocument(after));
  turn.set(regionCountsIn(db), Object.fromEntries(changes), { merge: true });
}

const listingIn = async (db: Firestore, turn: Transaction, id: string) =>
  (await turn.get(listingsIn(db).doc(id))).data() as Listing | undefined;

/** Taking over an id needs `replacing`, because all who bought that map then get this one. */
export const publishListing = (db: Firestore, listing: Listing, jpeg: Buffer, replacing = false) =>
  db.runTransaction(async (turn) => {
    const before = await listingIn(db, turn, listing.id);
    if (before && before.edition !== listing.edition && !replacing) {
      throw new UserError(
        `“${before.title}” has the id ${before.id}. Give another --id, or --replace for a new edition.`,
      );
    }
    replace(db, turn, before, listing);
    turn.set(picturesIn(db).doc(listing.id), { jpeg });
  });

export const withdrawListing = (db: Firestore, id: string) =>
  db.runTransaction(async (turn) => {
    const before = await listingIn(db, turn, id);
    if (!before) throw new UserError(`The catalogue has no map with the id ${id}.`);
    replace(db, turn, before, { ...before, withdrawn: true });
  });
