import { randomBytes } from 'node:crypto';

import { beginDownload } from '@core/api/catalogue';
import { ConnectionError } from '@core/api/errors';
import { PIECE_BYTES } from '@core/model/catalogueItem';
import { openApp } from '@state/app';

import { checksumOf } from '../../functions/src/maps/catalogue/mapFile';
import sample from '../fixtures/stored/v1/online.json';
import { testPlatform } from '../support/platform';

const FILE = randomBytes(4.5 * PIECE_BYTES);
const ITEM = { id: 'chart', title: 'Chart', fileType: 'geotiff', sizeBytes: FILE.length };

/** The app, with a server whose pieces pass through `onTheWay`, and tiling that does nothing. */
async function launch(before?, file = FILE) {
  const app = await openApp(testPlatform(before?.platform));
  const pieceAt = (index) => file.subarray(index * PIECE_BYTES, (index + 1) * PIECE_BYTES);
  const link = { asked: [], onTheWay: (piece, _index) => piece };
  app.api.call = async (endpoint, { index }) => {
    if (endpoint === beginDownload)
      return { sizeBytes: file.length, checksums: [0, 1, 2, 3, 4].map(pieceAt).map(checksumOf) };
    link.asked.push(index);
    return link.onTheWay(pieceAt(index), index);
  };
  app.tiling.prepare = (id) => app.library.update(id, { state: 'ready' });
  const maps = () => Object.values(app.library.getState().maps);
  return {
    ...app,
    link,
    maps,
    retry: () => app.downloads.retry(maps()[0].id),
    expectWhole() {
      expect(maps()).toMatchObject([{ state: 'ready', countsTowardQuota: false }]);
      expect(app.platform.files.stored.get(maps()[0].localPath).equals(file)).toBe(true);
    },
  };
}

async function cutOffAtPiece2() {
  const app = await launch();
  app.link.onTheWay = (piece, index) => (index < 2 ? piece : Promise.reject(new ConnectionError()));
  await app.downloads.start(ITEM);
  expect(app.maps()).toMatchObject([{ state: 'failed', error: 'Needs a connection' }]);
  return app;
}

test('two taps download a map once', async () => {
  const app = await launch();
  await Promise.all([app.downloads.start(ITEM), app.downloads.start(ITEM)]);
  expect(app.link.asked).toEqual([0, 1, 2, 3, 4]);
  app.expectWhole();
});

test('a download goes on after a restart, over a piece that was half written', async () => {
  const app = await launch(await cutOffAtPiece2());
  await app.platform.files.append(app.maps()[0].localPath, new Uint8Array(1000));
  await app.retry();
  expect(app.link.asked).toEqual([2, 3, 4]);
  app.expectWhole();
});

test('a download starts again if the edition has changed', async () => {
  const app = await launch(await cutOffAtPiece2(), randomBytes(4.25 * PIECE_BYTES));
  await app.retry();
  app.expectWhole();
});

test('a damaged piece is asked for again, and never written', async () => {
  const app = await launch();
  let damage = 4;
  app.link.onTheWay = (piece, index) => (index === 1 && damage-- > 0 ? piece.subarray(1) : piece);
  await app.downloads.start(ITEM);
  expect(app.maps()).toMatchObject([{ state: 'failed', error: 'The file arrived damaged.' }]);
  await app.retry();
  app.expectWhole();
});

test('a whole file is prepared again with no connection', async () => {
  const app = await launch();
  await app.downloads.start(ITEM);
  await app.library.markFailed(app.maps()[0].id, 'The app closed.');
  app.api.call = () => Promise.reject(new ConnectionError());
  await app.retry();
  app.expectWhole();
});

test('a download needs twice its size free, and a cancelled one leaves nothing', async () => {
  const app = await launch();
  const { files } = app.platform;
  files.free = 2 * FILE.length - 1;
  await expect(app.downloads.start(ITEM)).rejects.toThrow('Not enough storage');
  expect(app.maps()).toEqual([]);

  files.free++;
  let removed;
  app.link.onTheWay = (piece, index) => {
    if (index === 3) removed = app.library.remove(app.maps()[0].id);
    return piece;
  };
  await app.downloads.start(ITEM);
  await removed;
  expect([app.maps(), await files.list('maps')]).toEqual([[], []]);
});

test('online maps stored in version 1 open, are added once and follow the curated list', async () => {
  const platform = testPlatform();
  for (const [key, record] of Object.entries(sample))
    await platform.keyValue.set(key, JSON.stringify(record));
  const { maps, onlineSources } = await launch({ platform });
  const stored = Object.values(sample).map(({ data }) => data);
  const [google, xyz] = stored.map(({ onlineSource }) => onlineSource);
  await onlineSources.add(xyz);
  expect(maps()).toMatchObject(stored);
  expect(onlineSources.obstacle(google, true)).toBe('Not set up');

  await onlineSources.refresh([{ ...xyz, maxZoom: 20 }]);
  expect(maps()[1].onlineSource.maxZoom).toBe(20);
});
