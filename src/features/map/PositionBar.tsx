import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CoordinateReadout } from '@features/coordinates/CoordinateReadout';
import { FixStatus } from '@features/gps/FixStatus';
import { useApp } from '@features/shell/appContext';
import { Text } from '@ui/Text';
import { useColours } from '@ui/theme';
import { column, radius, space } from '@ui/tokens';

/** The user's coordinates while the map follows them, and otherwise the crosshair's. */
export function PositionBar() {
  const { mapView, position } = useApp();
  const following = useStore(mapView, ({ follow }) => follow !== 'off');
  const mine = useStore(position, ({ fix }) => (following ? fix?.at : undefined));
  const stale = useStore(position, (state) => state.stale);
  const at = useStore(mapView, ({ viewport }) => mine ?? viewport?.centre);
  return (
    <View testID="position-bar" style={[styles.bar, { backgroundColor: useColours().control }]}>
      <View style={styles.lines}>
        <View style={styles.captions}>
          <Text kind="small" tone="onControlMuted">
            {mine ? (stale ? 'Last position' : 'My position') : 'Crosshair'}
          </Text>
          <FixStatus />
        </View>
        {at && <CoordinateReadout at={at} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lines: { ...column, minHeight: 53, paddingHorizontal: space.lg, paddingVertical: 6 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
