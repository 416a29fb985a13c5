import { distanceM } from '@core/geo/sphere';
import { useApp } from '@features/shell/appContext';

import { useFollowLine } from './useFollowLine';

const NAME = 'Way back';

/** Follows the track that is being recorded back to its start. */
export function useWayBack(): () => void {
  const { recorder, following, mapView } = useApp();
  const followLine = useFollowLine();
  return () => {
    const { settled = [], recent = [], fresh = [] } = recorder.getState().trail ?? {};
    const coordinates = [...settled.flat(), ...recent, fresh].flat().reverse();
    const { name, route } = following.getState();
    const [start, goal] = [coordinates.at(-1), route?.line.at(-1)];
    // Halfway home, a fresh copy of the trail would lead out to the turning point again.
    if (name === NAME && start && goal && distanceM(start, goal) < 1) mapView.setTool('follow');
    else followLine({ name: NAME, geometry: { type: 'LineString', coordinates } });
  };
}
