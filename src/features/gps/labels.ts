import { type Fix, qualityName } from '@core/position/fix';
import { formatAccuracy } from '@core/units/distance';
import type { LocationPermit } from '@platform/positioning';

export const accuracyOf = ({
  accuracyM,
  accuracyEstimated,
}: Pick<Fix, 'accuracyM' | 'accuracyEstimated'>): string | null =>
  accuracyM === null ? null : `${formatAccuracy(accuracyM)}${accuracyEstimated ? ' est.' : ''}`;

/** The accuracy and source of the present position, or why there is none. */
export function fixStatus(state: LocationPermit & { fix: Fix | null; stale: boolean }): string {
  const { fix, stale, access, switchedOn } = state;
  if (fix && !stale) {
    const quality = fix.quality !== null && fix.quality > 1 && qualityName(fix.quality);
    return [accuracyOf(fix), quality, fix.source].filter(Boolean).join(' · ');
  }
  if (access !== 'granted' || !switchedOn) return 'Location is off';
  return fix ? 'No GPS signal' : 'Looking for GPS…';
}
