import { bboxOf, lonLatOf, pathsOf } from '@core/features/geometry';
import type { Feature } from '@core/model/feature';
import { useGoToMap } from '@features/map/useGoToMap';
import { useApp } from '@features/shell/appContext';

/** Starts following a line and shows it on the map. The gaps between its parts count as walked. */
export function useFollowLine(): (line: Pick<Feature, 'name' | 'geometry'>) => void {
  const { following, notices } = useApp();
  const goToMap = useGoToMap();
  return ({ name, geometry }) =>
    void notices.attempt(() => {
      following.start(name || 'Line', pathsOf(geometry).flat().map(lonLatOf));
      goToMap({ show: bboxOf(geometry), tool: 'follow' });
    });
}
