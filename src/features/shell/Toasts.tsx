import { router } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Notice } from '@state/notices';
import { Banner } from '@ui/Banner';
import { column, space, touch } from '@ui/tokens';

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

/** Toasts sit under the title, because the bottom of every screen holds its main actions. */
export function Toasts() {
  const shown = useStore(useApp().notices, (state) => state.shown);
  const top = useSafeAreaInsets().top + touch.walking + space.sm;
  return (
    <View style={[styles.stage, { top }]}>
      <View style={styles.stack}>
        {shown.map((notice) => (
          <Toast key={notice.id} {...notice} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', left: space.md, right: space.md, pointerEvents: 'box-none' },
  stack: { ...column, gap: space.sm, pointerEvents: 'box-none' },
});
