import type { ImageFiles, KeyValueStore } from '../../../apps/mobile/src/device/storage';

export function browserStorage(name: string): KeyValueStore {
  const prefix = `${name}:`;
  const ownKeys = () => Object.keys(localStorage).filter(key => key.startsWith(prefix));
  return {
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: key => localStorage.removeItem(prefix + key),
    getAllKeys: () => ownKeys().map(key => key.slice(prefix.length)),
    clearAll: () => ownKeys().forEach(key => localStorage.removeItem(key)),
  };
}

const files = browserStorage('files');

export const browserImages: ImageFiles = {
  write: async (name, png) => files.set(name, png),
  read: async name => files.getString(name) ?? null,
  remove: async name => files.remove(name),
  uriOf: name => `data:image/png;base64,${files.getString(name)}`,
};
