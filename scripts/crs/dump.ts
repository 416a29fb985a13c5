import type { XY } from '@core/crs/crs';
import type { Ellipsoid } from '@core/crs/definition';
import type { Bbox, LonLat } from '@core/geo/types';

// What readProj.py prints.

export interface DumpedDatum extends Ellipsoid {
  code: number;
  /** The short name, then the full one. */
  names: [string, string];
  aliases: string[];
  deprecated: boolean;
  meridianDeg: number;
  shifts: { area: Bbox; accuracyM: number; offshore: boolean; values: number[] }[];
}

export interface DumpedSystem {
  code: string;
  name: string;
  deprecated: boolean;
  datum: number;
  conversion: number | null;
  northFirst: boolean;
  areaName: string;
  area: Bbox;
  /** WKT 2, then GDAL's and Esri's WKT 1 where they exist. */
  wkts: [string, ...string[]];
  /** PROJ's answers: the same place in the system, on its datum, and in WGS 84. */
  points: { xy: XY; own: LonLat; wgs84: LonLat }[];
}

export interface Dump {
  versions: Record<string, string>;
  units: [code: number, name: string, sizeM: number][];
  ellipsoids: number[][];
  datums: DumpedDatum[];
  systems: DumpedSystem[];
}
