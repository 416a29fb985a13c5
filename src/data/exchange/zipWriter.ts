import { buf as crc32 } from 'crc-32';
import { Deflate, Zip, type ZipInputFile } from 'fflate';

import { Packer } from '@core/exchange/bytes';

export type Push = (bytes: Uint8Array, last: boolean) => void;

const BLOCK_BYTES = 65_535;

/**
 * Deflate's uncompressed blocks. Java cannot stream a plainly stored entry of unstated size, and
 * fflate's level 0 copies byte by byte, which doubles the time of an export of photos on a phone.
 */
const frameBlocks =
  (push: Push): Push =>
  (bytes, last) => {
    for (let at = 0; at === 0 || at < bytes.length; at += BLOCK_BYTES) {
      const block = bytes.subarray(at, at + BLOCK_BYTES);
      const ends = last && at + BLOCK_BYTES >= bytes.length;
      push(new Packer(5).byte(Number(ends)).int16(block.length).int16(~block.length).bytes, false);
      push(block, ends);
    }
  };

/** Entries are written one after another, and `onBytes` gets the zip as it grows. */
export function zipWriter(onBytes: (bytes: Uint8Array) => void) {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    onBytes(bytes);
  });

  function add(filename: string, compress: boolean): Push {
    const file: ZipInputFile = { filename, size: 0, crc: 0, compression: 8 };
    zip.add(file);
    const emit: Push = (bytes, last) => file.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, last);
    const packer = compress ? new Deflate({ level: 1 }, emit) : { push: frameBlocks(emit) };
    return (bytes, last) => {
      file.size += bytes.length;
      file.crc = crc32(bytes, file.crc);
      packer.push(bytes, last);
    };
  }
  return { add, end: () => zip.end() };
}
