import { StyleSheet, View } from 'react-native';

import { useColours } from './theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const { accent, hairline } = useColours();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: hairline }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3, overflow: 'hidden' } });
