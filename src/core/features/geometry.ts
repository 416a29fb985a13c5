import type { Position } from 'geojson';

import { nearestTurn } from '@core/geo/angles';
import { bboxCentre, wrapBbox } from '@core/geo/bbox';
import type { Bbox, LonLat } from '@core/geo/types';
import type { Geometry } from '@core/model/feature';
import type { GeometryType } from '@core/model/layer';

const TYPES: Record<Geometry['type'], GeometryType> = {
  Point: 'point',
  MultiPoint: 'point',
  LineString: 'line',
  MultiLineString: 'line',
  Polygon: 'polygon',
  MultiPolygon: 'polygon',
};

/** What users call one feature of each type. */
export const TYPE_NOUNS: Record<GeometryType, string> = {
  point: 'point',
  line: 'line',
  polygon: 'area',
};

export const geometryTypeOf = ({ type }: Geometry): GeometryType => TYPES[type];

export const lonLatOf = (position: Position): LonLat => [position[0] ?? 0, position[1] ?? 0];

/** Every line and ring. The points of a point geometry come as one path. */
export function pathsOf(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'MultiPoint':
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
  }
}

/** Each step from one vertex to the next goes the short way round the world. */
export function bboxOf(geometry: Geometry): Bbox {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  let lon: number | undefined;
  for (const path of pathsOf(geometry)) {
    for (let index = 0; index < path.length; index++) {
      const position = path[index] as LonLat;
      lon = nearestTurn(position[0], lon ?? position[0]);
      if (lon < west) west = lon;
      if (lon > east) east = lon;
      if (position[1] < south) south = position[1];
      if (position[1] > north) north = position[1];
    }
  }
  return wrapBbox(west, south, east, north);
}

/** One point that stands for the geometry: a middle vertex, or the centre of an area's box. */
export function anchorOf(geometry: Geometry): LonLat {
  if (geometryTypeOf(geometry) === 'polygon') return bboxCentre(bboxOf(geometry));
  const [path = []] = pathsOf(geometry);
  return lonLatOf(path[path.length >> 1] ?? []);
}

export const vertexCount = (geometry: Geometry): number =>
  geometry.type === 'Point' ? 1 : pathsOf(geometry).reduce((sum, path) => sum + path.length, 0);
