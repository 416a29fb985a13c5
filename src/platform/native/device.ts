import { addEventListener as watchNetwork } from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { AppState, Linking, Share } from 'react-native';

import { fileNameOfUri, isFileUri } from '@core/files/uris';
import type { Device } from '@platform/device';

const ignore = () => {};

export const nativeDevice: Device = {
  newId: () => randomUUID(),
  locale: () => getLocales()[0],
  watchConnection: (listener) =>
    watchNetwork(({ isConnected, isInternetReachable, type }) =>
      listener({
        online: isConnected !== false && isInternetReachable !== false,
        wifi: type === 'wifi' || type === 'ethernet',
      }),
    ),
  watchForeground(listener) {
    // iOS is "inactive" under a permission prompt or the control centre, and still running.
    const report = (state: string) => listener(state !== 'background');
    report(AppState.currentState);
    const subscription = AppState.addEventListener('change', report);
    return () => subscription.remove();
  },
  keepAwake() {
    const tag = randomUUID();
    // Both fail on Android when there is no activity, and so no screen to keep on.
    const started = activateKeepAwakeAsync(tag).catch(ignore);
    return () => void started.then(() => deactivateKeepAwake(tag)).catch(ignore);
  },
  openSystemSettings: () => Linking.openSettings(),
  copyText: async (text) => void (await setStringAsync(text)),
  buzz: () => void notificationAsync().catch(ignore),
  async pickFiles() {
    // Providers mislabel geospatial types, so all are offered and the content decides.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      multiple: true,
      copyToCacheDirectory: false,
    });
    return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, sizeBytes: size ?? null }));
  },
  onOpenWith(listener) {
    const offer = (uri: string | null) => {
      if (!uri || !isFileUri(uri)) return;
      clearInitialURL();
      listener({ uri, name: fileNameOfUri(uri), sizeBytes: new File(uri).size || null });
    };
    // React Native's own first address misses one that came during launch, and is never forgotten.
    offer(getLinkingURL());
    const subscription = Linking.addEventListener('url', ({ url }) => offer(url));
    return () => subscription.remove();
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  shareText: async (message) => void (await Share.share({ message })),
};
