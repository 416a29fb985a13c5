import { symbolForLayer } from '@core/features/symbols';
import type { Feature } from '@core/model/feature';
import type { Layer } from '@core/model/layer';
import type { Photo } from '@core/model/photo';
import type { Track, TrackPoint } from '@core/model/track';
import { searchSpelling } from '@core/text/search';

import { geometriesOf, noParts, positionOf } from '../parts';
import { uniqueNames } from '../uniqueNames';

export type ExportFeature = Omit<Feature, 'id' | 'layerId' | 'mapId' | 'syncState'>;
export type ExportLayer = Pick<Layer, 'name' | 'geometryType' | 'symbol' | 'schema'> & {
  features: readonly ExportFeature[];
};
export type ExportTrack = Track & { segments: TrackPoint[][] };

/** What one export holds. No layer or track in it is empty. */
export interface Bundle {
  name: string;
  layers: ExportLayer[];
  tracks: ExportTrack[];
  /** The photos that go along, with their paths in the zip. */
  photoPaths: Map<Photo, string>;
}

/** Where a writer puts its text or bytes. */
export interface Output {
  /** Starts the next file of a zip. An export that is no zip has only one. */
  file(name: string, options?: { compress?: boolean }): Promise<void>;
  write(piece: string | Uint8Array): void;
  /**
   * A loop that flushes, lets the screen draw and can be cancelled. Progress is counted in
   * features and track points, and each item is this `share` of one.
   */
  each<Item>(
    items: readonly Item[],
    visit: (item: Item, index: number) => void,
    share?: number,
  ): Promise<void>;
  /** Tells the user what the format could not hold. */
  warn(sentence: string): void;
}

/** A user's name as a file name that every system and archive tool takes. */
export const fileNameOf = (name: string): string =>
  [...name.replace(/[\x00-\x1f\x7f<>:"/\\|?*%#\u202a-\u202e\u2066-\u2069]+/g, ' ')]
    .slice(0, 56)
    .join('')
    .replace(/^[\s.]+|[\s.]+$/g, '')
    .replace(/^(con|prn|aux|nul|com\d|lpt\d)(?=$|\.)/i, '$1_') || 'Export';

/** Named after their features, in ASCII, since Google Earth finds no others in a KMZ. */
export function namePhotos(layers: ExportLayer[]): Bundle['photoPaths'] {
  const [paths, unique] = [new Map<Photo, string>(), uniqueNames()];
  for (const { features } of layers) {
    for (const { name, photos } of features.filter((each) => each.photos.length)) {
      const stem =
        searchSpelling(name)
          .match(/[a-z\d]+/g)
          ?.join('-')
          .slice(0, 40) ?? 'photo';
      photos.forEach((photo, index) =>
        paths.set(photo, `photos/${unique(`${stem}-${index + 1}`)}${photo.localPath.slice(-4)}`),
      );
    }
  }
  return paths;
}

export const trackFeature = (track: ExportTrack): ExportFeature => ({
  ...track,
  geometry: geometriesOf({
    ...noParts(),
    lines: track.segments.map((each) => each.map(positionOf)),
  })[0]!,
  symbol: track.colour ? { color: track.colour } : undefined,
  photos: [],
});

/** The layers, and the tracks as one more, for the formats that know only features. */
export function flatLayers({ layers, tracks }: Bundle): ExportLayer[] {
  if (!tracks.length) return layers;
  const features = tracks.map((track) => {
    const { distanceM, durationS, startedAt } = track;
    const timing = startedAt !== null && {
      started_at: new Date(startedAt).toISOString(),
      duration_s: Math.round(durationS),
    };
    const attributes = { distance_m: Math.round(distanceM), ...timing, ...track.attributes };
    return { ...trackFeature(track), attributes };
  });
  const symbol = symbolForLayer(0);
  return [...layers, { name: 'Tracks', geometryType: 'line', symbol, schema: [], features }];
}
