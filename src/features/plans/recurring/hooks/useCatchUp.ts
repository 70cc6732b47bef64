import { planMergeOccurrences } from '@safi/core/capture';
import { planCatchUp } from '@safi/core/plans';
import type { AccountData } from '@safi/core/records';
import { useEffect, useEffectEvent } from 'react';

import { showToast } from '@/components';
import { reportError } from '@/diagnostics';
import { useTranslation } from '@/i18n';
import { subscribeToForeground } from '@/services/appLifecycle';
import { useServices } from '@/services/services';
import { useToday } from '@/session';
import { useRecordStore } from '@/storage';
import { useSyncStatus } from '@/sync';

/** Posts the due rules of one ledger and merges its duplicate payments. It waits for a pull, which may bring them. */
export function useCatchUp({ ledger, recurringRules, transactions, wallets }: AccountData): void {
  const { t } = useTranslation();
  const { appLifecycle, clock } = useServices();
  const store = useRecordStore();
  const today = useToday();
  const { phase } = useSyncStatus();
  const isSyncing = phase === 'syncing';

  const runCatchUp = useEffectEvent(async () => {
    try {
      for (const planChanges of [planMergeOccurrences, planCatchUp]) {
        await store.commitChanges(() => {
          const latestData = store.getLedgerData(ledger.id);
          return latestData ? planChanges(latestData, clock.getNow()) : [];
        });
      }
    } catch (error) {
      reportError('postRecurringRules', error);
      if (!store.isClosed()) showToast({ message: t('recurring.errors.catchUpFailed'), kind: 'error' });
    }
  });

  useEffect(() => {
    if (!isSyncing) void runCatchUp();
  }, [isSyncing, today, recurringRules, transactions, wallets]);

  // Offline, no sync follows a return to the app, so nothing else would retry a failed commit.
  useEffect(() => {
    if (phase === 'offline') return subscribeToForeground(appLifecycle, () => void runCatchUp());
  }, [appLifecycle, phase]);
}
