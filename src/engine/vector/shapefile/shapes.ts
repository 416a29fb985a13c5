import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import Flatbush from 'flatbush';
import type { Position } from 'geojson';

import { viewOf } from '@core/exchange/bytes';
import { requireWithin } from '@core/exchange/limits';
import { noExtent, noParts, type Parts, signedArea, stretch } from '@core/exchange/parts';

const HEADER_BYTES = 100;
const [POINT, LINE, POLYGON, MULTIPOINT, MULTIPATCH] = [1, 3, 5, 8, 31];

function liesIn(hole: Position[], outer: Position[]): boolean {
  const polygon = { type: 'Polygon' as const, coordinates: [[...outer, outer[0]!]] };
  // A hole may touch its outer ring, but only at one vertex.
  return hole.slice(0, 2).every((vertex) => booleanPointInPolygon(vertex, polygon));
}

/** A record lists its rings in any order: outer ones clockwise, and holes the other way. */
function nestRings(rings: Position[][]): Position[][][] {
  if (rings.length < 2) return [rings];
  const measured = rings.map((ring) => {
    const extent = noExtent();
    for (const vertex of ring) stretch(extent, vertex);
    return { ring, extent, area: signedArea(ring), polygon: [ring] };
  });
  const outers = measured.filter(({ area }) => area <= 0).sort((a, b) => b.area - a.area);
  if (!outers.length) return rings.map((ring) => [ring]);
  const index = new Flatbush(outers.length);
  for (const { extent } of outers) index.add(...extent);
  index.finish();
  const polygons = measured.filter(({ area }) => area <= 0).map(({ polygon }) => polygon);
  for (const { ring, extent, area } of measured) {
    if (area <= 0) continue;
    const around = index
      .search(...extent)
      .sort((a, b) => a - b)
      .flatMap((at) => outers[at] ?? [])
      .filter(
        ({ extent: [west, south, east, north] }) =>
          west <= extent[0] && south <= extent[1] && east >= extent[2] && north >= extent[3],
      );
    const owner = around.find((outer, at) => at === around.length - 1 || liesIn(ring, outer.ring));
    if (owner) owner.polygon.push(ring);
    else polygons.push([ring]);
  }
  return polygons;
}

/** Some writers turn every ring the wrong way, which makes the holes outweigh the rest. */
function polygonsOf(rings: Position[][]): Position[][][] {
  const total = rings.length > 1 ? rings.reduce((sum, ring) => sum + signedArea(ring), 0) : 0;
  return nestRings(total > 0 ? rings.map((ring) => ring.reverse()) : rings);
}

/** Null for a multipatch, which is a 3D surface. */
function readRecord(view: DataView): Parts | null {
  const parts = noParts();
  const type = view.getInt32(0, true);
  if (type === MULTIPATCH) return null;
  const [kind, raised] = [type % 10, type > 10 && type < 20];
  const double = (at: number) => view.getFloat64(at, true);
  if (type === 0) return parts;
  if (kind === POINT) {
    parts.points.push(raised ? [double(4), double(12), double(20)] : [double(4), double(12)]);
    return parts;
  }
  if (![LINE, POLYGON, MULTIPOINT].includes(kind)) throw new RangeError('unknown shape type');

  const pathCount = kind === MULTIPOINT ? 0 : view.getUint32(36, true);
  const count = view.getUint32(kind === MULTIPOINT ? 36 : 40, true);
  const xyAt = kind === MULTIPOINT ? 40 : 44 + 4 * pathCount;
  const zAt = xyAt + 16 * count + 16;
  const vertices: Position[] = [];
  for (let index = 0; index < count; index++) {
    const at = xyAt + 16 * index;
    vertices.push(
      raised ? [double(at), double(at + 8), double(zAt + 8 * index)] : [double(at), double(at + 8)],
    );
  }
  const paths: Position[][] = [];
  for (let index = 1, start = 0; index <= pathCount; index++) {
    const end = index < pathCount ? view.getUint32(44 + 4 * index, true) : count;
    if (end < start) throw new RangeError('parts out of order');
    paths.push(vertices.slice(start, (start = end)));
  }
  if (kind === MULTIPOINT) parts.points = vertices;
  else if (kind === LINE) parts.lines = paths;
  else parts.polygons = polygonsOf(paths);
  return parts;
}

/** Follows the index where there is one, because editors leave dead records between live ones. */
export function readShapes(shp: Uint8Array, shx: Uint8Array | undefined): (Parts | null)[] {
  const view = viewOf(shp);
  if (view.getInt32(0) !== 9994) throw new RangeError('not a .shp file');
  const lengthAt = (at: number) => 2 * view.getUint32(at + 4);
  const offsets: number[] = [];
  if (shx?.length) {
    const index = viewOf(shx);
    for (let at = HEADER_BYTES; at < 2 * index.getUint32(24); at += 8)
      offsets.push(2 * index.getUint32(at));
  } else {
    for (let at = HEADER_BYTES; at < 2 * view.getUint32(24); at += 8 + lengthAt(at))
      offsets.push(at);
  }
  requireWithin('features', offsets.length);
  if (offsets.reduce((sum, at) => sum + lengthAt(at), 0) > shp.length)
    throw new RangeError('records overlap');
  return offsets.map((at) =>
    lengthAt(at) ? readRecord(viewOf(shp.subarray(at + 8, at + 8 + lengthAt(at)))) : noParts(),
  );
}
