import type { KeyValueStore } from '../apps/mobile/src/device/storage';

/** By instance name, then key. */
export type StorageContents = Record<string, Record<string, string>>;

/** MMKV's behaviour in memory. `beforeWrite` sees each change first, and may throw. */
export function memoryStorage(
  initial: StorageContents = {},
  beforeWrite: (key: string, value?: string) => void = () => {},
) {
  const instances = new Map(
    Object.entries(initial).map(([name, keys]) => [name, new Map(Object.entries(keys))]),
  );

  function open(name: string): KeyValueStore {
    const values = instances.get(name) ?? new Map<string, string>();
    instances.set(name, values);
    return {
      getString: key => values.get(key),
      getAllKeys: () => [...values.keys()],
      set(key, value) {
        beforeWrite(key, value);
        values.set(key, value);
      },
      remove(key) {
        beforeWrite(key);
        values.delete(key);
      },
      clearAll() {
        beforeWrite('');
        values.clear();
      },
    };
  }

  const contents = (): StorageContents =>
    Object.fromEntries([...instances].map(([name, values]) => [name, Object.fromEntries(values)]));

  return { open, contents };
}
