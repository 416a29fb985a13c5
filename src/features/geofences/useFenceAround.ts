import { bboxOf } from '@core/features/geometry';
import type { Feature } from '@core/model/feature';
import { useGoToMap } from '@features/map/useGoToMap';
import { useApp } from '@features/shell/appContext';

/** Opens the map to draw a new geofence, round a feature if one is given. */
export function useFenceAround(): (feature?: Pick<Feature, 'name' | 'geometry'>) => void {
  const { fenceDraft, geofences, notices } = useApp();
  const goToMap = useGoToMap();
  return (feature) =>
    void notices.attempt(() => {
      fenceDraft.begin(feature);
      const onItsMap = fenceDraft.getState().terms.scope === 'map';
      const mapId = onItsMap ? geofences.getState().lastMapId : undefined;
      goToMap({ mapId, show: feature && bboxOf(feature.geometry), tool: 'geofence' });
    });
}
