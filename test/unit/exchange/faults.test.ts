import fc from 'fast-check';
import { unzipSync } from 'fflate';

import { UserError } from '@core/errors';
import { FORMATS } from '@core/exchange/formats';

import { culvertsKmz, picture } from '../../fixtures/exchange/culverts';
import { addSeason } from '../../fixtures/exchange/season';
import { bring, openOffice, zipOf } from '../../support/exchange';
import { vectorEngine } from '../../support/vectorEngine';

const NOTHING = { layers: [], features: [], tracks: [] };
const MIXED = zipOf({
  'culverts.kmz': culvertsKmz([{ name: 'A', at: [15, 61], photos: 2 }]),
  'walk.gpx':
    '<gpx><trk><trkseg><trkpt lat="61" lon="15"/><trkpt lat="62" lon="15"/></trkseg></trk></gpx>',
});
const sizes = ({ layers, features, tracks }) => [layers.length, features.length, tracks.length];

describe.each(Object.keys(FORMATS))('%s', (format) => {
  let whole, repack;
  beforeAll(async () => {
    const office = await openOffice();
    await addSeason(office, 10);
    const { bytes } = await office.send({ format });
    // A zip's checksums would catch every change, so a shapefile is damaged inside a sound zip.
    const files = format === 'shp' ? unzipSync(bytes) : { whole: bytes };
    whole = Object.entries(files).filter(([name]) => !/prj|cpg/.test(name));
    repack = (name, changed) => (format === 'shp' ? zipOf({ ...files, [name]: changed }) : changed);
  });

  async function outcomeOf(which, change) {
    const [office, [name, bytes]] = [await openOffice(), whole[which % whole.length]];
    try {
      return (await office.bring(repack(name, change(bytes.slice())))).features.length;
    } catch (error) {
      expect(error).toBeInstanceOf(UserError);
      expect(await office.contents()).toEqual(NOTHING);
      return 'refused';
    }
  }
  const share = fc.noBias(fc.integer({ min: 300, max: 950 })).map((each) => each / 1000);
  const settings = { seed: 5, numRuns: 20 };

  // A CSV file that ends between two cells cannot be told from a shorter one.
  if (format !== 'csv') {
    test('cut off, it is refused whole', () =>
      fc.assert(
        fc.asyncProperty(fc.nat(), share, async (which, kept) => {
          expect(await outcomeOf(which, (bytes) => bytes.slice(0, bytes.length * kept))).toMatch(
            /refused/,
          );
        }),
        settings,
      ));
  }

  test('with bytes changed, it is read or clearly refused', () =>
    fc.assert(
      fc.asyncProperty(
        fc.nat(),
        fc.array(fc.tuple(fc.noBias(fc.nat()), fc.nat(255)), { minLength: 1 }),
        async (which, changes) => {
          await outcomeOf(which, (bytes) => {
            for (const [at, value] of changes) bytes[at % bytes.length] = value;
            return bytes;
          });
        },
      ),
      settings,
    ));
});

function lyingZip(size) {
  const zip = Buffer.from(zipOf({ 'doc.kml': ' '.repeat(100_000) }));
  zip.writeUInt32LE(size, zip.indexOf('PK\x01\x02') + 24);
  return zip;
}

test.each([
  [
    'XML entities',
    '<!DOCTYPE kml [<!ENTITY a "aa"><!ENTITY b "&a;&a;">]><kml>&b;</kml>',
    'XML entities',
  ],
  ['deep XML', `<kml>${'<Folder>'.repeat(5000)}${'</Folder>'.repeat(5000)}</kml>`, '100 levels'],
  ['deep JSON', `${'{"geometries":['.repeat(500)}${']}'.repeat(500)}`, '100 levels'],
  ['too many columns', `lat,lon${',a'.repeat(1000)}\n1,2`, '1,000 attributes'],
  ['a zip that unpacks too large', lyingZip(3e9), '200 MB'],
  ['a zip that understates its size', lyingZip(10), 'damaged'],
  ['a workbook', zipOf({ '[Content_Types].xml': '' }), 'Save its table as CSV'],
  ['a web page', '<!doctype html><html></html>', 'Backsight reads'],
  ['a lone .shp', Buffer.from('0000270a00000000', 'hex'), 'Zip the .shp'],
])('%s: refused with the reason', (_, file, reason) => expect(bring(file)).rejects.toThrow(reason));

test('a path in a zip names nothing outside it', async () => {
  const office = await openOffice();
  await office.platform.files.write('maps/secret.png', picture(2));
  const images = '<img src="../../maps/secret.png"><img src="../../up.png">';
  const doc = `<kml><Placemark><description>${images}</description><Point><coordinates>1,2</coordinates></Point></Placemark></kml>`;
  const { features } = await office.bring(zipOf({ 'doc.kml': doc, '../../up.png': picture(1) }));
  expect([...office.platform.files.stored.keys()]).toEqual([
    'maps/secret.png',
    'tmp/in',
    ...features[0].photos.map(({ localPath }) => localPath),
  ]);
  expect(features[0].photos).toHaveLength(1);
});

test('wherever the disk fills, a relaunch finds all of the import or none', async () => {
  for (let room = 0, done = false; !done; room++) {
    const office = await openOffice();
    const { files, keyValue } = office.platform;
    let writes = 0;
    keyValue.beforeWrite = (_, value) => {
      if (value !== null && ++writes > room) throw new Error('database or disk is full');
    };
    done = await office.bring(MIXED).then(
      () => true,
      () => false,
    );
    keyValue.beforeWrite = () => {};
    expect(sizes(await (await openOffice({ files, keyValue })).contents())).toEqual(
      done ? [1, 1, 1] : [0, 0, 0],
    );
    expect(await files.list('photos')).toHaveLength(done ? 2 : 0);
  }
});

test('wherever the app is killed, a relaunch finds all of the import or none', async () => {
  const outcomes = new Set();
  for (let lasts = 0, writes = Infinity; writes >= lasts; lasts++) {
    const office = await openOffice();
    const { files, keyValue } = office.platform;
    writes = 0;
    keyValue.beforeWrite = () => {
      if (++writes > lasts) throw new Error('Killed');
    };
    await office.bring(MIXED).catch(() => {});
    keyValue.beforeWrite = () => {};
    outcomes.add(sizes(await (await openOffice({ files, keyValue })).contents()).join());
  }
  expect([...outcomes]).toEqual(['0,0,0', '1,1,1']);
});

test('cancelling leaves nothing of an import or an export', async () => {
  const office = await openOffice();
  office.transfers.subscribe(({ running }) => running?.fraction > 0.4 && running.cancel());
  expect(await office.bring(MIXED)).toMatchObject({ ...NOTHING, summary: undefined });
  await addSeason(office, 1000);
  expect(await office.dataExport.exportAs({ kind: 'everything' }, { format: 'kml' })).toBeNull();
  expect([...office.platform.files.stored.keys()]).toEqual(['tmp/in']);
});

test('an engine that dies midway starts again, and nothing comes in twice', async () => {
  let pages = 0;
  const engineHost = {
    ...vectorEngine,
    open({ onPacket, onGone }) {
      const doomed = ++pages === 1;
      const hear = (packet) =>
        doomed && packet[0].includes('"points"') ? setTimeout(onGone, 0) : onPacket(packet);
      return vectorEngine.open({ onGone, onPacket: hear });
    },
  };
  const found = await (await openOffice({ engineHost })).bring(MIXED);
  expect([
    pages,
    ...sizes(found),
    found.features[0].photos.length,
    found.tracks[0].pointCount,
  ]).toEqual([2, 1, 1, 1, 2, 2]);
});
