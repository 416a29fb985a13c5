import type { ExpoConfig } from 'expo/config';

export const MEDIA_PLUGINS: NonNullable<ExpoConfig['plugins']> = [];
