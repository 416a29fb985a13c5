import type { FoundFeature } from '@core/engine/vectorJobs';
import { geometriesOf } from '@core/exchange/parts';
import { geometryTypeOf } from '@core/features/geometry';
import type { AttributeValue, Geometry } from '@core/model/feature';
import type { GeometryType, NewLayer } from '@core/model/layer';
import { MAX_NAME_LENGTH } from '@core/text/names';

import type { Harvest, Look, Row, Table } from './harvest';
import { tidyParts } from './tidyParts';
import { namingKey, typeColumns } from './typeColumns';

export interface FoundLayer {
  layer: NewLayer;
  rows: Row[];
  featureAt(index: number): FoundFeature;
}

const KIND_NAMES = { point: 'points', line: 'lines', polygon: 'areas' };

function commonest(looks: (Look | undefined)[], aspect: keyof Look): Look {
  const counts = new Map<string | undefined, number>();
  let best: string | undefined;
  for (const look of looks) {
    const count = (counts.get(look?.[aspect]) ?? 0) + 1;
    counts.set(look?.[aspect], count);
    if (count > (counts.get(best) ?? 0)) best = look?.[aspect];
  }
  return best ? { [aspect]: best } : {};
}

function ownLook({ color, shape }: Look, usual: Look): Look | undefined {
  const own = {
    ...(color && color !== usual.color && { color }),
    ...(shape && shape !== usual.shape && { shape }),
  };
  return own.color || own.shape ? own : undefined;
}

function toLayer(table: Table, base: NewLayer, rows: Row[], geometries: Geometry[]): FoundLayer {
  const roles = typeColumns(table.columns, rows);
  const schema = roles.flatMap((role) => role?.field ?? []);
  const named = roles.some((role) => role?.member === 'name') || rows.some(({ name }) => name);
  const nameKey = named ? undefined : namingKey(schema);
  const looks = rows.map((row) => row.looks?.[base.geometryType]);
  const symbol = { ...commonest(looks, 'color'), ...commonest(looks, 'shape') };

  function featureAt(index: number): FoundFeature {
    const { cells, name, note, time } = rows[index]!;
    const look = looks[index];
    const attributes: Record<string, AttributeValue> = {};
    const feature: FoundFeature = { geometry: geometries[index]!, attributes };
    if (name) feature.name = name;
    if (note) feature.note = note;
    if (time !== undefined) feature.createdAt = time;
    if (look) feature.symbol = ownLook(look, symbol);
    cells.forEach((cell, column) => {
      const role = roles[column];
      if (cell === undefined || !role) return;
      if (role.field) attributes[role.field.key] = role.convert(cell);
      else (feature as Record<typeof role.member, unknown>)[role.member] = role.convert(cell);
    });
    if (nameKey) feature.name = String(attributes[nameKey] ?? '');
    return feature;
  }

  return { layer: { ...base, schema, symbol }, rows, featureAt };
}

/** One layer for each kind of geometry in a table that is already in WGS 84. */
export function toLayers(table: Table, harvest: Harvest): FoundLayer[] {
  const kinds = new Map<GeometryType, { rows: Row[]; geometries: Geometry[] }>();
  for (const row of table.rows) {
    const parts = tidyParts(row.parts, harvest, () => table.label(row));
    if (!parts) continue;
    geometriesOf(parts).forEach((geometry, index) => {
      const type = geometryTypeOf(geometry);
      let kind = kinds.get(type);
      if (!kind) kinds.set(type, (kind = { rows: [], geometries: [] }));
      kind.rows.push(index ? { ...row, photos: undefined } : row);
      kind.geometries.push(geometry);
    });
  }
  return [...kinds].map(([geometryType, { rows, geometries }]) => {
    const suffix = kinds.size > 1 ? ` (${KIND_NAMES[geometryType]})` : '';
    const name = table.name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
    return toLayer(table, { name, geometryType }, rows, geometries);
  });
}
