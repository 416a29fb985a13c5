import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { fieldBox, fieldText } from './fieldStyle';
import { Text } from './Text';
import { useColours } from './theme';
import { space } from './tokens';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
  /** An icon button inside the field's right edge. */
  control?: ReactNode;
  /** Shares the width of its row. */
  grow?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  control,
  grow,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const colours = useColours();
  const field = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const edge = error ? colours.danger : focused ? colours.accent : colours.outline;
  const note = error ?? hint;
  return (
    <View style={grow && styles.fill}>
      <View
        style={[
          fieldBox,
          { backgroundColor: colours.surface, borderColor: edge },
          focused && { boxShadow: `0 0 0 1px ${edge} inset` },
        ]}
      >
        <View style={styles.fill}>
          <Text
            aria-hidden
            kind="caption"
            tone="muted"
            style={styles.label}
            onPress={() => field.current?.focus()}
          >
            {label}
          </Text>
          <TextInput
            ref={field}
            aria-label={label}
            maxFontSizeMultiplier={2}
            placeholderTextColor={colours.outline}
            selectionColor={colours.accent}
            {...input}
            onFocus={(event) => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, input.multiline && styles.lines, { color: colours.ink }]}
          />
        </View>
        {control}
      </View>
      {note ? (
        <Text
          role={error ? 'alert' : undefined}
          kind="small"
          tone={error ? 'danger' : 'muted'}
          style={styles.note}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  label: { paddingTop: 6 },
  input: {
    ...fieldText,
    minHeight: 31,
    paddingTop: 0,
    paddingLeft: 0,
    paddingRight: space.md,
    paddingBottom: 6,
  },
  lines: { minHeight: 72, paddingTop: 2, textAlignVertical: 'top' },
  note: { paddingTop: space.xs, paddingHorizontal: space.md },
});
