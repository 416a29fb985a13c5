import { View, type ViewProps } from 'react-native';

import { space } from './tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space;
}

export function Row({ gap = 'sm', style, ...props }: Props) {
  return (
    <View
      {...props}
      style={[{ flexDirection: 'row', alignItems: 'center', gap: space[gap] }, style]}
    />
  );
}
