import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Target } from '@core/model/target';
import { asText } from '@core/units/quantity';
import { useApp } from '@features/shell/appContext';
import { Icon } from '@ui/Icon';
import { Text } from '@ui/Text';
import { useColours } from '@ui/theme';
import { lifted, radius, space, touch } from '@ui/tokens';
import { Touch } from '@ui/Touch';

import { GO_TO_TOOL } from './useGoTo';
import { useLeg } from './useLeg';

/** Keeps the way in view while the panel is put away. It is no alert: it changes every second. */
export function GoToBanner({ target }: { target: Target }) {
  const { mapView } = useApp();
  const { control } = useColours();
  const inPanel = useStore(mapView, ({ tool }) => tool === GO_TO_TOOL);
  const { figures, caution } = useLeg(target.at);
  if (inPanel) return null;
  return (
    <Touch
      onPress={() => mapView.setTool(GO_TO_TOOL)}
      style={[styles.banner, { backgroundColor: control }]}
    >
      <Icon name="navigation-variant" size={22} tone="onControlAccent" />
      <View style={styles.lines}>
        <Text kind="caption" tone="onControlMuted" numberOfLines={1}>
          To {target.name}
        </Text>
        <Text kind="smallStrong" tone="onControl">
          {caution ? 'Waiting for your position' : figures.map(asText).join(' · ')}
        </Text>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...lifted,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: touch.least,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  lines: { flexShrink: 1 },
});
