import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { fieldText } from './fieldStyle';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { useColours } from './theme';
import { radius, space, touch } from './tokens';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: Props) {
  const { surface, outline, ink, muted, accent } = useColours();
  return (
    <Row style={[styles.pill, { backgroundColor: surface, borderColor: outline }]}>
      <Icon name="magnify" tone="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={muted}
        selectionColor={accent}
        maxFontSizeMultiplier={1.5}
        numberOfLines={1}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...input}
        style={[styles.input, { color: ink }]}
      />
      {input.value ? (
        <IconButton icon="close" label="Clear" onPress={() => input.onChangeText('')} />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  input: {
    ...fieldText,
    flex: 1,
    minWidth: 0,
    minHeight: touch.least,
    padding: 0,
    marginRight: space.xs,
  },
});
