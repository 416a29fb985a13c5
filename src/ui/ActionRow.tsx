import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { THUMB_PT } from './Thumb';

interface Props {
  icon: IconName;
  title: string;
  onPress: () => void;
}

/** An action at the head or foot of a list of rows with thumbnails. */
export function ActionRow({ icon, ...row }: Props) {
  const leading = (
    <View style={{ width: THUMB_PT, alignItems: 'center' }}>
      <Icon name={icon} tone="accent" />
    </View>
  );
  return <ListRow {...row} tone="accent" leading={leading} trailing={null} />;
}
