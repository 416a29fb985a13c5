import type { Firestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import {
  beginDownload,
  downloadPiece,
  getCatalogueItem,
  getCataloguePicture,
  listBoughtMaps,
  listCatalogue,
  listRegions,
} from '@core/api/catalogue';
import { ApiError } from '@core/api/errors';

import type { Caller } from '../../http/caller';
import { route } from '../../http/route';
import { ownsItem } from '../../users/grants';
import { browse, regionsWithMaps } from './browse';
import { type Listing, listingsIn, picturesIn } from './listings';
import { fetchPiece } from './mapFile';

interface Asker {
  db: Firestore;
  caller: Caller | null;
}

const gone = () => new ApiError('notFound', 'This map is no longer in the catalogue.');
const owns = async ({ db, caller }: Asker, id: string) => caller && ownsItem(db, caller.id, id);
const read = async ({ db }: Asker, id: string) =>
  (await listingsIn(db).doc(id).get()).data() as Listing | undefined;

/** A withdrawn map is still there for those who own it. */
async function visible(asker: Asker, id: string): Promise<Listing> {
  const listing = await read(asker, id);
  if (!listing || (listing.withdrawn && !(await owns(asker, id)))) throw gone();
  return listing;
}

async function downloadable(asker: Asker, id: string): Promise<Listing> {
  const listing = await visible(asker, id);
  if (listing.priceCents === 0 || (await owns(asker, id))) return listing;
  throw asker.caller
    ? new ApiError('forbidden', 'Buy this map to download it.')
    : new ApiError('signedOut', 'Sign in to download a map that you have bought.');
}

export const catalogueRoutes = [
  route(listCatalogue, ({ after, ...filter }, { db }) => browse(db, filter, after)),
  route(listRegions, (_, { db }) => regionsWithMaps(db)),
  route(getCatalogueItem, ({ id }, asker) => visible(asker, id)),

  route(listBoughtMaps, async ({ ids }, asker) => {
    const bought = ids.map(
      async (id) => ((await owns(asker, id)) && (await read(asker, id))) || [],
    );
    return (await Promise.all(bought)).flat();
  }),

  route(getCataloguePicture, async ({ id }, { db }) => {
    const picture = await picturesIn(db).doc(id).get();
    if (!picture.exists) throw gone();
    return picture.get('jpeg');
  }),

  route(beginDownload, ({ id }, asker) => downloadable(asker, id)),

  route(downloadPiece, async ({ id, index }, asker) => {
    const listing = await downloadable(asker, id);
    if (index >= listing.checksums.length)
      throw new ApiError('conflict', 'This map has a new edition. Try again.');
    return fetchPiece(listing, index).catch((error: unknown) => {
      logger.error(error);
      throw new ApiError('unavailable', 'The publisher’s file is out of reach. Try again later.');
    });
  }),
];
