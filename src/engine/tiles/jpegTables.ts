import { SCALES, ZIGZAG } from '@engine/kernels/coefficients';

// The example tables of ITU-T T.81, annex K, for brightness and then for colour.

const fromHex = (hex: string): number[] => hex.match(/../g)!.map((pair) => parseInt(pair, 16));

/** At libjpeg's quality 85, in zigzag order. */
const QUANTISERS = [
  '0503040404030504040405050506070c08070707070f0b0b090c110f1212110f' +
    '111113161c1713141a1511111821181a1d1d1f1f1f13172224221e241c1e1f1e',
  '0505050706070e08080e1e141114' + '1e'.repeat(50),
].map(fromHex);

interface Huffman {
  /** How many codes there are of each length from 1 to 16. */
  counts: number[];
  symbols: number[];
}

const DC = ['00010501010101010100000000000000', '00030101010101010101010000000000'].map(
  (counts): Huffman => ({ counts: fromHex(counts), symbols: [...Array(12).keys()] }),
);

/** After the symbols with short codes come all other pairs of a run and a size, in order. */
function acTable(counts: string, commonest: string): Huffman {
  const pairs = [...Array(256).keys()].filter((symbol) => symbol % 16 >= 1 && symbol % 16 <= 10);
  return { counts: fromHex(counts), symbols: [...new Set([...fromHex(commonest), ...pairs])] };
}

const AC = [
  acTable(
    '0002010303020403050504040000017d',
    '01020300041105122131410613516107227114328191a1082342b1c11552d1f02433627282',
  ),
  acTable(
    '00020102040403040705040400010277',
    '000102031104052131061241510761711322328108144291a1b1c109233352f0156272d10a162434e125f1',
  ),
];

/** Each symbol's code, with room after it for its value: the bits << 5 | their count. */
function codesOf({ counts, symbols }: Huffman, slots: number): Uint32Array {
  const codes = new Uint32Array(slots);
  let [code, next] = [0, 0];
  counts.forEach((count, index) => {
    for (const symbol of symbols.slice(next, (next += count))) {
      const size = symbol & 15;
      codes[symbol] = (code++ << (size + 5)) | (index + 1 + size);
    }
    code *= 2;
  });
  return codes;
}

/** As 15-bit fractions that also take out the scale which the fast transform leaves in. */
function reciprocalsOf(quantisers: number[]): Int16Array {
  const reciprocals = new Int16Array(64);
  ZIGZAG.forEach((place, index) => {
    const divisor = 8 * quantisers[index]! * SCALES[index]!;
    reciprocals[place] = Math.round(32768 / divisor);
  });
  return reciprocals;
}

/** What the kernel's `encodeScan` takes as its tables. */
export const KERNEL_TABLES = [0, 1]
  .flatMap((id) => [reciprocalsOf(QUANTISERS[id]!), codesOf(DC[id]!, 16), codesOf(AC[id]!, 256)])
  .flatMap(({ buffer }) => [...new Uint8Array(buffer)])
  .concat(ZIGZAG);

const twoBytes = (value: number) => [value >> 8, value & 255];
const segment = (marker: number, body: number[]) => [
  0xff,
  marker,
  ...twoBytes(body.length + 2),
  ...body,
];
const huffmanSegments = (tables: Huffman[], kind: number) =>
  tables.flatMap(({ counts, symbols }, id) => segment(0xc4, [kind | id, ...counts, ...symbols]));

/** All of a JPEG file that comes before its scan. */
export const jpegHeader = (widthPx: number, heightPx: number): Uint8Array =>
  Uint8Array.from([
    ...fromHex('ffd8'),
    ...segment(0xe0, fromHex('4a46494600010100000100010000')), // JFIF 1.1, square pixels
    ...QUANTISERS.flatMap((quantisers, id) => segment(0xdb, [id, ...quantisers])),
    ...segment(0xc0, [
      8,
      ...twoBytes(heightPx),
      ...twoBytes(widthPx),
      ...fromHex('03012200021101031101'),
    ]),
    ...huffmanSegments(DC, 0x00),
    ...huffmanSegments(AC, 0x10),
    ...segment(0xda, fromHex('03010002110311003f00')),
  ]);
