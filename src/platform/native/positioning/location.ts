import * as Expo from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import geoid from '@assets/generated/geoid.json';
import type { LonLat } from '@core/geo/types';
import { type Fix, phoneFix } from '@core/position/fix';
import { geoidHeightM } from '@core/position/geoid';
import type { Location } from '@platform/positioning';

const TASK = 'backsight-position';

const EVERY_SECOND: Expo.LocationOptions = {
  accuracy: Expo.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Otherwise Android asks for network location, and refuses even GPS to a user who declines.
  mayShowUserSettingsDialog: false,
};

function toFix({ coords, timestamp }: Expo.LocationObject, aboveEllipsoid: boolean): Fix {
  const { longitude, latitude, accuracy, altitude, altitudeAccuracy, speed } = coords;
  const at: LonLat = [longitude, latitude];
  // For what they do not know, iOS gives a negative number and Android zero.
  const known = (value: number | null) => (value !== null && value > 0 ? value : null);
  const hasHeight = altitude && (altitudeAccuracy ?? 0) >= 0;
  return phoneFix({
    at,
    time: Math.round(timestamp),
    accuracyM: known(accuracy),
    speedMps: known(speed),
    heightM: hasHeight ? altitude - (aboveEllipsoid ? geoidHeightM(geoid, at) : 0) : null,
  });
}

/** iOS marks coordinates that mean nothing with a negative accuracy. */
const isPlaced = ({ coords }: Expo.LocationObject) => (coords.accuracy ?? 0) >= 0;

/** A watch fails to start with location off or with no such sensor; it then just stays silent. */
function stopper(starting: Promise<Expo.LocationSubscription>) {
  const started = starting.catch(() => null);
  return () => void started.then((subscription) => subscription?.remove());
}

/** Must be called as the bundle loads, since a launch for a background fix needs the task at once. */
export function nativeLocation(): Location {
  let setHandler: Location['onBackgroundFixes'];
  const handler = new Promise<(fixes: Fix[]) => Promise<void>>((resolve) => (setHandler = resolve));

  defineTask<{ locations?: Expo.LocationObject[] } | null>(TASK, async ({ data }) => {
    // The task's heights are ellipsoidal on both systems; the watch's only on Android.
    const fixes = (data?.locations ?? []).filter(isPlaced).map((each) => toFix(each, true));
    if (fixes.length) await (await handler)(fixes);
  });

  return {
    async permit() {
      const [inUse, always, switchedOn] = await Promise.all([
        Expo.getForegroundPermissionsAsync(),
        Expo.getBackgroundPermissionsAsync(),
        Expo.hasServicesEnabledAsync(),
      ]);
      const unasked = inUse.status === Expo.PermissionStatus.UNDETERMINED;
      const blurred = inUse.android?.accuracy === 'coarse' || inUse.ios?.accuracy === 'reduced';
      return {
        access: inUse.granted ? 'granted' : unasked ? 'unasked' : 'denied',
        approximate: inUse.granted && blurred,
        background: always.granted,
        switchedOn,
      };
    },
    onPermitChange(listener) {
      AppState.addEventListener('change', listener);
      // Android's quick settings cover the app without sending it to the background.
      if (Platform.OS === 'android') AppState.addEventListener('focus', listener);
    },
    requestAccess: async () => void (await Expo.requestForegroundPermissionsAsync()),
    requestBackground: async () => void (await Expo.requestBackgroundPermissionsAsync()),
    watchFixes: (listener) =>
      stopper(
        Expo.watchPositionAsync(EVERY_SECOND, (each) => {
          if (isPlaced(each)) listener(toFix(each, Platform.OS === 'android'));
        }),
      ),
    watchCompass: (listener) =>
      stopper(
        Expo.watchHeadingAsync(({ magHeading, accuracy }) =>
          listener({
            magneticDeg: magHeading,
            // Android also says 0 until its sensor first reports on itself.
            needsCalibration: accuracy === 1 || (accuracy === 0 && Platform.OS === 'ios'),
          }),
        ),
      ),
    startBackground: (purpose) =>
      Expo.startLocationUpdatesAsync(TASK, {
        ...EVERY_SECOND,
        activityType: Expo.ActivityType.Fitness,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: purpose,
          notificationBody: 'Backsight is using your location. Tap to open it.',
          killServiceOnDestroy: false,
        },
      }),
    async stopBackground() {
      if (await Expo.hasStartedLocationUpdatesAsync(TASK))
        await Expo.stopLocationUpdatesAsync(TASK);
    },
    onBackgroundFixes: (handle) => setHandler(handle),
  };
}
