import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Svg, Text } from 'react-native-svg';
import { useStore } from 'zustand';

import type { Approach } from '@core/measure/stakeout';
import type { Unit } from '@core/units/quantity';
import { useApp } from '@features/shell/appContext';
import { useColours } from '@ui/theme';
import { font, radius } from '@ui/tokens';

/** The outer ring's radius, in metres or feet. It closes in as the user does. */
const RANGES = [0.1, 0.2, 0.5, 1, 2, 5, 10, 20];
const WIDEST = 40;
const MARGIN = 20;

interface Props {
  approach: Approach;
  unit: Unit;
  size: number;
}

/** North up, with the target in the middle and the user as a dot in their circle of accuracy. */
export function Bullseye({ approach, unit, size }: Props) {
  const colours = useColours();
  const headingDeg = useStore(useApp().position, (state) => state.headingDeg);
  const { northM, eastM, distanceM, accuracyM, onPoint } = approach;
  const range =
    RANGES.find((each) => each * unit.size >= Math.max(distanceM, accuracyM ?? 0)) ?? WIDEST;
  const edge = size / 2;
  const outer = edge - MARGIN;
  const perMetre = outer / (range * unit.size);
  const mark = onPoint ? colours.good : colours.accent;
  const caption = { fontFamily: font.bold, fontSize: 13, textAnchor: 'middle' } as const;
  const place = [eastM, -northM].map((metres) => (-metres * perMetre).toFixed(1)).join(' ');

  return (
    <View aria-hidden testID="bullseye" style={styles.disc}>
      <Svg width={size} height={size} viewBox={`${-edge} ${-edge} ${size} ${size}`}>
        <Circle r={edge - 0.5} fill={colours.surface} stroke={colours.hairline} />
        <Circle r={outer} fill={mark} fillOpacity={0.07} stroke={colours.outline} />
        <Circle r={outer / 2} fill={mark} fillOpacity={0.12} stroke={colours.outline} />
        <Path d={`M${-outer} 0H${outer}M0 ${-outer}V${outer}`} stroke={colours.outline} />
        <Text {...caption} y={-outer - 5} fill={colours.ink}>
          N
        </Text>
        <Text {...caption} y={outer + 14} fill={colours.muted}>
          {`${range} ${unit.name}`}
        </Text>
        <Circle r={11} fill="none" stroke={mark} strokeWidth={4} />
        <G transform={`translate(${place})`}>
          <Circle r={(accuracyM ?? 0) * perMetre} fill={colours.position} fillOpacity={0.16} />
          {headingDeg !== null && (
            <Path
              d="M0 -21l7 11h-14z"
              fill={colours.position}
              transform={`rotate(${headingDeg})`}
            />
          )}
          <Circle r={7} fill={colours.position} stroke={colours.surface} strokeWidth={2} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignSelf: 'center', borderRadius: radius.round, overflow: 'hidden' },
});
