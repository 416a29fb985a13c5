import { formatNumber } from './number';

/** A figure and its unit, kept apart so that a screen can set them in different sizes. */
export interface Quantity {
  value: string;
  unit: string;
}

/** `size` is in metres, square metres or metres a second. */
export interface Unit {
  name: string;
  size: number;
}

/** Stands in a figure's place until there is one. */
export const UNKNOWN: Quantity = { value: '–', unit: '' };

export const asText = ({ value, unit }: Quantity): string => `${value} ${unit}`;

/** To three figures, or to the whole unit where that is finer. */
export function inUnit(amount: number, { name, size }: Unit, mostDecimals = 2): Quantity {
  const count = Math.abs(amount / size);
  const decimals = count === 0 || count >= 99.95 ? 0 : count >= 9.995 ? 1 : 2;
  return { value: formatNumber(amount / size, Math.min(decimals, mostDecimals)), unit: name };
}
