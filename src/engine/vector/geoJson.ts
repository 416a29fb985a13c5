import type { Feature, FeatureCollection, GeoJSON } from 'geojson';

import { UserError } from '@core/errors';
import { damaged, requireWithin } from '@core/exchange/limits';
import { eachPosition, noParts, type Parts, partsOf, pointParts } from '@core/exchange/parts';

import { type Cell, inColour, type Reading, toCell } from './harvest';
import { place } from './place';

/** The members by which files from before RFC 7946 name their layer and coordinate system. */
interface Named {
  name?: unknown;
  crs?: { properties?: { name?: string; code?: number; urn?: string; href?: string } } | null;
}

const GEOMETRY_TYPE = /^(Multi)?(Point|LineString|Polygon)$/;
const LISTED = { listed: true };

function collect(value: unknown, parts: Parts, depth: number): Parts {
  requireWithin('nesting', depth);
  const { type, coordinates, geometries } = Object(value);
  if (Array.isArray(geometries)) for (const each of geometries) collect(each, parts, depth + 1);
  else if (GEOMETRY_TYPE.test(type) && coordinates?.length) partsOf({ type, coordinates }, parts);
  return parts;
}

/** Coordinates of the wrong depth or kind give a position that is no number. */
export function partsOfJson(geometry: unknown): Parts {
  try {
    const parts = collect(geometry, noParts(), 0);
    eachPosition(parts, (position: unknown[]) =>
      position.forEach((value, axis) => {
        if (typeof value !== 'number')
          position[axis] = typeof value === 'string' && value.trim() ? Number(value) : NaN;
      }),
    );
    return parts;
  } catch (error) {
    if (error instanceof TypeError) return pointParts([NaN, NaN]);
    throw error;
  }
}

/** One document, or one on each line. */
function parse(text: string): GeoJSON[] {
  const json = text
    // Identifiers too long for a double keep their digits, and Python's NaN means no value.
    .replace(/(?<!\\)":\s*(?:(-?\d{16,})|NaN|-?Infinity)(?=\s*[,}])/g, (_, digits?: string) =>
      digits ? `":${String(Number(digits)) === digits ? digits : `"${digits}"`}` : '":null',
    )
    .replace(/\}[ \r]*\n[\s\x1e]*\{/g, '},{');
  try {
    return (JSON.parse(`[${json}]`) as (GeoJSON | GeoJSON[])[]).flat();
  } catch (error) {
    throw damaged('This JSON file', (error as Error).message.slice(0, 80));
  }
}

function featuresOf(item: GeoJSON | null): Partial<Feature>[] {
  const { type, features, geometryType, geometry } = Object(item);
  if (type === 'Topology' || geometryType)
    throw new UserError('This is TopoJSON or Esri JSON. Export it as GeoJSON, then import that.');
  if (Array.isArray(features)) return (item as FeatureCollection).features.map(Object);
  return [geometry === undefined ? { geometry: item as Feature['geometry'] } : (item as Feature)];
}

export async function readGeoJson(text: string, reading: Reading): Promise<void> {
  const items = parse(text);
  const { name, crs }: Named = Object(items[0]);
  const own = items[0]?.type === 'FeatureCollection' && typeof name === 'string' && name.trim();
  const table = reading.harvest.addTable(own || reading.name, 'Feature');

  for (const { id, geometry, properties } of items.flatMap(featuresOf)) {
    const values: Record<string, unknown> = {
      id,
      ...(typeof properties === 'object' && properties),
    };
    const cells: Cell[] = [];
    for (const key in values) {
      const cell = toCell(values[key]);
      if (values[key] === undefined) continue;
      const column = table.column(key, LISTED);
      cells[column] = cell;
      if (typeof cell === 'string') table.columns[column]!.type = 'text';
    }
    const color = [values['marker-color'], values.fill, values.stroke].find(
      (each) => typeof each === 'string' && /^#[\da-f]{6}$/i.test(each),
    ) as string | undefined;
    reading.harvest.addRow(table, {
      number: table.rows.length + 1,
      parts: partsOfJson(geometry),
      cells,
      looks: inColour(color),
    });
  }
  const { name: urn, code, urn: olderUrn, href } = crs?.properties ?? {};
  const linked = href && /epsg\/\d+/i.exec(href)?.[0];
  await place(table, crs ? { code: urn ?? code ?? olderUrn ?? linked } : null, reading);
}
