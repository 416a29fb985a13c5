import { useMemo } from 'react';
import { useStore } from 'zustand';

import { foundOverlay } from '@core/scene/foundOverlay';
import { MapOverlay } from '@features/map/mapStage';
import { useApp } from '@features/shell/appContext';
import { mapInk } from '@ui/tokens';

import { SEARCH_TOOL } from './useResultGroups';

export function FoundMarker() {
  const { search, mapView } = useApp();
  const at = useStore(search, ({ found }) => found?.at);
  const shown = useStore(mapView, ({ tool }) => tool === SEARCH_TOOL);
  const overlay = useMemo(() => at && foundOverlay(at, mapInk), [at]);
  return shown && overlay ? <MapOverlay {...overlay} /> : null;
}
