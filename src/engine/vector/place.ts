import type { Position } from 'geojson';

import { type Crs, WGS84, type XY } from '@core/crs/crs';
import type { Extent } from '@core/crs/landing';
import { eachPosition, noExtent, stretch } from '@core/exchange/parts';
import { Refused } from '@engine/job';

import type { Reading, Table } from './harvest';

/** What a file says of its coordinate system. Empty where it only says that it is not WGS 84. */
export interface StatedCrs {
  code?: string | number;
  wkt?: string;
}

const NOT_STATED =
  'This file does not say which coordinate system its numbers are in. Choose it to place them.';
const NOT_KNOWN =
  'Backsight does not know the coordinate system that this file names. Choose it from the list.';

const fitsDegrees = ([x = NaN, y = NaN]: Position): boolean =>
  Math.abs(x) <= 360 && Math.abs(y) <= 90.001;

/** By the majority, so that one mistyped row does not make a grid of the rest. */
export function mostlyDegrees({ rows }: Table): boolean {
  let lead = 0;
  for (const { parts } of rows) {
    const first = parts.points[0] ?? parts.lines[0]?.[0] ?? parts.polygons[0]?.[0]?.[0];
    if (first?.[0] && first[1]) lead += fitsDegrees(first) ? 1 : -1;
  }
  return lead >= 0;
}

export function extentOf({ rows }: Table): Extent {
  const extent = noExtent();
  // Zero on both axes stands for "no position" in too many files to belong in a preview.
  const take = (position: Position) => (position[0] || position[1]) && stretch(extent, position);
  for (const { parts } of rows) eachPosition(parts, take);
  return extent;
}

export const centreOf = (extent: Extent): XY => [
  (extent[0] + extent[2]) / 2,
  (extent[1] + extent[3]) / 2,
];

async function resolve({ code, wkt }: StatedCrs, centre: XY): Promise<Crs | null> {
  const coded = code ? (await import('@core/crs/resolve')).crsFromCode(code, centre) : null;
  return coded ?? (wkt ? (await import('@core/crs/wkt')).crsFromWkt(wkt, centre) : null);
}

/** Brings a table into WGS 84, or asks for its coordinate system. */
export async function place(table: Table, stated: StatedCrs | null, reading: Reading) {
  if (!stated && mostlyDegrees(table)) return;
  const extent = extentOf(table);
  if (!extent.every(Number.isFinite)) return;
  const { createProjection, isGeographic } = await import('@core/crs/projection');
  let crs = stated && (await resolve(stated, centreOf(extent)));
  // A label of degrees over a grid's numbers is a common slip.
  if (crs && isGeographic(crs) && !mostlyDegrees(table)) crs = null;
  crs ??= await resolve({ code: reading.crs }, centreOf(extent));
  if (!crs) {
    const message = stated?.code || stated?.wkt ? NOT_KNOWN : NOT_STATED;
    throw new Refused({ outcome: 'needs-crs', message, extent });
  }
  if (crs.definition === WGS84.definition) return;
  const { toLonLat } = createProjection(crs);
  const convert = (position: Position) => {
    [position[0], position[1]] = toLonLat(position as XY);
  };
  for (const { parts } of table.rows) eachPosition(parts, convert);
}
