import { useMemo } from 'react';

import { sheetOverlay } from '@core/scene/sheetOverlay';
import { useApp } from '@features/shell/appContext';

import { MapOverlay } from './mapStage';
import { useOpenMap } from './useOpenMap';

export function SheetTiles() {
  const { files } = useApp().platform;
  const { frame } = useOpenMap();
  const overlay = useMemo(
    () => frame && sheetOverlay(frame, files.uri(frame.tilesPath)),
    [frame, files],
  );
  return overlay ? <MapOverlay {...overlay} /> : null;
}
