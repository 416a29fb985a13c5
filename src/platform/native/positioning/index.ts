import * as Expo from 'expo-location';

import type { LocationAccess, Positioning } from '@platform/positioning';

const accessOf = ({ granted, status }: Expo.LocationPermissionResponse): LocationAccess =>
  granted ? 'granted' : status === Expo.PermissionStatus.UNDETERMINED ? 'unasked' : 'denied';

const stopper = (starting: Promise<Expo.LocationSubscription>) => () =>
  void starting.then((subscription) => subscription.remove());

export const nativePositioning = (): Positioning => ({
  location: {
    access: async () => accessOf(await Expo.getForegroundPermissionsAsync()),
    requestAccess: async () => accessOf(await Expo.requestForegroundPermissionsAsync()),
    watchFixes: (listener) =>
      stopper(
        Expo.watchPositionAsync(
          { accuracy: Expo.Accuracy.BestForNavigation, timeInterval: 1000, distanceInterval: 0 },
          ({ coords, timestamp }) =>
            listener({
              at: [coords.longitude, coords.latitude],
              accuracyM: coords.accuracy,
              time: timestamp,
            }),
        ),
      ),
    watchHeading: (listener) =>
      stopper(
        Expo.watchHeadingAsync(({ trueHeading }) => trueHeading !== -1 && listener(trueHeading)),
      ),
  },
});
