import { z } from 'zod';

import { readStoredJson } from '../preferences/readStoredJson';
import type { AuthUser } from '../services/auth';
import type { KeyValueStorage } from '../services/keyValueStorage';

const STORAGE_KEY = 'signedInUser';

const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  providers: z.array(z.enum(['password', 'google', 'apple'])),
});

/** Never rejects: without a readable copy, the app waits for the auth service instead. */
export async function readCachedUser(storage: KeyValueStorage): Promise<AuthUser | undefined> {
  return userSchema.safeParse(await readStoredJson(storage, STORAGE_KEY).catch(() => undefined)).data;
}

export function writeCachedUser(storage: KeyValueStorage, user: AuthUser): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(user));
}

export function removeCachedUser(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
