import { useCallback, useEffect } from 'react';
import { z } from 'zod';

import { createErrorReporter } from '@/diagnostics';
import { defineLocalValue, useLocalValue } from '@/preferences';
import { useServices } from '@/services/services';
import { useRecordStore, useRecordStoreState } from '@/storage';
import { useSyncStatus } from '@/sync';

/** True once this phone has been the account's active one. Sign-out removes it. */
const hasClaimedValue = defineLocalValue('hasClaimedDevice', z.boolean(), false);

export function useClaimDevice(): () => Promise<unknown> {
  const { serverFunctions } = useServices();
  const { deviceId } = useRecordStore();
  return useCallback(() => serverFunctions.callFunction('claimDevice', { deviceId }), [serverFunctions, deviceId]);
}

/** Makes a newly signed-in phone the active one. After that, only the user moves the account back to it. */
export function useFirstDeviceClaim(): void {
  const { userId, deviceId } = useRecordStore();
  const holdsClaim = useRecordStoreState(({ data }) => data?.entitlement?.activeDeviceId === deviceId);
  const { value: hasClaimed, isLoaded, updateValue } = useLocalValue(hasClaimedValue, userId);
  const isSynced = useSyncStatus().phase === 'idle';
  const claimDevice = useClaimDevice();

  useEffect(() => {
    if (!isLoaded || hasClaimed) return;
    // The end of the next sync repeats a step that fails.
    if (holdsClaim) updateValue(() => true).catch(createErrorReporter('saveDeviceClaim'));
    else if (isSynced)
      claimDevice()
        .then(() => updateValue(() => true))
        .catch(createErrorReporter('claimDevice'));
  }, [isLoaded, hasClaimed, holdsClaim, isSynced, claimDevice, updateValue]);
}

/** True when another phone has taken over a free account from this one. */
export function useIsDeviceReplaced(): boolean {
  const hasClaimed = useLocalValue(hasClaimedValue, useRecordStore().userId).value;
  return !useSyncStatus().isActiveDevice && hasClaimed;
}
