/** The part of MMKV that the app uses. Writes are atomic and ordered; `set` throws when full. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
  clearAll(): void;
}

/** PNG files in the app's own folder, by name. Contents are base64. */
export interface ImageFiles {
  write(name: string, png: string): Promise<void>;
  /** Null if the file is gone. */
  read(name: string): Promise<string | null>;
  remove(name: string): Promise<void>;
  uriOf(name: string): string;
}
