import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { nativeLocation } from '@platform/native/positioning/location';
import { nativeNotifier } from '@platform/native/positioning/notifier';
import { openApp } from '@state/app';

import { placeAt } from '../fixtures/tracks/walks';
import { testPlatform } from '../support/platform';
import { holdTheClock, settle } from '../support/walker';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' }, AppState: { addEventListener() {} } }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getBackgroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  hasServicesEnabledAsync: jest.fn(async () => true),
  watchPositionAsync: jest.fn(async () => ({ remove() {} })),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(async () => true),
  stopLocationUpdatesAsync: jest.fn(),
}));

const expo = jest.mocked(Location);
holdTheClock();

const reported = (at, coords = {}): any => ({
  timestamp: Date.now(),
  coords: {
    longitude: at[0],
    latitude: at[1],
    accuracy: 5,
    speed: 1,
    altitude: 152.5,
    altitudeAccuracy: 3,
    ...coords,
  },
});

test('the background task, with no screen, stores points and sends the alert', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const storage = testPlatform();
  function launch(foreground) {
    const platform = {
      ...testPlatform(storage),
      location: nativeLocation(),
      notifier: nativeNotifier(),
    };
    platform.setPlan('pro');
    platform.phone.setState({ foreground });
    return openApp(platform);
  }

  const first = await launch(true);
  await first.recorder.start();
  const geometry = { type: 'Point' as const, coordinates: placeAt(80) };
  await first.geofences.add({
    name: 'Quarry',
    geometry,
    radiusM: 40,
    trigger: 'enter',
    scope: 'global',
  });
  await settle();
  expect(expo.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
    jest.mocked(defineTask).mock.lastCall![0],
    {
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'Recording a track and watching 1 geofence' },
    },
  ]);

  const locations = Array.from({ length: 61 }, (_, metres) => {
    jest.advanceTimersByTime(1000);
    return reported(placeAt(metres));
  });
  jest.clearAllMocks();
  // The system delivers as soon as the bundle has loaded, before the stores are open.
  void launch(false);
  await jest.mocked(defineTask).mock.lastCall![1]({ data: { locations } } as any);

  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls).toMatchObject([
    [{ content: { title: 'Entered Quarry' }, trigger: { channelId: 'geofences' } }],
  ]);
  // Android throws if the task is started from the background.
  expect(expo.startLocationUpdatesAsync).not.toHaveBeenCalled();
  expect(expo.stopLocationUpdatesAsync).not.toHaveBeenCalled();

  const { recorder, tracks } = await launch(true);
  const track = (await recorder.finish())!;
  expect(track).toMatchObject({ pointCount: 61, distanceM: 60 });
  expect((await tracks.segments(track.id))[0][0].ele).toBeCloseTo(100, -0.5);
});

test.each([
  ['android', {}, { heightM: expect.closeTo(100, -0.5) }],
  ['android', { altitude: 0, speed: 0 }, { heightM: null, speedMps: null }],
  ['ios', {}, { heightM: 152.5 }],
  ['ios', { altitudeAccuracy: -1, speed: -1 }, { heightM: null, speedMps: null }],
])('on %s the watch turns %j into sea-level heights and nulls', (system: any, coords, expected) => {
  jest.replaceProperty(Platform, 'OS', system);
  const listener = jest.fn();
  nativeLocation().watchFixes(listener);
  expo.watchPositionAsync.mock.lastCall![1](reported(placeAt(0), coords));
  expect(listener.mock.lastCall).toMatchObject([expected]);
});

test.each([
  [
    { granted: true, android: { accuracy: 'coarse' } },
    { access: 'granted', approximate: true },
  ],
  [
    { granted: true, ios: { accuracy: 'reduced' } },
    { access: 'granted', approximate: true },
  ],
  [
    { granted: false, status: 'undetermined' },
    { access: 'unasked', approximate: false },
  ],
  [{ granted: false, status: 'denied' }, { access: 'denied' }],
])('reads the permission %j', async (answer: any, expected) => {
  expo.getForegroundPermissionsAsync.mockResolvedValueOnce(answer);
  expect(await nativeLocation().permit()).toMatchObject(expected);
});
