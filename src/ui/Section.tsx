import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { space } from './tokens';

interface Props {
  title: string;
  /** Sets fields and cards apart. Rows need no gap, as they have their hairlines. */
  spaced?: boolean;
  children: ReactNode;
}

export function Section({ title, spaced, children }: Props) {
  return (
    <View style={{ paddingTop: space.md, gap: spaced ? space.md : 0 }}>
      <Text role="heading" kind="label" tone="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}
