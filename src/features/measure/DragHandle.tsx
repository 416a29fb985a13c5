import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { LonLat } from '@core/geo/types';
import { type ScreenPoint, toGround, type Viewport } from '@core/scene/camera';
import { radius, touch } from '@ui/tokens';

const REACH = touch.least / 2;
const SLOP_PT = 6;

interface Props {
  point: ScreenPoint;
  view: Viewport;
  onTap: () => void;
  /** Null when the drag is over. */
  onDrag: (at: LonLat | null) => void;
  onDrop: (at: LonLat) => void;
}

/** An unseen target over a vertex. The map draws the vertex, so the two cannot drift apart. */
export function DragHandle({ point: [x, y], view, onTap, onDrag, onDrop }: Props) {
  const [left, top] = [x - REACH, y - REACH];
  const under = (finger: { x: number; y: number }) =>
    toGround(view, [left + finger.x, top + finger.y]);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(SLOP_PT)
    .maxPointers(1)
    .onUpdate((finger) => onDrag(under(finger)))
    .onEnd((finger, finished) => finished && onDrop(under(finger)))
    .onFinalize(() => onDrag(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd((_, finished) => finished && onTap());
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        aria-hidden
        collapsable={false}

        style={[styles.handle, { left, top }]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, borderRadius: radius.round },
});
