import { listOnlineSources } from '@core/api/catalogue';
import { findThreeWords, getThreeWords, searchPlaces } from '@core/api/search';

import { housesIn, placesIn, storeEntries } from '../../functions/src/maps/gazetteer/entries';
import { housesAndStreets } from '../../scripts/admin/gazetteer/streets';
import { server, visitor } from './support';
import { mapCommand } from './support/mapCommand';

const OREGON = [-121.6, 44.3];

const loadFixtures = async () => [
  await mapCommand('load-places', 'test/fixtures/places/geonames.txt'),
  await mapCommand(
    'load-addresses',
    'test/fixtures/places/addresses.csv',
    '--credit',
    'The county',
  ),
];

async function search(text, near = OREGON) {
  const { answer, reads } = await visitor().measure(searchPlaces, { text, near });
  expect(reads).toBeLessThanOrEqual(200);
  return answer;
}
const best = async (...query) =>
  (await search(...query)).map(({ name, area }) => `${name}, ${area}`)[0];

beforeAll(loadFixtures);

test('loading twice changes nothing', async () => {
  const everything = async () => {
    const read = [placesIn, housesIn].map((collection) => collection(server.db).get());
    return (await Promise.all(read)).flatMap(({ docs }) => docs.map((doc) => [doc.id, doc.data()]));
  };
  const before = await everything();
  expect(await loadFixtures()).toEqual(['Loaded 9 entries.', 'Loaded 20 entries.']);
  expect(await everything()).toEqual(before);
});

test.each([
  ['25 market street', '25 Market St, Alder Falls'],
  ['25 MARKET ST, Dry Creek', '25 Market St, Dry Creek'],
  ['25 Market St 97701', '25 Market St, Dry Creek'],
  ['Apt 2B, 25 Market St., Alder Falls, Oregon, USA', '25 Market St, Alder Falls'],
  ['27 mark', '27 Market St'],
  ['26 Market St', 'Market St, Alder Falls'],
  ['9 Ninth Street', '9 9th St'],
  ['9 9 st', '9 9th St'],
  ['100 South Main', '100 S Main St'],
  ['100 n main st', '100 N Main St'],
  ['4 Mc Allister Avenue', '4 McAllister Ave'],
  ['8 Saint Johns Road', "8 St John's Rd"],
  ['muhlenstr. 22a', '22 A Mühlenstraße'],
  ['01067 Lindenau, Muehlenstrasse 22', '22 Mühlenstraße'],
  ['Mühlen Straße 2-4', '2-4 Mühlenstraße'],
  ['mt hood', 'Mount Hood, Oregon'],
  ['mirorr lake', 'Mirror Lake, Oregon'],
  ['25 mraket st', '25 Market St'],
  ['mirror lake ny', 'Mirror Lake, New York'],
  ["pic de l'aliga", 'Pic de l’Àliga'],
  ['aliga', 'Pic de l’Àliga'],
  ['tromso', 'Tromsø'],
  ['st jean de luz', 'Saint-Jean-de-Luz'],
  ['paris', 'Paris, Île-de-France'],
  ['Париж', 'Paris, Île-de-France'],
  ['paris texas', 'Paris, Texas'],
])('“%s” finds %s first', async (text, start) => {
  expect((await best(text))?.slice(0, start.length)).toBe(start);
});

test('a result has its own position and credit, and says if it is only a near match', async () => {
  expect(await search('27 Market St')).toMatchObject([
    { kind: 'address', at: [-121.5505, 44.2905], credit: 'The county', matchesAll: true },
    { kind: 'street', area: 'Dry Creek, OR 97701', matchesAll: false },
  ]);
  expect(await best('paris', [-95.5, 33.7])).toMatch('Texas');
  for (const text of ['', '12', '__name__ `a.b` /', 'xyzzy'])
    expect(await search(text)).toEqual([]);
});

test('among hundreds of the same name, the nearest and the largest are found in 200 reads', async () => {
  const spots = Array.from({ length: 250 }, (_, index) => [index / 2 - 100, -40]);
  const town = { kind: 'town', name: 'Newton', otherNames: [], areaCodes: '', credit: '' };
  const towns = spots.map((at, index) => ({
    ...town,
    at,
    id: `newton:${index}`,
    area: `Shire ${index}`,
    population: index === 98 ? 900_000 : 50,
  }));
  const houses = spots.map((at, index) => ({
    at,
    number: '1',
    street: 'Newton Rd',
    area: `Shire ${index}`,
  }));
  const namesake = { ...towns[0], id: 'shire', name: 'Shire', area: 'Shire 0' };
  await storeEntries(server.db, [...towns, namesake]);
  await storeEntries(
    server.db,
    housesAndStreets(
      [...houses, { ...houses[240], at: [20.05, -40], number: '1A', area: 'Next door' }],
      '',
    ),
  );

  expect(await best('shire, shire')).toBe('Shire, Shire 0');
  expect(await best('newt', spots[77])).toBe('Newton, Shire 77');
  expect((await search('newt', spots[77]))[1].area).toBe('Shire 98');
  expect(await best('1 Newton Road', spots[240])).toBe('1 Newton Rd, Shire 240');
  expect(await best('1 b newton road shrie', spots[240])).toBe('1 Newton Rd, Shire 240');
  expect(await best('1 a newton road', spots[240])).toBe('1A Newton Rd, Next door');
});

test('three words go both ways, and a position off the globe is refused', async () => {
  const words = await visitor().call(getThreeWords, { at: OREGON });
  const { exact } = await visitor().call(findThreeWords, { words });
  expect(exact.at).toEqual(OREGON.map((degrees) => expect.closeTo(degrees, 4)));
  await expect(visitor().call(getThreeWords, { at: [0, 91] })).rejects.toMatchObject({
    status: 400,
  });
});

test('an operator adds and removes tile sources beside Google’s', async () => {
  const names = async () => (await visitor().call(listOnlineSources, {})).map(({ name }) => name);
  const add = (url) =>
    mapCommand('add-source', 'County aerial', '--attribution', 'County', '--url', url);
  await expect(add('http://tiles.test/{z}/{x}/{y}')).rejects.toThrow('https://');
  await expect(add('https://{s}.tiles.test/{z}/{x}/{y}')).rejects.toThrow('{z}, {x} and {y}');
  await add('https://tiles.test/{z}/{x}/{y}');
  expect(await names()).toEqual(['Roads', 'Satellite', 'Terrain', 'County aerial']);
  await mapCommand('remove-source', 'county aerial');
  expect(await names()).toHaveLength(3);
});
