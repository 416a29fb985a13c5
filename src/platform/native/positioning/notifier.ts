import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifier } from '@platform/positioning';

const CHANNEL = 'geofences';

/** Android 13 asks for permission only once a channel exists. */
async function makeChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Expo.setNotificationChannelAsync(CHANNEL, {
    name: 'Geofence alerts',
    importance: Expo.AndroidImportance.HIGH,
    vibrationPattern: [0, 400, 200, 400],
  });
}

export function nativeNotifier(): Notifier {
  // With the app on screen its own alert shows, so the system adds only the sound and the entry.
  Expo.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    allowed: async () => (await Expo.getPermissionsAsync()).granted,
    async requestAccess() {
      await makeChannel();
      await Expo.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    async notify(title, body) {
      await makeChannel();
      await Expo.scheduleNotificationAsync({
        content: { title, body, sound: true },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
      });
    },
  };
}
