/**
 * AsyncStorage, less the calls that differ between the platforms. One `set` is atomic; several
 * are not. Android cannot read back a value of more than 2 MB.
 */
export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  set(key: string, value: string): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
}

/** Android's own cap of 6 MB is a few days of field work. This one holds many seasons. */
export const STORAGE_CAP_MB = 2000;
