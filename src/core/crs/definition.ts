import { bboxCentre, gapToBboxM } from '@core/geo/bbox';
import type { Bbox, LonLat } from '@core/geo/types';

import type { Crs, XY } from './crs';
import { GEOGRAPHIC, ON_SPHERE } from './methods';
import { createProjection } from './projection';

export interface Ellipsoid {
  semiMajorM: number;
  /** Zero for a sphere. */
  inverseFlattening: number;
}

/** One way from a datum to WGS 84. */
export interface Shift {
  /** The three or seven numbers of `+towgs84`; empty where positions need no change. */
  values: string;
  area?: Bbox;
  accuracyM?: number;
}

export interface Datum extends Ellipsoid {
  code: number | null;
  name: string;
  meridianDeg: number;
  /** Best first. */
  shifts: Shift[];
}

export interface Unit {
  name: string;
  /** In metres, or in degrees for a geographic system. */
  size: number;
}

export interface Definition {
  code: string | null;
  name: string;
  datum: Datum;
  projection: string;
  unit: Unit;
  area?: Bbox;
}

/** One point of the data, in its own coordinates or in degrees. It picks the datum's regional shift. */
export type Where = XY | { lonLat: LonLat };

function withShift({ code, name, datum, projection, unit }: Definition, shift?: Shift): Crs {
  const { semiMajorM, inverseFlattening, meridianDeg } = datum;
  const onSphere = projection.includes(ON_SPHERE);
  const terms = [
    projection,
    `+a=${semiMajorM}`,
    onSphere || !inverseFlattening ? `+b=${semiMajorM}` : `+rf=${inverseFlattening}`,
    meridianDeg && `+pm=${meridianDeg}`,
    !onSphere && shift?.values && `+towgs84=${shift.values}`,
    projection !== GEOGRAPHIC && unit.size !== 1 && `+to_meter=${unit.size}`,
  ];
  const definition = terms.filter(Boolean).join(' ');
  const accuracy = shift?.accuracyM ? { shiftAccuracyM: shift.accuracyM } : {};
  return { code, name, datum: datum.name, unit: unit.name, definition, ...accuracy };
}

/** Completes a definition with the best shift whose region holds the data, or else the nearest. */
export function completeCrs(definition: Definition, where?: Where): Crs {
  const { shifts } = definition.datum;
  const first = withShift(definition, shifts[0]);
  if (!shifts[0]?.area) return first;
  const given =
    where && ('lonLat' in where ? where.lonLat : createProjection(first).toLonLat(where));
  const place = given?.every(Number.isFinite)
    ? given
    : definition.area && bboxCentre(definition.area);
  if (!place) return first;
  const distances = shifts.map(({ area }) => (area ? gapToBboxM(area, place) : 0));
  const awayM = Math.min(...distances);
  const shift = shifts[distances.indexOf(awayM)];
  return withShift(definition, shift && awayM ? { values: shift.values } : shift);
}
