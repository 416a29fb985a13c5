import { useStore } from 'zustand';

import { useApp } from '@features/shell/appContext';
import { shownFrame } from '@state/maps/library';

/** The map last opened and the frame of it that shows; neither where only the world is shown. */
export function useOpenMap() {
  const { mapView, library } = useApp();
  const id = useStore(mapView, ({ mapId }) => mapId);
  return {
    map: useStore(library, ({ maps }) => (id === null ? undefined : maps[id])),
    frame: useStore(library, (state) => shownFrame(state, id)),
  };
}
