import { bboxOf } from '@core/features/geometry';
import type { Feature } from '@core/model/feature';
import { useGoToMap } from '@features/map/useGoToMap';
import { useApp } from '@features/shell/appContext';

/** Brings a feature into view on the map, with its card open and its layer shown. */
export function useShowFeature(): (feature: Feature) => void {
  const { selection, layers, notices } = useApp();
  const goToMap = useGoToMap();
  return ({ id, layerId, geometry }) => {
    goToMap({ show: bboxOf(geometry) });
    selection.select(id);
    void notices.attempt(() => layers.reveal(layerId));
  };
}
