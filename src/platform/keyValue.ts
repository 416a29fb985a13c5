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
