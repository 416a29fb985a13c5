import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readGeoNames } from './geoNames';
import { readOpenAddresses } from './openAddresses';

const fixture = (name) => readFileSync(`test/fixtures/places/${name}`, 'utf8');
const [ADDRESSES, PLACES] = [fixture('addresses.csv'), fixture('geonames.txt')];
const folder = mkdtempSync(path.join(tmpdir(), 'gazetteer-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function read(reader, content) {
  const file = path.join(folder, 'file');
  writeFileSync(file, content);
  const [rows, skipped] = [[], []];
  for await (const row of reader(file, (...skip) => skipped.push(skip))) rows.push(row);
  return { rows, skipped };
}

describe('OpenAddresses', () => {
  test('shouted names are calmed, and postcodes keep their zeros', async () => {
    const { rows } = await read(readOpenAddresses, ADDRESSES);
    expect(
      [4, 7, 8, 10].map((at) => `${rows[at].number} ${rows[at].street}, ${rows[at].area}`),
    ).toEqual([
      '9 9th St, Alder Falls, OR 97759',
      '4 McAllister Ave, Alder Falls, OR 97759',
      "8 St John's Rd, Alder Falls, OR 97759",
      '22 A Mühlenstraße, Lindenau 01067',
    ]);
  });

  test.each([
    ['semicolons and decimal commas', ADDRESSES.replaceAll(',', ';').replaceAll('.', ',')],
    [
      'a title, empty rows and CRLF',
      `\ufeffAddresses\n,,,\n${ADDRESSES}\n`.replaceAll('\n', '\r\n'),
    ],
    ['small headings', ADDRESSES.replace(/.*/, (header) => header.toLowerCase())],
    [
      'a spreadsheet’s numbers',
      ADDRESSES.replaceAll(',25,', ',25.0,')
        .replaceAll('97759', '"97,759"')
        .replace('13.4001', '1.34001E+01'),
    ],
    ['quotes', ADDRESSES.replace(/[^,\n]+/g, '"$&"')],
  ])('%s change nothing', async (_, content) => {
    expect(await read(readOpenAddresses, content)).toEqual(
      await read(readOpenAddresses, ADDRESSES),
    );
  });

  test('GeoJSON by lines reads as the CSV does', async () => {
    const line = JSON.stringify({
      properties: {
        number: 25,
        street: 'MARKET ST',
        city: 'ALDER FALLS',
        region: 'OR',
        postcode: '97759',
      },
      geometry: { type: 'Point', coordinates: [-121.5501, 44.2901] },
    });
    const [first] = (await read(readOpenAddresses, ADDRESSES)).rows;
    expect(await read(readOpenAddresses, `${line}\n{`)).toEqual({
      rows: [first],
      skipped: [[2, 'it is not one GeoJSON point']],
    });
  });

  test('a row that cannot be placed is reported, and a file that cannot be read is refused', async () => {
    const content =
      'LON,LAT,NUMBER,STREET\n0,0,1,A St\n500100,4900000,2,A St\n1,2,3,\n1,5,2,5,4,A St';
    const { rows, skipped } = await read(readOpenAddresses, content);
    expect([rows, skipped.map(([line]) => line)]).toEqual([[], [2, 3, 4, 5]]);
    await expect(read(readOpenAddresses, PLACES)).rejects.toThrow('LON, LAT, NUMBER and STREET');
    await expect(read(readOpenAddresses, Buffer.from(ADDRESSES, 'latin1'))).rejects.toThrow(
      'Line 11 is not UTF-8',
    );
  });
});

test('GeoNames rows get their kind, area and other names', async () => {
  const { rows, skipped } = await read(readGeoNames, `geonameid\tname\n${PLACES}`);
  expect(skipped).toEqual([[1, 'it is not a GeoNames row']]);
  expect([rows[0], rows[2], rows[8]]).toMatchObject([
    { kind: 'town', at: [2.35, 48.85], population: 2_100_000, otherNames: ['Parigi', 'Париж'] },
    { kind: 'peak', name: 'Mount Hood', area: 'Oregon, United States', areaCodes: 'OR US' },
    { name: '"Old" Mill' },
  ]);
});
