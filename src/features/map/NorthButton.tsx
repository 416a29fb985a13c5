import { View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@features/shell/appContext';
import { Icon } from '@ui/Icon';
import { IconButton } from '@ui/IconButton';

export function NorthButton() {
  const { mapView } = useApp();
  const bearingDeg = useStore(mapView, ({ viewport }) => Math.round(viewport?.bearingDeg ?? 0));
  const needle = (
    <View style={{ transform: [{ rotate: `${-bearingDeg}deg` }] }}>
      <Icon name="navigation" tone="onControlAccent" />
    </View>
  );
  return (
    <IconButton kind="floating" icon={needle} label="Face north" onPress={mapView.faceNorth} />
  );
}
