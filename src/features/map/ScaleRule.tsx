import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { metresPerPoint } from '@core/scene/camera';
import { scaleRule } from '@core/scene/scaleRule';
import { useUnits } from '@features/settings/useUnits';
import { useApp } from '@features/shell/appContext';
import { Text } from '@ui/Text';
import { useColours } from '@ui/theme';
import { radius, space } from '@ui/tokens';

const ROOM_PT = 140;

export function ScaleRule() {
  const { mapView } = useApp();
  const { surface, ink } = useColours();
  const units = useUnits();
  const rule = useStore(
    mapView,
    useShallow(({ viewport }) => viewport && scaleRule(metresPerPoint(viewport), ROOM_PT, units)),
  );
  if (!rule) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`Scale: ${rule.label}`}
      style={[styles.rule, { width: rule.widthPt, backgroundColor: surface, borderColor: ink }]}
    >
      <Text kind="captionStrong" numberOfLines={1} allowFontScaling={false}>
        {rule.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rule: {
    position: 'absolute',
    left: space.md,
    bottom: radius.card + space.md,
    alignItems: 'center',
    borderWidth: 2,
    borderTopWidth: 0,
    pointerEvents: 'none',
  },
});
