import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useStore } from 'zustand';

import { useApp } from '@features/shell/appContext';
import { mapInk } from '@ui/tokens';

const ARMS = 'M20 3v11M20 26v11M3 20h11M26 20h11';

/** Marks the map's centre, unless the position dot is held there. */
export function Crosshair() {
  const { mapView, position } = useApp();
  const following = useStore(mapView, ({ follow }) => follow !== 'off');
  const placed = useStore(position, ({ fix }) => fix !== null);
  return following && placed ? null : <CrosshairMark />;
}

export function CrosshairMark() {
  return (
    <View aria-hidden style={styles.centre}>
      <Svg width={40} height={40}>
        <Path d={ARMS} stroke={mapInk.halo} strokeWidth={5} strokeLinecap="round" />
        <Path d={ARMS} stroke={mapInk.ink} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
