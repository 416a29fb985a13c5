import { withAndroidLimits } from '../../dev/browser/androidLimits';

/** A KeyValueStore in memory with Android's limits. `beforeWrite` may throw to fail any change. */
export function memoryKeyValue() {
  const stored = new Map<string, string>();
  const hooks = { stored, beforeWrite: (_key: string, _value: string | null): void => {} };
  const limited = withAndroidLimits({
    get: async (key) => stored.get(key) ?? null,
    getMany: async (keys) => keys.map((key) => stored.get(key) ?? null),
    async set(key, value) {
      hooks.beforeWrite(key, value);
      stored.set(key, value);
    },
    async remove(keys) {
      // One at a time, as on iOS.
      for (const key of keys) {
        hooks.beforeWrite(key, null);
        stored.delete(key);
      }
    },
    keys: async () => [...stored.keys()],
  });
  return Object.assign(hooks, limited);
}
