import { useStore } from 'zustand';

import { distanceM } from '@core/geo/sphere';
import type { LonLat } from '@core/geo/types';
import { formatDistance } from '@core/units/distance';
import { useUnits } from '@features/settings/useUnits';
import { useApp } from '@features/shell/appContext';

/** A detail line with how far off its place lies, once the user's position is known. */
export function useDetailWithDistance({ detail, at }: { detail: string; at: LonLat }): string {
  const units = useUnits();
  const away = useStore(
    useApp().position,
    ({ fix }) => fix && `${formatDistance(distanceM(fix.at, at), units)} away`,
  );
  return [detail, away].filter(Boolean).join(' · ');
}
