import type { LonLat } from '@core/geo/types';
import type { Placing } from '@core/model/feature';
import type { Fix, Reading } from '@core/position/fix';
import { formatAccuracy } from '@core/units/distance';
import { formatDuration } from '@core/units/duration';

import { anchorOf } from './geometry';

const COARSE_M = 30;

export const pointAt = (at: LonLat): Placing => ({ geometry: { type: 'Point', coordinates: at } });

export const placingOf = (reading: Reading): Placing => ({
  geometry: {
    type: 'Point',
    coordinates: reading.heightM === null ? reading.at : [...reading.at, reading.heightM],
  },
  accuracyM: reading.accuracyM ?? undefined,
  averagedFixes: reading.averagedFixes ?? undefined,
  positionSource: reading.source ?? undefined,
  fixQuality: reading.fixQuality ?? undefined,
});

export const readingAt = (placing: Placing): Reading => ({
  at: anchorOf(placing.geometry),
  heightM: (placing.geometry.type === 'Point' ? placing.geometry.coordinates[2] : null) ?? null,
  accuracyM: placing.accuracyM ?? null,
  averagedFixes: placing.averagedFixes ?? null,
  source: placing.positionSource ?? null,
  fixQuality: placing.fixQuality ?? null,
});

/** Why a fix should not be saved without asking, if there is a reason. */
export function doubtAbout(fix: Fix, stale: boolean): string | undefined {
  if (stale)
    return `The GPS had no signal, so this is where you were ${formatDuration((Date.now() - fix.time) / 1000)} earlier.`;
  if (fix.accuracyM !== null && fix.accuracyM > COARSE_M)
    return `The GPS gave this position as only ${formatAccuracy(fix.accuracyM)}.`;
  return undefined;
}
