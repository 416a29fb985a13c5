import { opaque } from './colour';
import type { Tags } from './directory';
import { unsupported } from './errors';
import { COMPRESSION, FORMAT, PHOTOMETRIC, type TiffImage } from './image';
import type { Level } from './layout';
import type { Access } from './samples';
import { measure, type Span } from './statistics';

/** How samples become colours. */
export type Colouring =
  /** One band, looked up. */
  | { kind: 'table'; colours: Int32Array }
  /** Three bands of bytes, as they are. */
  | { kind: 'bytes' }
  /** One band as grey or three as colour, each stretched over its span. */
  | { kind: 'stretched'; spans: Span[] }
  /** Heights, tinted and shaded. `rise` is the usual difference between neighbours. */
  | { kind: 'relief'; span: Span; rise: number }
  | { kind: 'model'; model: 'cmyk' | 'yCbCr' | 'lab' };

export interface Look {
  colouring: Colouring;
  bands: number[];
  alphaBand?: number;
}

const ALPHA_KINDS = [1, 2];

function paletteOf(map: number[]): Int32Array {
  const count = map.length / 3;
  // Entries should have 16 bits, but some writers give 8.
  const shift = map.some((value) => value > 255) ? 8 : 0;
  const part = (at: number) => map[at]! >> shift;
  return new Int32Array(count).map((_, at) =>
    opaque(part(at), part(at + count), part(at + 2 * count)),
  );
}

function greysOf({ bits, photometric }: TiffImage): Int32Array {
  return new Int32Array(2 ** bits).map((_, value) => {
    const level = Math.round((255 * value) / (2 ** bits - 1));
    const grey = photometric === PHOTOMETRIC.whiteIsZero ? 255 - level : level;
    return opaque(grey, grey, grey);
  });
}

/** GDAL notes which bands are red, green and blue where they are not the first three. */
function namedColourBands(metadata: string, bands: number[]): number[] | null {
  const named = ['red', 'green', 'blue'].map((name) =>
    Number(
      new RegExp(`sample="(\\d+)"[^>]*role="colorinterp"[^>]*>${name}<`, 'i').exec(metadata)?.[1],
    ),
  );
  return named.every((band) => bands.includes(band)) ? named : null;
}

async function modelOf(tags: Tags, image: TiffImage) {
  const { photometric, compression, bits, bands } = image;
  const decodedAsRgb = photometric === PHOTOMETRIC.yCbCr && compression === COMPRESSION.jpeg;
  if (photometric <= PHOTOMETRIC.palette || decodedAsRgb || bands < 3) return null;
  const model = (['cmyk', 'yCbCr', 'lab'] as const).find(
    (name) => PHOTOMETRIC[name] === photometric,
  );
  const [across = 2, down = 2] = await tags.numbers('YCbCrSubSampling');
  if (model === 'yCbCr' && across * down > 1) throw unsupported('subsampled colour without JPEG');
  if (!model || bits !== 8) throw unsupported('a rare colour model');
  return model;
}

export async function readLook(tags: Tags, levels: Level[], access: Access): Promise<Look> {
  const { image } = levels[0]!;
  const extras = await tags.numbers('ExtraSamples');
  const alphaAt = extras.findIndex((kind) => ALPHA_KINDS.includes(kind));
  const alphaBand =
    alphaAt < 0 || extras.length >= image.bands ? undefined : image.bands - extras.length + alphaAt;
  const others = Array.from({ length: image.bands }, (_, band) => band).filter(
    (band) => band !== alphaBand,
  );
  const look = (bands: number[], colouring: Colouring): Look => ({ bands, colouring, alphaBand });

  const model = await modelOf(tags, image);
  if (model) return look(others.slice(0, model === 'cmyk' ? 4 : 3), { kind: 'model', model });
  const map = image.photometric === PHOTOMETRIC.rgb ? [] : await tags.numbers('ColorMap');
  if (map.length) return look([0], { kind: 'table', colours: paletteOf(map) });

  const inColour = others.length >= 3;
  const bands = inColour
    ? (namedColourBands(await tags.text('GDAL_METADATA'), others) ?? others.slice(0, 3))
    : [0];
  const unsigned = image.format === FORMAT.unsigned;
  if (unsigned && inColour && image.bits === 8) return look(bands, { kind: 'bytes' });
  if (unsigned && !inColour && image.bits <= 8)
    return look(bands, { kind: 'table', colours: greysOf(image) });

  const { spans, rise } = await measure(levels, bands, access);
  // Cameras and scanners count from zero; one band of signed or real numbers is a surface.
  if (!unsigned && !inColour) return look(bands, { kind: 'relief', span: spans[0]!, rise });
  if (image.photometric === PHOTOMETRIC.whiteIsZero) spans.forEach((span) => span.reverse());
  if (image.photometric === PHOTOMETRIC.rgb) {
    // True colour keeps its balance.
    spans.fill([Math.min(...spans.flat()), Math.max(...spans.flat())]);
  }
  return look(bands, { kind: 'stretched', spans });
}
