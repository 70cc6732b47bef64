import { planMergeOccurrences } from '@safi/core/captures';
import type { AccountData } from '@safi/core/records';
import { planCatchUp } from '@safi/core/recurring';
import { useEffect, useEffectEvent } from 'react';

import { showToast } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services/services';
import { useToday } from '../../../session';
import { useRecordStore } from '../../../storage';
import { useSyncStatus } from '../../../sync';

/** Posts the due rules of one ledger and merges its duplicate payments. It waits for a pull, which may bring them. */
export function useCatchUp({ ledger, recurringRules, transactions, wallets }: AccountData): void {
  const { t } = useTranslation();
  const { clock } = useServices();
  const store = useRecordStore();
  const today = useToday();
  const isSyncing = useSyncStatus().phase === 'syncing';

  const runCatchUp = useEffectEvent(async () => {
    try {
      for (const planChanges of [planMergeOccurrences, planCatchUp]) {
        await store.commitChanges(() => {
          const latestData = store.getLedgerData(ledger.id);
          return latestData ? planChanges(latestData, clock.getNow()) : [];
        });
      }
    } catch {
      if (!store.isClosed()) showToast({ message: t('recurring.errors.catchUpFailed'), kind: 'error' });
    }
  });

  useEffect(() => {
    if (!isSyncing) void runCatchUp();
  }, [isSyncing, today, recurringRules, transactions, wallets]);
}
