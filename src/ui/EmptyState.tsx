import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColours } from './theme';
import { radius, space } from './tokens';

interface Props {
  /** `busy` shows a spinner, for a list that is loading. */
  icon: IconName | 'busy';
  text: string;
  detail?: string;
  /** The button that leads on. */
  children?: ReactNode;
}

/** Stands in for a list that is empty, loading, offline or failed. */
export function EmptyState({ icon, text, detail, children }: Props) {
  const { tint } = useColours();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.state}
    >
      <View aria-hidden style={[styles.disc, { backgroundColor: tint }]}>
        {icon === 'busy' ? <ActivityIndicator /> : <Icon name={icon} size={36} tone="onTint" />}
      </View>
      <Text kind="strong" style={styles.text}>
        {text}
      </Text>
      {detail ? (
        <Text kind="small" tone="muted" style={styles.text}>
          {detail}
        </Text>
      ) : null}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  text: { maxWidth: 300, textAlign: 'center' },
});
