import { once } from 'node:events';

import { TILE_KEYS } from '../../../dev/onlineMaps/tileKeys';
import { createTileServer } from '../../../dev/onlineMaps/tileServer';
import { createGoogleTiles } from './googleTiles';

const TERRAIN = { id: 't', name: 'Terrain', googleMapType: 'terrain', minZoom: 0, maxZoom: 22 };
const WEST = { zoom: 9, bbox: [-122, 44, -121, 45] };
const EAST = { zoom: 9, bbox: [10, 44, 11, 45] };

const { handler, sessions } = createTileServer();
const requests = [];
let server;
beforeAll(async () => {
  server = handler.listen(0, '127.0.0.1').prependListener('request', (each) => requests.push(each));
  await once(server, 'listening');
});
beforeEach(() => sessions.clear());
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.close().closeAllConnections());

function clientWith(key) {
  const origin = `http://127.0.0.1:${server.address().port}`;
  return createGoogleTiles(
    () => key && { origin, key, headers: { 'X-Android-Package': 'app.backsight' } },
    () => ({ languageTag: 'en-GB', regionCode: null }),
  );
}

test('one session serves every window, each with its own copyright', async () => {
  const tilesFor = clientWith(TILE_KEYS.working);
  const [west, east] = [await tilesFor(TERRAIN, WEST), await tilesFor(TERRAIN, EAST)];
  expect(west).toMatchObject({ attribution: 'Practice tiles of the west', maxZoom: 19 });
  expect(east).toEqual({ ...west, attribution: 'Practice tiles of the east' });
  expect(requests.map(({ headers }) => headers['x-android-package'])).toEqual(
    Array(4).fill('app.backsight'),
  );
  const tile = await fetch(west.tileUrlTemplate.replace('{z}/{x}/{y}', '9/82/185'));
  expect(tile.headers.get('content-type')).toBe('image/png');
});

test('a session is renewed when Google ends it, and before its time is up', async () => {
  const tilesFor = clientWith(TILE_KEYS.working);
  const address = async () => (await tilesFor(TERRAIN, WEST)).tileUrlTemplate;
  const addresses = [await address()];
  sessions.clear();
  addresses.push(await address());
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 14 * 86_400_000 - 600_000);
  addresses.push(await address());
  expect(new Set(addresses).size).toBe(3);
});

test.each([
  [null, 'Not set up'],
  ['wrong', 'Google refused this app’s key'],
  [TILE_KEYS.overQuota, 'used up its share'],
])('the key %s is explained in plain words', async (key, words) => {
  await expect(clientWith(key)(TERRAIN, WEST)).rejects.toThrow(words);
});
