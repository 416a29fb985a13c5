import { router } from 'expo-router';
import { useCallback } from 'react';

import { bboxCentre } from '@core/geo/bbox';
import type { Bbox, LonLat } from '@core/geo/types';
import { bestMapAt, frameAt } from '@core/library/coverage';
import { useApp } from '@features/shell/appContext';

interface Visit {
  /** Left out, it is the open map if that covers `show`, or else the best map that does. */
  mapId?: string | null;
  show?: LonLat | Bbox;
  tool?: string;
}

/** Goes to the map screen from anywhere, back down the stack if it is already there. */
export function useGoToMap(): (visit?: Visit) => void {
  const { mapView, library } = useApp();
  return useCallback(
    ({ mapId, show, tool }: Visit = {}) => {
      const { mapId: openId, viewport } = mapView.getState();
      const { maps } = library.getState();

      function fittingMap(): string | null {
        const open = openId === null ? undefined : maps[openId];
        if (!show || open?.source === 'online') return openId;
        const point = show.length === 2 ? show : bboxCentre(show);
        if (open && frameAt(open, point) !== undefined) return openId;
        return bestMapAt(Object.values(maps), point)?.id ?? (viewport ? openId : null);
      }

      mapView.open(mapId === undefined ? fittingMap() : mapId);
      if (show) mapView.show(show);
      if (tool) mapView.setTool(tool);
      if (viewport) router.dismissTo('/map');
      else router.navigate('/map');
    },
    [mapView, library],
  );
}
