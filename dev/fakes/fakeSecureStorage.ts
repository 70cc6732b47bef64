import type { SecureStorage } from '@/services/secureStorage';

const SECURE_STORE_KEY_PATTERN = /^[\w.-]+$/;

function validateKey(key: string): string {
  if (!SECURE_STORE_KEY_PATTERN.test(key)) {
    throw new Error(`SecureStore key "${key}" does not match ${SECURE_STORE_KEY_PATTERN.source}.`);
  }
  return key;
}

/** Keeps values in `backingStorage` and rejects the keys that expo-secure-store rejects. */
export function createFakeSecureStorage(backingStorage: SecureStorage): SecureStorage {
  return {
    getItem: async (key) => backingStorage.getItem(validateKey(key)),
    setItem: async (key, value) => backingStorage.setItem(validateKey(key), value),
    removeItem: async (key) => backingStorage.removeItem(validateKey(key)),
  };
}
