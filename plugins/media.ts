import type { ExpoConfig } from 'expo/config';

const cameraPermission = 'Backsight uses the camera to attach photos to your placemarks.';
const photosPermission = 'Backsight attaches the photos that you choose to your placemarks.';

export const MEDIA_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  [
    'expo-camera',
    {
      cameraPermission,
      microphonePermission: false,
      recordAudioAndroid: false,
      barcodeScannerEnabled: false,
    },
  ],
  ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
];
