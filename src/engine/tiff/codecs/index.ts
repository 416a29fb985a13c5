import { unsupported } from '../errors';
import { COMPRESSION, type TiffImage } from '../image';
import { openWebp } from './browser';
import { piecesOf, type OpenDecoder } from './codec';
import { openDeflate } from './deflate';
import { openFax } from './fax';
import { openJpeg } from './jpeg';
import { openLerc } from './lerc';
import { openFromLibrary } from './library';
import { openLzw } from './lzw';
import { openPackBits } from './packBits';

interface Codec {
  open: OpenDecoder;
  /** Whether a block is unpacked a little at a time, or only whole. */
  reads: 'gradually' | 'whole';
  /** Whether the predictor tag applies to it. */
  predicted?: boolean;
}

const fax: Codec = { open: openFax, reads: 'gradually' };
const deflate: Codec = { open: openDeflate, reads: 'gradually', predicted: true };
const fromLibrary: Codec = { open: openFromLibrary, reads: 'whole' };

const CODECS: Record<number, Codec> = {
  [COMPRESSION.none]: { open: async () => ({ decode: piecesOf }), reads: 'gradually' },
  [COMPRESSION.faxRuns]: fax,
  [COMPRESSION.fax3]: fax,
  [COMPRESSION.fax4]: fax,
  [COMPRESSION.lzw]: { open: openLzw, reads: 'gradually', predicted: true },
  [COMPRESSION.jpeg]: { open: openJpeg, reads: 'gradually' },
  [COMPRESSION.deflate]: deflate,
  [COMPRESSION.oldDeflate]: deflate,
  [COMPRESSION.packBits]: { open: openPackBits, reads: 'gradually' },
  [COMPRESSION.lerc]: { open: openLerc, reads: 'whole' },
  [COMPRESSION.zstandard]: { ...fromLibrary, predicted: true },
  [COMPRESSION.webp]: { open: openWebp, reads: 'whole' },
};

const OTHERS: Record<number, string> = {
  6: 'old-style JPEG',
  34712: 'JPEG 2000',
  34925: 'LZMA',
  50002: 'JPEG XL',
  52546: 'JPEG XL',
};

export function codecOf(image: TiffImage): Codec {
  const { compression, bits } = image;
  if (compression === COMPRESSION.jpeg && bits !== 8) throw unsupported(`${bits}-bit JPEG`);
  const codec = CODECS[compression];
  if (!codec) throw unsupported(`${OTHERS[compression] ?? `type ${compression}`} compression`);
  return codec;
}
