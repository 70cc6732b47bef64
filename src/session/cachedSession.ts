import { z } from 'zod';

import { createErrorReporter, reportError } from '@/diagnostics';
import { readStoredJson } from '@/preferences/readStoredJson';
import type { KeyValueStorage } from '@/services/keyValueStorage';

const STORAGE_KEY = 'session';

const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  providers: z.array(z.enum(['password', 'google', 'apple'])).readonly(),
});

const cleanupSchema = z.object({
  userId: z.string(),
  /**
   * Each scope includes the previous one.
   * - `session`: whatever the next user of the phone could see, such as notifications.
   * - `records`: whatever the next sign-in restores from the server.
   * - `account`: whatever exists only on this phone, such as receipt photos.
   */
  scope: z.enum(['session', 'records', 'account']),
});
export type Cleanup = z.infer<typeof cleanupSchema>;

/** One value, so that a sign-in atomically replaces a pending cleanup. */
const cachedSessionSchema = z.object({
  user: userSchema.optional(),
  signedInAt: z.number().optional(),
  pendingCleanup: cleanupSchema.optional(),
});
type CachedSession = z.infer<typeof cachedSessionSchema>;

/** Never rejects: without a readable copy, the app waits for the auth service instead. */
export async function readCachedSession(storage: KeyValueStorage): Promise<CachedSession> {
  const storedValue = await readStoredJson(storage, STORAGE_KEY).catch(createErrorReporter('readCachedSession'));
  return cachedSessionSchema.safeParse(storedValue).data ?? {};
}

/** Never rejects. After a failed write it removes the outdated copy. */
export function writeCachedSession(storage: KeyValueStorage, session: CachedSession): Promise<void> {
  return storage
    .setItem(STORAGE_KEY, JSON.stringify(session))
    .catch((error: unknown) => {
      reportError('writeCachedSession', error);
      return storage.removeItem(STORAGE_KEY);
    })
    .catch(createErrorReporter('removeCachedSession'));
}
