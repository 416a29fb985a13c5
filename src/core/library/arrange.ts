import { gapToBboxM } from '@core/geo/bbox';
import type { LonLat } from '@core/geo/types';
import type { MapDoc } from '@core/model/mapDoc';
import { sortBy } from '@core/sortBy';
import { matcherFor, naturalKey } from '@core/text/search';

export const MAP_ORDERS = ['recent', 'name', 'nearest', 'size'] as const;
export type MapOrder = (typeof MAP_ORDERS)[number];

export interface Arrangement {
  query: string;
  source: MapDoc['source'] | 'all';
  order: MapOrder;
  here: LonLat | null;
}

/** Infinite for a map that lies nowhere in particular. */
export const distanceToMapM = (map: MapDoc, here: LonLat): number =>
  map.frames.reduce((least, { bbox }) => Math.min(least, gapToBboxM(bbox, here)), Infinity);

export function arrangeMaps(
  maps: readonly MapDoc[],
  { query, source, order, here }: Arrangement,
): MapDoc[] {
  const keys: Record<MapOrder, (map: MapDoc) => number | string> = {
    recent: (map) => -Math.max(map.addedAt, map.openedAt ?? 0),
    name: (map) => naturalKey(map.name),
    nearest: (map) => (here ? distanceToMapM(map, here) : 0),
    size: (map) => -map.sizeBytes,
  };
  const matches = matcherFor(query);
  const shown = maps.filter(
    (map) => (source === 'all' || map.source === source) && matches(map.name),
  );
  return sortBy(shown, keys[order]);
}
