import type { ExpoConfig } from 'expo/config';

import { schemes } from '../src/ui/tokens';

const STATUS_ICON = './assets/images/notification.png';
const ALWAYS =
  'Backsight records your track and watches your geofences, even after the app is closed.';

export const POSITIONING_PERMISSIONS = [
  // The task manager keeps its jobs across restarts, and crashes on a background fix without this.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.POST_NOTIFICATIONS',
];

export const POSITIONING_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Backsight shows where you stand on your maps, and records your placemarks and tracks.',
      locationAlwaysAndWhenInUsePermission: ALWAYS,
      locationAlwaysPermission: ALWAYS,
      // Never shown. The library links Core Motion, and the App Store refuses that with no text.
      motionUsagePermission: 'Backsight does not read your motion or fitness activity.',
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      androidForegroundServiceIcon: STATUS_ICON,
    },
  ],
  ['expo-notifications', { icon: STATUS_ICON, color: schemes.light.accent }],
  [
    'react-native-ble-plx',
    // Not `neverForLocation`: it would cap the app's location permissions at Android 11.
    {
      modes: ['central'],
      bluetoothAlwaysPermission: 'Backsight takes positions from your external GPS receiver.',
    },
  ],
];
