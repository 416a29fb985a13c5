import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';

import type { XY } from '@core/crs/crs';
import type { Size } from '@core/scene/camera';

const MAX_ZOOM = 40;
const WHOLE = { u: 0.5, v: 0.5, zoom: 1 };

export type PictureCamera = ReturnType<typeof usePictureCamera>;

/** Which spot of a picture lies under the crosshair, and how far it is enlarged from whole. */
export function usePictureCamera() {
  const view = useSharedValue(WHOLE);

  function zoomBy(factor: number) {
    'worklet';
    view.set({ ...view.get(), zoom: clamp(view.get().zoom * factor, 1, MAX_ZOOM) });
  }

  /** `whole` is the picture's size on screen before it is enlarged. */
  function gestures(frame: Size, whole: Size) {
    function moveBy(right: number, down: number) {
      'worklet';
      const { u, v, zoom } = view.get();
      view.set({
        u: clamp(u + right / (whole.width * zoom), 0, 1),
        v: clamp(v + down / (whole.height * zoom), 0, 1),
        zoom,
      });
    }
    return Gesture.Race(
      Gesture.Simultaneous(
        Gesture.Pan()
          .averageTouches(true)
          .onChange(({ changeX, changeY }) => moveBy(-changeX, -changeY)),
        Gesture.Pinch().onChange(({ scaleChange }) => zoomBy(scaleChange)),
      ),
      Gesture.Tap().onStart(({ x, y }) => moveBy(x - frame.width / 2, y - frame.height / 2)),
    );
  }

  return {
    view,
    zoomBy,
    gestures,
    showAll: () => view.set(WHOLE),
    spot: (): XY => [view.get().u, view.get().v],
    aimAt: ([u, v]: XY) => view.set({ ...view.get(), u, v }),
  };
}
