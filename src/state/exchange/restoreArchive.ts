import { strFromU8 } from 'fflate';
import { z, type ZodType } from 'zod';

import { UserError } from '@core/errors';
import {
  ARCHIVE_FORMAT,
  featurePageName,
  featurePageSchema,
  MANIFEST,
  manifestSchema,
  trackPageName,
  trackPageSchema,
} from '@core/exchange/archive';
import { damaged } from '@core/exchange/limits';
import { isZip, openZip, type ZipEntry } from '@core/exchange/zipReader';
import { photoFormat } from '@core/model/photo';
import { symbolPath } from '@core/model/symbolSet';
import { type FileStore, SCRATCH } from '@platform/files';
import { checked } from '@state/fieldData/changes';
import type { ImportBatch } from '@state/fieldData/importData';

import { takeIn, type TrackBatch } from './intake';
import type { Sources } from './sources';
import type { ImportSummary } from './summary';
import type { TransferControls } from './transfers';

type Archive = Map<string, ZipEntry>;

const UNPACKING_SHARE = 0.85;

/** Null for any file that "Export all data" did not write. */
export async function openArchive(files: FileStore, path: string): Promise<Archive | null> {
  if (!isZip(await files.read(path, 0, 4))) return null;
  const size = (await files.size(path)) ?? 0;
  const entries = await openZip({ size, read: (...range) => files.read(path, ...range) });
  // A zip that was unpacked and packed again has its files inside one folder.
  const manifest = entries.find(({ name }) => name.replace(/^[^/]*\//, '') === MANIFEST);
  if (!manifest) return null;
  const folderLength = manifest.name.length - MANIFEST.length;
  return new Map(entries.map((entry) => [entry.name.slice(folderLength), entry]));
}

/** Records keep their ids, so one that is here already is replaced only by a newer copy. */
export async function restoreArchive(
  stores: Sources,
  fileName: string,
  archive: Archive,
  { signal, pause, progress }: TransferControls,
): Promise<ImportSummary> {
  const { files, device } = stores.platform;
  const [scratch, ownerId] = [`${SCRATCH}/restore/${device.newId()}`, stores.ownerId()];
  const totalBytes = [...archive.values()].reduce((sum, { size }) => sum + size, 0);
  let [readBytes, photoCount, fenceCount] = [0, 0, 0];

  async function read(name: string): Promise<Uint8Array> {
    await pause();
    const bytes = await archive.get(name)?.read();
    if (!bytes) throw damaged('This archive', `${name} is missing`);
    progress((UNPACKING_SHARE * (readBytes += bytes.length)) / totalBytes);
    return bytes;
  }

  async function readJson<Value>(name: string, schema: ZodType<Value>): Promise<Value> {
    const text = strFromU8(await read(name));
    try {
      return schema.parse(JSON.parse(text));
    } catch {
      throw damaged('This archive', `${name} cannot be read`);
    }
  }

  /** `path` has passed its schema, so it cannot lead out of the scratch folder. */
  const unpack = async (path: string) => files.write(`${scratch}/${path}`, await read(path));

  if ((await readJson(MANIFEST, z.object({ format: z.number() }))).format > ARCHIVE_FORMAT)
    throw new UserError(
      'A newer version of Backsight wrote this archive. Update the app to restore it.',
    );
  const manifest = await readJson(MANIFEST, manifestSchema);

  async function addPage(batch: ImportBatch, layerId: string, page: number): Promise<void> {
    const { features } = await readJson(featurePageName(layerId, page), featurePageSchema);
    const { maps } = stores.library.getState();
    for (const { id, geometry, properties } of features) {
      const feature = checked({ ...properties, id, geometry, layerId });
      if (!maps[feature.mapId ?? '']) feature.mapId = null;
      for (const { localPath, ...photo } of feature.photos) {
        if ((await files.size(localPath)) === null) {
          await unpack(localPath);
          photoCount++;
        }
        await batch.addPhoto(`${scratch}/${localPath}`, {
          ...photo,
          format: photoFormat(localPath),
        });
      }
      batch.addFeatures(layerId, [feature]);
    }
  }

  async function feed(batch: ImportBatch, trackBatch: TrackBatch): Promise<void> {
    await stores.fenceArrivals.stage(
      manifest.geofences.map((fence) => ({ ...fence, ownerId })),
      batch,
    );
    for (const set of manifest.symbolSets) {
      for (const { id } of set.symbols) await unpack(symbolPath(id));
      await batch.addSymbolSet({ ...set, ownerId }, (id) => `${scratch}/${symbolPath(id)}`);
    }
    for (const { pages, ...layer } of manifest.layers) {
      batch.addLayer({ ...layer, ownerId });
      for (let page = 1; page <= pages; page++) await addPage(batch, layer.id, page);
    }
    for (const { pages, ...track } of manifest.tracks) {
      const writer = trackBatch.add({ ...track, ownerId });
      for (let page = 1; page <= pages; page++) {
        const { points, startsSegment } = await readJson(
          trackPageName(track.id, page),
          trackPageSchema,
        );
        await writer.append(points, { startsSegment });
      }
    }
  }

  const onProgress = (fraction: number) =>
    progress(UNPACKING_SHARE + fraction * (1 - UNPACKING_SHARE));
  const setsBefore = stores.symbolSets.getState().sets.length;
  const stored = await takeIn(stores, feed, { signal, onProgress }).finally(async () => {
    await files.remove(scratch);
    fenceCount = await stores.fenceArrivals.settle();
  });
  return {
    fileName,
    restored: true,
    layerIds: stored.layers.map(({ id }) => id),
    trackIds: stored.tracks.map(({ id }) => id),
    counts: {
      feature: stored.added + stored.replaced,
      photo: photoCount,
      track: stored.tracks.length,
      geofence: fenceCount,
      'symbol set': stores.symbolSets.getState().sets.length - setsBefore,
    },
    kept: stored.kept,
    leftOut: [],
    bbox: null,
  };
}
