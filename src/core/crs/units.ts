import type { Unit } from './definition';
import { allRows, rowOf } from './rows';
import { UNITS } from './table.generated';

export const DEGREE: Unit = { name: 'degree', size: 1 };
export const GRAD: Unit = { name: 'grad', size: 0.9 };
export const METRE: Unit = { name: 'metre', size: 1 };
export const FOOT: Unit = { name: 'foot', size: 0.3048 };
export const US_FOOT: Unit = { name: 'US survey foot', size: 1200 / 3937 };

const toUnit = ([, name = '', size]: string[]): Unit => ({ name, size: Number(size) });

export function unitByCode(code: string | number | undefined): Unit | null {
  const row = rowOf(UNITS, code);
  return row && toUnit(row);
}

/** The EPSG unit of this length, which files round, or else a unit named by its length. */
export function lengthUnit(sizeM: number): Unit | null {
  if (!(sizeM > 0)) return null;
  if (sizeM === 1) return METRE;
  const error = ({ size }: Unit) => Math.abs(size / sizeM - 1);
  const nearest = allRows(UNITS)
    .map(toUnit)
    .reduce((best, unit) => (error(unit) < error(best) ? unit : best));
  return error(nearest) < 5e-8
    ? nearest
    : { name: `${Number(sizeM.toPrecision(6))} m`, size: sizeM };
}
