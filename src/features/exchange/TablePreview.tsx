import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@ui/Text';
import { useColours } from '@ui/theme';
import { radius, space } from '@ui/tokens';

interface Props {
  headers: string[];
  rows: string[][];
  /** What a column has been chosen as, if anything. */
  roleOf: (column: number) => string | undefined;
}

export function TablePreview({ headers, rows, roleOf }: Props) {
  const { hairline, tint } = useColours();
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      role="group"
      aria-label="First rows of the file"
      style={[styles.frame, { borderColor: hairline }]}
      contentContainerStyle={styles.columns}
    >
      {headers.map((header, column) => {
        const role = roleOf(column);
        const tone = role ? 'onTint' : 'ink';
        return (
          <View key={column} style={[styles.column, !!role && { backgroundColor: tint }]}>
            <Text kind="caption" tone={tone} numberOfLines={1}>
              {role ?? '\u00a0'}
            </Text>
            <Text kind="smallStrong" tone={tone} numberOfLines={1}>
              {header}
            </Text>
            {rows.map((row, index) => (
              <Text key={index} kind="small" tone={tone} numberOfLines={1}>
                {row[column] || '\u00a0'}
              </Text>
            ))}
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radius.field },
  columns: { flexGrow: 1 },
  column: { flexGrow: 1, maxWidth: 220, gap: 2, padding: space.sm },
});
