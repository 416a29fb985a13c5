import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useLivePosition } from '@features/gps/useLivePosition';
import { useApp } from '@features/shell/appContext';
import { useScheme } from '@ui/theme';

import { Crosshair } from './Crosshair';
import { MapCanvas } from './MapCanvas';
import { MapControls } from './MapControls';
import { MapDock } from './MapDock';
import { createMapStage, MapStage } from './mapStage';
import { PositionDot } from './PositionDot';
import { ScaleRule } from './ScaleRule';
import { SheetTiles } from './SheetTiles';
import { ToolParts } from './ToolParts';

/** A tall panel scrolls rather than leave less of the map than this. */
const LEAST_MAP_PT = 160;

export function MapScreen() {
  const { mapView } = useApp();
  const [stage] = useState(createMapStage);
  const measured = useStore(mapView, ({ viewport }) => viewport !== null);
  const onPaper = useStore(mapView, ({ mapId }) => mapId !== null);
  const focused = useIsFocused();
  const scheme = useScheme();
  const { top } = useSafeAreaInsets();
  useLivePosition({ heading: true });
  useEffect(() => mapView.close, [mapView]);

  return (
    <MapStage value={stage}>
      {focused && onPaper && <StatusBar style="dark" />}
      <KeyboardAvoidingView behavior="padding" enabled={focused} style={styles.fill}>
        <View
          testID="map"
          style={[styles.map, { minHeight: top + LEAST_MAP_PT }]}
          onLayout={({
            nativeEvent: {
              layout: { width, height },
            },
          }) => width > 0 && height > 0 && mapView.resize({ width, height })}
        >
          {measured && <MapCanvas key={scheme} stage={stage} />}
          <SheetTiles />
          <PositionDot />
          <Crosshair />
          <ScaleRule />
          <View style={styles.overMap}>
            <ToolParts part="OnMap" />
          </View>
          <MapControls />
        </View>
        <MapDock />
      </KeyboardAvoidingView>
    </MapStage>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  map: { flex: 1, overflow: 'hidden' },
  overMap: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
