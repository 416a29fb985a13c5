import { StyleSheet, View } from 'react-native';

import type { ChoiceProps } from './choice';
import { Text } from './Text';
import { useColours } from './theme';
import { radius, space, touch } from './tokens';
import { Touch } from './Touch';

export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const { outline, surface, tint } = useColours();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { borderColor: outline, backgroundColor: surface }]}
    >
      {options.map((option, index) => {
        const on = option.value === value;
        return (
          <Touch
            key={String(option.value)}
            role="radio"
            aria-checked={on}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              // A longer word gets more room, so that large text does not break it.
              { flex: 6 + Math.max(...option.label.split(' ').map(({ length }) => length)) },
              index > 0 && { borderLeftWidth: 1, borderColor: outline },
              on && { backgroundColor: tint },
            ]}
          >
            <Text
              kind={on ? 'smallStrong' : 'small'}
              maxFontSizeMultiplier={1.5}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderWidth: 1, borderRadius: radius.sheet, overflow: 'hidden' },
  segment: { minHeight: touch.least, justifyContent: 'center', padding: space.xs },
  label: { textAlign: 'center' },
});
