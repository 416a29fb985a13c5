import type { Position } from 'geojson';

import { UserError } from '@core/errors';
import { geometryTypeOf, pathsOf } from '@core/features/geometry';
import { crossesItself } from '@core/geo/crossing';
import type { LonLat } from '@core/geo/types';
import type { Geometry } from '@core/model/feature';

import { CROSSED } from './measurement';
import { outlineOf, type Shape } from './shape';

function pathOf(shape: Shape, mayCross = false): LonLat[] {
  const { vertices, closed } = shape;
  if (closed && vertices.length < 3) throw new UserError('An area needs at least 3 points.');
  if (vertices.length < 2) throw new UserError('A line needs at least 2 points.');
  if (closed && !mayCross && crossesItself(vertices)) throw new UserError(CROSSED);
  return outlineOf(shape);
}

export const geometryOf = (shape: Shape): Geometry =>
  shape.closed
    ? { type: 'Polygon', coordinates: [pathOf(shape)] }
    : { type: 'LineString', coordinates: pathOf(shape) };

/** One line or ring, counted as `pathsOf` counts them. Its vertices keep their heights. */
export function partOf(geometry: Geometry, part: number): Shape {
  const path = (pathsOf(geometry)[part] ?? []) as LonLat[];
  const closed = geometryTypeOf(geometry) === 'polygon';
  const repeats = closed && [0, 1].every((axis) => path[0]?.[axis] === path.at(-1)?.[axis]);
  return { vertices: repeats ? path.slice(0, -1) : path, closed };
}

/** The geometry with one part redrawn. A ring that was imported with a crossing may keep it. */
export function withPart(geometry: Geometry, part: number, shape: Shape): Geometry {
  const old = pathsOf(geometry)[part];
  const path = pathOf(shape, shape.closed && crossesItself(partOf(geometry, part).vertices));
  const swap = (paths: Position[][]) => paths.map((each) => (each === old ? path : each));
  switch (geometry.type) {
    case 'LineString':
      return { ...geometry, coordinates: path };
    case 'MultiLineString':
    case 'Polygon':
      return { ...geometry, coordinates: swap(geometry.coordinates) };
    case 'MultiPolygon':
      return { ...geometry, coordinates: geometry.coordinates.map(swap) };
    default:
      return geometry;
  }
}
