import { delMany, get, getMany, keys, set } from 'idb-keyval';

import { withAndroidLimits } from './androidLimits';
import { requireSpace } from './phone';

export const browserKeyValue = withAndroidLimits({
  get: async (key) => (await get<string>(key)) ?? null,
  getMany: async (wanted) =>
    (await getMany<string | undefined>([...wanted])).map((value) => value ?? null),
  async set(key, value) {
    requireSpace();
    await set(key, value);
  },
  remove: (doomed) => delMany([...doomed]),
  keys: () => keys<string>(),
});
