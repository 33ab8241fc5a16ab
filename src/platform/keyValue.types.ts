/** JSON values that outlast a restart. Browser tabs share them, with no lock. */
export interface KeyValueStore {
  keys: () => Promise<string[]>;
  get: <Value>(key: string) => Promise<Value | undefined>;
  set: (key: string, value: unknown) => Promise<void>;
  /** Reads and writes in one step, also against other tabs. */
  update: <Value>(
    key: string,
    change: (value: Value | undefined) => Value,
  ) => Promise<void>;
  remove: (keys: string[]) => Promise<void>;
}
