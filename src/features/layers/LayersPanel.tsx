import { useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { useApp } from '@features/shell/appContext';
import { TrackingRows } from '@features/tracks/TrackingRows';
import { BarButton } from '@ui/BarButton';
import { IconButton } from '@ui/IconButton';
import { SheetHeader } from '@ui/SheetHeader';
import { Text } from '@ui/Text';

import { LayerMenu } from './LayerMenu';
import { LayerRow } from './LayerRow';
import { NewLayerSheet } from './NewLayerSheet';
import { useLayers } from './useFeatures';

export const LAYERS_TOOL = 'layers';

export function LayersButton() {
  const { mapView } = useApp();
  return (
    <BarButton icon="layers-outline" label="Layers" onPress={() => mapView.setTool(LAYERS_TOOL)} />
  );
}

export function LayersPanel() {
  const { mapView } = useApp();
  const layers = useLayers();
  const { height } = useWindowDimensions();
  const [menuId, setMenuId] = useState<string | null>(null);
  const [creating, setCreating] = useState(false);
  return (
    <>
      <SheetHeader
        title="Layers"
        actions={<IconButton icon="plus" label="New layer" onPress={() => setCreating(true)} />}
        onClose={() => mapView.setTool(null)}
      />
      <ScrollView nestedScrollEnabled style={{ maxHeight: 0.42 * height }}>
        {layers.map((layer) => (
          <LayerRow compact key={layer.id} layer={layer} onMenu={setMenuId} />
        ))}
        {layers.length === 0 && (
          <Text tone="muted">No layers yet. Your first placemark starts one.</Text>
        )}
        <TrackingRows />
      </ScrollView>
      {menuId !== null && <LayerMenu layerId={menuId} onClose={() => setMenuId(null)} />}
      {creating && <NewLayerSheet onClose={() => setCreating(false)} />}
    </>
  );
}
