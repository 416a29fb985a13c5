import type { Position } from 'geojson';

import type { Crs } from '@core/crs/crs';
import type { Extent } from '@core/crs/landing';
import { createProjection } from '@core/crs/projection';
import { UserError } from '@core/errors';
import { lonLatOf, pathsOf } from '@core/features/geometry';

import { Packer } from '../bytes';
import { noExtent, partsOf, stretch, wound } from '../parts';
import { uniqueNames } from '../uniqueNames';
import {
  type Bundle,
  type ExportFeature,
  type ExportLayer,
  fileNameOf,
  flatLayers,
  type Output,
} from './bundle';
import { writeDbf } from './dbf';
import { toPrj, WGS84_PRJ } from './prj';

const [POINT, LINE, POLYGON, MULTIPOINT, WITH_Z] = [1, 3, 5, 8, 10];
const HEADER_BYTES = 100;

/** The box and the range of heights that hold these paths, as well as what they held before. */
function enclose(paths: Position[][], box = noExtent(), heights = [Infinity, -Infinity]) {
  let count = 0;
  for (const path of paths) {
    count += path.length;
    for (const position of path) {
      stretch(box, position);
      heights[0] = Math.min(heights[0]!, position[2] ?? 0);
      heights[1] = Math.max(heights[1]!, position[2] ?? 0);
    }
  }
  return { box, heights, count };
}

function contentBytes(kind: number, raised: boolean, paths: Position[][]): number {
  if (kind === POINT) return raised ? 28 : 20;
  const count = paths.reduce((sum, { length }) => sum + length, 0);
  const head = kind === MULTIPOINT ? 40 : 44 + 4 * paths.length;
  return head + 16 * count + (raised ? 16 + 8 * count : 0);
}

function record(kind: number, raised: boolean, paths: Position[][], number: number): Uint8Array {
  const length = contentBytes(kind, raised, paths);
  const packer = new Packer(8 + length).bigEndian32(number).bigEndian32(length / 2);
  packer.int32(kind + (raised ? WITH_Z : 0));
  const around = kind === POINT ? undefined : enclose(paths);
  around?.box.forEach((edge) => packer.double(edge));
  if (around && kind === MULTIPOINT) packer.int32(around.count);
  else if (around) {
    packer.int32(paths.length).int32(around.count);
    let start = 0;
    for (const { length: count } of paths) packer.int32((start += count) - count);
  }
  for (const path of paths) for (const each of path) packer.double(each[0]!).double(each[1]!);
  if (raised) {
    around?.heights.forEach((edge) => packer.double(edge));
    for (const path of paths) for (const each of path) packer.double(each[2] ?? 0);
  }
  return packer.bytes;
}

function header(type: number, fileBytes: number, box: Extent, heights: number[]): Uint8Array {
  const packer = new Packer(HEADER_BYTES)
    .bigEndian32(9994)
    .skip(20)
    .bigEndian32(fileBytes / 2);
  packer.int32(1000).int32(type);
  for (const edge of [...box, ...heights]) packer.double(edge);
  return packer.bytes;
}

function projector(crs: Crs): (position: Position) => Position {
  const { fromLonLat } = createProjection(crs);
  return (position) => {
    const placed = fromLonLat(lonLatOf(position));
    if (Number.isNaN(placed[0]))
      throw new UserError(`Some features lie outside ${crs.name}. Export them in WGS 84.`);
    return placed.concat(position.slice(2));
  };
}

async function writeShapes(layer: ExportLayer, stem: string, output: Output, crs?: Crs) {
  const project = crs && projector(crs);
  const shapes: Position[][][] = [];
  const { box, heights } = enclose([]);
  let kind = { point: POINT, line: LINE, polygon: POLYGON }[layer.geometryType];
  const prepare = ({ geometry }: ExportFeature) => {
    const own =
      kind === POLYGON
        ? partsOf(geometry).polygons.flatMap((rings) => wound(rings, 'clockwise'))
        : pathsOf(geometry);
    const paths = project ? own.map((path) => path.map(project)) : own;
    if (geometry.type === 'MultiPoint') kind = MULTIPOINT;
    enclose(paths, box, heights);
    shapes.push(paths);
  };
  await output.each(layer.features, prepare, 0.2);

  const raised = heights.some(Boolean);
  const type = kind + (raised ? WITH_Z : 0);
  const index = new Packer(8 * shapes.length);
  let offset = HEADER_BYTES;
  const list = (paths: Position[][]) => {
    const length = contentBytes(kind, raised, paths);
    index.bigEndian32(offset / 2).bigEndian32(length / 2);
    offset += 8 + length;
  };
  await output.each(shapes, list, 0);

  await output.file(`${stem}.shp`);
  output.write(header(type, offset, box, heights));
  await output.each(shapes, (paths, at) => output.write(record(kind, raised, paths, at + 1)), 0.3);
  await output.file(`${stem}.shx`);
  output.write(header(type, HEADER_BYTES + index.bytes.length, box, heights));
  output.write(index.bytes);
}

/** One set of files for each layer, in `crs` or else in WGS 84. */
export async function writeShapefiles(bundle: Bundle, output: Output, crs?: Crs): Promise<void> {
  const prj = crs ? toPrj(crs) : WGS84_PRJ;
  if (!prj) throw new UserError('A shapefile cannot name this coordinate system. Use WGS 84.');
  const unique = uniqueNames();
  for (const layer of flatLayers(bundle)) {
    const stem = unique(fileNameOf(layer.name).replaceAll('.', '_'));
    await writeShapes(layer, stem, output, crs);
    await output.file(`${stem}.dbf`);
    await writeDbf(layer, output);
    await output.file(`${stem}.prj`);
    output.write(prj);
    await output.file(`${stem}.cpg`);
    output.write('UTF-8');
  }
}
