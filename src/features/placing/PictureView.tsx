import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { XY } from '@core/crs/crs';
import type { ShownPicture } from '@core/engine/pictureJobs';
import type { Size } from '@core/scene/camera';
import { CrosshairMark } from '@features/map/Crosshair';
import { IconButton } from '@ui/IconButton';
import { useColours } from '@ui/theme';
import { space } from '@ui/tokens';

import type { PictureCamera } from './usePictureCamera';

export interface Pin {
  spot: XY;
  /** Centred on the spot, and the same size at any zoom. */
  mark: ReactNode;
}

function Pinned({ spot, mark, view, whole }: Pin & { view: PictureCamera['view']; whole: Size }) {
  const placed = useAnimatedStyle(() => {
    const { u, v, zoom } = view.get();
    return {
      transform: [
        { translateX: (spot[0] - u) * whole.width * zoom },
        { translateY: (spot[1] - v) * whole.height * zoom },
      ],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.centred, styles.inert, placed]}>
      {mark}
    </Animated.View>
  );
}

interface Props {
  uri: string;
  picture: ShownPicture;
  camera: PictureCamera;
  pins: Pin[];
}

/** A picture that is dragged, pinched or tapped to bring a spot under the crosshair. */
export function PictureView({ uri, picture: { widthPx, heightPx }, camera, pins }: Props) {
  const { view, zoomBy, gestures } = camera;
  const [frame, setFrame] = useState<Size>({ width: 1, height: 1 });
  const fit = 0.94 * Math.min(frame.width / widthPx, frame.height / heightPx);
  const whole = { width: Math.ceil(widthPx * fit), height: Math.ceil(heightPx * fit) };
  const placed = useAnimatedStyle(() => {
    const { u, v, zoom } = view.get();
    return {
      transform: [
        { scale: zoom },
        { translateX: (0.5 - u) * whole.width },
        { translateY: (0.5 - v) * whole.height },
      ],
    };
  });

  return (
    <View
      style={[styles.frame, { backgroundColor: useColours().hairline }]}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => width > 0 && setFrame({ width, height })}
    >
      <GestureDetector gesture={gestures(frame, whole)}>
        <View collapsable={false} style={styles.centred}>
          <Animated.View testID="picture" style={[whole, styles.inert, placed]}>
            <Image
              accessibilityLabel="The picture to place"
              source={{ uri }}
              allowDownscaling={false}
              cachePolicy="none"
              contentFit="fill"
              style={whole}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <CrosshairMark />
      {pins.map((pin, index) => (
        <Pinned key={index} {...pin} view={view} whole={whole} />
      ))}
      <View style={styles.zoom}>
        <IconButton kind="floating" icon="plus" label="Zoom in" onPress={() => zoomBy(2)} />
        <IconButton kind="floating" icon="minus" label="Zoom out" onPress={() => zoomBy(0.5)} />
        <IconButton
          kind="floating"
          icon="fit-to-screen-outline"
          label="Show all"
          onPress={camera.showAll}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 120, marginHorizontal: -space.lg, overflow: 'hidden' },
  centred: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  inert: { pointerEvents: 'none' },
  zoom: { position: 'absolute', right: space.md, bottom: space.md, gap: space.sm },
});
