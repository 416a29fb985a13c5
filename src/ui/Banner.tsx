import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useColours } from './theme';
import { lifted, radius, space, touch } from './tokens';
import { Touch } from './Touch';

const TONES = {
  note: { fill: 'tint', ink: 'onTint', icon: 'information-outline' },
  danger: { fill: 'danger', ink: 'onDanger', icon: 'alert-circle-outline' },
  dark: { fill: 'control', ink: 'onControl', icon: 'information-outline' },
} as const;

interface Props {
  text: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Lies over other content, and lets through every touch but one on its action. */
  floating?: boolean;
}

export function Banner({ text, tone = 'note', icon, action, floating }: Props) {
  const { fill, ink, icon: usual } = TONES[tone];
  return (
    <Row
      role="alert"
      aria-live="polite"
      style={[styles.banner, floating && styles.floating, { backgroundColor: useColours()[fill] }]}
    >
      <Row style={[styles.message, floating && styles.inert]}>
        <Icon name={icon ?? usual} size={22} tone={ink} />
        <Text
          kind="smallStrong"
          tone={ink}
          maxFontSizeMultiplier={floating ? 1.3 : 2}
          style={styles.text}
        >
          {text}
        </Text>
      </Row>
      {action && (
        <Touch onPress={() => action.onPress()} style={styles.action}>
          <Text kind="smallStrong" tone={ink} maxFontSizeMultiplier={1.3} style={styles.link}>
            {action.label}
          </Text>
        </Touch>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: touch.least, paddingHorizontal: space.md, borderRadius: radius.field },
  floating: { ...lifted, pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: space.sm },
  text: { flex: 1 },
  action: {
    minHeight: touch.least,
    minWidth: touch.least,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  link: { textDecorationLine: 'underline', textAlign: 'right' },
});
