import { UserError } from '@core/errors';
import type { Settings, Units } from '@core/model/settings';
import { requireNumber } from '@core/units/number';
import { speedUnit } from '@core/units/speed';

const KM_PER_HOUR = speedUnit('metric').size;
const [SLOWEST, FASTEST] = [0.1, 2000];

export const PRESET_MPS = { walk: 5 * KM_PER_HOUR, bike: 15 * KM_PER_HOUR };

export const speedMpsOf = ({ pace, customSpeedMps }: Settings): number =>
  pace === 'custom' ? (customSpeedMps ?? PRESET_MPS.walk) : PRESET_MPS[pace];

export function readSpeedMps(typed: string, units: Units): number {
  const { name, size } = speedUnit(units);
  const speed = requireNumber(typed.replace(name, ''));
  if (speed >= SLOWEST && speed <= FASTEST) return speed * size;
  throw new UserError(`Type a speed from ${SLOWEST} to ${FASTEST} ${name}.`);
}
