import { bboxOf } from '@core/features/geometry';
import { joinBoxes } from '@core/geo/bbox';
import type { Bbox } from '@core/geo/types';
import { forEachPaced } from '@core/pace';
import { useGoToMap } from '@features/map/useGoToMap';
import { useApp } from '@features/shell/appContext';

export function useZoomToLayer(): (layerId: string) => void {
  const { features, layers, notices } = useApp();
  const goToMap = useGoToMap();
  return (layerId) =>
    notices.attempt(async () => {
      let extent: Bbox | null = null;
      await forEachPaced(await features.load(layerId), ({ geometry }) => {
        extent = joinBoxes(extent, bboxOf(geometry));
      });
      goToMap({ show: extent ?? undefined });
      await layers.reveal(layerId);
    });
}
