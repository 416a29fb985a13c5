import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useColours } from './theme';
import { radius, space } from './tokens';

export function Badge({ label, icon }: { label: string; icon?: IconName }) {
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: useColours().tint }]}>
      {icon && <Icon name={icon} size={15} tone="onTint" />}
      <Text kind="captionStrong" tone="onTint">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: space.xs, borderRadius: radius.round },
});
