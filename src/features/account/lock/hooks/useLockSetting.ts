import { useEffect } from 'react';
import { z } from 'zod';

import { createErrorReporter } from '@/diagnostics';
import { defineLocalValue, useLocalValue } from '@/preferences';
import { useRecordStore, useRecordStoreState } from '@/storage';
import { useSyncEngine } from '@/sync';
import { useSaveProfile } from '../../hooks/useSaveProfile';

/** A setting of the phone, so that no other phone can turn the lock off. */
const lockValue = defineLocalValue('isLockEnabled', z.boolean().optional(), undefined);

export interface LockSetting {
  isEnabled: boolean;
  saveIsEnabled: (isEnabled: boolean) => Promise<void>;
}

/** Returns undefined until the setting is loaded. A phone with none takes the profile's, and keeps it. */
export function useLockSetting(): LockSetting | undefined {
  const { value, isLoaded, updateValue } = useLocalValue(lockValue, useRecordStore().userId);
  const profileValue = useRecordStoreState(({ data }) => data?.profile.biometricLock === true);
  const { status } = useSyncEngine();
  const saveProfile = useSaveProfile();

  useEffect(() => {
    if (!isLoaded || value !== undefined) return;
    updateValue((storedValue) => storedValue ?? profileValue).catch(createErrorReporter('saveLockSetting'));
  }, [isLoaded, value, profileValue, updateValue]);

  async function saveIsEnabled(biometricLock: boolean): Promise<void> {
    await updateValue(() => biometricLock);
    // The profile's value is the default of a new phone.
    if (status.getState().isActiveDevice) await saveProfile({ biometricLock });
  }

  return isLoaded ? { isEnabled: value ?? profileValue, saveIsEnabled } : undefined;
}
