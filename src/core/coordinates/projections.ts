import type { Crs } from '@core/crs/crs';
import { createProjection, type Projection } from '@core/crs/projection';

const made = new Map<string, Projection>();

/** Kept once made, because the status bar converts the crosshair at every frame of a pan. */
export function projectionOf(crs: Crs): Projection {
  const key = `${crs.unit} ${crs.definition}`;
  const projection = made.get(key) ?? createProjection(crs);
  made.set(key, projection);
  return projection;
}
