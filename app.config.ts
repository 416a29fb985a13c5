import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { ANDROID_OPEN_WITH, IOS_OPEN_WITH } from './plugins/fileTypes';
import { MEDIA_PLUGINS } from './plugins/media';
import { POSITIONING_PERMISSIONS, POSITIONING_PLUGINS } from './plugins/positioning';
import { schemes } from './src/ui/tokens';

const APP_ID = process.env.BACKSIGHT_APP_ID || 'app.backsight';
const BUILD_NUMBER = process.env.BACKSIGHT_BUILD_NUMBER || '1';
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
    buildNumber: BUILD_NUMBER,
    appleTeamId: process.env.BACKSIGHT_APPLE_TEAM_ID || undefined,
    // The engine needs WebKit's SIMD, OffscreenCanvas and DecompressionStream.
    deploymentTarget: '16.4',
    supportsTablet: true,
    // Headings are those of the device's top edge, so an iPad must stay upright too.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...IOS_OPEN_WITH,
      RCTAsyncStorageExcludeFromBackup: false,
      'UISupportedInterfaceOrientations~ipad': ['UIInterfaceOrientationPortrait'],
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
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
    './plugins/withLaunchForFixes.ts',
    './plugins/withOpenOnce.ts',
    [
      'expo-build-properties',
      {
        // Below Android 8, recording would have no foreground service.
        android: { minSdkVersion: 26 },
        // Without scenes, an app built by Xcode 27 dies at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    'expo-router',
    // A mirrored layout would also mirror what is placed over the map by its coordinates.
    ['expo-localization', { supportsRTL: false }],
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
