import { geometryAreaM2 } from '@core/geo/measure';
import type { Track } from '@core/model/track';
import { areaWithin } from '@core/tracks/boundary';
import { formatArea } from '@core/units/area';
import { useShowFeature } from '@features/layers/useShowFeature';
import { useGoToMap } from '@features/map/useGoToMap';
import { useUnits } from '@features/settings/useUnits';
import { useApp } from '@features/shell/appContext';

import { useFollowLine } from './useFollowLine';

export function useTrackActions() {
  const { tracks, shapeOfTrack, features, notices } = useApp();
  const goToMap = useGoToMap();
  const followLine = useFollowLine();
  const showFeature = useShowFeature();
  const units = useUnits();

  return {
    show: ({ id, visible, bbox }: Track) =>
      notices.attempt(async () => {
        if (!visible) await tracks.update(id, { visible: true });
        goToMap({ show: bbox ?? undefined });
      }),

    follow: ({ id, name }: Track) =>
      notices.attempt(async () => {
        const { lines } = await shapeOfTrack(id);
        followLine({ name, geometry: { type: 'MultiLineString', coordinates: lines } });
      }),

    makeArea: ({ id, name }: Track) =>
      notices.attempt(async () => {
        const geometry = areaWithin((await tracks.segments(id)).flat());
        showFeature(await features.add({ name, geometry }));
        notices.show(`Saved an area of ${formatArea(geometryAreaM2(geometry), units)}.`);
      }),
  };
}
