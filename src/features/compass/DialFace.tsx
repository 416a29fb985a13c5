import { memo } from 'react';
import { Circle, G, Path, Svg, Text } from 'react-native-svg';

import { toRadians } from '@core/geo/angles';
import { compassPoint } from '@core/units/bearing';
import { useColours } from '@ui/theme';
import { font } from '@ui/tokens';

export const DIAL_BOX = '-150 -150 300 300';

const every = (stepDeg: number) => Array.from({ length: 360 / stepDeg }, (_, at) => at * stepDeg);

const ticks = (stepDeg: number, inner: number) =>
  every(stepDeg)
    .map((degrees) => {
      const [x, y] = [Math.sin(toRadians(degrees)), Math.cos(toRadians(degrees))];
      const point = (radius: number) => `${(x * radius).toFixed(2)} ${(y * radius).toFixed(2)}`;
      return `M${point(inner)}L${point(143)}`;
    })
    .join('');

export const DialFace = memo(function DialFace({ size }: { size: number }) {
  const { surface, hairline, ink, muted, accent } = useColours();
  return (
    <Svg width={size} height={size} viewBox={DIAL_BOX}>
      <Circle r={149} fill={surface} stroke={hairline} />
      <Path d={ticks(5, 137) + ticks(10, 133)} stroke={muted} />
      <Path d={ticks(30, 127)} stroke={ink} strokeWidth={2.5} />
      {every(30).map((degrees) => (
        <G key={degrees} transform={`rotate(${degrees})`}>
          <Text
            y={degrees % 90 ? -107 : -103}
            textAnchor="middle"
            fontFamily={font.bold}
            fontSize={degrees % 90 ? 14 : 24}
            fill={degrees ? ink : accent}
          >
            {degrees % 90 ? degrees : compassPoint(degrees)}
          </Text>
        </G>
      ))}
    </Svg>
  );
});
