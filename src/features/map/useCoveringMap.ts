import { useStore } from 'zustand';

import type { LonLat } from '@core/geo/types';
import { bestMapAt, frameAt } from '@core/library/coverage';
import { useApp } from '@features/shell/appContext';

import { useOpenMap } from './useOpenMap';

/** The best map, or page of the open map, that covers a point, and the way to turn to it. */
export function useCoveringMap(at: LonLat | undefined) {
  const { library, mapView, tiling } = useApp();
  const { map } = useOpenMap();
  const maps = useStore(library, (state) => state.maps);
  const best = at && bestMapAt(Object.values(maps), at);
  const frameKey = best && frameAt(best, at);
  if (!best || frameKey === undefined) return null;
  return {
    name: best.id === map?.id ? best.frames.find(({ key }) => key === frameKey)?.label : best.name,
    open() {
      mapView.open(best.id);
      return tiling.showFrame(best.id, frameKey);
    },
  };
}
