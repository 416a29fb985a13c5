import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { useColours } from './theme';
import { type Colours, lifted, radius, touch } from './tokens';
import { Touch } from './Touch';

interface Props {
  icon: IconName | ReactElement;
  label: string;
  onPress: () => void;
  /** `floating` is the dark disc over the map. */
  kind?: 'plain' | 'outline' | 'floating';
  tone?: keyof Colours;
  large?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, kind = 'plain', tone, large, disabled }: Props) {
  const colours = useColours();
  const side = large ? touch.walking : touch.least;
  const ink = tone ?? (kind === 'floating' ? 'onControl' : 'ink');
  return (
    <Touch
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        styles.disc,
        { width: side, height: side },
        kind === 'outline' && { borderWidth: 1, borderColor: colours.outline },
        kind === 'floating' && [lifted, { backgroundColor: colours.control }],
      ]}
    >
      {typeof icon === 'string' ? <Icon name={icon} tone={ink} /> : icon}
    </Touch>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
