import { router } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Notice } from '@state/notices';
import { Banner } from '@ui/Banner';
import { useBottomBarHeight } from '@ui/bottomBars';
import { column, space } from '@ui/tokens';

import { useApp } from './appContext';

const [GLANCE_MS, READ_AND_ACT_MS] = [4000, 9000];
const SEE_PLANS = { label: 'See plans', run: () => router.push('/plans') };

function Toast({
  id,
  text,
  failure,
  needsPlan,
  action = needsPlan ? SEE_PLANS : undefined,
}: Notice) {
  const { notices } = useApp();
  const stayMs = failure || action ? READ_AND_ACT_MS : GLANCE_MS;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(() => notices.dismiss(id), stayMs);
    return () => clearTimeout(timer);
  }, [notices, id, text, stayMs]);

  const onPress = () => {
    notices.dismiss(id);
    if (action) void notices.attempt(action.run);
  };
  return (
    <Banner
      floating
      text={text}
      tone={failure ? 'danger' : 'dark'}
      action={action && { label: action.label, onPress }}
    />
  );
}

/** Toasts sit just above the keyboard and the bar, panel or sheet that holds the main actions. */
export function Toasts() {
  const shown = useStore(useApp().notices, (state) => state.shown);
  const { top, bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const taken = keyboard + Math.max(bottom, useBottomBarHeight());
  return (
    <View style={[styles.stage, { top }]}>
      <View style={styles.stack}>
        {shown.map((notice) => (
          <Toast key={notice.id} {...notice} />
        ))}
      </View>
      <View style={[styles.floor, { height: taken + space.sm }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    bottom: 0,
    left: space.md,
    right: space.md,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  stack: { ...column, gap: space.sm, pointerEvents: 'box-none' },
  floor: { flexShrink: 1, pointerEvents: 'none' },
});
