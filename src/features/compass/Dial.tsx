import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';

import { nearestTurn } from '@core/geo/angles';
import { useColours } from '@ui/theme';

import { DIAL_BOX, DialFace } from './DialFace';

const SWING_MS = 150;

interface Props {
  size: number;
  /** With none, the dial fades, so that its north is not taken for a reading. */
  headingDeg: number | null;
  /** The target's bearing, from the same north as the heading. */
  targetDeg?: number;
  /** Stays upright in the middle. */
  children: ReactNode;
}

export function Dial({ size, headingDeg, targetDeg, children }: Props) {
  const { ink, accent } = useColours();
  const aimed = useRef(headingDeg ?? 0);
  const turn = useSharedValue(headingDeg ?? 0);
  useEffect(() => {
    // From 359° to 1° is a small step, and not a whole turn back.
    aimed.current = nearestTurn(headingDeg ?? 0, aimed.current);
    turn.set(withTiming(aimed.current, { duration: SWING_MS }));
  }, [headingDeg, turn]);
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${-turn.get()}deg` }] }));

  return (
    <View style={styles.dial}>
      <Svg aria-hidden width={20} height={15}>
        <Path d="M1 0h18l-9 15z" fill={ink} />
      </Svg>
      <View style={[styles.middle, { width: size, height: size }]}>
        <Animated.View
          aria-hidden
          style={[StyleSheet.absoluteFill, turned, headingDeg === null && styles.faded]}
        >
          <DialFace size={size} />
          {targetDeg !== undefined && (
            <Svg width={size} height={size} viewBox={DIAL_BOX} style={StyleSheet.absoluteFill}>
              <Path
                d="M0 -94l13 28l-13 -7l-13 7z"
                fill={accent}
                transform={`rotate(${targetDeg})`}
              />
            </Svg>
          )}
        </Animated.View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  faded: { opacity: 0.3 },
  dial: { alignItems: 'center' },
  middle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
