import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem extends Pick<
  ListRowProps,
  'title' | 'detail' | 'tone' | 'leading' | 'trailing'
> {
  icon?: IconName;
  /** Leaves out the call to `onClose`, for an item that turns the menu into another sheet. */
  stay?: boolean;
  onPress: () => void;
}

interface Props {
  title: string;
  /** Items that do not apply may be left in as `false`. */
  items: readonly (MenuItem | false)[];
  onClose: () => void;
}

/** A sheet of actions that closes before it runs the chosen one. */
export function MenuSheet({ title, items, onClose }: Props) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items
          .filter((item) => item !== false)
          .map(({ icon, stay, onPress, ...row }, index) => (
            <ListRow
              key={index}
              leading={icon && <Icon name={icon} tone={row.tone} />}
              trailing={null}
              {...row}
              onPress={() => {
                if (!stay) onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
