import { useMemo } from 'react';
import { useStore } from 'zustand';

import { selectionOverlay } from '@core/scene/featureOverlay';
import { useFeature } from '@features/layers/useFeatures';
import { MapOverlay, useMapTap } from '@features/map/mapStage';
import { useApp } from '@features/shell/appContext';
import { mapInk } from '@ui/tokens';

/** Opens the card of a tapped feature, and marks that feature on the map. */
export function FeatureTaps() {
  const { selection, mapView } = useApp();
  const { featureId, moving } = useStore(selection);
  const feature = useFeature(featureId);
  const overlay = useMemo(() => feature && selectionOverlay(feature, mapInk), [feature]);

  useMapTap('tool', (at) => {
    if (moving) mapView.show(at);
    return moving;
  });
  useMapTap('points', (at) => selection.tap(at, 'point'));
  useMapTap('lines', (at) => selection.tap(at, 'line'));
  useMapTap('areas', (at) => {
    const hit = selection.tap(at, 'polygon');
    if (!hit && featureId) mapView.setTool(null);
    return hit;
  });
  return overlay && <MapOverlay {...overlay} />;
}
