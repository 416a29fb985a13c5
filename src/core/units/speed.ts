import type { Units } from '@core/model/settings';

import { LENGTH_UNITS } from './distance';
import { asText, inUnit, type Unit } from './quantity';

const NAMES: Record<Units, string> = { metric: 'km/h', imperial: 'mph', nautical: 'kn' };

export const speedUnit = (units: Units): Unit => ({
  name: NAMES[units],
  size: LENGTH_UNITS[units].long.size / 3600,
});

export const formatSpeed = (metresPerSecond: number, units: Units): string =>
  asText(inUnit(metresPerSecond, speedUnit(units), 1)).replace('.0 ', ' ');
