import type { GeoJSON } from 'geojson';
import { useState } from 'react';
import { useStore } from 'zustand';

import world from '@assets/generated/world.json';
import { baseStyle } from '@core/scene/baseStyle';
import { GLYPHS_FOLDER, glyphsUrl } from '@core/scene/labels';
import { useApp } from '@features/shell/appContext';
import { useScheme } from '@ui/theme';
import { worldInk } from '@ui/tokens';

import type { createMapStage } from './mapStage';

export function MapCanvas({ stage }: { stage: ReturnType<typeof createMapStage> }) {
  const { platform, mapView } = useApp();
  const scheme = useScheme();
  const [style] = useState(() => ({
    ...baseStyle(world as GeoJSON, worldInk[scheme]),
    glyphs: glyphsUrl(platform.files.uri(GLYPHS_FOLDER)),
  }));
  const [camera] = useState(mapView.getState().viewport);
  const overlays = useStore(stage.overlays);
  const move = useStore(mapView, (state) => state.move);
  return (
    camera && (
      <platform.MapView
        baseStyle={style}
        initialCamera={camera}
        overlays={overlays}
        move={move}
        onCamera={mapView.cameraMoved}
        onPress={(at) => stage.tap('press', at)}
        onLongPress={(at) => stage.tap('longPress', at)}
      />
    )
  );
}
