import { View } from 'react-native';

import { Text } from '@ui/Text';
import { useColours } from '@ui/theme';
import { lifted, radius, space, touch } from '@ui/tokens';

export function MapSearchBar({ title }: { title: string }) {
  const pill = {
    flex: 1,
    minHeight: touch.least,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
  };
  return (
    <View
      style={[pill, lifted, { justifyContent: 'center', backgroundColor: useColours().control }]}
    >
      <Text role="heading" kind="strong" tone="onControl" numberOfLines={1}>
        {title}
      </Text>
    </View>
  );
}
