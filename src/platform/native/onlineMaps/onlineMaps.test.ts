import { OfflineManager, TransformRequestManager } from '@maplibre/maplibre-react-native';
import { Platform } from 'react-native';

import { nativeOnlineMaps } from '.';

jest.mock('expo-application', () => ({ applicationId: 'app.backsight' }));
jest.mock('@maplibre/maplibre-react-native', () => ({
  OfflineManager: { setMaximumAmbientCacheSize: jest.fn() },
  TransformRequestManager: { addHeader: jest.fn() },
}));

test('Android names itself to Google alone, and the map view stores no tile', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { googleTileAccess, prepareOnlineTiles } = nativeOnlineMaps();
  expect(googleTileAccess()).toBeNull();

  Object.assign(process.env, {
    EXPO_PUBLIC_GOOGLE_TILES_KEY_ANDROID: 'key',
    EXPO_PUBLIC_ANDROID_CERT_SHA1: 'AB:CD:01',
  });
  await prepareOnlineTiles();
  const sentTo = (url) =>
    TransformRequestManager.addHeader.mock.calls
      .filter(([{ match }]) => new RegExp(match).test(url))
      .map(([{ name, value }]) => `${name}: ${value}`);
  expect(sentTo(`${googleTileAccess().origin}/v1/2dtiles/1/0/0`)).toEqual([
    'X-Android-Package: app.backsight',
    'X-Android-Cert: ABCD01',
  ]);
  expect(sentTo('https://tiles.test/1/0/0')).toEqual([]);
  expect(OfflineManager.setMaximumAmbientCacheSize).toHaveBeenCalledWith(0);
});
