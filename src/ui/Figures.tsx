import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useColours } from './theme';
import { space } from './tokens';

export interface Figure {
  label: string;
  value: string;
  unit?: string;
}

/** Up to three big figures side by side. */
export function Figures({ figures }: { figures: readonly Figure[] }) {
  const { hairline } = useColours();
  const widest = Math.max(...figures.map(({ value, unit = '' }) => value.length + unit.length / 2));
  const fontSize = Math.min(32, Math.floor(460 / figures.length / widest));
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, unit }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}${unit ? ` ${unit}` : ''}`}
          style={[styles.figure, index > 0 && { borderLeftWidth: 1, borderColor: hairline }]}
        >
          <Text kind="title" numberOfLines={1} adjustsFontSizeToFit style={{ fontSize }}>
            {value}
            {unit ? <Text kind="smallStrong"> {unit}</Text> : null}
          </Text>
          <Text
            kind="label"
            tone="muted"
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: space.xs },
  figure: { flex: 1, alignItems: 'center', paddingHorizontal: 2 },
});
