import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Icon } from '@ui/Icon';
import { Text } from '@ui/Text';
import { useColours } from '@ui/theme';
import { lifted, radius, space, touch } from '@ui/tokens';
import { Touch } from '@ui/Touch';

export function MapSearchBar({ title }: { title: string }) {
  return (
    <Touch
      aria-label={`Search: ${title}`}
      onPress={() => router.navigate('/search')}
      style={[styles.pill, { backgroundColor: useColours().control }]}
    >
      <Text role="heading" kind="strong" tone="onControl" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <Icon name="magnify" tone="onControl" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...lifted,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: touch.least,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
  },
  title: { flex: 1 },
});
