import { type MapDoc, mapDocSchema } from '@core/model/mapDoc';
import type { Records } from '@data/storage/records';
import type { FileStore } from '@platform/files';

export const MAPS_FOLDER = 'maps';
const KEY = 'map/';
const ORIGINAL = 'original';

export const mapFolder = (id: string): string => `${MAPS_FOLDER}/${id}`;

/** Where a map's original file is kept. */
export const originalPath = (id: string): string => `${mapFolder(id)}/${ORIGINAL}`;

/** The library on disk: one record and one folder for each map. */
export function createMapShelf(records: Records, files: FileStore) {
  const save = (map: MapDoc) => records.write(KEY + map.id, map);

  /** A folder with no record is the rest of a deleted map, unless its original is still there. */
  async function recover(id: string): Promise<MapDoc[]> {
    const original = (await files.list(mapFolder(id))).find((name) => name.startsWith(ORIGINAL));
    if (!original) {
      await files.remove(mapFolder(id));
      return [];
    }
    return [
      mapDocSchema.parse({
        id,
        source: 'import',
        name: 'Recovered map',
        fileType: 'geotiff',
        localPath: `${mapFolder(id)}/${original}`,
        sizeBytes: (await files.size(mapFolder(id))) ?? 0,
        state: 'failed',
        error: 'Its record was lost, but the file is safe.',
        countsTowardQuota: true,
        addedAt: Date.now(),
      }),
    ];
  }

  return {
    save,
    async load(): Promise<MapDoc[]> {
      const maps = await records.readAll(KEY, mapDocSchema);
      const known = new Set(maps.map(({ id }) => id));
      const strays = (await files.list(MAPS_FOLDER)).filter((id) => !known.has(id));
      return [...maps, ...(await Promise.all(strays.map(recover))).flat()];
    },
    async remove({ id, localPath }: MapDoc): Promise<void> {
      // The original goes first, or a kill halfway would bring the map back as a recovered one.
      if (localPath) await files.remove(localPath);
      await records.remove([KEY + id]);
      await files.remove(mapFolder(id));
    },
    /** Removes what the record no longer names, such as previews and half-made tiles. */
    async tidy({ id, localPath, tiled }: MapDoc): Promise<void> {
      const kept = new Set([
        localPath,
        ...tiled.flatMap((each) => [each.tilesPath, each.thumbnailPath]),
      ]);
      for (const name of await files.list(mapFolder(id))) {
        const path = `${mapFolder(id)}/${name}`;
        if (!kept.has(path)) await files.remove(path);
      }
    },
  };
}
