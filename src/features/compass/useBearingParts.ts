import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { declinationDeg } from '@core/geo/declination';
import { bearingDeg } from '@core/geo/sphere';
import type { LonLat } from '@core/geo/types';
import { formatBearing } from '@core/units/bearing';
import { type Quantity, UNKNOWN } from '@core/units/quantity';
import { useApp } from '@features/shell/appContext';

/** The bearing from one place to another, from the north that the user chose, which it names. */
export function useBearingParts(from: LonLat | undefined, to: LonLat | undefined): Quantity {
  const magnetic = useStore(useApp().settings, ({ north }) => north === 'magnetic');
  const [today] = useState(Date.now);
  return useMemo(() => {
    if (!from || !to) return UNKNOWN;
    const degrees = bearingDeg(from, to) - (magnetic ? declinationDeg(from, today) : 0);
    return { value: formatBearing(degrees), unit: magnetic ? 'mag' : 'true' };
  }, [from, to, magnetic, today]);
}
