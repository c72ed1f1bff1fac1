import type { KeyValueStore } from '../../device/storage';

/** Undefined if the key is missing or its value is damaged. Every stored value is an object. */
export function readJson<Value extends object>(store: KeyValueStore, key: string) {
  try {
    const value: unknown = JSON.parse(store.getString(key) ?? 'null');
    return value && typeof value === 'object' ? (value as Value) : undefined;
  } catch {
    return undefined;
  }
}

export const writeJson = (store: KeyValueStore, key: string, value: object) =>
  store.set(key, JSON.stringify(value));

/** What follows `prefix` in each key that starts with it. */
export const idsUnder = (store: KeyValueStore, prefix: string) =>
  store
    .getAllKeys()
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
