import { readFileSync } from 'node:fs';
import { constants, deflateSync } from 'node:zlib';

import fc from 'fast-check';
import { getDecoder } from 'geotiff';

import { openDeflate } from '@engine/tiff/codecs/deflate';
import { openFax } from '@engine/tiff/codecs/fax';
import { openJpeg } from '@engine/tiff/codecs/jpeg';
import { openLzw } from '@engine/tiff/codecs/lzw';
import { openPackBits } from '@engine/tiff/codecs/packBits';
import { readDirectories } from '@engine/tiff/directory';

import { compileKernels } from '../../scripts/engine/compileKernels';
import { encodeLzw } from '../support/lzw';

const SETTINGS = { seed: 7, numRuns: 60 };
const ROOM = 100_000;

/** Gives a function that decodes a block, which arrives in pieces of `pieceBytes`. */
async function decoderFor(open, image = {}) {
  const kernels = new WebAssembly.Module((await compileKernels()).wasm);
  const layout = { blockWidth: ROOM, blockRows: 1, bands: 1, bits: 8, ...image };
  const { decode } = await open(layout, kernels);
  return async (packed: Uint8Array, pieceBytes = packed.length) => {
    let at = 0;
    const next = () => packed.subarray(at, (at += pieceBytes));
    const more = async () => (at < packed.length ? next() : null);
    const block = { head: next(), complete: at >= packed.length, more, rows: layout.blockRows };
    const pieces = [];
    for await (const piece of decode(block)) pieces.push(piece.slice());
    return Buffer.concat(pieces);
  };
}

/** Noise, runs and repeated phrases. */
const data = fc
  .array(
    fc.tuple(
      fc.uint8Array({ minLength: 1, maxLength: 40, size: 'max' }),
      fc.integer({ min: 1, max: 300 }),
    ),
    { minLength: 1, maxLength: 200, size: 'max' },
  )
  .map((parts) => Buffer.concat(parts.map(([phrase, length]) => Buffer.alloc(length, phrase))));
const pieceBytes = fc.option(fc.integer({ min: 100, max: 3000 }), { nil: undefined, freq: 2 });

test('Deflate undoes zlib at every level and strategy', async () => {
  const decode = await decoderFor(openDeflate);
  const options = fc.record({
    level: fc.nat(9),
    strategy: fc.nat(constants.Z_FIXED),
    memLevel: fc.integer({ min: 1, max: 9 }),
  });
  await fc.assert(
    fc.asyncProperty(data, options, async (bytes, how) => {
      const packed = deflateSync(bytes, how);
      return bytes.equals(await decode(packed)) && bytes.equals(await decode(packed, 999));
    }),
    SETTINGS,
  );
});

test('Deflate reads the longest codes', async () => {
  const skewed = Buffer.from(Array.from({ length: 2 ** 15 }, (_, at) => Math.clz32(at)));
  const packed = deflateSync(skewed, { strategy: constants.Z_HUFFMAN_ONLY, memLevel: 9 });
  expect(skewed.equals(await (await decoderFor(openDeflate))(packed))).toBe(true);
});

test('Deflate gives nothing for a block that fails its checksum', async () => {
  const stored = deflateSync(Buffer.alloc(ROOM, 7), { level: 0 }).fill(8, 500, 501);
  expect(await (await decoderFor(openDeflate))(stored)).toHaveLength(0);
});

test('LZW agrees with geotiff.js, however its input is cut up', async () => {
  const [decode, library] = [
    await decoderFor(openLzw),
    await getDecoder(5, { predictor: 1 } as any),
  ];
  await fc.assert(
    fc.asyncProperty(data, pieceBytes, async (bytes, size) => {
      const packed = encodeLzw(bytes);
      return (
        bytes.equals(await decode(packed, size)) &&
        bytes.equals(Buffer.from(await library.decode(packed.buffer)))
      );
    }),
    SETTINGS,
  );
  const blank = Buffer.alloc(2_500_000, 9);
  expect(blank.equals(await decode(encodeLzw(blank), 1000))).toBe(true);
});

test('PackBits reads the example of the TIFF specification, a byte at a time too', async () => {
  const decode = await decoderFor(openPackBits);
  const packed = Buffer.from('feaa0280002afdaa0380002a22f7aa', 'hex');
  for (const size of [1, packed.length]) {
    expect((await decode(packed, size)).toString('hex')).toBe(
      `aaaaaa80002aaaaaaaaa80002a22${'aa'.repeat(10)}`,
    );
  }
});

test.each([
  ['Deflate', openDeflate, deflateSync],
  ['LZW', openLzw, encodeLzw],
])('damaged %s data harms neither memory nor the next block', async (_, open, encode) => {
  const decode = await decoderFor(open);
  await fc.assert(
    fc.asyncProperty(data, fc.array(fc.nat(), { minLength: 1 }), async (bytes, places) => {
      const packed = encode(bytes);
      const spoilt = Uint8Array.from(packed);
      for (const place of places) spoilt[place % spoilt.length] = place >> 16;
      await decode(spoilt);
      return bytes.equals(await decode(packed));
    }),
    SETTINGS,
  );
});

test.each(['runs', 'group-3', 'group-3-2d', 'group-4'])('fax %s undoes libtiff', async (name) => {
  const file = readFileSync(`${__dirname}/../fixtures/tiff/fax-${name}.tif`);
  const read = async (offset, length) => new Uint8Array(file.subarray(offset, offset + length));
  const [tags] = await readDirectories({ size: file.length, read } as any);
  const decode = await decoderFor(openFax, {
    blockWidth: 5400,
    blockRows: 120,
    bits: 1,
    compression: await tags.number('Compression'),
    faxOptions: await tags.number('T4Options'),
  });
  const wanted = Buffer.alloc((5400 * 120) / 8);
  for (let y = 0; y < 120; y++) {
    const length = y < 70 ? y + 1 : (y - 69) * 64 + (y % 7);
    for (let x = 0; x < 5400 && x < length * 6; x++) {
      wanted[y * 675 + (x >> 3)] |= ((((x / length) | 0) + ((y / 9) | 0)) % 2) << (7 - (x % 8));
    }
  }
  const strip = await read(await tags.number('StripOffsets'), await tags.number('StripByteCounts'));
  expect(wanted.equals(await decode(strip, 100))).toBe(true);
});

test.each(['420', '422', 'grey'])(
  'JPEG %s agrees with libjpeg, also after damaged blocks',
  async (name) => {
    const [jpeg, reference] = ['jpg', 'ppm'].map((kind) =>
      readFileSync(`${__dirname}/../fixtures/tiff/noise-${name}.${kind}`),
    );
    const decode = await decoderFor(openJpeg, {
      blockWidth: 27,
      blockRows: 83,
      photometric: 6,
      jpegTables: new Uint8Array(),
    });
    for (let at = jpeg.length - 200; at < jpeg.length; at += 9)
      await decode(Uint8Array.from(jpeg).fill(at, at, at + 9));
    expect((await decode(Uint8Array.from(jpeg.subarray(0, -60)))).length).toBeLessThan(27 * 83 * 4);

    const pixels = await decode(Uint8Array.from(jpeg));
    const gaps = reference
      .subarray(-27 * 83 * 3)
      .map((value, at) => Math.abs(value - pixels[at + Math.floor(at / 3)]));
    expect(pixels).toHaveLength(27 * 83 * 4);
    expect(Math.max(...gaps)).toBeLessThanOrEqual(4);
  },
);
