import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { ANDROID_OPEN_WITH, IOS_OPEN_WITH } from './plugins/fileTypes';
import { MEDIA_PLUGINS } from './plugins/media';
import { POSITIONING_PERMISSIONS, POSITIONING_PLUGINS } from './plugins/positioning';
import { schemes } from './src/ui/tokens';

const APP_ID = 'app.backsight';
const { control } = schemes.light;

const config: ExpoConfig = {
  name: 'Backsight',
  slug: 'backsight',
  scheme: 'backsight',
  version: '0.1.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...IOS_OPEN_WITH, RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/mark.png',
      monochromeImage: './assets/images/mark-monochrome.png',
      backgroundColor: control,
    },
    intentFilters: ANDROID_OPEN_WITH,
    permissions: POSITIONING_PERMISSIONS,
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    // First, because a plugin's changes are made after those of the plugins below it.
    './plugins/withoutUnusedAbilities.ts',
    'expo-router',
    'expo-localization',
    '@maplibre/maplibre-react-native',
    [
      'expo-splash-screen',
      { image: './assets/images/mark.png', imageWidth: 220, backgroundColor: control },
    ],
    './plugins/withStorageRoom.ts',
    ...POSITIONING_PLUGINS,
    ...MEDIA_PLUGINS,
  ],
};

export default config;
