/** The part of AsyncStorage that the app uses. Only a single-key write is atomic on both platforms. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** A write to `KeyValueStorage` failed, usually on a full disk. */
export class StorageWriteError extends Error {}

export function throwWriteError(cause: unknown): never {
  throw new StorageWriteError(`storage write failed: ${String(cause)}`, { cause });
}
