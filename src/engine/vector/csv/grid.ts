import type { XY } from '@core/crs/crs';
import { createProjection } from '@core/crs/projection';
import { crsFromSystem } from '@core/crs/resolve';
import { findSystem } from '@core/crs/table';
import { gapToBboxM } from '@core/geo/bbox';

/** Surveys run a little over the edge of their zone. */
const NEAR_M = 50_000;

/** How a point fits the area of a coordinate system, as it stands and with its axes turned. */
export function checkAxes(code: string, [x, y]: XY) {
  const system = findSystem(code);
  const crs = system && crsFromSystem(system);
  if (!crs) return null;
  const { toLonLat } = createProjection(crs);
  const fits = (point: XY) => gapToBboxM(system.area, toLonLat(point)) < NEAR_M;
  return { system, fits: fits([x, y]), fitsTurned: fits([y, x]) };
}
