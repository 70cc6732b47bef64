import type { KeyValueStorage } from './keyValueStorage';

/** The keychain or keystore. A key may contain only `A-Z a-z 0-9 _ . -`; any other key rejects. */
export type SecureStorage = Omit<KeyValueStorage, 'getAllKeys'>;
