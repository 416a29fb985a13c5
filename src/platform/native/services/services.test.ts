import AsyncStorage from '@react-native-async-storage/async-storage';

import { nativeServices } from '.';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const network = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
globalThis.fetch = network;
// The SDK leaves its time-out running when a request fails.
jest.useFakeTimers();

test('a build with no Firebase project has no back end, and no build has a store', async () => {
  const { backEnd, billing } = nativeServices();
  expect(backEnd).toBeNull();
  await expect(billing.buy('plan.pro.yearly', 'buyer')).rejects.toThrow(/store is unavailable/);
});

test('a user kept in AsyncStorage is still signed in with no signal', async () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-phone',
    EXPO_PUBLIC_FUNCTIONS_URL: 'https://functions.invalid',
  });
  const kept = {
    uid: 'u1',
    email: 'crew@example.com',
    emailVerified: true,
    isAnonymous: false,
    stsTokenManager: { refreshToken: 'refresh', accessToken: 'expired', expirationTime: 1 },
  };
  await AsyncStorage.setItem('firebase:authUser:key:[DEFAULT]', JSON.stringify(kept));

  const { auth } = nativeServices().backEnd!;
  expect(await new Promise(auth.watchUser)).toEqual({ id: 'u1', email: 'crew@example.com' });
  await expect(auth.idToken(false)).rejects.toThrow('Needs a connection');
  expect(network).toHaveBeenCalled();

  await auth.signOut();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
