import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColours } from './theme';
import { type Colours, radius, space, touch } from './tokens';
import { Touch } from './Touch';

const KINDS = {
  primary: { fill: 'accent', edge: 'accent', ink: 'onAccent' },
  outline: { fill: 'surface', edge: 'outline', ink: 'ink' },
  dark: { fill: 'control', edge: 'control', ink: 'onControl' },
  danger: { fill: 'danger', edge: 'danger', ink: 'onDanger' },
  text: { fill: null, edge: null, ink: 'accent' },
} satisfies Record<string, Record<string, keyof Colours | null>>;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** For a screen's main action and whatever is pressed while walking. */
  large?: boolean;
  /** Shares the spare width of its row. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  large,
  grow,
  busy,
  disabled,
}: Props) {
  const colours = useColours();
  const { fill, edge, ink } = KINDS[kind];
  return (
    <Touch
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        {
          minHeight: large ? touch.walking : touch.least,
          backgroundColor: fill ? colours[fill] : 'transparent',
          borderColor: edge ? colours[edge] : 'transparent',
        },
        grow && styles.grow,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={20} color={colours[ink]} />
      ) : (
        icon && <Icon name={icon} size={22} tone={ink} />
      )}
      <Text kind="strong" tone={ink} maxFontSizeMultiplier={1.6} style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  grow: { flexGrow: 1, flexShrink: 1, minWidth: 88, paddingHorizontal: space.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});
