import { useEffect, type ReactNode } from 'react';

import { createErrorReporter } from '@/diagnostics';
import { useSavePreferences } from '@/preferences';
import { useSession } from '@/session';
import { useRecordStore } from '@/storage';
import { useSyncStatus } from '@/sync';

/** Switches the phone to the account's language when the profile first arrives. */
function useAccountLanguage(): void {
  const { state } = useRecordStore();
  const savePreferences = useSavePreferences();
  useEffect(
    () =>
      state.subscribe(({ personalData }, previousState) => {
        if (!personalData || previousState.personalData) return;
        savePreferences({ language: personalData.profile.language }).catch(createErrorReporter('saveAccountLanguage'));
      }),
    [state, savePreferences],
  );
}

/** Clears the phone when sync finds that the account was deleted. */
function useDeletedAccountCleanup(): void {
  const { closeStore } = useRecordStore();
  const { endSession } = useSession();
  const { isAccountDeleted } = useSyncStatus();
  useEffect(() => {
    if (isAccountDeleted) void closeStore().then(() => endSession('account'));
  }, [isAccountDeleted, closeStore, endSession]);
}

/** The work that runs from sign-in on, also during restore and onboarding. */
export function SessionTasks(): ReactNode {
  useAccountLanguage();
  useDeletedAccountCleanup();
  return null;
}
