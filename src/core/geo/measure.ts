import { Geodesic } from 'geographiclib-geodesic';
import type { Geometry, Position } from 'geojson';

import { distanceM } from './sphere';
import type { LonLat } from './types';

const sum = <Item>(items: readonly Item[], sizeOf: (item: Item, index: number) => number) =>
  items.reduce((total, item, index) => total + sizeOf(item, index), 0);

/** Haversine length; heights are left out. */
export const pathLengthM = (points: readonly Position[]): number =>
  sum(points, (point, index) => distanceM((points[index - 1] ?? point) as LonLat, point as LonLat));

/** The area inside a ring of geodesics on WGS 84, closed or not and wound either way. */
export function ringAreaM2(ring: readonly Position[]): number {
  const polygon = Geodesic.WGS84.Polygon();
  for (const [lon = 0, lat = 0] of ring) polygon.AddPoint(lat, lon);
  return Math.abs(polygon.Compute(false, true).area ?? 0);
}

const areaLessHoles = (rings: Position[][]) =>
  sum(rings, (ring, index) => (index === 0 ? 1 : -1) * ringAreaM2(ring));

/** For an area, this is its perimeter, with that of its holes. */
export function geometryLengthM(geometry: Geometry): number {
  switch (geometry.type) {
    case 'LineString':
      return pathLengthM(geometry.coordinates);
    case 'MultiLineString':
    case 'Polygon':
      return sum(geometry.coordinates, pathLengthM);
    case 'MultiPolygon':
      return sum(geometry.coordinates.flat(), pathLengthM);
    case 'GeometryCollection':
      return sum(geometry.geometries, geometryLengthM);
    default:
      return 0;
  }
}

export function geometryAreaM2(geometry: Geometry): number {
  switch (geometry.type) {
    case 'Polygon':
      return areaLessHoles(geometry.coordinates);
    case 'MultiPolygon':
      return sum(geometry.coordinates, areaLessHoles);
    case 'GeometryCollection':
      return sum(geometry.geometries, geometryAreaM2);
    default:
      return 0;
  }
}
