import { buf as crc32 } from 'crc-32';

import { joinBytes } from '@engine/bytes';
import type { Bytes } from '@engine/job';
import type { Kernels } from '@engine/kernels/kernels';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const BYTE_INDEXES = [8, 3, 0, 0, 0];

const fourBytes = (value: number) => [24, 16, 8, 0].map((shift) => (value >> shift) & 255);

function chunk(type: string, ...data: ArrayLike<number>[]): ArrayLike<number>[] {
  const body = joinBytes([new TextEncoder().encode(type), ...data]);
  return [fourBytes(body.length - 4), body, fourBytes(crc32(body))];
}

async function deflate(bytes: Bytes): Promise<Bytes> {
  const { readable, writable } = new CompressionStream('deflate');
  const writer = writable.getWriter();
  const [packed] = await Promise.all([
    new Response(readable).arrayBuffer(),
    writer.write(bytes),
    writer.close(),
  ]);
  return new Uint8Array(packed);
}

export const pngAreas = (size: number) => ({ lines: (size + 1) * size, palette: 256 * 3 });

/**
 * Encodes, and overwrites, the square tile in the `pixels` area. With a palette there is a quarter
 * as much to compress as in full colour.
 */
export async function encodePng(
  { run, areas }: Kernels<'pixels' | 'lines' | 'palette'>,
  size: number,
): Promise<Bytes> {
  const { pixels, lines, palette } = areas;
  const entries = run.toPalette(pixels.byteOffset, size, lines.byteOffset, palette.byteOffset);
  return joinBytes([
    SIGNATURE,
    ...chunk('IHDR', fourBytes(size), fourBytes(size), BYTE_INDEXES),
    ...chunk('PLTE', palette.subarray(0, entries * 3)),
    ...chunk('tRNS', [0]),
    ...chunk('IDAT', await deflate(lines.slice())),
    ...chunk('IEND'),
  ]);
}
