import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import type { Average } from '@core/position/average';
import { useColours } from '@ui/theme';

const RADIUS = 48;
const LEAST_REACH_M = 0.02;

/** The fixes round their mean, north up, with a ring at one standard deviation. */
export function Scatter({ average }: { average: Average | null }) {
  const { ground, hairline, position, outline, accent } = useColours();
  const spreadM = average?.reading.accuracyM ?? 0;
  const reachM = Math.max(LEAST_REACH_M, 2.5 * spreadM);
  const scaleFor = (awayM: number) => (RADIUS - 5) / Math.max(reachM, awayM);

  const marks = (used: boolean, shape: string) =>
    (average?.scatter ?? [])
      .filter((fix) => fix.used === used)
      .map(({ x, y }) => {
        const scale = scaleFor(Math.hypot(x, y));
        return `M${(x * scale).toFixed(1)} ${(-y * scale).toFixed(1)}${shape}`;
      })
      .join('');

  return (
    <View accessible role="img" aria-label="Scatter of the fixes">
      <Svg
        width={2 * RADIUS}
        height={2 * RADIUS}
        viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
      >
        <Circle r={RADIUS - 1} fill={ground} stroke={hairline} />
        <Path d={`M${-RADIUS} 0H${RADIUS}M0 ${-RADIUS}V${RADIUS}`} stroke={hairline} />
        <Path d={marks(false, 'm-2 -2l4 4m0 -4l-4 4')} stroke={outline} strokeWidth={1.5} />
        <Path d={marks(true, 'h0.1')} stroke={position} strokeWidth={4} strokeLinecap="round" />
        <Circle r={spreadM * scaleFor(0)} fill="none" stroke={accent} strokeWidth={1.5} />
      </Svg>
    </View>
  );
}
