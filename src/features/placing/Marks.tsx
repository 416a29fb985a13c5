import Svg, { Circle, Path, Text } from 'react-native-svg';

import { font, mapInk } from '@ui/tokens';

/** A numbered pin whose tip is at the middle of its box. */
export function PointMark({ number, selected }: { number: number; selected: boolean }) {
  return (
    <Svg width={32} height={76}>
      <Path
        d="M16 38 6 22a12 12 0 1 1 20 0Z"
        fill={selected ? mapInk.ink : mapInk.accent}
        stroke={mapInk.halo}
        strokeWidth={1.5}
      />
      <Text
        x={16}
        y={20.5}
        textAnchor="middle"
        fontFamily={font.bold}
        fontSize={14}
        fill={mapInk.halo}
      >
        {number}
      </Text>
    </Svg>
  );
}

export function UserMark() {
  return (
    <Svg width={22} height={22}>
      <Circle cx={11} cy={11} r={8} fill={mapInk.position} stroke={mapInk.halo} strokeWidth={3} />
    </Svg>
  );
}
