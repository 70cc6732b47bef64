import type { RecordAddress, RecordChange } from '@safi/core/records';
import { useEffect } from 'react';

import { requestConfirmation } from '@/components';
import { useTranslation } from '@/i18n';
import { InactiveDeviceError } from '@/services/inactiveDeviceError';
import { useRecordStore, type RecordStore } from '@/storage';
import { useSyncEngine } from '@/sync';
import { useClaimDevice, useIsDeviceReplaced } from './useDeviceClaim';

/** True when `change` would win against a newer edit that this phone has not pulled. */
function canOverwriteNewerEdit(store: RecordStore, change: RecordChange): boolean {
  if (change.isGenerated || change.collection === 'activeDays') return false;
  if (!store.hasRecord(change) || store.isRecordUnsynced(change)) return false;
  // The ledgers of other owners stay up to date on every phone.
  const { ledgerId }: RecordAddress['record'] = change.record;
  return ledgerId === undefined || store.getLedgerData(ledgerId)?.ledger.ownerId === store.userId;
}

/** On a free account's former phone, an edit first asks to take over, and is then planned on the pulled records. */
export function useTakeoverGuard(): void {
  const { t } = useTranslation();
  const store = useRecordStore();
  const { status, syncNow } = useSyncEngine();
  const isReplaced = useIsDeviceReplaced();
  const claimDevice = useClaimDevice();

  useEffect(() => {
    async function requestApproval(): Promise<void> {
      const isConfirmed = await requestConfirmation({
        title: t('account.replaced.takeoverTitle'),
        message: t('account.replaced.takeoverMessage'),
        confirmLabel: t('account.replaced.activate'),
      });
      if (!isConfirmed) throw new InactiveDeviceError('declined');
      await claimDevice().catch((cause: unknown) => {
        throw new InactiveDeviceError('unreachable', { cause });
      });
      await syncNow();
      const { phase, isActiveDevice } = status.getState();
      if (!isActiveDevice || (phase !== 'idle' && phase !== 'syncing')) throw new InactiveDeviceError('unreachable');
    }

    if (!isReplaced) return undefined;
    store.setCommitGuard({
      needsApproval: (changes) => changes.some((change) => canOverwriteNewerEdit(store, change)),
      requestApproval,
    });
    return () => store.setCommitGuard(undefined);
  }, [isReplaced, store, claimDevice, status, syncNow, t]);
}
