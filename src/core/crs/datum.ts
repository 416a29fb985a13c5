import type { Bbox } from '@core/geo/types';

import type { Datum, Ellipsoid } from './definition';
import { isWgs84Shaped, sameEllipsoid } from './ellipsoid';
import { datumKey, readableName } from './names';
import { rowOf, rowWith } from './rows';
import { DATUMS, ELLIPSOIDS } from './table.generated';

/** Whatever a file says about its datum. */
export interface DatumClues {
  code?: number | null;
  names?: (string | undefined)[];
  ellipsoid?: Ellipsoid | null;
  meridianDeg?: number;
  toWgs84?: number[];
}

function toDatum(row: string[] | null): Datum | null {
  if (!row) return null;
  const [code, name = '', semiMajorM, inverseFlattening, meridianDeg, shifts = ''] = row;
  return {
    code: Number(code),
    name,
    semiMajorM: Number(semiMajorM),
    inverseFlattening: Number(inverseFlattening),
    meridianDeg: Number(meridianDeg),
    shifts: shifts.split(';').map((shift) => {
      const [values = '', accuracyM = 0, area] = shift.split(' ');
      return { values, accuracyM: Number(accuracyM), area: area?.split(',').map(Number) as Bbox };
    }),
  };
}

export const datumByCode = (code: number): Datum | null => toDatum(rowOf(DATUMS, code));

const datumByName = (name = '') => toDatum(rowWith(DATUMS, `~${datumKey(name)}~`));

export function ellipsoidByCode(code: number | undefined): Ellipsoid | null {
  const row = rowOf(ELLIPSOIDS, code);
  return row && { semiMajorM: Number(row[1]), inverseFlattening: Number(row[2]) };
}

/**
 * A datum of the table, or else one that the file's own shift or ellipsoid ties to WGS 84.
 * Anything else could lie hundreds of metres off, and is null.
 */
export function identifyDatum(clues: DatumClues): Datum | null {
  const { code, names = [], ellipsoid, meridianDeg, toWgs84 = [] } = clues;
  const known = [datumByCode(code ?? NaN), ...names.map(datumByName)].find(
    (datum) => datum && (!ellipsoid || sameEllipsoid(datum, ellipsoid)),
  );
  // Writers garble the longitude of a datum's own meridian, so the table's holds.
  if (known?.meridianDeg && meridianDeg !== 0) return known;
  if (known) return { ...known, meridianDeg: meridianDeg ?? 0 };
  if (!ellipsoid) return null;
  const shifted =
    [3, 7].includes(toWgs84.length) && toWgs84.every(Number.isFinite) && toWgs84.some(Boolean);
  if (!shifted && !isWgs84Shaped(ellipsoid)) return null;
  return {
    ...ellipsoid,
    code: null,
    name: readableName(
      names.find((name) => name && !/unknown|unnamed/i.test(name)) ?? 'Unnamed datum',
    ),
    meridianDeg: meridianDeg ?? 0,
    shifts: [{ values: shifted ? toWgs84.join(',') : '' }],
  };
}
