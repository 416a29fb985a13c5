import { skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { messageOf } from '@core/errors';
import { tileWindow } from '@core/scene/onlineOverlay';
import { useOpenMap } from '@features/map/useOpenMap';
import { useApp } from '@features/shell/appContext';

/** Often enough to renew a session before it ends, on a map that nobody moves. */
const REFRESH_MS = 30 * 60_000;

/** The tiles of the open map if it is an online one, or what is in their way. */
export function useOnlineTiles() {
  const { onlineSources, mapView, connection } = useApp();
  const source = useOpenMap().map?.onlineSource ?? null;
  const online = useStore(connection, (state) => state.online);
  const view = useStore(mapView, ({ resting }) => source && resting);
  const shown = view && tileWindow(view);
  const obstacle = source && onlineSources.obstacle(source, online);
  const wanted = source && shown && !obstacle;

  const { data, error, refetch } = useQuery({
    queryKey: ['online tiles', source, shown],
    queryFn: wanted ? () => onlineSources.tilesFor(source, shown) : skipToken,
    placeholderData: (last) => (last?.id === source?.id ? last : undefined),
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
  return {
    tiles: wanted ? data : undefined,
    tooFarOut: Boolean(wanted && shown.zoom < source.minZoom),
    obstacle,
    failure: wanted && error && messageOf(error),
    retry: () => void refetch(),
  };
}
