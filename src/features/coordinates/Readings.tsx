import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Reading } from '@core/coordinates/read';
import { bearingDeg, distanceM } from '@core/geo/sphere';
import type { LonLat } from '@core/geo/types';
import { compassPoint } from '@core/units/bearing';
import { formatDistance } from '@core/units/distance';
import { useUnits } from '@features/settings/useUnits';
import { useApp } from '@features/shell/appContext';
import { Icon } from '@ui/Icon';
import { Text } from '@ui/Text';
import { space, touch } from '@ui/tokens';
import { Touch } from '@ui/Touch';

function Lines({ at, text, label }: Reading) {
  const here = useStore(useApp().position, ({ fix }) => fix?.at);
  const units = useUnits();
  const away =
    here &&
    ` · ${formatDistance(distanceM(here, at), units)} ${compassPoint(bearingDeg(here, at))} of you`;
  return (
    <View style={styles.lines}>
      <Text kind="smallStrong">{text}</Text>
      <Text kind="small" tone="muted">
        {label}
        {away}
      </Text>
    </View>
  );
}

interface Props {
  readings: Reading[];
  chosen: LonLat | null;
  onChoose: (at: LonLat) => void;
}

/** How a typed coordinate was read, or the choice between the ways that it can be. */
export function Readings({ readings, chosen, onChoose }: Props) {
  const [first, second] = readings;
  if (!first) return null;
  if (!second) {
    return (
      <View aria-live="polite" style={styles.row}>
        <Icon name="check-circle-outline" tone="good" />
        <Lines {...first} />
      </View>
    );
  }
  const question = 'Which do you mean?';
  return (
    <View role="radiogroup" aria-label={question}>
      <Text kind="strong" style={styles.question}>
        {question}
      </Text>
      {readings.map((reading, index) => {
        const on = reading.at === chosen;
        return (
          <Touch
            key={index}
            role="radio"
            aria-checked={on}
            onPress={() => onChoose(reading.at)}
            style={styles.row}
          >
            <Icon name={on ? 'radiobox-marked' : 'radiobox-blank'} tone={on ? 'accent' : 'muted'} />
            <Lines {...reading} />
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: touch.least,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  lines: { flex: 1 },
  question: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
