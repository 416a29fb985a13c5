import { CameraView } from 'expo-camera';
import { useRef } from 'react';

import type { ViewfinderProps } from '@platform/media';

export function Viewfinder({ torch, onReady, onFailure }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);

  async function take() {
    const picture = await camera.current?.takePictureAsync({ quality: 0.95 });
    if (!picture) throw new Error('The camera has closed');
    return { uri: picture.uri };
  }

  return (
    <CameraView
      ref={camera}
      style={{ flex: 1 }}
      enableTorch={torch}
      // The app stays upright, so iOS would otherwise save a landscape photo on its side.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => onReady(take)}
      onMountError={onFailure}
    />
  );
}
