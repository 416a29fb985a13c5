import { StyleSheet, View } from 'react-native';

import { Row } from './Row';
import { Text } from './Text';
import { useColours } from './theme';
import { space } from './tokens';

/** Facts as label and value; one with no value is left out. */
export function Details({
  rows,
}: {
  rows: readonly (readonly [string, string | null | undefined])[];
}) {
  const { hairline } = useColours();
  return (
    <View>
      {rows
        .filter(([, value]) => value)
        .map(([label, value], index) => (
          <Row key={index} gap="lg" style={[styles.row, { borderColor: hairline }]}>
            <Text kind="small" tone="muted" style={styles.label}>
              {label}
            </Text>
            <Text kind="strong" selectable style={styles.fact}>
              {value}
            </Text>
          </Row>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md, borderBottomWidth: 1 },
  label: { maxWidth: '45%' },
  fact: { flex: 1, minWidth: 0, textAlign: 'right' },
});
