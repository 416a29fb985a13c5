import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColours } from './theme';
import { radius, space } from './tokens';

export function Card({ style, ...props }: ViewProps) {
  const { surface, hairline } = useColours();
  return (
    <View
      {...props}
      style={[styles.card, { backgroundColor: surface, borderColor: hairline }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm, borderWidth: 1, borderRadius: radius.card },
});
