import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColours } from './theme';
import { type Colours, radius, touch } from './tokens';
import { Touch } from './Touch';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Given only for a tab. */
  selected?: boolean;
  /** The bar's main action. */
  primary?: boolean;
  tone?: keyof Colours;
}

/** A labelled icon in the tab bar or the map's toolbar. */
export function BarButton({ icon, label, onPress, selected, primary, tone = 'ink' }: Props) {
  const { accent, tint, surface } = useColours();
  return (
    <Touch
      role={selected === undefined ? 'button' : 'tab'}
      aria-selected={selected}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View
        style={[styles.pill, { backgroundColor: primary ? accent : selected ? tint : surface }]}
      >
        <Icon name={icon} tone={primary ? 'onAccent' : tone} />
      </View>
      <Text
        kind={selected ? 'captionStrong' : 'caption'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: touch.walking,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  pill: {
    width: 60,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
