import { bboxOf } from '@core/features/geometry';
import type { Target } from '@core/model/target';
import { useGoToMap } from '@features/map/useGoToMap';
import { useApp } from '@features/shell/appContext';

export const GO_TO_TOOL = 'compass';

/** Makes a place the target, and shows the way to it on the map. */
export function useGoTo(): (target: Target) => void {
  const { goTo, position, notices } = useApp();
  const goToMap = useGoToMap();
  return (target) =>
    notices.attempt(async () => {
      await goTo.start(target);
      const here = position.getState().fix?.at ?? target.at;
      const show = bboxOf({ type: 'MultiPoint', coordinates: [here, target.at] });
      goToMap({ show, tool: GO_TO_TOOL });
    });
}
