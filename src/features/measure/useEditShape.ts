import { bboxOf } from '@core/features/geometry';
import { boxesOverlap } from '@core/geo/bbox';
import type { Feature } from '@core/model/feature';
import { visibleBbox } from '@core/scene/camera';
import { useGoToMap } from '@features/map/useGoToMap';
import { useApp } from '@features/shell/appContext';

export const RESHAPE_TOOL = 'reshape';

/** Opens a saved line or area in the vertex editor. The map stays put if it already shows it. */
export function useEditShape(): (feature: Feature) => void {
  const { reshape, mapView } = useApp();
  const goToMap = useGoToMap();
  return (feature) => {
    const { viewport } = mapView.getState();
    const box = bboxOf(feature.geometry);
    const inView = viewport && boxesOverlap(visibleBbox(viewport), box);
    reshape.start(feature);
    goToMap({ show: inView ? undefined : box, tool: RESHAPE_TOOL });
  };
}
