import { execFileSync } from 'node:child_process';

const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const { android, ios } = JSON.parse(execFileSync(process.execPath, command, { env }).toString())
  ._internal.modResults;
const { manifest } = android.manifest;

test('Android is asked for exactly the permissions that the app uses, and no hardware', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
  expect(manifest['uses-feature'] ?? []).toEqual([]);
});

test('iOS is asked for exactly what the app uses, each in the app’s own words', () => {
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(reasons.map(([key]) => key.replace(/^NS|UsageDescription$/g, '')).sort()).toEqual([
    'BluetoothAlways',
    'Camera',
    'LocationAlways',
    'LocationAlwaysAndWhenInUse',
    'LocationWhenInUse',
    'Motion',
    'PhotoLibrary',
  ]);
  for (const [, text] of reasons) expect(text).toMatch(/^Backsight /);
  expect(ios.infoPlist.UIBackgroundModes.sort()).toEqual(['bluetooth-central', 'location']);
  expect(ios.entitlements).toEqual({});
});

test('the record store has room on Android and is backed up on iOS', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '2000',
  });
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test('other apps can hand over maps and field data', () => {
  const filters = JSON.stringify(manifest.application[0].activity[0]['intent-filter']);
  for (const type of ['application/pdf', 'image/tiff', 'application/octet-stream'])
    expect(filters).toContain(type);
  expect(ios.infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toContain('com.topografix.gpx');
});
