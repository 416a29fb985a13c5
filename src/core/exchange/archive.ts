import { z } from 'zod';

import type { Feature } from '@core/model/feature';
import { geofenceSchema } from '@core/model/geofence';
import { layerSchema } from '@core/model/layer';
import { symbolSetSchema } from '@core/model/symbolSet';
import { type TrackPoint, trackSchema } from '@core/model/track';

// The zip of "Export all data". docs/data-formats.md describes it, and every release must read it.

export const ARCHIVE_FORMAT = 1;
export const MANIFEST = 'backsight.json';

const paged = { pages: z.int().nonnegative() };

export const manifestSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  exportedAt: z.number(),
  layers: z.array(layerSchema.extend(paged)),
  tracks: z.array(trackSchema.extend(paged)),
  geofences: z.array(geofenceSchema),
  symbolSets: z.array(symbolSetSchema),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const featurePageName = (layerId: string, page: number) =>
  `layers/${layerId}/${page}.geojson`;
export const trackPageName = (trackId: string, page: number) => `tracks/${trackId}/${page}.json`;

export const featurePageSchema = z.object({
  features: z.array(z.custom<{ id: unknown; geometry: unknown; properties?: object }>(Boolean)),
});

const isPoint = (value: unknown) => {
  const { lon, lat, ele = 0, t = 0, acc = 0 } = Object(value);
  return [lon, lat, ele, t, acc].every(Number.isFinite);
};
export const trackPageSchema = z.object({
  startsSegment: z.boolean(),
  points: z.array(z.custom<TrackPoint>(isPoint)),
});

/** An archive says nothing of accounts or their backups, so that any phone can take it in. */
export const unowned = <Item>(item: Item) => ({
  ...item,
  ownerId: null,
  syncState: 'local' as const,
});

export function toArchived({ id, geometry, layerId, syncState, photos, ...members }: Feature) {
  const properties = { ...members, photos: photos.map(({ remoteKey, ...photo }) => photo) };
  return { type: 'Feature', id, geometry, properties };
}
