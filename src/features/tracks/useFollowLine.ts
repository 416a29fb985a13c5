import { bboxOf, lonLatOf, pathsOf } from '@core/features/geometry';
import { joinBoxes } from '@core/geo/bbox';
import type { Feature } from '@core/model/feature';
import { useGoToMap } from '@features/map/useGoToMap';
import { useApp } from '@features/shell/appContext';

/** A user this close to the line is shown with it. */
const WALKABLE_M = 3000;

/** Starts following a line and shows it on the map. The gaps between its parts count as walked. */
export function useFollowLine(): (line: Pick<Feature, 'name' | 'geometry'>) => void {
  const { following, position, notices } = useApp();
  const goToMap = useGoToMap();
  return ({ name, geometry }) =>
    void notices.attempt(() => {
      following.start(name || 'Line', pathsOf(geometry).flat().map(lonLatOf));
      const here = position.getState().fix?.at;
      const near = here && (following.getState().progress?.offM ?? Infinity) < WALKABLE_M;
      goToMap({
        show: joinBoxes(near ? [...here, ...here] : null, bboxOf(geometry)),
        tool: 'follow',
      });
    });
}
