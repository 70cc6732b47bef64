import type { KeyValueStorage } from '@/services/keyValueStorage';

/** Part of every key, so that no corrupt value can hide it. A change to the stored format raises it. */
const FORMAT_VERSION = 1;
const FORMAT_VERSION_PATTERN = /^v(\d+)\//;

/** A newer version of the app wrote this account's data. Nothing has been changed. */
export class NewerFormatError extends Error {
  constructor(storedVersion: number) {
    super(`stored format version ${storedVersion} is newer than the supported version ${FORMAT_VERSION}`);
    this.name = 'NewerFormatError';
  }
}

/** Returns the view of `storage` that holds the keys starting with `prefix`, without that prefix. */
export function createPrefixedStorage(storage: KeyValueStorage, prefix: string): KeyValueStorage {
  return {
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
  };
}

export async function removeByPrefix(storage: KeyValueStorage, prefix: string): Promise<void> {
  for (const key of await storage.getAllKeys()) {
    if (key.startsWith(prefix)) await storage.removeItem(key);
  }
}

export function getAccountPrefix(userId: string): string {
  return `account/${userId}/`;
}

/** Returns the storage of one account. Whatever is written to it is erased with the account. */
export function createAccountStorage(storage: KeyValueStorage, userId: string): KeyValueStorage {
  return createPrefixedStorage(storage, `${getAccountPrefix(userId)}v${FORMAT_VERSION}/`);
}

export async function assertSupportedFormat(storage: KeyValueStorage, userId: string): Promise<void> {
  for (const key of await createPrefixedStorage(storage, getAccountPrefix(userId)).getAllKeys()) {
    const storedVersion = Number(FORMAT_VERSION_PATTERN.exec(key)?.[1]);
    if (storedVersion > FORMAT_VERSION) throw new NewerFormatError(storedVersion);
  }
}
