import { OfflineManager, TransformRequestManager } from '@maplibre/maplibre-react-native';
import { applicationId } from 'expo-application';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Platform } from 'react-native';

import type { GoogleTileAccess, OnlineMaps } from '@platform/onlineMaps';

const ORIGIN = 'https://tile.googleapis.com';

/** A key can be restricted to one platform only, so each has its own. */
function googleTileAccess(): GoogleTileAccess | null {
  const ios = Platform.OS === 'ios';
  const key = ios
    ? process.env.EXPO_PUBLIC_GOOGLE_TILES_KEY_IOS
    : process.env.EXPO_PUBLIC_GOOGLE_TILES_KEY_ANDROID;
  const app = applicationId ?? '';
  const certificate = process.env.EXPO_PUBLIC_ANDROID_CERT_SHA1?.replaceAll(':', '') ?? '';
  const headers: GoogleTileAccess['headers'] = ios
    ? { 'X-Ios-Bundle-Identifier': app }
    : { 'X-Android-Package': app, 'X-Android-Cert': certificate };
  return key ? { origin: ORIGIN, key, headers } : null;
}

export const nativeOnlineMaps = (): OnlineMaps => ({
  googleTileAccess,
  async prepareOnlineTiles() {
    // Without `match`, every tile server would be sent these.
    const match = `^${ORIGIN.replaceAll('.', '\\.')}/`;
    for (const [name, value] of Object.entries(googleTileAccess()?.headers ?? {}))
      TransformRequestManager.addHeader({ id: name, name, value, match });
    await OfflineManager.setMaximumAmbientCacheSize(0);
  },
  sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
});
