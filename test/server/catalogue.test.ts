import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';

import {
  beginDownload,
  downloadPiece,
  getCatalogueItem,
  getCataloguePicture,
  listBoughtMaps,
  listCatalogue,
  listRegions,
} from '@core/api/catalogue';
import { bboxContains } from '@core/geo/bbox';

import { sheetUrl } from '../../dev/backEnd/mapServers';
import { practiceSheet } from '../../dev/practice';
import { PRACTICE_CENTRE } from '../../dev/practice/place';
import { listingsIn, publishListing } from '../../functions/src/maps/catalogue/listings';
import { setInvoicedMap } from '../../functions/src/users/invoices';
import { manyListings, storeListings } from '../fixtures/places/manyListings';
import { newUser, server, visitor } from './support';
import { mapCommand } from './support/mapCommand';

describe('browsing', () => {
  const listings = manyListings(230);
  beforeAll(() => storeListings(server.db, listings));

  test.each([
    [{ text: 'survey off' }, () => true],
    [{ text: 'CANON cre' }, ({ title }) => title.startsWith('Cañon Creek')],
    [{ text: 'aldergr' }, ({ title }) => title.startsWith('Aldergrove')],
    [{ text: 'surveyx' }, () => false],
    [{ region: 'New Zealand' }, ({ region }) => region.endsWith('New Zealand')],
    [{ covering: [-179.9, -20.1] }, ({ bbox }) => bboxContains(bbox, [-179.9, -20.1])],
    [
      {
        text: 'lake survey office fiji',
        category: 'utility',
        region: 'Fiji',
        covering: [180, -20],
      },
      ({ title, category, region, bbox }) =>
        title.includes('Lake') &&
        category === 'utility' &&
        region === 'Fiji' &&
        bboxContains(bbox, [180, -20]),
    ],
  ])('the pages of %j hold each match once, in 200 reads a page', async (filter, wanted) => {
    const ids = [];
    let after;
    do {
      const { answer, reads } = await visitor().measure(listCatalogue, { ...filter, after });
      expect(reads).toBeLessThanOrEqual(200);
      ids.push(...answer.items.map(({ id }) => id));
      after = answer.next;
    } while (after);
    expect(ids).toEqual(listings.filter(wanted).map(({ id }) => id));
  });
});

describe('a paid map', () => {
  const id = 'lake_trails';
  const listed = async () => (await visitor().call(listCatalogue, { text: 'lake trails' })).items;
  const regions = async () => (await visitor().call(listRegions, {})).map(Object.values);
  let file, owner, stranger;

  beforeAll(async () => {
    file = await practiceSheet({ format: 'tif' });
    const options = {
      url: sheetUrl(file),
      title: 'Lake trails',
      publisher: 'Trail club',
      category: 'trail',
      region: 'Oregon,United States',
      scale: '1:20 000',
      date: '2024-03-31',
      price: '4,99',
    };
    const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
    const admin = ['--import', 'tsx', 'dev/backEnd/admin.ts'];
    await promisify(execFile)(process.execPath, [...admin, 'publish-map', file, ...flags]);

    [owner, stranger] = [await newUser(), await newUser()];
    await setInvoicedMap(server, { id: owner.id, email: owner.email }, id, true);
  });

  test('is listed with what the engine read, and never with its address', async () => {
    const [item] = await listed();
    const sizeBytes = readFileSync(file).length;
    expect(item).toMatchObject({ id, sizeBytes, priceCents: 499, scale: '1:20,000' });
    expect(bboxContains(item.bbox, PRACTICE_CENTRE)).toBe(true);
    expect(await regions()).toEqual([
      ['United States', 1],
      ['Oregon, United States', 1],
    ]);
    const picture = await visitor().call(getCataloguePicture, item);
    expect([...picture.subarray(0, 2)]).toEqual([0xff, 0xd8]);

    const answers = [
      item,
      await owner.call(getCatalogueItem, { id }),
      await owner.call(listBoughtMaps, { ids: [id] }),
      await owner.call(beginDownload, { id }),
    ];
    expect(JSON.stringify(answers)).not.toContain('http');
  });

  test('reaches its owner whole, and nobody else', async () => {
    for (const endpoint of [beginDownload, downloadPiece]) {
      await expect(visitor().call(endpoint, { id, index: 0 })).rejects.toThrow('Sign in');
      await expect(stranger.call(endpoint, { id, index: 0 })).rejects.toThrow('Buy this map');
    }
    expect(await stranger.call(listBoughtMaps, { ids: [id] })).toEqual([]);

    const { checksums } = await owner.call(beginDownload, { id });
    const pieces = checksums.map((_, index) => owner.call(downloadPiece, { id, index }));
    expect(Buffer.concat(await Promise.all(pieces)).equals(readFileSync(file))).toBe(true);
  });

  test('is not replaced by accident, and a changed file is not passed on', async () => {
    const listing = (await listingsIn(server.db).doc(id).get()).data();
    const other = { ...listing, edition: 'other', checksums: ['other'] };
    await expect(publishListing(server.db, other, Buffer.alloc(1))).rejects.toThrow('--replace');

    await publishListing(server.db, other, Buffer.alloc(1), true);
    await expect(owner.call(downloadPiece, { id, index: 0 })).rejects.toMatchObject({
      message: 'The publisher’s file is out of reach. Try again later.',
    });
    await publishListing(server.db, listing, Buffer.alloc(1), true);
  });

  test('once withdrawn is there for its owner alone', async () => {
    await mapCommand('withdraw-map', id);
    await mapCommand('withdraw-map', id);
    expect([await listed(), await regions()]).toEqual([[], []]);
    await expect(stranger.call(getCatalogueItem, { id })).rejects.toThrow('no longer');
    expect(await owner.call(listBoughtMaps, { ids: [id] })).toMatchObject([{ id }]);
    expect(await owner.call(downloadPiece, { id, index: 0 })).toHaveLength(2 ** 20);
  });
});
