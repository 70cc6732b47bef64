import { useCallback, useEffect, useRef } from 'react';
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

/**
 * Makes this phone the active one when it has just signed in, when no phone is, and at each start with Pro, so that
 * the phone in use stays active if Pro lapses. Otherwise only the user moves the account back to it.
 */
export function useAutomaticDeviceClaim(): void {
  const { userId, deviceId } = useRecordStore();
  const activeDeviceId = useRecordStoreState(({ data }) => data?.entitlement?.activeDeviceId);
  const { value: hasClaimed, isLoaded, updateValue } = useLocalValue(hasClaimedValue, userId);
  const { phase, isActiveDevice } = useSyncStatus();
  const claimDevice = useClaimDevice();
  const hasClaimedSinceStart = useRef(false);
  const isSynced = phase === 'idle';

  useEffect(() => {
    async function saveClaim(): Promise<void> {
      hasClaimedSinceStart.current = true;
      if (!hasClaimed) await updateValue(() => true);
    }

    if (!isLoaded) return;
    const isClaimDue = !hasClaimed || activeDeviceId === undefined || (isActiveDevice && !hasClaimedSinceStart.current);
    // The end of the next sync repeats a step that fails.
    if (activeDeviceId === deviceId) saveClaim().catch(createErrorReporter('saveDeviceClaim'));
    else if (isSynced && isClaimDue) claimDevice().then(saveClaim).catch(createErrorReporter('claimDevice'));
  }, [isLoaded, hasClaimed, activeDeviceId, deviceId, isActiveDevice, isSynced, claimDevice, updateValue]);
}

/** True when another phone has taken over a free account from this one. */
export function useIsDeviceReplaced(): boolean {
  const hasClaimed = useLocalValue(hasClaimedValue, useRecordStore().userId).value;
  return !useSyncStatus().isActiveDevice && hasClaimed;
}
