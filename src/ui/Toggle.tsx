import { StyleSheet, View } from 'react-native';

import { useColours } from './theme';
import { radius, touch } from './tokens';
import { Touch } from './Touch';

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch with a target that a gloved thumb can hit, which the platforms' own lack. */
export function Toggle({ label, value, onChange }: ToggleProps) {
  const { accent, onAccent, surface, outline } = useColours();
  const track = value
    ? ({ backgroundColor: accent, borderColor: accent, alignItems: 'flex-end' } as const)
    : { backgroundColor: surface, borderColor: outline };
  return (
    <Touch
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, track]}>
        <View style={[styles.knob, { backgroundColor: value ? onAccent : outline }]} />
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touch.least, justifyContent: 'center' },
  track: { width: 52, padding: 3, borderWidth: 2, borderRadius: radius.round },
  knob: { width: 22, height: 22, borderRadius: radius.round },
});
