import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';

import { picture } from '../../fixtures/exchange/culverts';
import { openOffice, zipOf } from '../../support/exchange';

const SAMPLE = new Uint8Array(readFileSync(`${__dirname}/../../fixtures/stored/v1/allData.zip`));

const everythingOn = async (office) => ({
  ...(await office.contents()),
  fences: Object.values(office.geofences.getState().byId),
  sets: office.symbolSets.getState().sets,
  files: Object.fromEntries(
    [...office.platform.files.stored].filter(([path]) => !path.startsWith('tmp/')),
  ),
});

test('an archive of format 1 restores whole, on the Free plan too', async () => {
  const office = await openOffice({ plan: 'free' });
  const { summary } = await office.bring(SAMPLE);
  expect(summary.counts).toEqual({ feature: 1, photo: 1, track: 1, geofence: 1, 'symbol set': 1 });
  expect(await everythingOn(office)).toMatchObject({
    layers: [
      {
        id: 'culverts',
        symbol: { shape: 'pipe' },
        schema: [{ key: 'Condition', options: ['Good', 'Poor'] }],
      },
    ],
    features: [
      {
        id: 'c14',
        name: 'Culvert 14',
        note: 'Inlet blocked',
        geometry: { coordinates: [15, 61, 300] },
        attributes: { Condition: 'Poor' },
        accuracyM: 0.8,
        averagedFixes: 30,
        photos: [{ id: 'p1', takenAt: 1.78e12, lat: 61 }],
      },
    ],
    tracks: [
      { id: 'walk', segments: [[{ t: 1.78e12, acc: 3 }, { lat: 61.001 }], [{ lat: 61.002 }]] },
    ],
    fences: [{ id: 'nest', radiusM: 50, active: false }],
    sets: [{ symbols: [{ id: 'pipe', name: 'Pipe' }] }],
    files: {
      'photos/p1.png': Buffer.from(picture(1)),
      'symbols/pipe.png': Buffer.from(picture(2)),
    },
  });
});

test('what one phone exports, another restores, and a second time changes nothing', async () => {
  const [first, second] = [await openOffice(), await openOffice()];
  await first.bring(SAMPLE);
  const { bytes } = await first.sendAll();
  await second.bring(bytes);
  expect(await everythingOn(second)).toEqual(await everythingOn(first));

  await second.features.update('c14', (feature) => ({ ...feature, note: 'Cleared' }));
  const edited = await everythingOn(second);
  expect((await second.bring(bytes)).summary).toMatchObject({
    kept: 2,
    counts: { feature: 0, photo: 0, track: 0, geofence: 0 },
  });
  expect(await everythingOn(second)).toEqual(edited);
});

test('an archive that is incomplete, tampered with or too new restores nothing', async () => {
  const { 'tracks/walk/1.json': lost, ...rest } = unzipSync(SAMPLE);
  const changed = (name, ...replacing) =>
    zipOf({
      ...rest,
      'tracks/walk/1.json': lost,
      [name]: strFromU8(rest[name]).replace(...replacing),
    });
  const office = await openOffice();
  const before = await everythingOn(office);
  await expect(office.bring(zipOf(rest))).rejects.toThrow('tracks/walk/1.json is missing');
  await expect(
    office.bring(changed('layers/culverts/1.geojson', 'photos/p1', '../maps/p1')),
  ).rejects.toThrow('not valid');
  await expect(office.bring(changed('backsight.json', '"format":1', '"format":2'))).rejects.toThrow(
    'newer version',
  );
  expect(await everythingOn(office)).toEqual(before);
});

test('wherever a restore is killed, a relaunch finds all of it or none', async () => {
  const outcomes = new Set();
  for (let lasts = 0, writes = Infinity; writes >= lasts; lasts++) {
    const office = await openOffice();
    const { files, keyValue } = office.platform;
    writes = 0;
    keyValue.beforeWrite = () => {
      if (++writes > lasts) throw new Error('Killed');
    };
    await office.bring(SAMPLE).catch(() => {});
    keyValue.beforeWrite = () => {};
    const relaunched = await openOffice({ files, keyValue });
    await new Promise((resolve) => setImmediate(resolve));
    const { features, tracks, fences, sets } = await everythingOn(relaunched);
    outcomes.add([features, tracks, fences, sets].map(({ length }) => length).join());
  }
  expect([...outcomes]).toEqual(['0,0,0,0', '1,1,1,1']);
});
