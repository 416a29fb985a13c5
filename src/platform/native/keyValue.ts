import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@platform/keyValue';

export const nativeKeyValue: KeyValueStore = {
  get: (key) => AsyncStorage.getItem(key),
  // Android refuses an empty list of keys.
  getMany: async (keys) =>
    keys.length ? (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? null) : [],
  set: (key, value) => AsyncStorage.setItem(key, value),
  async remove(keys) {
    if (keys.length) await AsyncStorage.multiRemove(keys);
  },
  keys: () => AsyncStorage.getAllKeys(),
};
