import { PHOTOS_FOLDER } from '@core/model/photo';
import { MAPS_FOLDER } from '@data/maps/mapShelf';

import type { App } from './app';

export type StorageUse = Awaited<ReturnType<typeof storageUse>>;

/** The key-value store cannot tell its size without being read whole, so records are estimated. */
const USUAL_BYTES = { feature: 300, value: 20, vertex: 30, photo: 250, trackPoint: 50 };

export async function storageUse({ platform: { files }, library, layers, tracks }: App) {
  const [mapBytes, photoBytes, freeBytes, trackList] = await Promise.all([
    files.size(MAPS_FOLDER),
    files.size(PHOTOS_FOLDER),
    files.freeBytes(),
    tracks.list(),
  ]);
  let [features, photos, recordBytes] = [0, 0, 0];
  for (const [id, tally] of Object.entries(layers.getState().tallies)) {
    features += tally.count;
    photos += tally.photos;
    recordBytes +=
      tally.count * (USUAL_BYTES.feature + layers.get(id).schema.length * USUAL_BYTES.value) +
      tally.vertices * USUAL_BYTES.vertex +
      tally.photos * USUAL_BYTES.photo;
  }
  for (const { pointCount } of trackList) recordBytes += pointCount * USUAL_BYTES.trackPoint;
  return {
    maps: Object.values(library.getState().maps).filter(({ source }) => source !== 'online').length,
    mapBytes: mapBytes ?? 0,
    photos,
    photoBytes: photoBytes ?? 0,
    features,
    tracks: trackList.length,
    recordBytes,
    freeBytes,
  };
}
