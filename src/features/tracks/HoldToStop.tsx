import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { ConfirmSheet } from '@ui/ConfirmSheet';
import { Icon } from '@ui/Icon';
import { Text } from '@ui/Text';
import { useColours } from '@ui/theme';
import { radius, space, touch } from '@ui/tokens';

const HOLD_MS = 700;

/** A brush in a pocket must not end a day's track. A plain tap, as from a screen reader, asks first. */
export function HoldToStop({ onStop }: { onStop: () => void }) {
  const { outline, tint } = useColours();
  const [asking, setAsking] = useState(false);
  const held = useSharedValue(0);
  const fill = useAnimatedStyle(() => ({ width: `${100 * held.get()}%` }));
  return (
    <>
      <Pressable
        role="button"
        delayLongPress={HOLD_MS}
        onPressIn={() =>
          held.set(withTiming(1, { duration: HOLD_MS, reduceMotion: ReduceMotion.Never }))
        }
        onPressOut={() => held.set(0)}
        onLongPress={() => onStop()}
        onPress={() => setAsking(true)}
        style={[styles.button, { borderColor: outline }]}
      >
        <Animated.View style={[styles.fill, { backgroundColor: tint }, fill]} />
        <Icon name="stop" size={22} tone="danger" />
        <Text kind="strong" maxFontSizeMultiplier={1.6} style={styles.label}>
          Hold to stop
        </Text>
      </Pressable>
      {asking && (
        <ConfirmSheet
          title="Stop recording?"
          message="The track is saved, and cannot be added to afterwards."
          confirmLabel="Stop and save"
          cancelLabel="Keep going"
          onConfirm={onStop}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: touch.walking,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  label: { flexShrink: 1 },
});
