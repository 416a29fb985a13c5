import { ScrollView, StyleSheet, View } from 'react-native';

import type { ChoiceProps } from './choice';
import { Row } from './Row';
import { Text } from './Text';
import { useColours } from './theme';
import { radius, space, touch } from './tokens';
import { Touch } from './Touch';

interface ChipProps {
  label: string;
  on: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, on, onPress, role = 'checkbox' }: ChipProps) {
  const { control, surface, hairline, outline } = useColours();
  const paint = { backgroundColor: on ? control : surface, borderColor: on ? outline : hairline };
  return (
    <Touch role={role} aria-checked={on} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, paint]}>
        <Text kind="smallStrong" tone={on ? 'onControl' : 'ink'}>
          {label}
        </Text>
      </View>
    </Touch>
  );
}

/** A row of filters that scrolls out to the screen's edges. */
export function Chips<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Row role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            on={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  row: { paddingHorizontal: space.lg },
  target: { minHeight: touch.least, justifyContent: 'center', paddingVertical: space.xs },
  chip: { paddingHorizontal: 14, paddingVertical: 7, borderRadius: radius.round, borderWidth: 1 },
});
