import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';

import type { SecureStorage } from '../secureStorage';
import { encodeStorageKey } from './encodeStorageKey';

// The React Native build exports this function, but the package's default type declarations omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** Keeps the user id and the tokens in `secureStorage`, as one value. */
export function createAuthPersistence(secureStorage: SecureStorage): Persistence {
  return getReactNativePersistence({
    getItem: (key) => secureStorage.getItem(encodeStorageKey(key)),
    setItem: (key, value) => secureStorage.setItem(encodeStorageKey(key), value),
    removeItem: (key) => secureStorage.removeItem(encodeStorageKey(key)),
  });
}
