import type { ReactNode } from 'react';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { space } from './tokens';

export interface SheetHeaderProps {
  title: string;
  onClose: () => void;
  actions?: ReactNode;
}

export function SheetHeader({ title, onClose, actions }: SheetHeaderProps) {
  return (
    <Row gap="xs" style={{ marginRight: -space.md }}>
      <Text
        role="heading"
        kind="heading"
        numberOfLines={2}
        style={{ flex: 1, paddingVertical: space.sm }}
      >
        {title}
      </Text>
      {actions}
      <IconButton icon="close" label="Close" onPress={onClose} />
    </Row>
  );
}
