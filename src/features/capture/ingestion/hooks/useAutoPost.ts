import { planAutoPost } from '@safi/core/capture';
import type { AccountData, Capture } from '@safi/core/records';
import { useEffect, useEffectEvent, useRef } from 'react';
import { shallow } from 'zustand/shallow';

import { showToast } from '@/components';
import { reportError } from '@/diagnostics';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { usePersonalAccountData, useRecordStore } from '@/storage';
import { useSyncStatus } from '@/sync';
import { findPostedCaptures } from '../../inbox/storedCaptures';
import { useBankPatterns } from './useBankPatterns';

/**
 * Continues the path of each pending capture, including those that the intake function stored and a pull delivered.
 * Runs on mount and after its inputs change, but not during a sync, which may deliver a matching record.
 */
export function useAutoPost(onProcessed: (postedCaptures: Capture[]) => void): void {
  const { t } = useTranslation();
  const { clock } = useServices();
  const store = useRecordStore();
  const { captures, wallets, merchantRules, senderFormats, senderDecisions, recurringRules, entitlement, profile } =
    usePersonalAccountData();
  const bankPatterns = useBankPatterns();
  const isSyncing = useSyncStatus().phase === 'syncing';
  const processedInputs = useRef<unknown[]>([]);
  const processedData = useRef<AccountData>(undefined);

  const processCaptures = useEffectEvent(async () => {
    try {
      const commit = await store.commitPersonalChanges((data) =>
        planAutoPost(data, clock.getNow(), processedData.current, bankPatterns),
      );
      processedData.current = commit.previousData;
      onProcessed(findPostedCaptures(store, commit));
    } catch (error) {
      reportError('autoPostCaptures', error);
      if (!store.isClosed()) showToast({ message: t('inbox.errors.autoPostFailed'), kind: 'error' });
    }
  });

  useEffect(() => {
    const inputs = [
      captures,
      wallets,
      merchantRules,
      senderFormats,
      senderDecisions,
      recurringRules,
      entitlement,
      profile.autoPost,
      bankPatterns,
    ];
    if (isSyncing || shallow(inputs, processedInputs.current)) return;
    processedInputs.current = inputs;
    void processCaptures();
  }, [
    isSyncing,
    captures,
    wallets,
    merchantRules,
    senderFormats,
    senderDecisions,
    recurringRules,
    entitlement,
    profile.autoPost,
    bankPatterns,
  ]);
}
