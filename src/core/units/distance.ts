import type { Units } from '@core/model/settings';

export function formatDistance(metres: number, _units: Units): string {
  return metres < 1000 ? `${Math.round(metres)} m` : `${Math.round(metres / 1000)} km`;
}
