import type { Units } from '@core/model/settings';

import { LENGTH_UNITS } from './distance';
import { asText, inUnit, type Quantity, type Unit } from './quantity';

const HECTARE = { name: 'ha', size: 10_000 };
const ACRE = { name: 'ac', size: 4046.8564224 };

/** Land is reckoned in hectares or acres, from a garden plot up to a whole forest. */
const LAND_RANGE = [0.25, 100_000] as const;

const squared = ({ name, size }: Unit): Unit => ({ name: `${name}²`, size: size ** 2 });

export function areaParts(squareMetres: number, units: Units): Quantity {
  const land = units === 'imperial' ? ACRE : HECTARE;
  const { short, long } = LENGTH_UNITS[units];
  if (squareMetres < LAND_RANGE[0] * land.size) return inUnit(squareMetres, squared(short), 1);
  return inUnit(squareMetres, squareMetres < LAND_RANGE[1] * land.size ? land : squared(long));
}

export const formatArea = (squareMetres: number, units: Units): string =>
  asText(areaParts(squareMetres, units));
