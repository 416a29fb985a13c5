import type { Units } from '@core/model/settings';
import { type Fix, qualityName, type Reading } from '@core/position/fix';
import { formatAccuracy, formatHeight } from '@core/units/distance';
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

/** How a position was come by; empty if nothing is known of that. */
export function describeReading(reading: Reading, units: Units): string {
  const { accuracyM, averagedFixes, fixQuality, heightM, source } = reading;
  return [
    averagedFixes !== null && `Average of ${averagedFixes} fixes`,
    accuracyM !== null && formatAccuracy(accuracyM),
    fixQuality !== null && qualityName(fixQuality),
    source,
    heightM !== null && `Height ${formatHeight(heightM, units)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
