import type { Target } from '@core/model/target';
import { frameOfLeg } from '@core/scene/goToOverlay';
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
      goToMap({ show: frameOfLeg(here, target.at), tool: GO_TO_TOOL });
    });
}
