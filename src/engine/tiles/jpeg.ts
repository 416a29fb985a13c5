import { joinBytes } from '@engine/bytes';
import type { Bytes } from '@engine/job';
import type { Kernels } from '@engine/kernels/kernels';

import { jpegHeader, KERNEL_TABLES } from './jpegTables';

const END_OF_IMAGE = [0xff, 0xd9];

/** The memory that encoding a picture of so many pixels can take. */
export const jpegAreas = (pixels: number) => ({
  pixels: pixels * 4,
  tables: KERNEL_TABLES.length,
  work: pixels * 5,
  scan: pixels * 10,
});

export type JpegKernels = Kernels<keyof ReturnType<typeof jpegAreas>>;

/** Encodes whatever is in the `pixels` area. Both sides must be multiples of 16. */
export function jpegEncoder(kernels: JpegKernels, widthPx: number, heightPx: number): () => Bytes {
  const { pixels, tables, work, scan } = kernels.areas;
  const header = jpegHeader(widthPx, heightPx);
  tables.set(KERNEL_TABLES);
  return () => {
    const length = kernels.run.encodeScan(
      pixels.byteOffset,
      widthPx,
      heightPx,
      tables.byteOffset,
      work.byteOffset,
      scan.byteOffset,
    );
    return joinBytes([header, scan.subarray(0, length), END_OF_IMAGE]);
  };
}
