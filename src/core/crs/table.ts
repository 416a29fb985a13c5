import type { Bbox } from '@core/geo/types';

import type { Unit } from './definition';
import { allRows, rowOf } from './rows';
import { AREAS, CONVERSIONS, PROJECTIONS, SYSTEMS, UNITS } from './table.generated';
import { DEGREE, GRAD } from './units';

/** An EPSG or Esri system that the app can place. */
export interface System {
  /** Such as "EPSG:26717". */
  code: string;
  name: string;
  datumCode: number;
  projection: string;
  unit: Unit;
  /** Its area of use. */
  area: Bbox;
  areaName: string;
  /** Whether its authority puts northing or latitude first. `Projection` never does. */
  northFirst: boolean;
  deprecated: boolean;
}

type Lookup = (table: string, key: string | undefined) => string[] | null | undefined;

/** Names in common use that are not EPSG's or Esri's. */
const NICKNAMES: Record<string, string> = {
  CRS84: '4326',
  CRS83: '4269',
  CRS27: '4267',
  900913: '3857',
};

function toSystem(row: string[], lookup: Lookup): System {
  const [number, name = '', datumCode, projectionKey, unitCode, areaKey, flags = ''] = row;
  const [, areaName = '', area = ''] = lookup(AREAS, areaKey) ?? [];
  const [, unitName, size] = lookup(UNITS, unitCode) ?? [];
  const angle = flags.includes('g') ? GRAD : DEGREE;
  return {
    code: `${flags.includes('e') ? 'ESRI' : 'EPSG'}:${number}`,
    name,
    datumCode: Number(datumCode),
    projection: lookup(PROJECTIONS, projectionKey)?.[1] ?? '',
    unit: unitName ? { name: unitName, size: Number(size) } : angle,
    area: area.split(',').map(Number) as Bbox,
    areaName,
    northFirst: flags.includes('n'),
    deprecated: flags.includes('d'),
  };
}

/**
 * Takes 26717, "EPSG:26717", "ESRI:102003" or an OGC URN or URL. Files often label Esri's numbers
 * as EPSG's, so the number alone decides.
 */
export function findSystem(code: string | number): System | null {
  const text = String(code).trim().toUpperCase().slice(0, 200);
  const [, nickname, number] = /(CRS:?\d\d)H?$|(?:^|(?:EPSG|ESRI)(?:.*\D)?)(\d+)$/.exec(text) ?? [];
  const key = nickname?.replace(':', '') ?? number;
  const row = key ? rowOf(SYSTEMS, NICKNAMES[key] ?? key) : null;
  return row && toSystem(row, rowOf);
}

/** The system that is made of exactly these parts, if there is one. */
export function matchSystem(datumCode: number, projection: string, unit: Unit): System | null {
  const at = PROJECTIONS.indexOf(`|${projection}\n`);
  if (at < 0) return null;
  const key = PROJECTIONS.slice(PROJECTIONS.lastIndexOf('\n', at) + 1, at);
  const lines = SYSTEMS.match(new RegExp(`^\\d+\\|[^|]*\\|${datumCode}\\|${key}\\|.*`, 'gm')) ?? [];
  const systems = lines.map((line) => toSystem(line.split('|'), rowOf));
  const twins = systems.filter((system) => system.unit.name === unit.name);
  // A twin that differs only in axis order is the lesser known.
  return (
    twins.find(({ name, deprecated }) => !deprecated && !/\([EN]-[EN]\)/.test(name)) ??
    twins[0] ??
    null
  );
}

/** The proj4 terms of an EPSG conversion, such as 16017 for UTM zone 17N. */
export const conversionTerms = (code: number | string | undefined): string | null =>
  rowOf(PROJECTIONS, rowOf(CONVERSIONS, code)?.[1])?.[1] ?? null;

/** The proj4 terms of a US state plane zone, by its FIPS number. The zones changed with NAD83. */
export const statePlaneTerms = (zone: number, datumName: string): string | null =>
  conversionTerms(`${/NAD27|Old Hawaiian/.test(datumName) ? 27 : 83}-${zone}`);

let everySystem: System[] | undefined;

/** EPSG's current systems first. Parsed on first use. */
export function allSystems(): System[] {
  if (!everySystem) {
    const index = (table: string) => new Map(allRows(table).map((row) => [row[0], row]));
    const tables = [AREAS, PROJECTIONS, UNITS];
    const indexes = tables.map(index);
    const lookup: Lookup = (table, key) => indexes[tables.indexOf(table)]?.get(key);
    everySystem = allRows(SYSTEMS).map((row) => toSystem(row, lookup));
  }
  return everySystem;
}
