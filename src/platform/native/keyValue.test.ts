import AsyncStorage from '@react-native-async-storage/async-storage';

import { nativeKeyValue as store } from './keyValue';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('an empty list of keys never reaches Android, which would refuse it', async () => {
  expect(await store.getMany([])).toEqual([]);
  await store.remove([]);
  expect(AsyncStorage.multiGet).not.toHaveBeenCalled();
  expect(AsyncStorage.multiRemove).not.toHaveBeenCalled();
});

test('values come back in the order asked, with null for a missing one', async () => {
  for (const key of ['a', 'b', 'c']) await store.set(key, key.toUpperCase());
  await store.remove(['b']);
  expect(await store.getMany(['c', 'b', 'a'])).toEqual(['C', null, 'A']);
  expect(await store.keys()).toEqual(['a', 'c']);
});
