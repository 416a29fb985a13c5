import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import type { ScreenPoint } from '@core/scene/camera';

/** SVG path data for one line. A line of one point shows as a dot. */
export const pathThrough = (points: readonly ScreenPoint[]): string =>
  `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}h0`;

interface Props {
  label: string;
  height: number;
  children: (width: number) => ReactNode;
}

/** A picture that is drawn to the width it is given. */
export function Drawing({ label, height, children }: Props) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}
