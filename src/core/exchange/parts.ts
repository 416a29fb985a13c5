import type { Position } from 'geojson';

import type { Extent } from '@core/crs/landing';
import type { Geometry } from '@core/model/feature';
import type { TrackPoint } from '@core/model/track';

/** Any geometry as its single parts, which is all that the formats agree on. */
export interface Parts {
  points: Position[];
  lines: Position[][];
  polygons: Position[][][];
}

export const noParts = (): Parts => ({ points: [], lines: [], polygons: [] });

export const pointParts = (point: Position): Parts => ({
  points: [point],
  lines: [],
  polygons: [],
});

export function partsOf({ type, coordinates }: Geometry, parts = noParts()): Parts {
  if (type === 'Point') parts.points.push(coordinates);
  else if (type === 'LineString') parts.lines.push(coordinates);
  else if (type === 'Polygon') parts.polygons.push(coordinates);
  else if (type === 'MultiPoint') coordinates.forEach((each) => parts.points.push(each));
  else if (type === 'MultiLineString') coordinates.forEach((each) => parts.lines.push(each));
  else coordinates.forEach((each) => parts.polygons.push(each));
  return parts;
}

/** One geometry for each kind of part. */
export function geometriesOf({ points, lines, polygons }: Parts): Geometry[] {
  const geometries: Geometry[] = [];
  if (points.length > 1) geometries.push({ type: 'MultiPoint', coordinates: points });
  else if (points[0]) geometries.push({ type: 'Point', coordinates: points[0] });
  if (lines.length > 1) geometries.push({ type: 'MultiLineString', coordinates: lines });
  else if (lines[0]) geometries.push({ type: 'LineString', coordinates: lines[0] });
  if (polygons.length > 1) geometries.push({ type: 'MultiPolygon', coordinates: polygons });
  else if (polygons[0]) geometries.push({ type: 'Polygon', coordinates: polygons[0] });
  return geometries;
}

export function eachPosition(parts: Parts, visit: (position: Position) => void): void {
  parts.points.forEach(visit);
  for (const line of parts.lines) line.forEach(visit);
  for (const rings of parts.polygons) for (const ring of rings) ring.forEach(visit);
}

export function hasHeights(parts: Parts): boolean {
  let found = false;
  eachPosition(parts, (position) => (found ||= position.length > 2));
  return found;
}

export const noExtent = (): Extent => [Infinity, Infinity, -Infinity, -Infinity];

/** In any units. A coordinate that is not a number changes nothing. */
export function stretch(extent: Extent, position: Position): void {
  const x = position[0]!;
  const y = position[1]!;
  if (x < extent[0]) extent[0] = x;
  if (y < extent[1]) extent[1] = y;
  if (x > extent[2]) extent[2] = x;
  if (y > extent[3]) extent[3] = y;
}

/** Twice the area in the plane, positive for an anticlockwise ring. */
export function signedArea(ring: Position[]): number {
  const [x0 = 0, y0 = 0] = ring[0] ?? [];
  let sum = 0;
  for (let index = 2; index < ring.length; index++) {
    const from = ring[index - 1]!;
    const to = ring[index]!;
    sum += (from[0]! - x0) * (to[1]! - y0) - (to[0]! - x0) * (from[1]! - y0);
  }
  return sum;
}

/** The polygon with its outer ring turning one way and its holes the other. */
export const wound = (rings: Position[][], outer: 'clockwise' | 'anticlockwise'): Position[][] =>
  rings.map((ring, index) =>
    signedArea(ring) < 0 === ((outer === 'clockwise') === (index === 0))
      ? ring
      : [...ring].reverse(),
  );

export const positionOf = ({ lon, lat, ele }: TrackPoint): Position =>
  ele === undefined ? [lon, lat] : [lon, lat, ele];
