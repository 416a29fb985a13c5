import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { bboxOf } from '@core/features/geometry';
import { gapToOutlineM } from '@core/features/nearby';
import { nearestTurn } from '@core/geo/angles';
import { bboxCentre, gapToBboxM } from '@core/geo/bbox';
import { geometryAreaM2, geometryLengthM } from '@core/geo/measure';
import type { Bbox, LonLat } from '@core/geo/types';
import type { Geometry } from '@core/model/feature';
import type { FenceShape, FenceState, Geofence } from '@core/model/geofence';

const HYSTERESIS_M = 20;
const QUIET_MS = 30_000;

interface Outline {
  bbox: Bbox;
  holds(at: LonLat): boolean;
  /** The middle of an area is at least this far from its edge. */
  depthM: number;
}

function survey(geometry: Geometry): Outline {
  const bbox = bboxOf(geometry);
  if (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon')
    return { bbox, holds: () => false, depthM: 0 };
  const [middle] = bboxCentre(bbox);
  const unbroken = ([lon = 0, lat = 0]: number[]) => [nearestTurn(lon, middle), lat];
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  const coordinates = polygons.map((rings) => rings.map((ring) => ring.map(unbroken)));
  return {
    bbox,
    holds: (at) => booleanPointInPolygon(unbroken(at), { type: 'MultiPolygon', coordinates }),
    depthM: geometryAreaM2(geometry) / geometryLengthM(geometry) || 0,
  };
}

const outlines = new WeakMap<Geometry, Outline>();

function outlineOf(geometry: Geometry): Outline {
  const outline = outlines.get(geometry) ?? survey(geometry);
  outlines.set(geometry, outline);
  return outline;
}

/** Metres inside the fence's edge, negative outside. Beyond `exactM` outside it is only rough. */
export function depthM({ geometry, radiusM }: FenceShape, at: LonLat, exactM: number): number {
  const { bbox, holds } = outlineOf(geometry);
  const atLeastM = gapToBboxM(bbox, at);
  if (atLeastM > 2 * (radiusM + exactM)) return radiusM - atLeastM;
  return radiusM + (holds(at) ? 1 : -1) * gapToOutlineM(geometry, at);
}

/**
 * The band in which nothing changes lies outside the edge, so that entering is told at the edge.
 * Where only leaving is told, it lies inside, as far as the fence has room.
 */
function sideOf(fence: Geofence, at: LonLat): 'inside' | 'outside' {
  const { trigger, lastState, geometry, radiusM } = fence;
  let edgeM = 0;
  if (trigger !== 'exit' && lastState === 'inside') edgeM = -HYSTERESIS_M;
  if (trigger === 'exit' && lastState === 'outside')
    edgeM = Math.min(HYSTERESIS_M, (radiusM + outlineOf(geometry).depthM) / 2);
  return depthM(fence, at, HYSTERESIS_M) >= edgeM ? 'inside' : 'outside';
}

export type Crossing = 'enter' | 'exit';

/** What one fix changes in a fence, and the alert that it calls for. Null where nothing changes. */
export function checkFence(
  fence: Geofence,
  { at, time }: { at: LonLat; time: number },
): { state: FenceState; alert: Crossing | null } | null {
  const { trigger, reportedState: told, alertedAt } = fence;
  const lastState = sideOf(fence, at);
  const quiet = alertedAt !== null && Math.abs(time - alertedAt) < QUIET_MS;
  const reportedState = quiet ? told : lastState;
  if (lastState === fence.lastState && reportedState === told) return null;

  const crossed = reportedState !== told && (reportedState === 'inside' || told === 'inside');
  const crossing = lastState === 'inside' ? 'enter' : 'exit';
  const alert = crossed && (trigger === 'both' || trigger === crossing) ? crossing : null;
  return { state: { lastState, reportedState, alertedAt: alert ? time : alertedAt }, alert };
}
