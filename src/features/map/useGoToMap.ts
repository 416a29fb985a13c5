import { router } from 'expo-router';
import { useCallback } from 'react';

import { bboxCentre } from '@core/geo/bbox';
import type { Bbox, LonLat } from '@core/geo/types';
import { bestMapAt, frameAt } from '@core/library/coverage';
import { useApp } from '@features/shell/appContext';

interface Visit {
  /** Left out, it is the last map if that covers `show` or else the user, or the best that does. */
  mapId?: string | null;
  show?: LonLat | Bbox;
  /** Null brings the toolbar back. */
  tool?: string | null;
}

/** Goes to the map screen from anywhere, back down the stack if it is already there. */
export function useGoToMap(): (visit?: Visit) => void {
  const { mapView, library, position, geofences } = useApp();
  return useCallback(
    ({ mapId, show, tool }: Visit = {}) => {
      const { mapId: openId, viewport } = mapView.getState();
      const { maps } = library.getState();

      function fittingMap(): string | null {
        const open = openId === null ? undefined : maps[openId];
        if ((viewport && !show) || open?.source === 'online') return openId;
        const last = open ?? maps[geofences.getState().lastMapId ?? ''];
        const point = show?.length === 4 ? bboxCentre(show) : (show ?? position.getState().fix?.at);
        if (!point || (last && frameAt(last, point) !== undefined)) return last?.id ?? null;
        return bestMapAt(Object.values(maps), point)?.id ?? (viewport ? openId : null);
      }

      mapView.open(mapId === undefined ? fittingMap() : mapId);
      if (show) mapView.show(show);
      if (tool !== undefined) mapView.setTool(tool);
      if (viewport) router.dismissTo('/map');
      else router.navigate('/map');
    },
    [mapView, library, position, geofences],
  );
}
