import { useIsFocused } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useApp } from '@features/shell/appContext';
import { useBottomBar } from '@ui/bottomBars';
import { useColours } from '@ui/theme';
import { column, radius, space } from '@ui/tokens';
import { useHardwareBack } from '@ui/useHardwareBack';

import { MAP_TOOLS } from './mapTools';
import { PositionBar } from './PositionBar';
import { ToolParts } from './ToolParts';

/** Under the map: the coordinates, then the toolbar or the open tool's panel. */
export function MapDock() {
  const { surface } = useColours();
  const { bottom } = useSafeAreaInsets();
  const { mapView } = useApp();
  const tool = useStore(mapView, (state) => state.tool);
  const focused = useIsFocused();
  const onLayout = useBottomBar(focused);
  useHardwareBack(() => mapView.setTool(null), focused && tool !== null);
  const Panel = MAP_TOOLS.find(({ id }) => id === tool)?.Panel;
  return (
    <View style={styles.dock} onLayout={onLayout}>
      <PositionBar />
      <View style={{ flexShrink: 1, backgroundColor: surface, paddingBottom: bottom }}>
        {Panel ? (
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.panel}
          >
            <Panel />
          </ScrollView>
        ) : (
          <View role="toolbar" aria-label="Map tools" style={styles.toolbar}>
            <ToolParts part="Button" />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { flexShrink: 1, marginTop: -radius.card },
  toolbar: { ...column, flexDirection: 'row', paddingVertical: space.sm },
  panel: { ...column, gap: space.sm, padding: space.lg, paddingTop: space.xs },
});
