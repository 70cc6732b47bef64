import { languageSchema } from '@safi/core/records';
import { z } from 'zod';
import { create } from 'zustand';

import { createErrorReporter } from '@/diagnostics';
import { throwWriteError, type KeyValueStorage } from '@/services/keyValueStorage';
import { readStoredJson } from './readStoredJson';

const STORAGE_KEY = 'preferences';

const preferencesSchema = z.object({
  language: languageSchema,
  theme: z.enum(['system', 'light', 'dark']),
  areAmountsHidden: z.boolean(),
  /** Widgets and notifications show amounts although the app lock is on. */
  areAmountsShownWithLock: z.boolean().optional(),
});

/** Settings of the device. They apply before sign-in and never sync. */
export type Preferences = z.infer<typeof preferencesSchema>;

const DEFAULT_PREFERENCES: Preferences = { language: 'en', theme: 'system', areAmountsHidden: false };

export const usePreferences = create<Preferences>(() => DEFAULT_PREFERENCES);

/** Fills the store from `storage`. Never rejects: unreadable preferences must not stop the app from starting. */
export async function loadPreferences(storage: KeyValueStorage, deviceLanguageCode?: string): Promise<Preferences> {
  const storedValue = await readStoredJson(storage, STORAGE_KEY).catch(createErrorReporter('loadPreferences'));
  const preferences: Preferences = {
    ...DEFAULT_PREFERENCES,
    language: languageSchema.catch(DEFAULT_PREFERENCES.language).parse(deviceLanguageCode),
    ...preferencesSchema.partial().safeParse(storedValue).data,
  };
  usePreferences.setState(preferences, true);
  return preferences;
}

/** Applies `changes` at once, then writes them. Rejects when the write fails. */
export async function savePreferences(storage: KeyValueStorage, changes: Partial<Preferences>): Promise<void> {
  usePreferences.setState(changes);
  await storage.setItem(STORAGE_KEY, JSON.stringify(usePreferences.getState())).catch(throwWriteError);
}
