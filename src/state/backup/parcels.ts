import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { type Item, MAX_ITEM_CHARS } from '@core/api/backup';
import { portable, writeRecord } from '@core/backup/record';
import type { Feature } from '@core/model/feature';
import type { Layer } from '@core/model/layer';
import { symbolPath, type SymbolSet } from '@core/model/symbolSet';
import type { Track } from '@core/model/track';
import { toRows } from '@data/tracks/rows';
import { SCRATCH } from '@platform/files';

import type { Stores } from './link';

/** An item as it is sent, with the way to each of its files. */
export interface Parcel {
  item: Item;
  name: string;
  updatedAt: number;
  pathOf: (fileId: string) => Promise<string>;
}

/** The same for the same content, so that a retry sends no file twice. */
const partId = (...content: unknown[]) => bytesToHex(sha256(utf8ToBytes(JSON.stringify(content))));

/** Parts are sent one at a time, so each is written over the last. */
const PART_PATH = `${SCRATCH}/backup-out`;

export function parcelOf(
  { platform: { files }, tracks }: Stores,
  kind: Item['kind'],
  source: SymbolSet | Layer | Feature | Track,
): Parcel {
  const { id, name, updatedAt } = source;
  const pictures = new Map([
    ...('photos' in source
      ? source.photos.map((photo) => [photo.id, photo.localPath] as const)
      : []),
    ...('symbols' in source
      ? source.symbols.map((symbol) => [symbol.id, symbolPath(symbol.id)] as const)
      : []),
  ]);
  const points = 'pointCount' in source ? partId(id, source.pointCount, source.bbox) : undefined;
  const whole = writeRecord({ data: portable(source), points });
  const file = whole.length > MAX_ITEM_CHARS ? partId(id, updatedAt) : undefined;

  async function pathOf(fileId: string): Promise<string> {
    const picture = pictures.get(fileId);
    if (picture) return picture;
    await files.write(PART_PATH, fileId === file ? whole : '\n');
    if (fileId === points) {
      await tracks.read(id, (run, startsSegment) =>
        files.append(PART_PATH, `${JSON.stringify(toRows(run, startsSegment))}\n`),
      );
    }
    return PART_PATH;
  }

  const item = {
    kind,
    id,
    record: file ? writeRecord({ file }) : whole,
    layerId: 'layerId' in source ? source.layerId : null,
    parts: [points, file].filter((part) => part !== undefined),
    pictures: [...pictures.keys()],
  };
  return { item, name, updatedAt, pathOf };
}
