import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import Flatbush from 'flatbush';

import { toDegrees, toRadians } from '@core/geo/angles';
import { closestApproach, type Offset, planeAt } from '@core/geo/plane';
import { distanceM, EARTH_RADIUS_M } from '@core/geo/sphere';
import type { LonLat } from '@core/geo/types';
import type { Feature, Geometry } from '@core/model/feature';

import type { Contents } from './contents';
import { bboxOf, geometryTypeOf, lonLatOf, pathsOf } from './geometry';

export interface Nearby {
  feature: Feature;
  /** To the nearest point, line or outline. */
  edgeM: number;
  /** The same, but zero inside an area. */
  distanceM: number;
}

const SCAN_BELOW = 16;
const indexes = new WeakMap<readonly Feature[], Flatbush>();

/** Made at the first search, or ahead of it by calling this. */
export function indexOf(features: readonly Feature[]): Flatbush | undefined {
  let index = indexes.get(features);
  if (index || features.length < SCAN_BELOW) return index;
  index = new Flatbush(features.length);
  for (const { geometry } of features) {
    const box = bboxOf(geometry);
    index.add(box[0], box[1], box[2] < box[0] ? box[2] + 360 : box[2], box[3]);
  }
  index.finish();
  indexes.set(features, index);
  return index;
}

function candidates(features: readonly Feature[], [lon, lat]: LonLat, withinM: number) {
  const index = indexOf(features);
  const up = toDegrees(withinM / EARTH_RADIUS_M);
  const across = up / Math.cos(toRadians(Math.min(90, Math.abs(lat) + up)));
  if (!index || across >= 180) return features;
  const found = [lon - 360, lon, lon + 360].flatMap((x) =>
    index.search(x - across, lat - up, x + across, lat + up),
  );
  return [...new Set(found)].map((position) => features[position] as Feature);
}

/** The nearest point is found on a plane laid at `at`, which is exact enough for what is close. */
export function gapToOutlineM(geometry: Geometry, at: LonLat): number {
  if (geometry.type === 'Point') return distanceM(at, lonLatOf(geometry.coordinates));
  const joined = geometryTypeOf(geometry) !== 'point';
  const { toOffset } = planeAt(at);
  let nearestM = Infinity;
  for (const path of pathsOf(geometry)) {
    let last: Offset | undefined;
    for (const position of path) {
      const offset = toOffset(position);
      nearestM = Math.min(nearestM, closestApproach(last ?? offset, offset).gapM);
      if (joined) last = offset;
    }
  }
  return nearestM;
}

/** A layer's features within reach of a point, in no order. */
export function nearby({ settled, outdated, recent }: Contents, at: LonLat, withinM: number) {
  return candidates(settled, at, withinM)
    .filter(({ id }) => !outdated.includes(id))
    .concat(recent.flatMap((run) => candidates(run, at, withinM)))
    .map((feature): Nearby => {
      const { geometry } = feature;
      const edgeM = gapToOutlineM(geometry, at);
      const isArea = geometry.type === 'Polygon' || geometry.type === 'MultiPolygon';
      return {
        feature,
        edgeM,
        distanceM: isArea && booleanPointInPolygon(at, geometry) ? 0 : edgeM,
      };
    })
    .filter((each) => each.distanceM <= withinM);
}
