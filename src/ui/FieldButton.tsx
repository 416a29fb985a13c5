import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { fieldBox } from './fieldStyle';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useColours } from './theme';
import { space } from './tokens';
import { Touch } from './Touch';

interface Props {
  label: string;
  value: string | undefined;
  leading?: ReactNode;
  /** Shares the width of its row. */
  grow?: boolean;
  onPress: () => void;
}

/** A form field whose value is chosen in a sheet. */
export function FieldButton({ label, value, leading, grow, onPress }: Props) {
  const { surface, outline } = useColours();
  const shown = value ?? 'Not set';
  return (
    <Touch
      aria-label={`${label}: ${shown}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[
        fieldBox,
        { backgroundColor: surface, borderColor: outline, paddingRight: space.sm },
        grow && { flex: 1 },
      ]}
    >
      <View style={{ flex: 1 }}>
        <Text kind="caption" tone="muted">
          {label}
        </Text>
        <Row gap="xs">
          {leading}
          <Text
            numberOfLines={1}
            tone={value === undefined ? 'muted' : 'ink'}
            style={{ flexShrink: 1 }}
          >
            {shown}
          </Text>
        </Row>
      </View>
      <Icon name="menu-down" />
    </Touch>
  );
}
