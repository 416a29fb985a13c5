import { UserError } from '@core/errors';
import { bboxOf, geometryTypeOf, vertexCount } from '@core/features/geometry';
import { ringAround } from '@core/geo/circle';
import type { Bbox } from '@core/geo/types';
import type { FenceShape, Geofence } from '@core/model/geofence';
import { hasProTools, type Plan, PlanError, PLANS, requireProTool } from '@core/plans';
import { sortBy } from '@core/sortBy';
import { formatNumber } from '@core/units/number';

type Placement = Pick<Geofence, 'scope' | 'mapId'>;

const RADIUS_M = { least: 5, most: 100_000 };
const MOST_CORNERS = 10_000;

/** Global fences are always watched, and the others while theirs is the map last opened. */
export const isWatched = ({ active, scope, mapId }: Geofence, lastMapId: string | null): boolean =>
  active && (scope === 'global' || (mapId !== null && mapId === lastMapId));

export function fenceBbox({ geometry, radiusM }: FenceShape): Bbox {
  const [west, south, east, north] = bboxOf(geometry);
  const corners = [ringAround([west, south], radiusM), ringAround([east, north], radiusM)];
  return bboxOf({ type: 'MultiLineString', coordinates: corners });
}

export function requireFenceShape({ geometry, radiusM }: FenceShape): void {
  const leastM = geometryTypeOf(geometry) === 'polygon' ? 0 : RADIUS_M.least;
  if (!(radiusM >= leastM && radiusM <= RADIUS_M.most))
    throw new UserError(`Give a distance from ${leastM} m to ${RADIUS_M.most / 1000} km.`);
  if (vertexCount(geometry) > MOST_CORNERS)
    throw new UserError(`A geofence can have up to ${formatNumber(MOST_CORNERS)} corners.`);
}

/** Refuses a fence that the plan does not allow beside these others. */
export function requireFenceSlot(
  plan: Plan,
  { scope, mapId }: Placement,
  others: readonly Placement[],
): void {
  const { name, geofencesPerMap: most } = PLANS[plan];
  if (most === 0) throw new PlanError('Geofences: only on the Plus and Pro plans.');
  if (scope === 'global') return requireProTool(plan, 'globalGeofences');
  if (mapId === null) throw new UserError('A geofence belongs to a map. Open one first.');
  if (others.filter((other) => other.scope === 'map' && other.mapId === mapId).length < most)
    return;
  throw new PlanError(
    `The ${name} plan allows ${most} geofences on each map. Delete one or change your plan.`,
  );
}

/** The active fences that a plan does not cover. The oldest on each map are the ones that stay. */
export function fencesOverPlan(plan: Plan, fences: readonly Geofence[]): Geofence[] {
  const counts = new Map<string | null, number>();
  return sortBy(fences, ({ createdAt }) => createdAt).filter(({ active, scope, mapId }) => {
    if (!active || scope === 'global') return active && !hasProTools(plan);
    const count = (counts.get(mapId) ?? 0) + 1;
    counts.set(mapId, count);
    return count > PLANS[plan].geofencesPerMap;
  });
}
