import type { Units } from '@core/model/settings';

import { formatNumber } from './number';
import { asText, inUnit, type Quantity, type Unit } from './quantity';

const METRE = { name: 'm', size: 1 };

export const LENGTH_UNITS: Record<Units, { short: Unit; long: Unit }> = {
  metric: { short: METRE, long: { name: 'km', size: 1000 } },
  imperial: { short: { name: 'ft', size: 0.3048 }, long: { name: 'mi', size: 1609.344 } },
  nautical: { short: METRE, long: { name: 'NM', size: 1852 } },
};

export function lengthParts(metres: number, units: Units): Quantity {
  const { short, long } = LENGTH_UNITS[units];
  const roundsToLong = Math.abs(metres) + short.size / 2 >= long.size;
  return roundsToLong ? inUnit(metres, long) : inUnit(metres, short, 1);
}

export const formatDistance = (metres: number, units: Units): string =>
  asText(lengthParts(metres, units));

export const formatHeight = (metres: number, units: Units): string =>
  asText(inUnit(metres, LENGTH_UNITS[units].short, 0));

/** In metres whatever the user's units, as receivers state it. */
export function formatAccuracy(metres: number): string {
  const decimals = metres < 0.995 ? 2 : metres < 9.95 ? 1 : 0;
  return `±${formatNumber(Math.max(metres, 0.01), decimals).replace(/\.0$/, '')} m`;
}
