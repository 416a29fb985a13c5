import { buf as crc32 } from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';
import isUtf8 from 'isutf8';

import { UserError } from '@core/errors';

import { viewOf } from './bytes';
import { damaged, requireWithin } from './limits';

export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface ZipEntry {
  /** Only ever a key to look up. No file is written under it. */
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

const [END, END64_LOCATOR, ENTRY] = [0x06054b50, 0x07064b50, 0x02014b50];
const IN_ZIP64 = 0xffffffff;
const END_SEARCH_BYTES = 65_535 + 22 + 20;
const [STORED, DEFLATED] = [0, 8];
/** Deflate grows a thousandfold at most, so an entry that lies about its size is caught early. */
const INFLATE_STEP = 64 * 1024;

const broken = () => damaged('This zip');
const uint64 = (view: DataView, at: number) =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

export const isZip = (head: Uint8Array): boolean =>
  head[0] === 0x50 && head[1] === 0x4b && head[2]! < 8;

async function viewAt(source: ByteSource, offset: number, length: number): Promise<DataView> {
  if (offset + length > source.size) throw broken();
  requireWithin('dataMb', length / 1e6);
  return viewOf(await source.read(offset, length));
}

async function readDirectory(source: ByteSource): Promise<DataView> {
  const length = Math.min(source.size, END_SEARCH_BYTES);
  const tail = await viewAt(source, source.size - length, length);
  let at = length - 22;
  while (at >= 0 && tail.getUint32(at, true) !== END) at--;
  if (at < 0) throw broken();
  if (at < 20 || tail.getUint32(at - 20, true) !== END64_LOCATOR)
    return viewAt(source, tail.getUint32(at + 16, true), tail.getUint32(at + 12, true));
  const end = await viewAt(source, uint64(tail, at - 12), 56);
  return viewAt(source, uint64(end, 48), uint64(end, 40));
}

function inflate(packed: Uint8Array, size: number): Uint8Array {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const stream = new Inflate((piece) => {
    bytes.set(piece, filled);
    filled += piece.length;
  });
  try {
    for (let at = 0; at < packed.length; at += INFLATE_STEP)
      stream.push(packed.subarray(at, at + INFLATE_STEP), at + INFLATE_STEP >= packed.length);
  } catch {
    throw broken();
  }
  return bytes;
}

/** An entry's size, packed size and offset, each of which may overflow into its extra field. */
function measures(directory: DataView, at: number, extraAt: number): number[] {
  const short = [24, 20, 42].map((field) => directory.getUint32(at + field, true));
  if (!short.includes(IN_ZIP64)) return short;
  let wide = extraAt;
  while (directory.getUint16(wide, true) !== 1) wide += 4 + directory.getUint16(wide + 2, true);
  wide -= 4;
  return short.map((value) => (value === IN_ZIP64 ? uint64(directory, (wide += 8)) : value));
}

function entryAt(source: ByteSource, directory: DataView, at: number): ZipEntry {
  if (directory.getUint32(at, true) !== ENTRY) throw broken();
  const nameLength = directory.getUint16(at + 28, true);
  const name = new Uint8Array(directory.buffer, directory.byteOffset + at + 46, nameLength);
  const [size = 0, packedSize = 0, offset = 0] = measures(directory, at, at + 46 + nameLength);

  async function read(): Promise<Uint8Array> {
    const method = directory.getUint16(at + 10, true);
    if (directory.getUint16(at + 8, true) & 1)
      throw new UserError('This zip has a password. Zip its files again without one.');
    if (method !== STORED && method !== DEFLATED)
      throw new UserError('This zip uses unusual compression. Zip its files again with Deflate.');
    requireWithin('dataMb', Math.max(size, packedSize) / 1e6);
    const header = await viewAt(source, offset, 30);
    const start = offset + 30 + header.getUint16(26, true) + header.getUint16(28, true);
    const packed = await source.read(start, packedSize);
    const bytes = method === STORED ? packed : inflate(packed, size);
    if (bytes.length !== size || crc32(bytes) !== directory.getInt32(at + 16, true)) throw broken();
    return bytes;
  }

  return { name: strFromU8(name, !isUtf8(name)).replaceAll('\\', '/'), size, read };
}

/** Lists a zip by byte ranges. fflate's own reader needs the whole archive, photos too, in memory. */
export async function openZip(source: ByteSource): Promise<ZipEntry[]> {
  const directory = await readDirectory(source);
  const entries: ZipEntry[] = [];
  let unpacked = 0;
  try {
    for (let at = 0; at < directory.byteLength;) {
      const entry = entryAt(source, directory, at);
      requireWithin('entries', entries.push(entry));
      requireWithin('unpackedMb', (unpacked += entry.size) / 1e6);
      at += [28, 30, 32].reduce((sum, field) => sum + directory.getUint16(at + field, true), 46);
    }
  } catch (error) {
    throw error instanceof RangeError ? broken() : error;
  }
  return entries.filter(({ name }) => !/\/$|(^|\/)(__MACOSX\/|\._)/.test(name));
}
