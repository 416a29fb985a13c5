import { useCallback } from 'react';
import { useStore } from 'zustand';

import { formatCoordinate } from '@core/coordinates/format';
import type { LonLat } from '@core/geo/types';
import { useApp } from '@features/shell/appContext';

/** Writes a position in the user's format, and changes when that does. */
export function useFormatCoordinate(): (at: LonLat) => string {
  const notation = useStore(useApp().coordinates);
  return useCallback((at) => formatCoordinate(at, notation), [notation]);
}
