import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useColours } from './theme';
import { type Colours, space, touch } from './tokens';
import { Touch } from './Touch';

export interface ListRowProps {
  title: string;
  detail?: string;
  tone?: keyof Colours;
  leading?: ReactNode;
  /** Part of the row's own target, such as a badge. A row that only leads on shows a chevron. */
  trailing?: ReactNode;
  /** Controls with their own targets, such as a menu button. */
  controls?: ReactNode;
  onPress?: () => void;
  /** Further lines under the detail. */
  children?: ReactNode;
}

export function ListRow({
  title,
  detail,
  tone,
  leading,
  trailing,
  controls,
  onPress,
  children,
}: ListRowProps) {
  const { hairline } = useColours();
  const leadsOn = onPress && !controls && trailing === undefined;
  const content = (
    <>
      {leading}
      <View style={styles.lines}>
        <Text kind="strong" tone={tone} numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text kind="small" tone="muted">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {leadsOn ? <Icon name="chevron-right" /> : trailing}
    </>
  );
  return (
    <Row gap="xs" style={{ borderBottomWidth: 1, borderColor: hairline }}>
      {onPress ? (
        <Touch onPress={() => onPress()} style={styles.main}>
          {content}
        </Touch>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {controls}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touch.walking,
    paddingVertical: space.md,
  },
  lines: { flex: 1 },
});
