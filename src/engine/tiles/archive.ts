import { Compression, TileType, zxyToTileId, type Entry } from 'pmtiles';

import { bboxCentre } from '@core/geo/bbox';
import type { Bbox } from '@core/geo/types';
import type { Pyramid } from '@core/model/sheet';
import { joinBytes, release } from '@engine/bytes';
import type { Bytes, OutputFile } from '@engine/job';

import type { TileAt } from './plan';

const HEADER_BYTES = 127;
/** Readers expect the root directory within this many bytes, which are kept free for it. */
const FRONT_BYTES = 16384;
const LEAF_ENTRIES = 1024;
const METADATA = new TextEncoder().encode('{"type":"overlay"}');

function directoryOf(entries: Entry[]): number[] {
  const bytes: number[] = [];
  function put(value: number): void {
    for (; value > 127; value = Math.floor(value / 128)) bytes.push(128 + (value % 128));
    bytes.push(value);
  }
  put(entries.length);
  entries.forEach(({ tileId }, index) => put(tileId - (entries[index - 1]?.tileId ?? 0)));
  for (const { runLength } of entries) put(runLength);
  for (const { length } of entries) put(length);
  for (const { offset } of entries) put(offset + 1);
  return bytes;
}

function directoriesOf(entries: Entry[]): { root: number[]; leaves: Uint8Array } {
  const flat = directoryOf(entries);
  if (flat.length <= FRONT_BYTES - HEADER_BYTES) return { root: flat, leaves: new Uint8Array() };
  const leaves: number[][] = [];
  const pointers: Entry[] = [];
  for (let first = 0, offset = 0; first < entries.length; first += LEAF_ENTRIES) {
    const leaf = directoryOf(entries.slice(first, first + LEAF_ENTRIES));
    pointers.push({ tileId: entries[first]!.tileId, runLength: 0, offset, length: leaf.length });
    leaves.push(leaf);
    offset += leaf.length;
  }
  return { root: directoryOf(pointers), leaves: joinBytes(leaves) };
}

function headerOf(numbers: number[], { minZoom, maxZoom }: Pyramid, bbox: Bbox): Uint8Array {
  const header = new Uint8Array(HEADER_BYTES);
  const view = new DataView(header.buffer);
  const putDegrees = (at: number, degrees: number[]) =>
    degrees.forEach((value, index) => view.setInt32(at + index * 4, Math.round(value * 1e7), true));

  header.set(new TextEncoder().encode('PMTiles\x03'));
  numbers.forEach((value, index) => view.setBigUint64(8 + index * 8, BigInt(value), true));
  // MapLibre Native needs plain directories. It tells a tile's format from the tile's own bytes.
  header.set([0, Compression.None, Compression.None, TileType.Jpeg, minZoom, maxZoom], 96);
  // Bounds cannot cross the antimeridian.
  putDegrees(102, bbox[0] < bbox[2] ? bbox : [-180, bbox[1], 180, bbox[3]]);
  header[118] = minZoom;
  putDegrees(119, bboxCentre(bbox));
  return header;
}

/** Writes a PMTiles version 3 archive: tiles as they come, then the directories. */
export async function startArchive(file: OutputFile, pyramid: Pyramid, bbox: Bbox) {
  const entries: Entry[] = [];
  let tileBytes = 0;
  await file.append(new Uint8Array(FRONT_BYTES));

  return {
    /** Frees the image's buffer. */
    add({ zoom, x, y }: TileAt, image: Bytes): Promise<void> {
      const tileId = zxyToTileId(zoom, x & (2 ** zoom - 1), y);
      entries.push({ tileId, runLength: 1, offset: tileBytes, length: image.length });
      tileBytes += image.length;
      const written = file.append(image);
      release(image);
      return written;
    },

    async finish(): Promise<void> {
      const { root, leaves } = directoriesOf(entries.sort((a, b) => a.tileId - b.tileId));
      await file.append(joinBytes([METADATA, leaves]));
      const afterTiles = FRONT_BYTES + tileBytes;
      const numbers = [
        [HEADER_BYTES, root.length],
        [afterTiles, METADATA.length],
        [afterTiles + METADATA.length, leaves.length],
        [FRONT_BYTES, tileBytes],
        [entries.length, entries.length, entries.length],
      ];
      await file.close(joinBytes([headerOf(numbers.flat(), pyramid, bbox), root]));
    },
  };
}
