import type { ExpoConfig } from 'expo/config';

export const POSITIONING_PERMISSIONS: string[] = [];

export const POSITIONING_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  [
    'expo-location',
    { locationWhenInUsePermission: 'Backsight shows where you stand on your maps.' },
  ],
];
