import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import type { ChoiceProps } from './choice';
import { ChoiceSheet, type RichOption } from './ChoiceSheet';
import { fieldBox } from './fieldStyle';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useColours } from './theme';
import { space } from './tokens';
import { Touch } from './Touch';

interface Props<Value> extends ChoiceProps<Value, RichOption<Value>> {
  /** Shares the width of its row. */
  grow?: boolean;
}

export function SelectField<Value>({ grow, ...choice }: Props<Value>) {
  const { surface, outline } = useColours();
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);
  const shown = chosen?.label ?? 'Not set';
  return (
    <>
      <Touch
        aria-label={`${choice.label}: ${shown}`}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={[
          fieldBox,
          { backgroundColor: surface, borderColor: outline, paddingRight: space.sm },
          grow && { flex: 1 },
        ]}
      >
        <View style={{ flex: 1 }}>
          <Text kind="caption" tone="muted">
            {choice.label}
          </Text>
          <Row gap="xs">
            {chosen?.leading}
            <Text numberOfLines={1} tone={chosen ? 'ink' : 'muted'} style={{ flexShrink: 1 }}>
              {shown}
            </Text>
          </Row>
        </View>
        <Icon name="menu-down" />
      </Touch>
      {open && <ChoiceSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}
