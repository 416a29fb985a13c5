import { geoTags } from '../../scripts/engine/tiffFile';
import { expect, test } from './support/engine';
import { patternTiff } from './support/pattern';

const whole = patternTiff();
const withTags = (tags) => patternTiff({ tags });
const UNPLACED = { 33550: undefined, 33922: undefined, 34735: undefined };

const CASES: [string, Uint8Array, string, RegExp][] = [
  ['a plain TIFF', withTags(UNPLACED), 'no-location', /^This file has no location data$/],
  [
    'an editor’s placeholder',
    withTags({ ...geoTags(0, [0, 0], 1), 34735: undefined }),
    'no-location',
    /no location/,
  ],
  ['a file cut before its tags', whole.subarray(0, 500), 'refused', /cut off/],
  ['a file cut within its tags', whole.subarray(0, -20), 'refused', /cut off/],
  [
    'a file cut within its rows',
    withTags({ 256: Uint32Array.of(9000), 259: Uint16Array.of(1) }),
    'refused',
    /cut off/,
  ],
  ['damaged pixels', Buffer.from(whole).fill(0xff, 300, 600), 'refused', /damaged: its picture/],
  [
    'damaged tags',
    Buffer.from(whole).fill(0x77, whole.readUInt32LE(4) + 2),
    'refused',
    /damaged: its header/,
  ],
  ['too few strips', withTags({ 257: Uint32Array.of(81) }), 'refused', /damaged: its list/],
  [
    'too many pixels',
    withTags({ 256: Uint32Array.of(100_001) }),
    'refused',
    /100,001 × 80 .* limit is 100,000/,
  ],
  ['an unknown codec', withTags({ 259: Uint16Array.of(34712) }), 'refused', /JPEG 2000/],
  ['a sheet at the pole', withTags(geoTags(3031, [0, 0], 10)), 'refused', /pole/],
  ['an empty file', Buffer.alloc(0), 'refused', /GeoTIFF/],
];

for (const [name, file, outcome, message] of CASES) {
  test(`${name} gets a message that names the cause`, async ({ rigs }) => {
    expect(await rigs.string.tileMap(file)).toEqual({
      outcome,
      message: expect.stringMatching(message),
    });
  });
}

test('a sheet with no coordinate system asks for one, and takes only an answer that fits', async ({
  rigs,
}) => {
  const file = withTags({ 34735: undefined });
  const question = { outcome: 'needs-crs', extent: [380_000, 5_329_840, 380_192, 5_330_000] };
  expect(await rigs.string.tileMap(file)).toMatchObject(question);
  expect(await rigs.string.tileMap(file, { crs: 'EPSG:4326' })).toMatchObject(question);
  const { sheet } = await rigs.string.tileMap(file, { crs: 'EPSG:32633' });
  expect(sheet).toEqual((await rigs.string.tileMap(whole)).sheet);
});
