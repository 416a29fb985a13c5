import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import type { ScreenPoint } from '@core/scene/camera';
import type { Profile } from '@core/tracks/profile';
import { formatDistance, formatHeight } from '@core/units/distance';
import { useUnits } from '@features/settings/useUnits';
import { Row } from '@ui/Row';
import { Text } from '@ui/Text';
import { useColours } from '@ui/theme';

import { Drawing, pathThrough } from './Drawing';

const HEIGHT = 110;
/** Half a line of the labels, which then sit level with their rules. */
const MARGIN = 8;
/** Level ground is not stretched until its noise looks like hills. */
const LEAST_SPAN_M = 20;

const Label = ({ text }: { text: string }) => (
  <Text kind="caption" tone="muted">
    {text}
  </Text>
);

export function ProfileChart({ profile, distanceM }: { profile: Profile; distanceM: number }) {
  const { accent, tint, hairline } = useColours();
  const units = useUnits();
  const { runs, lowestM, highestM } = profile;
  const spanM = Math.max(LEAST_SPAN_M, highestM - lowestM);
  const topM = (lowestM + highestM + spanM) / 2;
  const floor = HEIGHT - MARGIN;

  function draw(width: number) {
    const lines = runs.map((run) =>
      run.map(({ along, heightM }): ScreenPoint => [
        along * width,
        MARGIN + ((topM - heightM) / spanM) * (floor - MARGIN),
      ]),
    );
    const under = lines.map((line) => `${pathThrough(line)}V${floor}H${line[0]?.[0] ?? 0}z`);
    return (
      <>
        <Path d={under.join('')} fill={tint} />
        <Path d={`M0 ${MARGIN}H${width}M0 ${floor}H${width}`} stroke={hairline} />
        <Path
          d={lines.map(pathThrough).join('')}
          fill="none"
          stroke={accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </>
    );
  }

  return (
    <Row style={styles.chart}>
      <View style={[styles.ends, styles.heights]}>
        <Label text={formatHeight(topM, units)} />
        <Label text={formatHeight(topM - spanM, units)} />
      </View>
      <View style={styles.plot}>
        <Drawing
          label={`Elevation profile, between ${formatHeight(lowestM, units)} and ${formatHeight(highestM, units)}`}
          height={HEIGHT}
        >
          {draw}
        </Drawing>
        <Row style={styles.ends}>
          <Label text="0" />
          <Label text={formatDistance(distanceM, units)} />
        </Row>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start' },
  heights: { height: HEIGHT, alignItems: 'flex-end' },
  ends: { justifyContent: 'space-between' },
  plot: { flex: 1 },
});
